// Drives the expo-location mock.

import { act } from "@testing-library/react-native";
import * as Location from "expo-location";

const watchers = new Set();

function toLocationObject({ lat, lng, accuracyMeters = 5 }) {
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters },
    timestamp: Date.now(),
  };
}

/** `permission` is the current status; a prompt is answered with "granted" unless it is "denied". */
export function mockLocation({ position, permission }) {
  let status = permission;
  const getPermission = async () => ({ status, granted: status === "granted" });
  Location.getForegroundPermissionsAsync.mockImplementation(getPermission);
  Location.requestForegroundPermissionsAsync.mockImplementation(() => {
    status = status === "denied" ? status : "granted";
    return getPermission();
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockImplementation(
    async (_options, onPosition) => {
      watchers.add(onPosition);
      if (position) {
        onPosition(toLocationObject(position));
      }
      return { remove: () => watchers.delete(onPosition) };
    },
  );
}

export function emitPosition(position) {
  return act(async () =>
    watchers.forEach((onPosition) => onPosition(toLocationObject(position))),
  );
}
