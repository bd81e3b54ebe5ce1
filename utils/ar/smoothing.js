// A One Euro filter on the orientation quaternion: a low-pass filter whose cutoff rises with
// angular speed, so that a still phone has little jitter and a turning phone has little lag.

import * as quat from "gl-matrix/cjs/quat.js";
import * as vec3 from "gl-matrix/cjs/vec3.js";

import { SECOND_MS } from "../../constants/time.js";
import { RADIANS_PER_DEGREE } from "../geo.js";

const MIN_CUTOFF_HZ = 0.3;
const CUTOFF_HZ_PER_DEGREE_PER_SECOND = 0.25;
const VELOCITY_CUTOFF_HZ = 0.8;

function getSampleWeight(cutoffHz, elapsedSeconds) {
  const timeConstantSeconds = 1 / (2 * Math.PI * cutoffHz);
  return elapsedSeconds / (elapsedSeconds + timeConstantSeconds);
}

/** Returns the shortest rotation between two orientations as a world-axis vector in degrees a second. */
function getAngularVelocity(from, to, elapsedSeconds) {
  const [x, y, z, w] = quat.multiply([], to, quat.conjugate([], from));
  const axis = [x, y, z];
  const angleDegrees =
    (2 * Math.atan(vec3.length(axis) / w)) / RADIANS_PER_DEGREE;
  vec3.normalize(axis, axis);
  return vec3.scale(axis, axis, angleDegrees / elapsedSeconds);
}

/** Returns `filterOrientation(sample, elapsedMs)`. Call it every frame with the latest sample. */
export function createOrientationFilter() {
  // Filtered as a vector, so that noise in opposite directions cancels instead of adding speed.
  // Differentiation amplifies noise, and it takes two low-pass stages to tell that from a slow turn.
  const firstStageVelocity = [0, 0, 0];
  const velocity = [0, 0, 0];
  let previousSample = null;
  let orientation = null;

  return function filterOrientation(sample, elapsedMs) {
    previousSample ??= sample;
    orientation ??= sample;
    if (elapsedMs <= 0) {
      return orientation;
    }
    const elapsedSeconds = elapsedMs / SECOND_MS;
    const velocityWeight = getSampleWeight(VELOCITY_CUTOFF_HZ, elapsedSeconds);
    vec3.lerp(
      firstStageVelocity,
      firstStageVelocity,
      getAngularVelocity(previousSample, sample, elapsedSeconds),
      velocityWeight,
    );
    vec3.lerp(velocity, velocity, firstStageVelocity, velocityWeight);
    const cutoffHz =
      MIN_CUTOFF_HZ + CUTOFF_HZ_PER_DEGREE_PER_SECOND * vec3.length(velocity);
    const weight = getSampleWeight(cutoffHz, elapsedSeconds);
    orientation = quat.normalize(
      [],
      quat.slerp([], orientation, sample, weight),
    );
    previousSample = sample;
    return orientation;
  };
}
