// The places that AR shows around a position, and the smoothing of that position.

import { expect } from "chai";
import fc from "fast-check";

import { AR_MAX_RANGE_METERS } from "../../constants/ar.js";
import { CITY_CENTER } from "../../constants/city.js";
import { locatePlaces, partitionPlaces } from "../../utils/ar/places.js";
import { smoothPosition } from "../../utils/ar/position.js";
import { getDestinationPoint, getDistanceMeters } from "../../utils/geo.js";
import { getAngleError } from "../support/cameraOracle.js";

/** Each site is `[bearing, meters]` from the city center, and its index is its listing's id. */
function locateSites(sites, { accuracyMeters, targetId } = {}) {
  return locatePlaces({
    listings: sites.map((site, id) => ({
      id,
      ...getDestinationPoint(CITY_CENTER, ...site),
    })),
    position: { ...CITY_CENTER, accuracyMeters },
    rangeMeters: AR_MAX_RANGE_METERS,
    targetId,
  });
}

const getIds = (places) => places.map((place) => place.listing.id);

describe("AR places", () => {
  it("matches the great-circle distance and bearing", () => {
    fc.assert(
      fc.property(
        fc.nat(359),
        fc.integer({ min: 1, max: 999 }),
        (bearing, meters) => {
          const [place] = locateSites([[bearing, meters]]);
          expect(place.distanceMeters).to.be.closeTo(meters, 0.03);
          expect(getAngleError(place.bearing, bearing)).to.be.below(0.01);
        },
      ),
    );
  });

  it("includes a listing at 990 m and excludes one at 1,012 m", () => {
    fc.assert(
      fc.property(fc.nat(359), (bearing) => {
        expect(
          getIds(
            locateSites([
              [bearing, 990],
              [bearing, 1012],
            ]),
          ),
        ).to.deep.equal([0]);
      }),
    );
  });

  it("includes the target beyond the range", () => {
    const [place] = locateSites([[90, 4000]], { targetId: 0 });
    expect(place.distanceMeters).to.be.closeTo(4000, 0.01);
  });

  it("does not call a distant place here when the position is approximate", () => {
    const [place] = locateSites([[0, 400]], { accuracyMeters: 3000 });
    expect(place.isHere).to.equal(false);
  });

  it("partitions places around a heading near north", () => {
    const places = locateSites([
      [350, 100],
      [10, 100],
      [300, 100],
      [100, 100],
      [180, 3],
    ]);
    const { here, ahead, left, right } = partitionPlaces(places, {
      heading: 358,
      halfViewDegrees: 17,
    });
    expect([here, ahead, left, right].map(getIds)).to.deep.equal([
      [4],
      [0, 1],
      [2],
      [3],
    ]);
  });
});

describe("AR position", () => {
  const start = { ...CITY_CENTER, accuracyMeters: 10, timestampMs: 0 };

  function measureSmoothedStep(meters, timestampMs) {
    const fix = {
      ...start,
      ...getDestinationPoint(start, 90, meters),
      timestampMs,
    };
    return getDistanceMeters(start, smoothPosition(start, fix));
  }

  it("damps a step that is within the fix's error", () => {
    expect(measureSmoothedStep(9, 1000)).to.be.within(1, 4);
  });

  it("follows a step that exceeds the fix's error", () => {
    expect(measureSmoothedStep(50, 1000)).to.be.closeTo(50, 0.01);
  });

  it("follows a small step after a long interval", () => {
    expect(measureSmoothedStep(9, 60_000)).to.be.closeTo(9, 0.5);
  });
});
