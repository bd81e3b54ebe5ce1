// Filtering and sorting listings.

import { expect } from "chai";
import fc from "fast-check";

import { CITY_CENTER } from "../../constants/city.js";
import { WEEKDAY_KEYS } from "../../constants/content.js";
import { getDestinationPoint } from "../../utils/geo.js";
import {
  countSubcategories,
  DEFAULT_FILTERS,
  queryListings,
} from "../../utils/listingQuery.js";

const ALWAYS_OPEN = Object.fromEntries(
  WEEKDAY_KEYS.map((weekday) => [weekday, [{ open: "00:00", close: "24:00" }]]),
);

function buildListing(name, { meters = 0, ...fields } = {}) {
  return {
    id: name,
    name,
    category: "dine",
    subcategory: "cafe",
    priceLevel: null,
    hours: null,
    ...getDestinationPoint(CITY_CENTER, 0, meters),
    ...fields,
  };
}

function queryNames(listings, filters = {}, dealListingIds = new Set()) {
  const query = {
    category: "dine",
    filters: { ...DEFAULT_FILTERS, ...filters },
    origin: CITY_CENTER,
    weekMinute: 0,
    dealListingIds,
  };
  return queryListings(listings, query).map((listing) => listing.name);
}

describe("sorting listings", () => {
  it("orders names without regard to case or accents, and numbers by value", () => {
    const listings = ["Zin", "azul", "Éclair", "Elm", "Bar 10", "Bar 2"].map(
      (name) => buildListing(name),
    );
    expect(queryNames(listings, { sortOrder: "name" })).to.deep.equal([
      "azul",
      "Bar 2",
      "Bar 10",
      "Éclair",
      "Elm",
      "Zin",
    ]);
  });

  it("orders by the unrounded distance", () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(300)), (distances) => {
        const listings = distances.map((meters) =>
          buildListing(String(1000 - meters), { meters }),
        );
        const expectedNames = [...distances]
          .sort((first, second) => first - second)
          .map((meters) => String(1000 - meters));
        expect(queryNames(listings)).to.deep.equal(expectedNames);
      }),
    );
  });

  it("breaks distance ties by name", () => {
    expect(queryNames([buildListing("B"), buildListing("A")])).to.deep.equal([
      "A",
      "B",
    ]);
  });

  it("puts listings without coordinates last", () => {
    const listings = [
      buildListing("A", { lat: null, lng: null }),
      buildListing("B", { meters: 9000 }),
    ];
    expect(queryNames(listings)).to.deep.equal(["B", "A"]);
  });

  it("orders newest by createdAt, not updatedAt", () => {
    const listings = [
      buildListing("Edited", {
        createdAt: "2027-01-01T00:00:00Z",
        updatedAt: "2027-01-09T00:00:00Z",
      }),
      buildListing("New", {
        createdAt: "2027-01-02T00:00:00Z",
        updatedAt: "2027-01-02T00:00:00Z",
      }),
    ];
    expect(queryNames(listings, { sortOrder: "newest" })).to.deep.equal([
      "New",
      "Edited",
    ]);
  });
});

describe("filtering listings", () => {
  const listings = [
    buildListing("A", {
      subcategory: "bar",
      priceLevel: 1,
      hours: ALWAYS_OPEN,
    }),
    buildListing("B", { subcategory: "cafe", priceLevel: 2 }),
    buildListing("C", { subcategory: "diner" }),
    buildListing("D", { category: "shop", priceLevel: 2 }),
  ];

  it("keeps only the category", () => {
    expect(queryNames(listings)).to.deep.equal(["A", "B", "C"]);
  });

  it("matches any value within one filter", () => {
    expect(
      queryNames(listings, { subcategories: ["bar", "diner"] }),
    ).to.deep.equal(["A", "C"]);
  });

  it("requires every filter to match", () => {
    expect(
      queryNames(listings, {
        subcategories: ["bar", "cafe"],
        priceLevels: [2],
      }),
    ).to.deep.equal(["B"]);
  });

  it("hides unpriced listings under a price filter", () => {
    expect(queryNames(listings, { priceLevels: [1, 2, 3, 4] })).to.deep.equal([
      "A",
      "B",
    ]);
  });

  it("leaves unknown hours out of open now", () => {
    expect(queryNames(listings, { isOpenNow: true })).to.deep.equal(["A"]);
  });

  it("keeps listings with an active deal", () => {
    expect(
      queryNames(listings, { hasDeal: true }, new Set(["C"])),
    ).to.deep.equal(["C"]);
  });

  it("still offers a selected subcategory that no listing uses", () => {
    expect(countSubcategories([listings[1]], ["bistro"])).to.deep.equal([
      ["bistro", 0],
      ["cafe", 1],
    ]);
  });
});
