// The phone's orientation from expo-sensors, and its compass accuracy from expo-location.

import * as Location from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

import {
  applyScreenAngle,
  decodeDeviceMotion,
  decodeGravityAndField,
} from "../utils/ar/pose.js";

// Android emits on the first frame after the interval, so 16 ms would skip frames.
const SAMPLE_INTERVAL_MS = 10;
// expo-location grades compass accuracy from 0 (unusable) to 3 (high).
const MIN_GOOD_COMPASS_ACCURACY = 2;

function subscribeToSensor(sensor, listener) {
  sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return sensor.addListener(listener);
}

function subscribeToDeviceMotion(onOrientation) {
  return subscribeToSensor(DeviceMotion, (motion) => {
    // Android's first events have no `rotation`.
    const orientation =
      motion.rotation && decodeDeviceMotion(motion.rotation, Platform.OS);
    if (orientation) {
      // Android reports the display's rotation, and large screens ignore the portrait lock.
      const screenAngle = Platform.OS === "android" ? motion.orientation : 0;
      onOrientation(applyScreenAngle(orientation, screenAngle));
    }
  });
}

function subscribeToGravityAndField(onOrientation) {
  let field = null;
  return [
    subscribeToSensor(Magnetometer, (reading) => {
      field = reading;
    }),
    subscribeToSensor(Accelerometer, (acceleration) => {
      const orientation =
        field && decodeGravityAndField(acceleration, field, Platform.OS);
      if (orientation) {
        onOrientation(orientation);
      }
    }),
  ];
}

/** Resolves to the sensor subscriptions, which are empty if the phone has no compass. */
async function subscribeToOrientation(onOrientation) {
  if (!(await Magnetometer.isAvailableAsync())) {
    return [];
  }
  return (await DeviceMotion.isAvailableAsync())
    ? [subscribeToDeviceMotion(onOrientation)]
    : subscribeToGravityAndField(onOrientation);
}

/** Resolves to the heading subscriptions, which are empty without location permission. */
async function subscribeToCompassAccuracy(onCompassAccuracy) {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    return [];
  }
  // Only `accuracy` is used: on Android the heading flips 180° when the camera points above the horizon.
  const subscription = await Location.watchHeadingAsync(({ accuracy }) =>
    onCompassAccuracy({ isPoor: accuracy < MIN_GOOD_COMPASS_ACCURACY }),
  );
  return [subscription];
}

/** These sensors need no permission. `DeviceMotion.requestPermissionsAsync` is for the pedometer. */
export async function requestOrientationPermission() {
  return "granted";
}

function removeSubscriptions(subscriptions) {
  subscriptions.forEach((subscription) => subscription.remove());
}

/** Starts the sensors and returns a function that stops them. */
export function watchOrientation({ onOrientation, onUnavailable }) {
  const startup = subscribeToOrientation(onOrientation).catch(() => []);
  startup.then((subscriptions) => {
    if (subscriptions.length === 0) {
      onUnavailable();
    }
  });
  return () => startup.then(removeSubscriptions);
}

/** Calls `onCompassAccuracy({ isPoor })` until the returned function is called. */
export function watchCompassAccuracy(onCompassAccuracy) {
  const startup = subscribeToCompassAccuracy(onCompassAccuracy).catch(() => []);
  return () => startup.then(removeSubscriptions);
}
