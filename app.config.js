// Expo settings: identity, native permissions, and the values that expo-constants passes to the app.

import { palette } from "./theme/palette.js";

const APP_ID = "app.paseo.guide";
const CAMERA_SENTENCE =
  "Paseo uses the camera to label the places around you. Nothing is recorded.";
const MOTION_SENTENCE =
  "Paseo uses motion sensors to tell which way you are facing.";
const CALENDAR_SENTENCE = "Paseo adds the events you choose to your calendar.";

// Shared listing links open the app once this host serves the files named in docs/deploying.md.
const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const linkHosts = webUrl ? [new URL(webUrl).hostname] : [];

export default {
  name: "Paseo",
  slug: "paseo",
  description: "A free visitor guide to Santa Barbara",
  version: "1.0.0",
  scheme: APP_ID,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/listing/" }],
    })),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: palette.accent,
    },
    // Without this, Android 12+ delivers about five sensor samples a second.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    // Libraries declare these for features that Paseo does not use.
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: {
    output: "single",
    favicon: "./assets/favicon.png",
    themeColor: palette.page,
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    "expo-web-browser",
    [
      "expo-calendar",
      {
        calendarPermission: CALENDAR_SENTENCE,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: CALENDAR_SENTENCE,
        remindersPermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_SENTENCE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Paseo lets editors choose photos for the guide.",
        cameraPermission: CAMERA_SENTENCE,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Paseo uses your location to show what is nearby and how far it is.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_SENTENCE,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: palette.accent },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-sensors", { motionPermission: MOTION_SENTENCE }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: palette.page,
      },
    ],
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    webUrl,
  },
};
