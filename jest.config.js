// Runs the screen tests twice: as iOS and as Android.

import { readdirSync } from "node:fs";

// Packages that publish untranspiled or ES-module code.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@rnmapbox",
  "@shopify/flash-list",
];

const MOCK_DIRECTORY = "test/support/mocks";
const mockFiles = readdirSync(new URL(MOCK_DIRECTORY, import.meta.url)).map(
  (fileName) => `<rootDir>/${MOCK_DIRECTORY}/${fileName}`,
);

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/native/**/*.test.js"],
    modulePathIgnorePatterns: ["<rootDir>/.build/"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["@rnmapbox/maps/setup-jest", ...mockFiles],
    clearMocks: true,
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map(createProject),
};
