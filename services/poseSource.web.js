// The device's orientation from DOM events. expo-sensors delivers no rotation in a browser.

import { applyScreenAngle, decodeEulerAngles } from "../utils/ar/pose.js";
import { createSafariDecoder } from "../utils/ar/safariCompass.js";

const MAX_GOOD_COMPASS_ERROR_DEGREES = 35;

/** Resolves to "granted", "denied", or "prompt" if the browser can only ask during a tap. */
export async function requestOrientationPermission() {
  if (!window.DeviceOrientationEvent?.requestPermission) {
    return "granted";
  }
  try {
    const isAbsolute = true;
    return await window.DeviceOrientationEvent.requestPermission(isAbsolute);
  } catch {
    return "prompt";
  }
}

/** Starts listening and returns a function that stops it. */
export function watchOrientation({ onOrientation, onUnavailable }) {
  const hasAbsoluteEvent = "ondeviceorientationabsolute" in window;
  const eventName = hasAbsoluteEvent
    ? "deviceorientationabsolute"
    : "deviceorientation";
  const decodeEvent = hasAbsoluteEvent
    ? decodeEulerAngles
    : createSafariDecoder();

  function handleEvent(event) {
    const orientation = decodeEvent(event);
    if (!orientation) {
      onUnavailable();
      return;
    }
    onOrientation(
      applyScreenAngle(orientation, window.screen.orientation?.angle ?? 0),
    );
  }

  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

/** Calls `onCompassAccuracy({ isPoor })` until the returned function is called. Only Safari reports accuracy. */
export function watchCompassAccuracy(onCompassAccuracy) {
  function handleEvent({ webkitCompassAccuracy: errorDegrees }) {
    if (Number.isFinite(errorDegrees)) {
      // A negative value means that the compass is uncalibrated.
      onCompassAccuracy({
        isPoor:
          errorDegrees < 0 || errorDegrees > MAX_GOOD_COMPASS_ERROR_DEGREES,
      });
    }
  }

  window.addEventListener("deviceorientation", handleEvent);
  return () => window.removeEventListener("deviceorientation", handleEvent);
}
