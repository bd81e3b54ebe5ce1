// Reading OpenStreetMap references as editors type or paste them.

import { expect } from "chai";
import fc from "fast-check";

import { parseOsmRef } from "../../utils/osmRef.js";

describe("parseOsmRef", () => {
  for (const [text, expected] of [
    ["node/123", "node/123"],
    ["  Way 45 ", "way/45"],
    ["https://www.openstreetmap.org/way/45#map=19/34.42/-119.70", "way/45"],
    ["openstreetmap.org/relation/7/history?locale=en", "relation/7"],
    ["https://osm.org/node/12345678901", "node/12345678901"],
  ]) {
    it(`reads "${text}" as ${expected}`, () => {
      expect(parseOsmRef(text)).to.equal(expected);
    });
  }

  for (const text of [
    "",
    "123",
    "node/0",
    "node/12a",
    "changeset/5",
    "node/1);out;",
    "https://example.com/node/1",
    "https://www.openstreetmap.org/#map=19/34.42/-119.70",
  ]) {
    it(`returns null for "${text}"`, () => {
      expect(parseOsmRef(text)).to.equal(null);
    });
  }

  it("returns only a type and digits, whatever follows the id", () => {
    fc.assert(
      fc.property(fc.string(), (suffix) => {
        const osmRef = parseOsmRef(`node/1${suffix}`);
        return osmRef === null || /^node\/\d+$/.test(osmRef);
      }),
    );
  });
});
