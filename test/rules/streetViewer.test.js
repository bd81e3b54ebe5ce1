// The geometry of the street viewer: camera limits, arrows, markers and the inset.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import { EMPTY_FRAME } from "../../utils/ar/labelFrame.js";
import { getDestinationPoint, getTurnDegrees } from "../../utils/geo.js";
import {
  clampDirection,
  roundHeading,
  transformFlatPhoto,
} from "../../utils/streetCamera.js";
import { findNearestDot, layOutInset } from "../../utils/streetInset.js";
import {
  computeMarkerFrame,
  layOutMarkers,
} from "../../utils/streetMarkers.js";
import {
  chooseStartImage,
  layOutArrows,
  listMarkedPlaces,
  listSteps,
} from "../../utils/streetWalk.js";

const buildPoint = (id, bearing, meters) => ({
  id,
  name: `Place ${id}`,
  neighbourIds: [],
  ...getDestinationPoint(CITY_CENTER, bearing, meters),
});
const origin = {
  ...buildPoint("origin", 0, 0),
  heading: 0,
  neighbourIds: ["north", "same"],
};

describe("clampDirection", () => {
  const fieldOfView = { horizontal: 40, vertical: 60 };

  it("keeps the view inside a cropped panorama, across north", () => {
    const geometry = {
      horizontalDegrees: 120,
      topDegrees: 50,
      bottomDegrees: -40,
    };
    expect(
      clampDirection({ heading: 90, pitch: 80 }, fieldOfView, {
        heading: 350,
        geometry,
      }),
    ).to.deep.equal({ heading: 30, pitch: 20 });
  });

  it("allows any heading in a full panorama", () => {
    const geometry = {
      horizontalDegrees: 360,
      topDegrees: 90,
      bottomDegrees: -90,
    };
    const direction = { heading: 175, pitch: -80 };
    expect(
      clampDirection(direction, fieldOfView, { heading: null, geometry }),
    ).to.deep.equal(direction);
  });
});

describe("roundHeading", () => {
  it("wraps a heading that rounds to 360", () => {
    expect(roundHeading(359.97)).to.equal(0);
  });
});

describe("transformFlatPhoto", () => {
  const applyGesture = (gesture) =>
    transformFlatPhoto(
      { zoom: 1, x: 0, y: 0 },
      gesture,
      { width: 4000, height: 3000 },
      { width: 400, height: 800 },
    );

  it("zooms around the focus", () => {
    expect(applyGesture({ scale: 2, focus: { x: 100, y: 0 } })).to.include({
      width: 800,
      x: -100,
    });
  });

  it("stops a drag when the photo's edge reaches the center", () => {
    expect(applyGesture({ scale: 2, deltaX: 999, deltaY: 999 })).to.include({
      x: 400,
      y: 300,
    });
  });
});

describe("layOutArrows", () => {
  it("spreads arrows that would overlap, across north", () => {
    const [first, second] = layOutArrows(
      [350, 15].map((bearing) => ({ image: {}, bearing })),
    );
    expect(getTurnDegrees(second.ringBearing, first.ringBearing)).to.be.closeTo(
      45,
      0.1,
    );
  });

  it("draws no arrow to an image on the same spot", () => {
    const steps = listSteps(origin, [
      buildPoint("north", 0, 10),
      buildPoint("same", 0, 0),
    ]);
    expect(layOutArrows(steps).map(({ id }) => id)).to.deep.equal(["north"]);
  });
});

describe("chooseStartImage", () => {
  const flat = {
    ...buildPoint("flat", 90, 10),
    heading: 90,
    geometry: { horizontalDegrees: 60 },
  };
  const panorama = {
    ...buildPoint("panorama", 0, 20),
    heading: 0,
    geometry: { horizontalDegrees: 360 },
  };

  it("passes over a photo that faces away from the listing", () => {
    expect(
      chooseStartImage({ startId: "flat", images: [flat, panorama] }, origin),
    ).to.equal(panorama);
  });

  it("keeps that photo when there is no other", () => {
    expect(
      chooseStartImage({ startId: "flat", images: [flat] }, origin),
    ).to.equal(flat);
  });
});

describe("street markers", () => {
  const listings = [
    buildPoint("near", 90, 20),
    buildPoint("down the street", 10, 60),
    buildPoint("behind the block", 90, 60),
    buildPoint("target", 90, 300),
    { id: "unplaced", lat: null, lng: null },
  ];
  const options = { targetId: "target", arrows: [{ bearing: 0 }] };

  it("marks the target and the listings in sight", () => {
    const ids = listMarkedPlaces(origin, listings, options).map(
      ({ listing }) => listing.id,
    );
    expect(ids).to.have.members(["near", "down the street", "target"]);
  });

  it("hides a listing behind a nearer one, away from the street", () => {
    const places = listMarkedPlaces(
      origin,
      [buildPoint("front", 90, 12), buildPoint("behind", 100, 38)],
      options,
    );
    expect(places.map(({ listing }) => listing.id)).to.deep.equal(["front"]);
  });

  it("marks nothing on an image without a heading", () => {
    expect(
      listMarkedPlaces({ ...origin, heading: null }, listings, options),
    ).to.deep.equal([]);
  });

  it("never overlaps two labels, at any zoom and pitch", () => {
    const createRange = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(
        fc.array(createRange(-40, 40), { minLength: 12, maxLength: 30 }),
        createRange(250, 1800),
        createRange(-50, 50),
        (bearings, focalLength, pitch) => {
          const places = listMarkedPlaces(
            origin,
            bearings.map((bearing, index) =>
              buildPoint(index, bearing, 5 + index),
            ),
          );
          const lens = {
            width: 390,
            height: 800,
            pictureWidth: 390,
            offsetX: 0,
            offsetY: 0,
            focalLength,
          };
          const layout = layOutMarkers(
            places,
            lens,
            { top: 68, bottom: 270 },
            1,
          );
          const { placements } = computeMarkerFrame(
            layout,
            { heading: 0, pitch },
            EMPTY_FRAME,
            1000,
          );
          const areApart = (first, second) =>
            Math.abs(first.y - second.y) >= layout.area.labelHeight ||
            Math.abs(first.x - second.x) >=
              (first.label.width + second.label.width) / 2;
          return placements.every((first, index) =>
            placements
              .slice(index + 1)
              .every((second) => areApart(first, second)),
          );
        },
      ),
    );
  });
});

describe("street inset", () => {
  it("selects the other image nearest to a tap, with north up", () => {
    const images = [
      origin,
      buildPoint("north", 0, 10),
      buildPoint("east", 90, 10),
    ];
    const { dots } = layOutInset(origin, images, origin);
    expect(findNearestDot(dots, { x: 1, y: -4 }).id).to.equal("north");
  });
});
