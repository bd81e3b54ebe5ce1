// Camera permission. A status is "granted", "prompt", "refused", "denied" or "unavailable".

import { Camera, CameraView } from "expo-camera";
import { Platform } from "react-native";

/** Reads the status without prompting. */
export async function getCameraStatus() {
  // `isAvailableAsync` is implemented only in browsers. A phone reports a mount error instead.
  if (Platform.OS === "web" && !(await CameraView.isAvailableAsync())) {
    return "unavailable";
  }
  const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
  // Android allows another prompt after one refusal.
  const canPromptAgain =
    status === "denied" && Platform.OS === "android" && canAskAgain;
  return status === "undetermined" || canPromptAgain ? "prompt" : status;
}

/** Like `getCameraStatus`, with "refused" in place of "prompt", so that only a tap prompts again. */
export async function getCameraStatusAfterDenial() {
  const status = await getCameraStatus();
  return status === "prompt" ? "refused" : status;
}

export async function requestCameraPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? "granted" : getCameraStatusAfterDenial();
}
