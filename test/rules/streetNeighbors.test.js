// Links between street images.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import { MAX_STEP_METERS } from "../../constants/street.js";
import { getDestinationPoint, getDistanceMeters } from "../../utils/geo.js";
import { createStreetGraph } from "../../utils/streetNeighbors.js";

function buildImages(offsets) {
  return offsets.map(([eastMeters, northMeters], index) => ({
    id: index,
    kind: "panorama",
    heading: 0,
    capturedAt: null,
    ...getDestinationPoint(
      getDestinationPoint(CITY_CENTER, 90, eastMeters),
      0,
      northMeters,
    ),
  }));
}

function listFirstNeighborIds(offsets) {
  const images = buildImages(offsets);
  return createStreetGraph(images)
    .getNeighbors(images[0])
    .map(({ id }) => id);
}

// Whole multiples of 5 m produce ties and repeated coordinates.
const offsetMeters = fc.oneof(
  fc.integer({ min: -3, max: 3 }).map((step) => step * 5),
  fc.double({ min: -50, max: 50, noNaN: true }),
);
const imageLists = fc
  .array(fc.tuple(offsetMeters, offsetMeters), { maxLength: 16, size: "max" })
  .map(buildImages);

describe("createStreetGraph", () => {
  it("links only the nearest image in each direction of a street", () => {
    const offsets = [0, 2, -8, 10, -16].map((meters) => [0, meters]);
    expect(listFirstNeighborIds(offsets)).to.have.members([1, 2]);
  });

  it("links at 29 m and not at 31 m", () => {
    const offsets = [0, 29, -31].map((meters) => [meters, 0]);
    expect(listFirstNeighborIds(offsets)).to.deep.equal([1]);
  });

  it("links a junction to each of its streets", () => {
    expect(
      listFirstNeighborIds([
        [0, 0],
        [0, 9],
        [14, 1],
        [-1, -12],
        [-25, 0],
      ]),
    ).to.have.members([1, 2, 3, 4]);
  });

  it("links straight across a junction that has no image at its center", () => {
    expect(
      listFirstNeighborIds([
        [-5, 0],
        [5, 0],
        [0, 5],
        [0, -5],
        [-15, 0],
      ]),
    ).to.have.members([1, 2, 3, 4]);
  });

  it("does not cut the corner of a junction", () => {
    expect(
      listFirstNeighborIds([
        [0, 10],
        [0, 0],
        [12, 0],
        [-11, 1],
      ]),
    ).to.deep.equal([1]);
  });

  it("prefers a panorama among images on one coordinate", () => {
    const [first, panorama] = buildImages([
      [0, 0],
      [0, 0],
    ]);
    const flat = { ...first, kind: "flat" };
    expect(createStreetGraph([flat, panorama]).getPrimaryImage(flat)).to.equal(
      panorama,
    );
  });

  it("gives every link a reverse link", () => {
    fc.assert(
      fc.property(imageLists, (images) => {
        const { getNeighbors } = createStreetGraph(images);
        return images.every((image) =>
          getNeighbors(image).every((neighbor) =>
            getNeighbors(neighbor).includes(image),
          ),
        );
      }),
    );
  });

  it("connects every two images within one step of each other", () => {
    fc.assert(
      fc.property(imageLists, (images) => {
        const { getNeighbors } = createStreetGraph(images);
        return images.every((start) => {
          const reachable = new Set([start]);
          reachable.forEach((image) =>
            getNeighbors(image).forEach((neighbor) => reachable.add(neighbor)),
          );
          return images.every(
            (image) =>
              reachable.has(image) ||
              getDistanceMeters(start, image) > MAX_STEP_METERS,
          );
        });
      }),
    );
  });
});
