// What the editor's form asks before a save, and how it describes a conflict.

import { expect } from "chai";

import {
  buildEvent,
  buildListing,
} from "../../server/test/support/contentFixtures.js";
import { FORM_DEFINITIONS } from "../../utils/editor/formDefinitions.js";
import { getPinWarning } from "../../utils/editor/pinWarnings.js";
import {
  describeConflict,
  getBulkConfirmation,
  getSaveConfirmation,
} from "../../utils/editor/saveMessages.js";

const OUTSIDE_PIN = { lat: 34.6 };

describe("getSaveConfirmation", () => {
  for (const [description, storedOverrides, savedOverrides, expectedLabel] of [
    ["publishing a draft", { status: "draft" }, {}, undefined],
    [
      "archiving a draft",
      { status: "draft" },
      { status: "archived" },
      undefined,
    ],
    ["unpublishing", {}, { status: "draft" }, "Save as draft"],
    ["archiving a published entry", {}, { status: "archived" }, "Archive it"],
    [
      "moving a published pin out of the city",
      {},
      OUTSIDE_PIN,
      "Publish anyway",
    ],
    [
      "saving an outside pin that is already published",
      OUTSIDE_PIN,
      OUTSIDE_PIN,
      undefined,
    ],
  ]) {
    it(`${expectedLabel ? "asks" : "does not ask"} before ${description}`, () => {
      const confirmation = getSaveConfirmation(
        "listings",
        buildListing(storedOverrides),
        buildListing(savedOverrides),
        Date.now(),
      );
      expect(confirmation?.confirmLabel).to.equal(expectedLabel);
    });
  }

  it("asks before publishing an event that has already ended", () => {
    const event = buildEvent();
    const nowMs = Date.parse(event.endsAt) + 1;
    expect(getSaveConfirmation("events", null, event, nowMs).title).to.equal(
      "This event has already ended",
    );
  });
});

describe("getBulkConfirmation", () => {
  it("counts the pins outside the city that would be newly published", () => {
    const entries = [
      { status: "draft" },
      { status: "draft", ...OUTSIDE_PIN },
      OUTSIDE_PIN,
    ].map(buildListing);
    expect(getBulkConfirmation(entries, "published").message).to.include(
      "1 entry",
    );
  });
});

describe("getPinWarning", () => {
  for (const [description, eventPin, venuePin, expectedWarning] of [
    ["at its venue", {}, {}, null],
    ["whose venue has no pin", {}, { lat: null, lng: null }, null],
    ["whose venue has moved", {}, { lat: 34.43 }, "Pin away from its venue"],
    ["outside the city", OUTSIDE_PIN, {}, "Pin outside Santa Barbara"],
  ]) {
    it(`returns ${expectedWarning} for an event ${description}`, () => {
      const row = {
        entry: buildEvent(eventPin),
        listing: buildListing(venuePin),
      };
      expect(getPinWarning(row)).to.equal(expectedWarning);
    });
  }
});

describe("describeConflict", () => {
  it("names the changed fields and the new status", () => {
    const message = describeConflict(
      FORM_DEFINITIONS.listings,
      buildListing(),
      buildListing({ phone: "555-0142", status: "archived", ...OUTSIDE_PIN }),
    );
    expect(message).to.include("the pin and phone. It is now archived.");
  });
});
