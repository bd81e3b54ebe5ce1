// Which features become listings and gazetteer entries, and with which fields.

import { expect } from "chai";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { planImport } from "../services/osm/importPlan.js";
import { buildFeature } from "./support/osmFixtures.js";

const CAFE_TAGS = { name: "Café Piñon", amenity: "cafe" };

function planCafe(tags) {
  return planImport([buildFeature("node/1", { ...CAFE_TAGS, ...tags })]);
}

function getPointNorth(distanceMeters) {
  return getDestinationPoint(CITY_CENTER, 0, distanceMeters);
}

describe("planImport", () => {
  for (const [tags, category, subcategory] of [
    [{ tourism: "hotel", amenity: "bar" }, "stay", "hotel"],
    [{ shop: "pastry" }, "dine", "bakery"],
    [{ shop: "wine", craft: "winery" }, "dine", "wine tasting"],
    [{ natural: "beach" }, "play", "beach"],
    [{ shop: "vape; gift" }, "shop", "gifts"],
  ]) {
    it(`classifies ${JSON.stringify(tags)} as ${subcategory}`, () => {
      const { listings } = planImport([
        buildFeature("node/1", { name: "Marea", ...tags }),
      ]);
      expect(listings[0]).to.include({ category, subcategory });
    });
  }

  for (const [field, tags, expected] of [
    [
      "address",
      {
        "addr:housenumber": "12;14",
        "addr:street": "State Street",
        "addr:unit": "B",
      },
      "12 State Street #B",
    ],
    [
      "phone",
      { "contact:phone": "+1 805-555-0100; +1 805-555-0101" },
      "+1 805-555-0100",
    ],
    [
      "website",
      { website: "https://a.example/x;y;https://b.example" },
      "https://a.example/x;y",
    ],
    [
      "amenities",
      { internet_access: "wlan", wheelchair: "limited", takeaway: "yes" },
      ["Wi-Fi", "Takeout"],
    ],
    [
      "description",
      { cuisine: "mexican;ice_cream" },
      "Cuisine: Mexican, Ice cream",
    ],
  ]) {
    it(`maps the ${field}`, () => {
      expect(planCafe(tags).listings[0][field]).to.deep.equal(expected);
    });
  }

  for (const [reason, feature] of [
    ["No name", buildFeature("node/1", { amenity: "cafe" })],
    [
      "No valid longitude and latitude",
      buildFeature("node/1", CAFE_TAGS, null),
    ],
    [
      "Outside the city",
      buildFeature("node/1", CAFE_TAGS, getPointNorth(50_000)),
    ],
    [
      "Not a place for visitors",
      buildFeature("node/1", { name: "Ace Motors", shop: "car_repair" }),
    ],
    [
      "Not a place for visitors",
      buildFeature("node/1", {
        name: "Giraffe",
        tourism: "attraction",
        attraction: "animal",
      }),
    ],
    [
      "Private or closed",
      buildFeature("node/1", { ...CAFE_TAGS, access: "private" }),
    ],
    ["Generic name", buildFeature("node/1", { ...CAFE_TAGS, name: "Café" })],
    ["No OpenStreetMap id", buildFeature(null, CAFE_TAGS)],
    [
      "Name too short or too long",
      buildFeature("node/1", { ...CAFE_TAGS, name: "X" }),
    ],
  ]) {
    it(`skips ${feature.tags.name ?? "a feature"} with the reason "${reason}"`, () => {
      const { listings, skips } = planImport([feature]);
      expect(listings).to.deep.equal([]);
      expect(skips[0].reason).to.equal(reason);
    });
  }

  it("leaves out unclear hours and quotes them in a warning", () => {
    const { listings, warnings } = planCafe({ opening_hours: "17:00+" });
    expect(listings[0].hours).to.equal(null);
    expect(warnings[0]).to.include("node/1").and.include("“17:00+”");
  });

  it("keeps a listing whose website is invalid, without the website", () => {
    const { listings, warnings } = planCafe({ website: "ftp://files.example" });
    expect(listings[0].website).to.equal(null);
    expect(warnings[0]).to.include("ftp://files.example");
  });

  it("merges a node and its building into one listing, in either order", () => {
    const features = [
      buildFeature(
        "way/2",
        { ...CAFE_TAGS, phone: "805-555-0100" },
        getPointNorth(10),
      ),
      buildFeature("node/1", CAFE_TAGS),
    ];
    const { listings } = planImport(features);
    expect(listings).to.have.length(1);
    expect(listings[0]).to.include({ osmRef: "node/1", phone: "805-555-0100" });
    expect(planImport(features.toReversed()).listings).to.deep.equal(listings);
  });

  it("pairs a corner building's house numbers with its streets", () => {
    const tags = {
      "addr:housenumber": "11;39",
      "addr:street": "Heron Lane;Egret Road",
    };
    const { gazetteerEntries } = planImport([buildFeature("way/1", tags)]);
    expect(
      gazetteerEntries.map(({ houseNumber, name }) => `${houseNumber} ${name}`),
    ).to.deep.equal(["11 Heron Lane", "39 Egret Road"]);
  });

  it("keeps two branches of a chain", () => {
    const features = [
      buildFeature("node/1", CAFE_TAGS),
      buildFeature("node/2", CAFE_TAGS, getPointNorth(120)),
    ];
    expect(planImport(features).listings).to.have.length(2);
  });

  it("makes one street entry from its segments, at the central one", () => {
    const features = [0, 100, 900].map((distanceMeters, index) =>
      buildFeature(
        `way/${index + 1}`,
        { name: "Heron Lane", highway: "residential" },
        getPointNorth(distanceMeters),
      ),
    );
    expect(planImport(features).gazetteerEntries).to.deep.equal([
      {
        id: "street/heron lane",
        kind: "street",
        name: "Heron Lane",
        ...getPointNorth(100),
      },
    ]);
  });
});
