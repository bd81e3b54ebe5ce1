// Merging deltas into a list, and splitting a list for device storage.

import { expect } from "chai";
import fc from "fast-check";

import { parseChunks, serializeChunks } from "../../utils/guideChunks.js";
import { applyDelta } from "../../utils/guideMerge.js";

describe("applyDelta", () => {
  const idsArbitrary = fc.uniqueArray(fc.nat(20));

  it("agrees with applying the same changes to a Map", () => {
    fc.assert(
      fc.property(
        idsArbitrary,
        idsArbitrary,
        idsArbitrary,
        (oldIds, changedIds, removedIds) => {
          const oldItems = oldIds.map((id) => ({ id, version: 1 }));
          const items = changedIds.map((id) => ({ id, version: 2 }));
          const expectedById = new Map(oldItems.map((item) => [item.id, item]));
          removedIds.forEach((id) => expectedById.delete(id));
          items.forEach((item) => expectedById.set(item.id, item));

          expect(applyDelta(oldItems, { items, removedIds })).to.have.members([
            ...expectedById.values(),
          ]);
        },
      ),
    );
  });

  it("returns the same array when nothing changes", () => {
    const items = [{ id: "a" }];
    expect(applyDelta(items, { items: [], removedIds: ["unknown"] })).to.equal(
      items,
    );
  });
});

describe("guide chunks", () => {
  const items = Array.from({ length: 400 }, (_, id) => ({
    id,
    description: "海".repeat(2000),
  }));

  it("stay under 500 KB with three-byte characters", () => {
    const byteLengths = serializeChunks(items).map((chunk) =>
      Buffer.byteLength(chunk),
    );
    expect(Math.max(...byteLengths)).to.be.below(500_000);
  });

  it("parse back to the same list", () => {
    expect(parseChunks(serializeChunks(items))).to.deep.equal(items);
  });
});
