// Rows, filters and hints of the content list, and the texts derived from the editor's lists.

import { expect } from "chai";

import { getCityDate } from "../../utils/cityTime.js";
import {
  buildContentRows,
  filterContentRows,
  getEntryTitle,
  getVisibilityHint,
} from "../../utils/editor/contentRows.js";
import { describeDeletionEffects } from "../../utils/editor/deletionEffects.js";
import {
  applyFailures,
  indexFailures,
} from "../../utils/editor/bulkFailures.js";
import {
  filterSuggestions,
  rankByFrequency,
} from "../../utils/editor/suggestions.js";

function buildEntry(id, fields) {
  const updatedAt = "2027-01-01T00:00:00.000Z";
  return { id, status: "published", updatedAt, ...fields };
}

const ENTRIES_BY_KIND = {
  listings: [
    buildEntry("diner", { name: "Rosie’s Diner", status: "draft" }),
    buildEntry("cafe", { name: "Café Piñon" }),
  ],
  events: [
    buildEntry("tasting", {
      title: "Wine Tasting",
      status: "draft",
      venueListingId: "diner",
      updatedAt: "2027-01-02T00:00:00.000Z",
    }),
  ],
  deals: [
    buildEntry("pie", { title: "Free pie", listingId: "diner" }),
    buildEntry("malt", { title: "Free malt", listingId: "diner" }),
  ],
};

describe("content rows", () => {
  function listTitles(filters) {
    const rows = buildContentRows(ENTRIES_BY_KIND);
    return filterContentRows(rows, filters).map(({ kind, entry }) =>
      getEntryTitle(kind, entry),
    );
  }

  it("sorts by last edit, then by title", () => {
    expect(listTitles({})).to.deep.equal([
      "Wine Tasting",
      "Café Piñon",
      "Free malt",
      "Free pie",
      "Rosie’s Diner",
    ]);
  });

  it("combines the kind and status filters", () => {
    expect(listTitles({ kind: "listings", status: "draft" })).to.deep.equal([
      "Rosie’s Diner",
    ]);
  });

  it("matches words in any order, ignoring case and accents", () => {
    expect(listTitles({ query: " PINON caf" })).to.deep.equal(["Café Piñon"]);
  });

  it("finds a street image by the name of the nearest listing", () => {
    const point = { lat: 34.42, lng: -119.7 };
    const rows = buildContentRows({
      listings: [buildEntry("cafe", { name: "Marea", ...point })],
      "street-images": [buildEntry("image", point)],
    });
    const filters = { kind: "street-images", query: "marea" };
    expect(filterContentRows(rows, filters)).to.have.length(1);
  });

  it("finds a deal by the name of its listing", () => {
    expect(listTitles({ query: "rosies pie" })).to.deep.equal(["Free pie"]);
  });
});

describe("failures of a bulk status change", () => {
  const rows = buildContentRows(ENTRIES_BY_KIND);
  const failuresById = indexFailures(rows, [{ id: "diner", message: "Why." }]);

  it("moves a refused row to the front, with its message", () => {
    expect(applyFailures(rows, failuresById)[0]).to.nested.include({
      "entry.id": "diner",
      failureMessage: "Why.",
    });
  });

  it("drops the message once the entry has been edited", () => {
    const updatedAt = "2027-02-01T00:00:00.000Z";
    const editedRows = [{ entry: buildEntry("diner", { updatedAt }) }];
    expect(applyFailures(editedRows, failuresById)).to.deep.equal(editedRows);
  });
});

describe("getVisibilityHint", () => {
  const deal = { validFrom: "2027-01-10", validTo: "2027-01-15" };
  const event = { endsAt: "2027-01-12T20:00:00.000Z" };

  function getHintAt(instant, kind, fields, listingStatus = "published") {
    const entry = buildEntry("id", fields);
    const row = { kind, entry, listing: { status: listingStatus } };
    return getVisibilityHint(row, Date.parse(instant), getCityDate(instant));
  }

  for (const [instant, expectedHint] of [
    ["2027-01-10T07:59Z", "Not showing: not started"],
    ["2027-01-10T08:00Z", null],
    ["2027-01-16T07:59Z", null],
    ["2027-01-16T08:00Z", "Not showing: ended"],
  ]) {
    it(`returns ${expectedHint} for a deal of January 10 to 15 at ${instant}`, () => {
      expect(getHintAt(instant, "deals", deal)).to.equal(expectedHint);
    });
  }

  it("flags an active deal whose listing is archived", () => {
    expect(getHintAt("2027-01-12T00:00Z", "deals", deal, "archived")).to.equal(
      "Not showing: listing hidden",
    );
  });

  it("flags an event that has ended", () => {
    expect(getHintAt("2027-01-12T20:01Z", "events", event)).to.equal(
      "Not showing: ended",
    );
  });

  it("does not flag an upcoming event whose venue is hidden", () => {
    expect(getHintAt("2027-01-01T00:00Z", "events", event, "draft")).to.equal(
      null,
    );
  });

  it("does not flag a draft", () => {
    const draft = { ...event, status: "draft" };
    expect(getHintAt("2028-01-01T00:00Z", "events", draft)).to.equal(null);
  });
});

describe("describeDeletionEffects", () => {
  it("counts the deals and events of the listing", () => {
    expect(describeDeletionEffects("diner", ENTRIES_BY_KIND)).to.equal(
      "This also deletes its 2 deals and leaves 1 event without a venue.",
    );
  });

  it("reports a listing that nothing refers to", () => {
    expect(describeDeletionEffects("cafe", ENTRIES_BY_KIND)).to.equal(
      "It has no deals or events.",
    );
  });
});

describe("suggestions", () => {
  it("ranks the values in use by frequency", () => {
    expect(rankByFrequency(["bar", null, "cafe", "cafe"])).to.deep.equal([
      "cafe",
      "bar",
    ]);
  });

  it("matches the typed text and omits chosen values", () => {
    expect(
      filterSuggestions(["bar", "cafe", "wine bar"], "Bar", ["Bar"]),
    ).to.deep.equal(["wine bar"]);
  });
});
