// The listing beside a point.

import { expect } from "chai";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { createNearestListingFinder } from "../../utils/nearestListing.js";

const buildListing = (bearing, meters) =>
  getDestinationPoint(CITY_CENTER, bearing, meters);

describe("createNearestListingFinder", () => {
  for (const bearing of [0, 90, 200]) {
    it(`finds the nearest listing on bearing ${bearing}`, () => {
      const nearest = buildListing(bearing, 30);
      const others = [10, 85, 95, 180].map((otherBearing) =>
        buildListing(otherBearing, 32),
      );
      expect(
        createNearestListingFinder([...others, nearest])(CITY_CENTER),
      ).to.equal(nearest);
    });
  }

  it("ignores listings that are over 100 m away or have no position", () => {
    const listings = [buildListing(90, 101), { lat: null, lng: null }];
    expect(createNearestListingFinder(listings)(CITY_CENTER)).to.equal(
      undefined,
    );
  });
});
