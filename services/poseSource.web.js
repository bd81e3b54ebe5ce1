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
export function watchOrientation({
  onOrientation,
  onCompassAccuracy,
  onUnavailable,
}) {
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
    // Only Safari reports accuracy. A negative value means that the compass is uncalibrated.
    const errorDegrees = event.webkitCompassAccuracy;
    if (Number.isFinite(errorDegrees)) {
      onCompassAccuracy({
        isPoor:
          errorDegrees < 0 || errorDegrees > MAX_GOOD_COMPASS_ERROR_DEGREES,
      });
    }
  }

  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}
