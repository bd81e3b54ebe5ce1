// Simulates sensor readings and a pinhole camera for a pose, from basis vectors.
// It imports nothing from the app, so it is an independent reference for the AR modules.

const MAGNETIC_INCLINATION_DEGREES = 59;
const FIELD_MICROTESLA = 46;

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);
const dot = (first, second) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

/** Returns the device's x, y and z axes as `[east, north, up]` vectors. */
function getDeviceBasis({ heading, pitch = 0, roll = 0 }) {
  const levelRight = [cos(heading), -sin(heading), 0];
  const levelTop = [
    -sin(heading) * sin(pitch),
    -cos(heading) * sin(pitch),
    cos(pitch),
  ];
  return {
    x: levelRight.map(
      (value, i) => value * cos(roll) - levelTop[i] * sin(roll),
    ),
    y: levelRight.map(
      (value, i) => value * sin(roll) + levelTop[i] * cos(roll),
    ),
    z: [-sin(heading) * cos(pitch), -cos(heading) * cos(pitch), -sin(pitch)],
  };
}

/** Factors the rotation as Rz(alpha) · Rx(beta) · Ry(gamma), in radians. */
function getEulerAngles(pose) {
  const { x, y, z } = getDeviceBasis(pose);
  const betaCosine = Math.hypot(y[0], y[1]);
  const beta = Math.atan2(y[2], betaCosine);
  return betaCosine < 1e-9
    ? { alpha: Math.atan2(x[1], x[0]), beta, gamma: 0 }
    : { alpha: Math.atan2(-y[0], y[1]), beta, gamma: Math.atan2(-x[2], z[2]) };
}

function convertToDeviceAxes(vector, pose) {
  const { x, y, z } = getDeviceBasis(pose);
  return { x: dot(vector, x), y: dot(vector, y), z: dot(vector, z) };
}

/** Returns the readings of `platform` ("ios" or "android") for `pose`, whose heading is from true north. */
export function simulateReadings(pose, platform, declinationDegrees) {
  const magneticPose = { ...pose, heading: pose.heading - declinationDegrees };
  const isIos = platform === "ios";
  const field = [
    0,
    FIELD_MICROTESLA * cos(MAGNETIC_INCLINATION_DEGREES),
    -FIELD_MICROTESLA * sin(MAGNETIC_INCLINATION_DEGREES),
  ];
  return {
    // The y axis of the iOS reference frame points west.
    rotation: getEulerAngles({
      ...pose,
      heading: magneticPose.heading + (isIos ? 90 : 0),
    }),
    acceleration: convertToDeviceAxes([0, 0, isIos ? -1 : 1], magneticPose),
    field: convertToDeviceAxes(field, magneticPose),
  };
}

/** Returns the angles, in degrees, of a `deviceorientationabsolute` event for `pose`. */
export function simulateOrientationEvent(pose, declinationDegrees) {
  const { rotation } = simulateReadings(pose, "android", declinationDegrees);
  return {
    alpha: (rotation.alpha * 180) / Math.PI,
    beta: (rotation.beta * 180) / Math.PI,
    gamma: (rotation.gamma * 180) / Math.PI,
  };
}

/** Returns the `{ bearing, elevation }` seen at a point of a portrait screen with a 67° tall view. */
export function unprojectPoint({ x, y }, pose, { width, height }) {
  const focalLength = height / 2 / (sin(33.5) / cos(33.5));
  const basis = getDeviceBasis(pose);
  const [east, north, up] = [0, 1, 2].map(
    (i) =>
      basis.x[i] * (x - width / 2) +
      basis.y[i] * (height / 2 - y) -
      basis.z[i] * focalLength,
  );
  return {
    bearing: (Math.atan2(east, north) * 180) / Math.PI,
    elevation: (Math.atan2(up, Math.hypot(east, north)) * 180) / Math.PI,
  };
}

export function getAngleError(actualDegrees, expectedDegrees) {
  return (Math.acos(cos(actualDegrees - expectedDegrees)) * 180) / Math.PI;
}

/** Applies the label layer's transform to a point in layer coordinates. */
export function convertToScreen({ x, y }, rollDegrees, view) {
  return {
    x: view.centerX + x * cos(rollDegrees) + y * sin(rollDegrees),
    y: view.centerY - x * sin(rollDegrees) + y * cos(rollDegrees),
  };
}
