// Merging and listing bookmarks, and the outbox's retry rules.

import { expect } from "chai";
import fc from "fast-check";

import {
  applyBookmarkChanges,
  findBookmark,
  getBookmarkKey,
} from "../../utils/bookmarkChanges.js";
import { buildBookmarkRows } from "../../utils/bookmarkRows.js";
import { getRetryDelayMs, isPermanentFailure } from "../../utils/outbox.js";

function buildBookmark(targetType, targetId, dayOfMonth) {
  return {
    targetType,
    targetId,
    name: targetId,
    createdAt: `2027-01-0${dayOfMonth}T00:00:00.000Z`,
  };
}

const bookmarksArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom("listing", "event"),
      fc.constantFrom("a", "b", "c", "d"),
      fc.integer({ min: 1, max: 9 }),
    )
    .map((values) => buildBookmark(...values)),
);
const storedListArbitrary = bookmarksArbitrary.map((add) =>
  applyBookmarkChanges([], { add }),
);
const changesArbitrary = fc.record({
  add: bookmarksArbitrary,
  remove: bookmarksArbitrary,
});

describe("applyBookmarkChanges", () => {
  it("is idempotent, so a retry changes nothing", () => {
    fc.assert(
      fc.property(
        storedListArbitrary,
        changesArbitrary,
        (bookmarks, changes) => {
          expect(
            applyBookmarkChanges(bookmarks, changes, changes),
          ).to.have.deep.members(applyBookmarkChanges(bookmarks, changes));
        },
      ),
    );
  });

  it("merges two devices to the same result in either order", () => {
    fc.assert(
      fc.property(storedListArbitrary, storedListArbitrary, (first, second) => {
        expect(
          applyBookmarkChanges(first, { add: second }),
        ).to.have.deep.members(applyBookmarkChanges(second, { add: first }));
      }),
    );
  });

  it("keeps each added target exactly once", () => {
    fc.assert(
      fc.property(bookmarksArbitrary, (add) => {
        const expectedKeys = [...new Set(add.map(getBookmarkKey))];
        expect(
          applyBookmarkChanges([], { add }).map(getBookmarkKey),
        ).to.have.members(expectedKeys);
      }),
    );
  });

  it("gives a removed and re-added target its new date", () => {
    const oldBookmark = buildBookmark("listing", "a", 1);
    const newBookmark = buildBookmark("listing", "a", 5);
    const bookmarks = applyBookmarkChanges(
      [oldBookmark],
      { remove: [oldBookmark] },
      { add: [newBookmark] },
    );
    expect(findBookmark(bookmarks, oldBookmark)).to.deep.equal(newBookmark);
  });
});

describe("buildBookmarkRows", () => {
  const event = buildBookmark("event", "concert", 3);
  const bookmarks = [
    buildBookmark("listing", "older", 1),
    event,
    buildBookmark("listing", "newer", 2),
  ];
  const getLabel = (row) => row.title ?? row.bookmark.name;

  it("groups by type, newest first", () => {
    const labels = buildBookmarkRows(bookmarks, { isNewestFirst: true }).map(
      getLabel,
    );
    expect(labels).to.deep.equal([
      "Places",
      "newer",
      "older",
      "Events",
      "concert",
    ]);
  });

  it("keeps the group order when sorted oldest first", () => {
    const labels = buildBookmarkRows(bookmarks, { isNewestFirst: false }).map(
      getLabel,
    );
    expect(labels).to.deep.equal([
      "Places",
      "older",
      "newer",
      "Events",
      "concert",
    ]);
  });

  it("omits the header of an empty group", () => {
    const labels = buildBookmarkRows([event], { isNewestFirst: true }).map(
      getLabel,
    );
    expect(labels).to.deep.equal(["Events", "concert"]);
  });
});

describe("outbox retries", () => {
  it("doubles the delay up to 5 minutes", () => {
    expect([1, 2, 3, 9, 2000].map(getRetryDelayMs)).to.deep.equal([
      2000, 4000, 8000, 300_000, 300_000,
    ]);
  });

  it("treats only validation and conflict statuses as permanent", () => {
    const statuses = [
      undefined,
      400,
      401,
      403,
      404,
      408,
      409,
      413,
      422,
      429,
      500,
      503,
    ];
    expect(
      statuses.filter((status) => isPermanentFailure({ status })),
    ).to.deep.equal([400, 404, 409, 413, 422]);
  });
});
