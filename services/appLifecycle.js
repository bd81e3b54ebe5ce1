// Ties background work to the app being on screen.

import { AppState } from "react-native";

/** Calls `startTask` now and on each resume, and its returned cleanup on each move to the background. */
export function runWhileForeground(startTask) {
  let stopTask = startTask();
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") {
      stopTask?.();
      stopTask = null;
    } else if (appState === "active") {
      stopTask ??= startTask();
    }
  });
  return () => {
    subscription.remove();
    stopTask?.();
  };
}
