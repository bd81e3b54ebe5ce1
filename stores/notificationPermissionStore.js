// Whether the system lets the app show notifications. The visitor can change it in the system's settings.

import { create } from "zustand";

import { runWhileForeground } from "../services/appLifecycle.js";

// `isGranted` is null until the first read, and where notifications are unavailable.
export const useNotificationPermissionStore = create(() => ({
  isGranted: null,
}));

/** Reads the permission now and on each resume, without prompting. */
export function watchNotificationPermission(push) {
  return runWhileForeground(() => {
    let isCurrent = true;
    push.hasPermission().then((isGranted) => {
      if (isCurrent) {
        useNotificationPermissionStore.setState({ isGranted });
      }
    });
    return () => {
      isCurrent = false;
    };
  });
}
