// Safari's `alpha` has an arbitrary zero. This module estimates its offset from `webkitCompassHeading`.

import { getTurnDegrees } from "../geo.js";
import {
  decodeEulerAngles,
  getAxisBearingDegrees,
  getDeviceAxes,
} from "./pose.js";

const MAX_ROLL_SINE = 0.17;
const MAX_TILT_SINE = 0.01;
// About two seconds of events at 60 Hz.
const AVERAGING_SAMPLE_COUNT = 120;

/** The compass heading is unambiguous only while the top edge and the camera share one bearing. */
function isCompassUnambiguous({ right, top, camera }) {
  return (
    Math.abs(right[2]) < MAX_ROLL_SINE &&
    top[2] > -MAX_TILT_SINE &&
    camera[2] < MAX_TILT_SINE
  );
}

/** Returns a function that decodes successive `deviceorientation` events into orientations, or null. */
export function createSafariDecoder() {
  let alphaOffsetDegrees = null;
  let sampleCount = 0;

  function updateAlphaOffset(axes, compassHeading) {
    const relativeHeading = getAxisBearingDegrees(axes.right) - 90;
    const measuredOffsetDegrees = relativeHeading - compassHeading;
    // An ambiguous first sample is provisional: the first unambiguous one has weight 1.
    alphaOffsetDegrees ??= measuredOffsetDegrees;
    if (isCompassUnambiguous(axes)) {
      sampleCount = Math.min(sampleCount + 1, AVERAGING_SAMPLE_COUNT);
      alphaOffsetDegrees +=
        getTurnDegrees(alphaOffsetDegrees, measuredOffsetDegrees) / sampleCount;
    }
  }

  return function decodeEvent({ alpha, beta, gamma, webkitCompassHeading }) {
    const relativeOrientation = decodeEulerAngles({ alpha, beta, gamma });
    if (!relativeOrientation) {
      return null;
    }
    // A negative `webkitCompassHeading` marks an invalid reading.
    if (Number.isFinite(webkitCompassHeading) && webkitCompassHeading >= 0) {
      updateAlphaOffset(
        getDeviceAxes(relativeOrientation),
        webkitCompassHeading,
      );
    }
    return alphaOffsetDegrees === null
      ? null
      : decodeEulerAngles({ alpha: alpha + alphaOffsetDegrees, beta, gamma });
  };
}
