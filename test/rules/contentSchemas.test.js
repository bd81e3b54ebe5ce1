// The rules for listings, events and deals.

import { expect } from "chai";
import * as fc from "fast-check";

import {
  buildDeal,
  buildEvent,
  buildListing,
} from "../../server/test/support/contentFixtures.js";
import { CONTENT_SCHEMAS } from "../../utils/contentSchemas.js";
import { getFieldErrors } from "../../utils/fieldErrors.js";

const LISTING_ID = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";
const VALID_INPUTS = {
  listings: buildListing(),
  events: buildEvent(),
  deals: buildDeal({ listingId: LISTING_ID }),
};

function getInvalidFields(kind, input) {
  const { error } = CONTENT_SCHEMAS[kind].safeParse(input);
  return error ? Object.keys(getFieldErrors(error)) : [];
}

function expectInvalidFields(kind, overrides, expectedFields) {
  expect(
    getInvalidFields(kind, { ...VALID_INPUTS[kind], ...overrides }),
  ).to.have.members(expectedFields);
}

function createPhotoUrls(count) {
  return Array.from(
    { length: count },
    (_, index) =>
      `https://api.example/media/photos/${String(index).padStart(32, "0")}.webp`,
  );
}

describe("content schemas", () => {
  for (const [kind, draft, fieldsToPublish] of [
    ["listings", { name: "Elm", category: "dine" }, ["subcategory"]],
    [
      "events",
      { title: "Fiesta" },
      ["subcategory", "description", "lat", "startsAt", "endsAt"],
    ],
    [
      "deals",
      { title: "Half off", listingId: LISTING_ID },
      ["terms", "code", "validFrom", "validTo"],
    ],
  ]) {
    it(`accept minimal draft ${kind}`, () => {
      expect(CONTENT_SCHEMAS[kind].parse(draft).status).to.equal("draft");
    });

    it(`name what ${kind} need to be published`, () => {
      expect(
        getInvalidFields(kind, { ...draft, status: "published" }),
      ).to.have.members(fieldsToPublish);
    });

    it(`leave parsed ${kind} unchanged when parsing them again`, () => {
      const schema = CONTENT_SCHEMAS[kind];
      const fields = fc.constantFrom(...Object.keys(schema.shape));
      const values = fc.oneof(
        fc.jsonValue(),
        fc.string({ unit: "binary" }),
        fc.domain(),
      );
      fc.assert(
        fc.property(fields, values, (field, value) => {
          const { success, data } = schema.safeParse({
            ...VALID_INPUTS[kind],
            [field]: value,
          });
          fc.pre(success);
          expect(schema.parse(data)).to.deep.equal(data);
        }),
      );
    });
  }

  for (const [kind, field, accepted, refused] of [
    ["listings", "name", "🌮🌮", "🌮"],
    ["listings", "name", "n".repeat(80), "n".repeat(81)],
    ["listings", "description", "d".repeat(2000), "d".repeat(2001)],
    ["listings", "address", "Calle Piñón 🌴", "Half a pair \ud83c"],
    ["listings", "lat", 90, 90.01],
    ["listings", "lng", -180, -180.01],
    ["listings", "priceLevel", 4, 5],
    ["listings", "phone", "(805) 555-0142", "call us"],
    ["listings", "website", "http://example.com", "javascript:alert(1)"],
    ["listings", "website", "example.com:8080/menu", "ana@example.com"],
    ["listings", "photos", createPhotoUrls(10), createPhotoUrls(11)],
    ["listings", "photos", [], ["https://other.example/photo.jpg"]],
    ["listings", "hours", { mon: [] }, { monday: [] }],
    [
      "listings",
      "hours",
      { fri: [{ open: "18:00", close: "02:00" }] },
      { fri: [{ open: "18:00", close: "26:00" }] },
    ],
    ["events", "title", "t".repeat(100), "t".repeat(101)],
    ["events", "endsAt", VALID_INPUTS.events.startsAt, "2020-01-01T00:00:00Z"],
    ["events", "startsAt", "2020-01-01T19:00:00-08:00", "2020-01-01T19:00:00"],
    ["deals", "title", "t".repeat(60), "t".repeat(61)],
    ["deals", "code", "ABCD", "ABC"],
    ["deals", "code", "C".repeat(20), "C".repeat(21)],
    ["deals", "validFrom", "2024-02-29", "2023-02-29"],
    ["deals", "validTo", VALID_INPUTS.deals.validFrom, "2020-01-01"],
    ["deals", "maxPerDevice", 1, 0],
  ]) {
    it(`bound ${kind}.${field}, refusing ${JSON.stringify(refused).slice(0, 40)}`, () => {
      expectInvalidFields(kind, { [field]: accepted }, []);
      expectInvalidFields(kind, { [field]: refused }, [field]);
    });
  }

  for (const [field, typed, expected] of [
    ["subcategory", "  Wine   Bar ", "wine bar"],
    ["website", "example.com", "https://example.com"],
    ["website", "HTTP://Example.com/Menu", "http://Example.com/Menu"],
    ["description", "   ", null],
    ["lat", " 34.42 ", 34.42],
    ["amenities", [" Wi-Fi", "Wi-Fi", ""], ["Wi-Fi"]],
  ]) {
    it(`normalize ${field} ${JSON.stringify(typed)}`, () => {
      expect(
        CONTENT_SCHEMAS.listings.parse(buildListing({ [field]: typed }))[field],
      ).to.deep.equal(expected);
    });
  }

  it("read typed times and fill in the closed days", () => {
    const { hours } = CONTENT_SCHEMAS.listings.parse(
      buildListing({ hours: { mon: [{ open: "9am", close: "5:30 pm" }] } }),
    );
    expect(hours).to.deep.include({
      mon: [{ open: "09:00", close: "17:30" }],
      sun: [],
    });
  });

  it("accept coordinates only as a pair", () => {
    expectInvalidFields("listings", { lat: null, lng: null }, []);
    expectInvalidFields("listings", { lng: null }, ["lng"]);
  });

  it("report field errors and cross-field errors together", () => {
    expectInvalidFields(
      "events",
      { title: null, endsAt: "2020-01-01T00:00:00Z" },
      ["title", "endsAt"],
    );
  });
});
