// What the editor's form asks before a save, and how it describes a conflict.

import { expect } from "chai";

import { buildListing } from "../../server/test/support/contentFixtures.js";
import { FORM_DEFINITIONS } from "../../utils/editor/formDefinitions.js";
import {
  describeConflict,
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
      );
      expect(confirmation?.confirmLabel).to.equal(expectedLabel);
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
