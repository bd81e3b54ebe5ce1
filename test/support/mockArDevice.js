// Drives the expo-sensors and expo-camera mocks, and opens the AR screen on them.

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { AppState, Platform } from "react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { getDeclinationDegrees } from "../../utils/declination.js";
import { simulateReadings } from "./cameraOracle.js";

export const SCREEN_SIZE = { width: 390, height: 844 };

export function mockSensors({ hasGyroscope = true, hasCompass = true } = {}) {
  DeviceMotion.isAvailableAsync.mockResolvedValue(hasGyroscope);
  Magnetometer.isAvailableAsync.mockResolvedValue(hasCompass);
}

/** A prompt is answered with "granted". */
export function mockCameraPermission(status) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain: status !== "denied",
  });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
}

/** Returns `emitAppState(appState)`. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) =>
    act(async () => [...listeners].forEach((listener) => listener(appState)));
}

export function countSensorListeners() {
  return (
    DeviceMotion.listeners.size +
    Magnetometer.listeners.size +
    Accelerometer.listeners.size
  );
}

export function emitReading(sensor, reading) {
  return act(async () =>
    sensor.listeners.forEach((listener) => listener(reading)),
  );
}

/** Emits the readings that this platform's sensors give for `pose`. */
export async function emitPose(pose) {
  const { rotation, acceleration, field } = simulateReadings(
    pose,
    Platform.OS,
    getDeclinationDegrees(CITY_CENTER),
  );
  await waitFor(() => expect(countSensorListeners()).toBeGreaterThan(0));
  await emitReading(DeviceMotion, { rotation, orientation: 0 });
  await emitReading(Magnetometer, field);
  await emitReading(Accelerometer, acceleration);
}

/** Emits a first pose facing north, and the layout events that the test renderer omits. */
export async function startArView() {
  await emitPose({ heading: 0 });
  const layouts = {
    "ar-scene": { x: 0, y: 0, ...SCREEN_SIZE },
    "ar-free-area": { x: 4, y: 160, width: 382, height: 500 },
  };
  for (const [testId, layout] of Object.entries(layouts)) {
    fireEvent(await screen.findByTestId(testId), "layout", {
      nativeEvent: { layout },
    });
  }
}
