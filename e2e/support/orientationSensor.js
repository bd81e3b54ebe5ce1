// Emulates Chromium's absolute orientation sensor, which fires trusted `deviceorientationabsolute` events.

import * as quat from "gl-matrix/cjs/quat.js";

import { CITY_CENTER } from "../../constants/city.js";
import { getDeclinationDegrees } from "../../utils/declination.js";
import { RADIANS_PER_DEGREE } from "../../utils/geo.js";

const SENSOR_TYPE = "absolute-orientation";
export const SENSOR_PERMISSIONS = [
  "accelerometer",
  "gyroscope",
  "magnetometer",
];

/** Call it before navigating. Returns `setPose({ heading, pitch, roll })`, in degrees from true north. */
export async function emulateOrientation(page) {
  await page.context().grantPermissions(SENSOR_PERMISSIONS);
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSensorOverrideEnabled", {
    enabled: true,
    type: SENSOR_TYPE,
  });

  return function setPose({ heading, pitch = 0, roll = 0 }) {
    const magneticHeading = heading - getDeclinationDegrees(CITY_CENTER);
    const rotation = quat.identity([]);
    quat.rotateZ(rotation, rotation, -magneticHeading * RADIANS_PER_DEGREE);
    quat.rotateX(rotation, rotation, (90 + pitch) * RADIANS_PER_DEGREE);
    quat.rotateZ(rotation, rotation, -roll * RADIANS_PER_DEGREE);
    const [x, y, z, w] = rotation;
    return session.send("Emulation.setSensorOverrideReadings", {
      type: SENSOR_TYPE,
      reading: { quaternion: { x, y, z, w } },
    });
  };
}
