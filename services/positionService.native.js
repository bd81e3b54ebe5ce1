// The phone's position, through expo-location.

import * as Location from "expo-location";

const STANDARD_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 10,
};
const PRECISE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Returns "granted", "denied" or "undetermined" without prompting. */
export async function getPositionPermission() {
  const { status, canAskAgain } =
    await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" grant as denied.
  return status === "denied" && canAskAgain ? "undetermined" : status;
}

/**
 * Prompts for permission if needed and reports positions until the returned function is called.
 * `onFailure` receives "denied" or "unavailable".
 */
export function watchPosition({ isPrecise, onPosition, onFailure }) {
  async function startWatch() {
    // On Android a request pauses the activity even when it shows nothing, so check first.
    const isGranted =
      (await getPositionPermission()) === "granted" ||
      (await Location.requestForegroundPermissionsAsync()).granted;
    if (!isGranted) {
      return onFailure("denied");
    }
    if (!(await Location.hasServicesEnabledAsync())) {
      return onFailure("unavailable");
    }
    const options = {
      ...(isPrecise ? PRECISE_OPTIONS : STANDARD_OPTIONS),
      mayShowUserSettingsDialog: false,
    };
    return Location.watchPositionAsync(options, onPosition, () =>
      onFailure("unavailable"),
    );
  }

  const pendingSubscription = startWatch().catch(() =>
    onFailure("unavailable"),
  );
  return () =>
    pendingSubscription.then((subscription) => subscription?.remove());
}
