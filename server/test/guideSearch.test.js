// Search queries as visitors phrase them.

import { expect } from "chai";

import { createContentIndex } from "../services/search/contentIndex.js";
import { searchEntries } from "../services/search/guideSearch.js";

const LISTINGS = [
  ["Sun Sushi", "dine", "restaurant"],
  ["Merci", "dine", "cafe", "20 Santa Barbara St"],
  ["Lighthouse Coffee", "dine", "cafe", "5 State St"],
  ["Orgullo Wine", "dine", "bar"],
  ["Tile & Twine", "shop", "gifts"],
  ["Hotel Milo", "stay", "hotel"],
  ["Hotel Santa Barbara", "stay", "hotel"],
  ["Best Western Beachside", "stay", "motel"],
  ["Western Museum", "play", "museum"],
];

describe("searchEntries", () => {
  const listingIndex = createContentIndex(null, "listings");
  const eventIndex = createContentIndex(null, "events");
  for (const [name, category, subcategory, address] of LISTINGS) {
    listingIndex.upsertEntry({
      id: name,
      name,
      category,
      subcategory,
      address,
      amenities: [],
    });
  }
  eventIndex.upsertEntry({ id: "fair", title: "Fine Art Fair" });

  function findNames(query) {
    const { listings, events } = searchEntries(
      { listingIndex, eventIndex },
      query,
    );
    return [...listings, ...events].map(({ name, title }) => name ?? title);
  }

  for (const query of [
    "sushi santa barbara",
    "Santa Barbara sushi",
    "the best sushi in Santa Barbara, CA",
    "cheap sushi in santa barbara",
    "sushi santa",
    "sushi santa b",
    "sushi santa barbra",
    "Santa Barbara's best sushi",
    "sushi near m",
    "nearest sushi",
  ]) {
    it(`finds only sushi for "${query}"`, () => {
      expect(findNames(query)).to.deep.equal(["Sun Sushi"]);
    });
  }

  it('ignores "near me"', () => {
    expect(findNames("coffee near me")).to.deep.equal([
      "Lighthouse Coffee",
      "Merci",
    ]);
  });

  for (const [query, expected] of [
    ["santa barbara hot", ["Hotel Santa Barbara", "Hotel Milo"]],
    ["best western", ["Best Western Beachside", "Western Museum"]],
  ]) {
    it(`ranks the name with every word of "${query}" first`, () => {
      expect(findNames(query)).to.deep.equal(expected);
    });
  }

  it("requires the city's name where it names a street", () => {
    expect(findNames("cafe santa barbara st")).to.deep.equal(["Merci"]);
  });

  it("omits fuzzy matches of both types when a name matches exactly", () => {
    expect(findNames("wine")).to.deep.equal(["Orgullo Wine"]);
  });

  it("returns fuzzy matches when nothing matches exactly", () => {
    expect(findNames("suhsi santa barbara")).to.deep.equal(["Sun Sushi"]);
  });
});
