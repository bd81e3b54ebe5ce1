// Decodes each platform's sensor readings into an orientation, and an orientation into a camera pose.
//
// An orientation is a unit quaternion from device axes (x right, y top edge, z out of the screen)
// to world axes (x east, y magnetic north, z up). The rear camera looks along -z.

import * as quat from "gl-matrix/cjs/quat.js";
import * as vec3 from "gl-matrix/cjs/vec3.js";

import { normalizeDegrees, RADIANS_PER_DEGREE } from "../geo.js";

const RIGHT_AXIS = [1, 0, 0];
const TOP_AXIS = [0, 1, 0];
const CAMERA_AXIS = [0, 0, -1];
// Core Motion's reference frame has x, not y, toward magnetic north.
const IOS_ALPHA_OFFSET_DEGREES = 90;
const MIN_VECTOR_LENGTH = 1e-6;

/** Decodes W3C device orientation angles in degrees. Returns null if an angle is null or NaN. */
export function decodeEulerAngles({ alpha, beta, gamma }) {
  if (![alpha, beta, gamma].every(Number.isFinite)) {
    return null;
  }
  return quat.fromEuler([], beta, gamma, alpha, "zxy");
}

/** Decodes `DeviceMotion.rotation`, in radians. `platform` is "ios" or "android". */
export function decodeDeviceMotion({ alpha, beta, gamma }, platform) {
  const alphaOffsetDegrees = platform === "ios" ? IOS_ALPHA_OFFSET_DEGREES : 0;
  return decodeEulerAngles({
    alpha: alpha / RADIANS_PER_DEGREE + alphaOffsetDegrees,
    beta: beta / RADIANS_PER_DEGREE,
    gamma: gamma / RADIANS_PER_DEGREE,
  });
}

/** Decodes accelerometer and magnetometer readings. Returns null if they are zero or parallel. */
export function decodeGravityAndField(acceleration, field, platform) {
  // At rest, the accelerometer vector points down on iOS and up on Android.
  const up = vec3.scale(
    [],
    [acceleration.x, acceleration.y, acceleration.z],
    platform === "ios" ? -1 : 1,
  );
  const east = vec3.cross([], [field.x, field.y, field.z], up);
  const isEastDefined = vec3.length(east) > MIN_VECTOR_LENGTH;
  if (!isEastDefined) {
    return null;
  }
  vec3.normalize(up, up);
  vec3.normalize(east, east);
  const north = vec3.cross([], up, east);
  const worldToDevice = quat.fromMat3([], [...east, ...north, ...up]);
  return quat.conjugate([], worldToDevice);
}

/** Replaces the device's axes with those of a UI that is rotated by `screenAngleDegrees`. */
export function applyScreenAngle(orientation, screenAngleDegrees) {
  return quat.rotateZ(
    [],
    orientation,
    -screenAngleDegrees * RADIANS_PER_DEGREE,
  );
}

/** Returns the world directions, each `[east, north, up]`, of the right edge, top edge and camera. */
export function getDeviceAxes(orientation) {
  return {
    right: vec3.transformQuat([], RIGHT_AXIS, orientation),
    top: vec3.transformQuat([], TOP_AXIS, orientation),
    camera: vec3.transformQuat([], CAMERA_AXIS, orientation),
  };
}

export function getAxisBearingDegrees([east, north]) {
  return Math.atan2(east, north) / RADIANS_PER_DEGREE;
}

/**
 * Returns the camera's pose in degrees: `heading` clockwise from true north, `pitch` above the
 * horizon, and `roll` clockwise as the user sees it.
 */
export function getCameraPose(orientation, declinationDegrees) {
  const { right, top, camera } = getDeviceAxes(orientation);
  const horizontalLength = Math.hypot(camera[0], camera[1]);
  // A vertical camera axis has no bearing, so the right edge defines the heading and roll is 0.
  const isVertical = horizontalLength < MIN_VECTOR_LENGTH;
  const magneticHeading = isVertical
    ? getAxisBearingDegrees(right) - 90
    : getAxisBearingDegrees(camera);
  return {
    heading: normalizeDegrees(magneticHeading + declinationDegrees),
    pitch: Math.atan2(camera[2], horizontalLength) / RADIANS_PER_DEGREE,
    roll: isVertical ? 0 : Math.atan2(-right[2], top[2]) / RADIANS_PER_DEGREE,
  };
}
