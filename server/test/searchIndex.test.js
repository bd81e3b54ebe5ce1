// Matching and ranking in the search index.

import { expect } from "chai";
import fc from "fast-check";

import { createSearchIndex } from "../services/search/searchIndex.js";

const ENTRIES = [
  { name: "Rosie’s Diner" },
  { name: "Café Piñon" },
  { name: "Salt & Sage" },
  { name: "Sage Salon" },
  { name: "Casa Azul", keywords: ["museum"] },
  { name: "County Courthouse" },
  { name: "Kelp Line Kayaks", text: ["Tours from the harbor", "12 State St"] },
  { name: "Harbor Inn" },
  { name: "Arbor Books" },
  { name: "Butterfly Cove", keywords: ["beach"] },
  { name: "Lobero Theatre" },
  { name: "The Lark" },
  { name: "寿司 Ichi" },
].map((entry) => ({ ...entry, id: entry.name }));

function buildIndex(entries = ENTRIES) {
  const index = createSearchIndex((entry) => entry);
  entries.forEach(index.upsertEntry);
  return index;
}

function findNames(index, query, options) {
  return index.findHits(query, options).map(({ entry }) => entry.name);
}

describe("search index", () => {
  const index = buildIndex();

  for (const [query, expected] of [
    ["rosies", "Rosie’s Diner"],
    ["ROSIE'S", "Rosie’s Diner"],
    ["cafe pinon", "Café Piñon"],
    ["salt and sage", "Salt & Sage"],
    ["sage salt", "Salt & Sage"],
    ["muesum", "Casa Azul"],
    ["court house", "County Courthouse"],
    ["kelpline", "Kelp Line Kayaks"],
    ["kel kay", "Kelp Line Kayaks"],
    ["state street", "Kelp Line Kayaks"],
    ["beaches", "Butterfly Cove"],
    ["the theater", "Lobero Theatre"],
    ["teh lark", "The Lark"],
    ["寿司", "寿司 Ichi"],
  ]) {
    it(`ranks ${expected} first for "${query}"`, () => {
      expect(findNames(index, query)[0]).to.equal(expected);
    });
  }

  it("ranks a name over a description, and both over a fuzzy match", () => {
    expect(findNames(index, "harbor")).to.deep.equal([
      "Harbor Inn",
      "Kelp Line Kayaks",
      "Arbor Books",
    ]);
  });

  it("does not match a two-letter prefix in descriptions", () => {
    expect(findNames(index, "ha")).to.deep.equal(["Harbor Inn"]);
  });

  it("requires every term by default", () => {
    expect(findNames(index, "cheap kayaks")).to.deep.equal([]);
  });

  it("falls back to partial matches when allowed", () => {
    expect(
      findNames(index, "cheap kayaks", { allowsPartialMatch: true }),
    ).to.deep.equal(["Kelp Line Kayaks"]);
  });

  it("returns each entry at most once for any text", () => {
    const query = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string(),
      fc.constantFrom("constructor", "__proto__"),
    );
    fc.assert(
      fc.property(query, (text) => {
        const names = findNames(index, text, { allowsPartialMatch: true });
        return new Set(names).size === names.length;
      }),
    );
  });

  it("matches a rebuilt index after any sequence of changes", () => {
    const change = fc.tuple(fc.nat(4), fc.option(fc.constantFrom(...ENTRIES)));
    fc.assert(
      fc.property(
        fc.array(change),
        fc.constantFrom("harbor", "s", "c"),
        (changes, query) => {
          const changedIndex = buildIndex([]);
          const entriesById = new Map();
          for (const [id, entry] of changes) {
            if (entry) {
              changedIndex.upsertEntry({ ...entry, id });
              entriesById.set(id, { ...entry, id });
            } else {
              changedIndex.removeEntry(id);
              entriesById.delete(id);
            }
          }
          expect(findNames(changedIndex, query)).to.have.members(
            findNames(buildIndex([...entriesById.values()]), query),
          );
        },
      ),
    );
  });
});
