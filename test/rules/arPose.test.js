// Sensor decoding, smoothing and projection, checked against an independent camera model.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import {
  applyScreenAngle,
  decodeDeviceMotion,
  decodeEulerAngles,
  decodeGravityAndField,
  getCameraPose,
} from "../../utils/ar/pose.js";
import {
  createView,
  getHalfViewDegrees,
  projectHorizon,
  projectTurn,
} from "../../utils/ar/projection.js";
import { createSafariDecoder } from "../../utils/ar/safariCompass.js";
import { createOrientationFilter } from "../../utils/ar/smoothing.js";
import { getDeclinationDegrees } from "../../utils/declination.js";
import {
  convertToScreen,
  getAngleError,
  simulateOrientationEvent,
  simulateReadings,
  unprojectPoint,
} from "../support/cameraOracle.js";
import { FRAME_MS } from "../support/labelScene.js";

const DECLINATION_DEGREES = 11.7;
const SCREEN = { width: 390, height: 844 };

const angleArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const poseArbitrary = fc.record({
  heading: angleArbitrary(0, 360),
  pitch: fc.oneof(fc.constant(0), angleArbitrary(-88, 88)),
  roll: fc.oneof(fc.constant(0), angleArbitrary(-180, 180)),
});

function expectPose(
  orientation,
  { heading, pitch = 0, roll = 0 },
  tolerance = 0.01,
) {
  const actual = getCameraPose(orientation, DECLINATION_DEGREES);
  expect(getAngleError(actual.heading, heading)).to.be.below(tolerance);
  expect(getAngleError(actual.pitch, pitch)).to.be.below(tolerance);
  expect(getAngleError(actual.roll, roll)).to.be.below(tolerance);
}

function createOrientation(pose) {
  return decodeEulerAngles(simulateOrientationEvent(pose, DECLINATION_DEGREES));
}

describe("AR pose decoding", () => {
  for (const platform of ["ios", "android"]) {
    it(`decodes device motion on ${platform}`, () => {
      fc.assert(
        fc.property(poseArbitrary, (pose) => {
          const { rotation } = simulateReadings(
            pose,
            platform,
            DECLINATION_DEGREES,
          );
          expectPose(decodeDeviceMotion(rotation, platform), pose);
        }),
      );
    });

    it(`decodes gravity and the magnetic field on ${platform}`, () => {
      fc.assert(
        fc.property(poseArbitrary, (pose) => {
          const { acceleration, field } = simulateReadings(
            pose,
            platform,
            DECLINATION_DEGREES,
          );
          expectPose(
            decodeGravityAndField(acceleration, field, platform),
            pose,
          );
        }),
      );
    });
  }

  it("decodes absolute orientation events", () => {
    fc.assert(
      fc.property(poseArbitrary, (pose) =>
        expectPose(createOrientation(pose), pose),
      ),
    );
  });

  it("reports no roll when the UI has rotated with the device", () => {
    const orientation = createOrientation({
      heading: 70,
      pitch: 10,
      roll: -90,
    });
    expectPose(applyScreenAngle(orientation, 90), { heading: 70, pitch: 10 });
  });

  it("uses the top edge as the heading of a phone that lies flat", () => {
    const pose = { heading: 30, pitch: -90 };
    expectPose(createOrientation(pose), pose);
  });

  it("rejects null and NaN angles", () => {
    expect(
      decodeEulerAngles({ alpha: null, beta: null, gamma: null }),
    ).to.equal(null);
    expect(
      decodeDeviceMotion({ alpha: 1, beta: NaN, gamma: 0 }, "android"),
    ).to.equal(null);
  });

  it("rejects a magnetic field that is parallel to gravity", () => {
    expect(
      decodeGravityAndField(
        { x: 0, y: 1, z: 0 },
        { x: 0, y: -40, z: 0 },
        "android",
      ),
    ).to.equal(null);
  });

  it("computes the city's declination", () => {
    expect(
      getDeclinationDegrees(CITY_CENTER, new Date("2027-01-07")),
    ).to.be.closeTo(11.7, 0.05);
  });
});

describe("AR pose decoding in Safari", () => {
  function createEvent(pose, compassErrorDegrees = 0) {
    const event = simulateOrientationEvent(pose, DECLINATION_DEGREES);
    return {
      ...event,
      alpha: event.alpha - 73,
      webkitCompassHeading:
        (pose.heading - DECLINATION_DEGREES + compassErrorDegrees + 360) % 360,
    };
  }

  it("applies the offset from one upright event to any later pose", () => {
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const decodeEvent = createSafariDecoder();
        decodeEvent(createEvent({ heading: 200 }));
        expectPose(
          decodeEvent({ ...createEvent(pose), webkitCompassHeading: -1 }),
          pose,
        );
      }),
    );
  });

  it("replaces an offset that it measured while the phone was rolled", () => {
    const decodeEvent = createSafariDecoder();
    decodeEvent(createEvent({ heading: 90, roll: 60 }, 80));
    expectPose(decodeEvent(createEvent({ heading: 90 })), { heading: 90 });
  });

  it("ignores the compass while the camera points above the horizon", () => {
    const decodeEvent = createSafariDecoder();
    const pose = { heading: 90, pitch: 20 };
    decodeEvent(createEvent({ heading: 90 }));
    expectPose(decodeEvent(createEvent(pose, 180)), pose);
  });

  it("returns null on a device with no compass", () => {
    expect(createSafariDecoder()({ alpha: 10, beta: 80, gamma: 0 })).to.equal(
      null,
    );
  });
});

describe("AR pose smoothing", () => {
  function filterHeadings(frameCount, getHeading) {
    const filterOrientation = createOrientationFilter();
    return Array.from({ length: frameCount }, (_, index) =>
      filterOrientation(
        createOrientation({ heading: getHeading(index) }),
        FRAME_MS,
      ),
    );
  }

  it("suppresses noise at every heading, including north and south", () => {
    const headings = [0, DECLINATION_DEGREES, 180, 180 + DECLINATION_DEGREES];
    for (const heading of headings) {
      const outputs = filterHeadings(
        240,
        (index) => heading + (index % 2 ? 2 : -2),
      );
      expectPose(outputs.at(-1), { heading }, 0.3);
    }
  });

  it("lags less than 30 ms in a turn of 90° a second across north", () => {
    const outputs = filterHeadings(121, (index) => 200 + 1.5 * index);
    expectPose(outputs.at(-1), { heading: 20 }, 2.7);
  });

  it("lags less than 70 ms in a turn of 10° a second", () => {
    const outputs = filterHeadings(181, (index) => index / 6);
    expectPose(outputs.at(-1), { heading: 30 }, 0.7);
  });

  it("converges on a sample that is repeated", () => {
    const outputs = filterHeadings(60, (index) => (index === 0 ? 0 : 180));
    expectPose(outputs.at(-1), { heading: 180 }, 0.1);
  });

  it("returns the first sample when no time has elapsed", () => {
    expectPose(
      createOrientationFilter()(createOrientation({ heading: 45 }), 0),
      { heading: 45 },
    );
  });
});

describe("AR projection", () => {
  const view = createView(SCREEN);

  it("projects a place to the screen point that sees its bearing on the horizon", () => {
    fc.assert(
      fc.property(
        poseArbitrary,
        angleArbitrary(-40, 40),
        (pose, turnDegrees) => {
          const anchor = {
            x: projectTurn(turnDegrees, pose.pitch, view),
            y: projectHorizon(pose.pitch, view),
          };
          const ray = unprojectPoint(
            convertToScreen(anchor, pose.roll, view),
            pose,
            SCREEN,
          );
          expect(
            getAngleError(ray.bearing, pose.heading + turnDegrees),
          ).to.be.below(0.001);
          expect(ray.elevation).to.be.closeTo(0, 0.001);
        },
      ),
    );
  });

  it("widens the view when the phone is held sideways", () => {
    expect(getHalfViewDegrees(view, 0)).to.be.closeTo(17, 0.1);
    expect(getHalfViewDegrees(view, 90)).to.be.closeTo(33.5, 0.1);
  });
});
