// Lint rules, including the import boundaries between layers.

import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

// A layer may import only the layers after it.
const APP_LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "stores",
  "services",
  "utils",
  "constants",
  "theme",
];
const TOOLING_DIRECTORIES = ["dev", "test", "e2e", "bench", "server/test"];
const SERVER_SHARED_LAYERS = ["utils", "constants", "theme"];
const PLATFORM_EXTENSIONS = [
  ".js",
  ".native.js",
  ".web.js",
  ".ios.js",
  ".android.js",
  ".json",
];

const restrictedZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), "server"],
  })),
  { target: ".", from: TOOLING_DIRECTORIES },
  {
    target: "server",
    from: APP_LAYERS.filter((layer) => !SERVER_SHARED_LAYERS.includes(layer)),
  },
  { target: "server", from: "theme", except: ["./palette.js"] },
];

export default [
  { ignores: ["**/dist/", "**/.expo/", ".build/", "ios/", "android/"] },
  ...expoConfig,
  {
    settings: {
      "import/resolver": {
        node: { extensions: PLATFORM_EXTENSIONS },
        typescript: true,
      },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "import/no-cycle": "error",
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "prefer-const": "error",
    },
  },
  {
    ignores: [
      ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`),
      ".ci/**",
      "*.config.js",
    ],
    rules: {
      "import/no-restricted-paths": ["error", { zones: restrictedZones }],
    },
  },
  {
    // Nothing imports these files, so they cannot be in a cycle. The rule is slow.
    files: ["**/*.{test,spec,bench}.js"],
    rules: { "import/no-cycle": "off" },
  },
  {
    files: ["utils/**", "constants/**", "theme/palette.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)" }] },
      ],
    },
  },
  {
    files: ["{server,dev,test,e2e,bench,.ci}/**", "*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{server/test,dev/test,test/rules}/**"],
    languageOptions: { globals: globals.mocha },
  },
  {
    files: ["test/{native,support}/**"],
    languageOptions: { globals: globals.jest },
  },
];
