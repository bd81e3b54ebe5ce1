// One notification switch. Turning it on is the only thing that asks for permission.

import { openSettings } from "expo-linking";

import { useServices } from "../context/ServicesContext.js";
import { useNotificationPermissionStore } from "../stores/notificationPermissionStore.js";
import { useSettingsStore } from "../stores/settingsStore.js";
import { showSnackbar } from "../stores/snackbarStore.js";

/** `settingName` is "notifyDeals" or "notifyEvents". `setEnabled` may be called only if `isAvailable`. */
export function useNotificationToggle(settingName) {
  const { push } = useServices();
  const isChosen = useSettingsStore((state) => state[settingName]);
  const hasPermission = useNotificationPermissionStore(
    (state) => state.isGranted === true,
  );

  async function requestPermission() {
    const isGranted = await push.requestPermission();
    useNotificationPermissionStore.setState({ isGranted });
    if (!isGranted) {
      showSnackbar("Notifications are turned off for Paseo on this phone.", {
        label: "Open settings",
        onPress: openSettings,
      });
    }
    return isGranted;
  }

  async function setEnabled(shouldEnable) {
    try {
      const isEnabled = shouldEnable && (await requestPermission());
      await useSettingsStore.save({ [settingName]: isEnabled });
    } catch {
      showSnackbar("Notifications couldn't be turned on. Please try again.");
    }
  }

  // A choice can arrive from the account before this phone has permission; the switch then shows off.
  return {
    isAvailable: push.isAvailable,
    isEnabled: isChosen && hasPermission,
    setEnabled,
  };
}
