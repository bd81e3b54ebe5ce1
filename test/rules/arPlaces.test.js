// The places that AR shows around a position, and the smoothing of that position.

import { expect } from "chai";
import fc from "fast-check";

import { AR_MAX_RANGE_METERS } from "../../constants/ar.js";
import { CITY_CENTER } from "../../constants/city.js";
import {
  describeShortestTurn,
  describeSurroundings,
  describeTarget,
} from "../../utils/ar/guidance.js";
import {
  createPlaceLocator,
  locatePlaces,
  partitionPlaces,
} from "../../utils/ar/places.js";
import { isFixCurrent, smoothPosition } from "../../utils/ar/position.js";
import { getDestinationPoint, getDistanceMeters } from "../../utils/geo.js";
import { getAngleError } from "../support/cameraOracle.js";

/** Each site is `[bearing, meters]` from the city center, and its index is its listing's id. */
function locateSites(sites, { accuracyMeters, targetId, hereIds } = {}) {
  return locatePlaces({
    listings: sites.map((site, id) => ({
      id,
      ...getDestinationPoint(CITY_CENTER, ...site),
    })),
    position: { ...CITY_CENTER, accuracyMeters },
    rangeMeters: AR_MAX_RANGE_METERS,
    targetId,
    hereIds,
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

  it("keeps a place here until it is clearly outside the error", () => {
    const locateNextPlaces = createPlaceLocator();
    const hereStates = [22, 19, 22, 31].map((meters) => {
      const position = {
        ...getDestinationPoint(CITY_CENTER, 0, meters),
        accuracyMeters: 20,
      };
      return locateNextPlaces({
        listings: [{ id: 0, ...CITY_CENTER }],
        position,
        rangeMeters: AR_MAX_RANGE_METERS,
      })[0].isHere;
    });
    expect(hereStates).to.deep.equal([false, true, true, false]);
  });

  it("keeps a place here for at most 15 m beyond a large error", () => {
    const places = locateSites(
      [
        [0, 94],
        [0, 96],
      ],
      { accuracyMeters: 80, hereIds: [0, 1] },
    );
    expect(places.map(({ isHere }) => isHere)).to.deep.equal([true, false]);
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

  it("holds the peak error until it clearly improves", () => {
    let position = null;
    const heldMeters = [22, 28, 22, 27, 8].map((accuracyMeters) => {
      position = smoothPosition(position, { ...start, accuracyMeters });
      return position.accuracyMeters;
    });
    expect(heldMeters).to.deep.equal([22, 28, 28, 28, 8]);
  });

  it("forgets a peak error within 30 seconds", () => {
    const position = smoothPosition(
      { ...start, accuracyMeters: 100 },
      { ...start, accuracyMeters: 56, timestampMs: 30_000 },
    );
    expect(position.accuracyMeters).to.be.within(56, 59);
  });

  it("follows a step that exceeds the fix's error", () => {
    expect(measureSmoothedStep(50, 1000)).to.be.closeTo(50, 0.01);
  });

  it("follows a small step after a long interval", () => {
    expect(measureSmoothedStep(9, 60_000)).to.be.closeTo(9, 0.5);
  });
});

describe("AR fix age", () => {
  const clock = { nowMs: 3_600_000, maxAgeMs: 30_000 };

  it("accepts a fix up to the maximum age", () => {
    expect(
      isFixCurrent({ ...clock, fix: { timestampMs: 3_570_000 } }),
    ).to.equal(true);
    expect(
      isFixCurrent({ ...clock, fix: { timestampMs: 3_569_999 } }),
    ).to.equal(false);
  });

  it("rejects an old fix that is delivered twice", () => {
    const fix = { timestampMs: 0 };
    expect(isFixCurrent({ ...clock, fix, previousFix: fix })).to.equal(false);
  });

  it("accepts a steady sequence when the phone's clock is an hour fast", () => {
    expect(
      isFixCurrent({
        ...clock,
        fix: { timestampMs: 1000 },
        previousFix: { timestampMs: 0 },
      }),
    ).to.equal(true);
  });
});

describe("AR guidance", () => {
  const direction = { heading: 355, halfViewDegrees: 17 };
  const createPlace = (overrides) => ({
    listing: {
      name: "Marea Coffee",
      ...getDestinationPoint(CITY_CENTER, 0, 130),
    },
    bearing: 0,
    distanceMeters: 130,
    ...overrides,
  });

  for (const [bearing, title] of [
    [10, "Marea Coffee is ahead"],
    [20, "Turn right for Marea Coffee"],
    [270, "Turn left for Marea Coffee"],
    [170, "Turn around for Marea Coffee"],
  ]) {
    it(`says "${title}" for bearing ${bearing}`, () => {
      expect(
        describeTarget({
          target: createPlace({ bearing }),
          position: CITY_CENTER,
          direction,
          units: "F",
        }),
      ).to.deep.equal({ title, detail: "0.08 mi · 2 min walk" });
    });
  }

  it("says how far away a target beyond the range is", () => {
    const { detail } = describeTarget({
      target: createPlace({ distanceMeters: 2900 }),
      position: CITY_CENTER,
      direction,
      units: "C",
    });
    expect(detail).to.equal("2.9 km away");
  });

  it("puts the state before a long name", () => {
    const target = createPlace({
      listing: { name: "Santa Barbara Museum of Art" },
      isHere: true,
    });
    expect(describeTarget({ target }).title).to.equal(
      "Right here: Santa Barbara Museum of Art",
    );
  });

  it("names the nearest of the places that are right here", () => {
    const here = [
      createPlace(),
      createPlace({ listing: { name: "Azul" }, distanceMeters: 4 }),
    ];
    expect(describeSurroundings({ here, ahead: [] }, direction)).to.deep.equal({
      title: "Azul",
      detail: "Right here · +1 more",
    });
  });

  it("suggests the shortest turn toward any place", () => {
    const places = [90, 100, 300].map((bearing) => createPlace({ bearing }));
    expect(describeShortestTurn(places, direction)).to.equal("Turn left");
  });
});
