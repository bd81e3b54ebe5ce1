// Default mocks for the native modules that the app imports at startup. A test file may override any of them.

import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

configure({ asyncUtilTimeout: 20_000 });

// Both native Mapbox modules define these events, but the library's mock does not.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";
NativeModules.RNMBXModule.EventTypes.CameraChanged = "CameraChanged";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: {
      scheme: "app.paseo.guide",
      extra: {
        apiUrl: "http://api.paseo.localhost",
        mapboxToken: "pk.test",
        webUrl: "https://paseo.example",
      },
    },
  },
}));

jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
