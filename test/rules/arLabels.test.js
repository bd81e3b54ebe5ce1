// The assignment of AR labels to rows, and their placement in each frame.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import { computeFrame, EMPTY_FRAME } from "../../utils/ar/labelFrame.js";
import { layOutLabels } from "../../utils/ar/labelLayout.js";
import { locatePlaces } from "../../utils/ar/places.js";
import { getDestinationPoint } from "../../utils/geo.js";
import {
  countOutOfBoundsLabels,
  countOverlappingLabels,
  createPhoneArea,
  FRAME_MS,
} from "../support/labelScene.js";

const PHONE_AREA = createPhoneArea();
const SETTLED_MS = 5000;

const sitesArbitrary = fc.array(
  fc.record({
    bearing: fc.integer({ min: -40, max: 40 }),
    meters: fc.integer({ min: 20, max: 950 }),
    name: fc.string({ minLength: 2, maxLength: 40 }),
  }),
  { minLength: 10, maxLength: 60 },
);
const poseArbitrary = fc.record({
  heading: fc.integer({ min: -30, max: 30 }),
  pitch: fc.integer({ min: -90, max: 90 }),
  roll: fc.integer({ min: -180, max: 180 }),
});
const areaArbitrary = fc.constantFrom(
  PHONE_AREA,
  createPhoneArea({ width: 320, height: 568 }),
  createPhoneArea({ width: 1280, height: 800 }),
  createPhoneArea({ systemFontScale: 2 }),
);

/** Each site is `{ bearing, meters }` from the city center, and its index is its listing's id. */
function layOutSites(
  sites,
  { area = PHONE_AREA, position = CITY_CENTER, targetId, previousLayout } = {},
) {
  const listings = sites.map(
    ({ bearing, meters, name = "Tile & Twine" }, id) => ({
      id,
      name,
      ...getDestinationPoint(CITY_CENTER, bearing, meters),
    }),
  );
  const places = locatePlaces({
    listings,
    position,
    rangeMeters: 1000,
    targetId,
  });
  return layOutLabels({ places, position, area, previousLayout });
}

function computeFrames(
  { labels },
  poses,
  { area = PHONE_AREA, elapsedMs = SETTLED_MS } = {},
) {
  let previousFrame = EMPTY_FRAME;
  return poses.map((pose) => {
    previousFrame = computeFrame({
      pose: { pitch: 0, roll: 0, ...pose },
      labels,
      area,
      previousFrame,
      elapsedMs,
    });
    return previousFrame;
  });
}

function createColumn(distancesMeters) {
  return distancesMeters.map((meters) => ({ bearing: 0, meters }));
}

const getRowIndexes = ({ labels }) =>
  Object.fromEntries(labels.map((label) => [label.id, label.rowIndex]));
const getShownIds = (frame) => frame.placements.map(({ label }) => label.id);

describe("AR label layout", () => {
  it("gives the rows to the nearest places, nearest first", () => {
    const layout = layOutSites(createColumn([600, 100, 500, 200, 400, 300]));
    expect(getRowIndexes(layout)).to.deep.equal({
      1: 0,
      3: 1,
      5: 2,
      4: 3,
      2: 4,
    });
  });

  it("gives the first row to the target, at any distance", () => {
    const layout = layOutSites(createColumn([2500, 50, 60, 70, 80, 90]), {
      targetId: 0,
    });
    expect(layout.labels[0]).to.include({ id: 0, rowIndex: 0 });
  });

  it("separates neighbors on either side of north", () => {
    const layout = layOutSites([
      { bearing: 358, meters: 100 },
      { bearing: 2, meters: 200 },
    ]);
    expect(getRowIndexes(layout)).to.deep.equal({ 0: 0, 1: 1 });
  });

  it("labels a lone distant place although hundreds are nearer", () => {
    const layout = layOutSites([
      { bearing: 180, meters: 900 },
      ...createColumn(new Array(400).fill(100)),
    ]);
    expect(getRowIndexes(layout)).to.include({ 0: 0 });
  });

  it("gives no label to a place within the position's error", () => {
    const position = { ...CITY_CENTER, accuracyMeters: 20 };
    expect(
      getRowIndexes(layOutSites(createColumn([15, 25]), { position })),
    ).to.deep.equal({ 1: 0 });
  });

  it("changes no row when the position drifts by less than 10 m", () => {
    fc.assert(
      fc.property(sitesArbitrary, fc.nat(359), (sites, driftBearing) => {
        const previousLayout = layOutSites(sites);
        const position = getDestinationPoint(CITY_CENTER, driftBearing, 9);
        const previousRowIndexes = getRowIndexes(previousLayout);
        for (const { id, rowIndex } of layOutSites(sites, {
          position,
          previousLayout,
        }).labels) {
          expect(previousRowIndexes[id]).to.be.oneOf([rowIndex, undefined]);
        }
      }),
    );
  });

  it("replaces only the farthest label when a much nearer place appears", () => {
    const sites = createColumn([300, 400, 500, 600, 700]);
    const layout = layOutSites([...sites, { bearing: 0, meters: 50 }], {
      previousLayout: layOutSites(sites),
    });
    expect(getRowIndexes(layout)).to.deep.equal({
      0: 0,
      1: 1,
      2: 2,
      3: 3,
      5: 4,
    });
  });
});

describe("AR frames", () => {
  function checkEveryFrame(countViolations) {
    const posesArbitrary = fc.array(poseArbitrary, { minLength: 8 });
    fc.assert(
      fc.property(
        sitesArbitrary,
        areaArbitrary,
        posesArbitrary,
        fc.constantFrom(FRAME_MS, 70, SETTLED_MS),
        (sites, area, poses, elapsedMs) => {
          for (const frame of computeFrames(
            layOutSites(sites, { area }),
            poses,
            { area, elapsedMs },
          )) {
            expect(countViolations(frame, area)).to.equal(0);
          }
        },
      ),
    );
  }

  it("never overlaps labels", () => checkEveryFrame(countOverlappingLabels));

  it("never puts a label under a control or off the screen", () =>
    checkEveryFrame(countOutOfBoundsLabels));

  it("shows the target at full size whenever it is in view", () => {
    const tiltArbitrary = fc.integer({ min: -45, max: 45 });
    fc.assert(
      fc.property(
        sitesArbitrary,
        tiltArbitrary,
        fc.integer({ min: -180, max: 180 }),
        (sites, pitch, roll) => {
          const pose = { heading: sites[0].bearing + 16, pitch, roll };
          const [frame] = computeFrames(layOutSites(sites, { targetId: 0 }), [
            pose,
          ]);
          expect(
            frame.placements.find(({ label }) => label.id === 0),
          ).to.include({ scale: 1 });
        },
      ),
    );
  });

  it("keeps a label while noise moves its anchor across the edge", () => {
    const poses = [17.5, 16.5, 17.5, 18.5, 21].map((heading) => ({ heading }));
    const frames = computeFrames(layOutSites(createColumn([100])), poses);
    expect(frames.map(getShownIds)).to.deep.equal([[], [0], [0], [0], []]);
  });

  it("hides the labels while the phone points at the ground", () => {
    const [frame] = computeFrames(layOutSites(createColumn([100])), [
      { heading: 0, pitch: -70 },
    ]);
    expect(frame).to.deep.include({ isSteep: true, placements: [] });
  });

  it("reports the top edge's bearing while the phone points at the ground", () => {
    const [frame] = computeFrames(layOutSites([]), [
      { heading: 100, pitch: -88, roll: -60 },
    ]);
    expect(frame.heading).to.be.closeTo(40, 0.1);
  });
});
