// The button props that open the app's system settings. A web page cannot open the browser's.

import { openSettings } from "expo-linking";
import { Platform } from "react-native";

export const SETTINGS_ACTION =
  Platform.OS === "web"
    ? null
    : { label: "Open Settings", onPress: () => openSettings() };
