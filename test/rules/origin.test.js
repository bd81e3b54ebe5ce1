// The origin, and the geometry and units of distances from it.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import {
  getBearingDegrees,
  getDestinationPoint,
  getDistanceMeters,
  getTurnDegrees,
} from "../../utils/geo.js";
import { hasMoved, resolveOrigin } from "../../utils/origin.js";
import { formatDistance, formatDuration } from "../../utils/units.js";

function getPointNorth(meters) {
  return getDestinationPoint(CITY_CENTER, 0, meters);
}

describe("resolveOrigin", () => {
  const DEFAULTS = { choice: null, position: null, failure: null };

  it("uses the city center without a notice while waiting for a position", () => {
    expect(resolveOrigin(DEFAULTS)).to.include({
      mode: "virtual",
      ...CITY_CENTER,
      notice: null,
    });
  });

  it("uses the city center with a notice when permission is denied", () => {
    expect(resolveOrigin({ ...DEFAULTS, failure: "denied" })).to.include({
      ...CITY_CENTER,
      notice: "denied",
    });
  });

  it("uses the device 79 km away", () => {
    expect(
      resolveOrigin({ ...DEFAULTS, position: getPointNorth(79_000) }).mode,
    ).to.equal("device");
  });

  it("uses the city center for a device 81 km away", () => {
    expect(
      resolveOrigin({ ...DEFAULTS, position: getPointNorth(81_000) }),
    ).to.include({ mode: "virtual", notice: "far" });
  });

  it("uses a distant device when the visitor chose it", () => {
    const position = getPointNorth(500_000);
    expect(
      resolveOrigin({ ...DEFAULTS, choice: { mode: "device" }, position }),
    ).to.include(position);
  });

  it("prefers a chosen virtual origin to the device", () => {
    const choice = {
      mode: "virtual",
      ...getPointNorth(3000),
      label: "Mission",
    };
    expect(
      resolveOrigin({ ...DEFAULTS, choice, position: CITY_CENTER }),
    ).to.include(choice);
  });
});

describe("hasMoved", () => {
  for (const [meters, accuracyMeters, expectedResult] of [
    [49, 5, false],
    [51, 5, true],
    [200, 500, false],
  ]) {
    it(`is ${expectedResult} for ${meters} m with an error of ${accuracyMeters} m`, () => {
      expect(
        hasMoved(CITY_CENTER, { ...getPointNorth(meters), accuracyMeters }),
      ).to.equal(expectedResult);
    });
  }
});

describe("spherical geometry", () => {
  it("measures a quarter of the equator", () => {
    expect(
      getDistanceMeters({ lat: 0, lng: 0 }, { lat: 0, lng: 90 }),
    ).to.be.closeTo(10_007_557, 1);
  });

  it("recovers the bearing and distance to a destination point", () => {
    fc.assert(
      fc.property(
        fc.nat(359),
        fc.integer({ min: 1, max: 100_000 }),
        (bearing, meters) => {
          const point = getDestinationPoint(CITY_CENTER, bearing, meters);
          expect(getDistanceMeters(CITY_CENTER, point)).to.be.closeTo(
            meters,
            0.001,
          );
          expect(
            getTurnDegrees(bearing, getBearingDegrees(CITY_CENTER, point)),
          ).to.be.closeTo(0, 0.001);
        },
      ),
    );
  });
});

describe("units", () => {
  for (const [meters, units, expectedText] of [
    [3, "F", "0.01 mi"],
    [129, "F", "0.08 mi"],
    [804.7, "F", "0.5 mi"],
    [99.7, "C", "0.1 km"],
    [94, "C", "0.09 km"],
    [3000, "C", "3.0 km"],
  ]) {
    it(`formats ${meters} m as ${expectedText}`, () => {
      expect(formatDistance(meters, units)).to.equal(expectedText);
    });
  }

  for (const [seconds, expectedText] of [
    [0, "1 min"],
    [720, "12 min"],
    [3590, "1 hr"],
    [4500, "1 hr 15 min"],
  ]) {
    it(`formats ${seconds} s as ${expectedText}`, () => {
      expect(formatDuration(seconds)).to.equal(expectedText);
    });
  }
});
