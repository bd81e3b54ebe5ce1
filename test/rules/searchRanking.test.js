// The order of search results on the device.

import { expect } from "chai";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { rankSearchResults } from "../../utils/searchRanking.js";

function buildListing(name, subcategory, meters) {
  return {
    id: `${name} ${meters}`,
    name,
    subcategory,
    ...getDestinationPoint(CITY_CENTER, 0, meters),
  };
}

function rankHits(query, listings, guide = {}) {
  return rankSearchResults({
    query,
    results: { listings, events: [] },
    guide: { listings, events: [], ...guide },
    origin: CITY_CENTER,
  });
}

describe("rankSearchResults", () => {
  const restaurant = buildListing("Harbor Cafe", "restaurant", 2000);
  const farBranch = buildListing("Marea", "cafe", 900);
  const nearBranch = buildListing("Marea", "cafe", 100);

  it("keeps the server's order of different names", () => {
    expect(rankHits("har", [restaurant, nearBranch]).listings).to.deep.equal([
      restaurant,
      nearBranch,
    ]);
  });

  it("puts the nearest branch first", () => {
    expect(rankHits("mar", [farBranch, nearBranch]).listings).to.deep.equal([
      nearBranch,
      farBranch,
    ]);
  });

  it("puts a named subcategory first, nearest first", () => {
    expect(
      rankHits("Cafés", [restaurant, farBranch, nearBranch]).listings,
    ).to.deep.equal([nearBranch, farBranch, restaurant]);
  });

  for (const query of ["cafes near me", "best cafes in Santa Barbara"]) {
    it(`recognizes the subcategory in "${query}"`, () => {
      expect(rankHits(query, [restaurant, nearBranch]).listings).to.deep.equal([
        nearBranch,
        restaurant,
      ]);
    });
  }

  it("adds the events at a named venue", () => {
    const events = [
      { id: "concert", venueListingId: restaurant.id },
      { id: "parade", venueListingId: null },
    ];
    expect(
      rankHits("harbor cafe", [restaurant], { events }).events,
    ).to.deep.equal([events[0]]);
  });
});
