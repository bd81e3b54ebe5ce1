// Conversion between entries and form values, merging, and import planning.

import { expect } from "chai";
import fc from "fast-check";

import {
  buildDeal,
  buildEvent,
  buildListing,
} from "../../server/test/support/contentFixtures.js";
import { INSTANT_CODEC } from "../../utils/editor/fieldCodecs.js";
import { FORM_DEFINITIONS } from "../../utils/editor/formDefinitions.js";
import {
  describeFields,
  mergeFormValues,
  parseFormValues,
  toFormValues,
} from "../../utils/editor/formValues.js";
import { planImport } from "../../utils/editor/importPlan.js";
import { isExactPlace, splitPastedPin } from "../../utils/editor/typedPin.js";

const { listings: LISTING_FORM, events: EVENT_FORM } = FORM_DEFINITIONS;
const LISTING_ID = "0b0e7c1e-58a4-4a5b-9d53-6f1c2a7e9d10";
const INPUT_BY_KIND = {
  listings: buildListing({ amenities: ["Wi-Fi, free"], osmRef: "node/1" }),
  events: buildEvent({ venueListingId: LISTING_ID }),
  deals: buildDeal({ listingId: LISTING_ID, maxPerDevice: 3 }),
};

function parseNewForm(definition, values, status = "draft") {
  const blankValues = toFormValues(definition, null);
  return parseFormValues(definition, { ...blankValues, ...values }, status);
}

function parseEventStart(date, time) {
  return parseNewForm(EVENT_FORM, {
    title: "Concert",
    startsAt: { date, time, savedInstant: null },
  });
}

describe("form values", () => {
  for (const [kind, definition] of Object.entries(FORM_DEFINITIONS)) {
    it(`covers every field of the ${kind} schema`, () => {
      expect([...Object.keys(definition.fields), "status"]).to.have.members(
        Object.keys(definition.schema.shape),
      );
    });

    it(`saves unedited ${kind} unchanged`, () => {
      const entry = definition.schema.parse(INPUT_BY_KIND[kind]);
      const values = toFormValues(definition, entry);
      const { fields } = parseFormValues(definition, values, entry.status);
      expect(fields).to.deep.equal(entry);
    });
  }

  it("requires a subcategory to publish but not to save a draft", () => {
    const values = { name: "Marea", category: "dine" };
    expect(parseNewForm(LISTING_FORM, values).errors).to.deep.equal({});
    expect(parseNewForm(LISTING_FORM, values, "published").errors).to.have.keys(
      "subcategory",
    );
  });

  it("saves an amenity that was typed but not yet added", () => {
    const { fields } = parseNewForm(LISTING_FORM, {
      name: "Marea",
      category: "dine",
      amenities: { tags: ["Wi-Fi"], pendingText: " Patio " },
    });
    expect(fields.amenities).to.deep.equal(["Wi-Fi", "Patio"]);
  });

  it("lists field labels as a phrase, with the coordinates as one pin", () => {
    expect(
      describeFields(LISTING_FORM, ["name", "lat", "lng", "hours"]),
    ).to.equal("name, pin and hours");
  });
});

describe("event times in the form", () => {
  it("interprets the date and time in the city's zone", () => {
    const { fields } = parseEventStart("2027-03-20", "19:00");
    expect(fields.startsAt).to.equal("2027-03-21T02:00:00.000Z");
  });

  it("keeps an unedited instant in the repeated hour of November", () => {
    const value = INSTANT_CODEC.toValue("2027-11-07T09:30:00.000Z");
    expect(INSTANT_CODEC.toInput(value)).to.equal("2027-11-07T09:30:00.000Z");
  });

  it("displays an edited time as it was entered", () => {
    const instantArbitrary = fc.integer({ min: 1.7e12, max: 2e12 });
    fc.assert(
      fc.property(instantArbitrary, (instantMs) => {
        const { date, time } = INSTANT_CODEC.toValue(instantMs);
        const instant = INSTANT_CODEC.toInput({ date, time });
        expect(INSTANT_CODEC.toValue(instant)).to.include({ date, time });
      }),
    );
  });

  for (const [date, time, expectedMessage] of [
    ["2027-03-20", null, "Choose a time too."],
    [null, "19:00", "Choose a date too."],
    ["2027-03-14", "02:30", "Clocks skip that time"],
    ["0027-03-20", "19:00", "Choose a year from"],
    ["99999-03-20", "19:00", "Enter a valid date and time."],
  ]) {
    it(`reports "${expectedMessage}" for ${date} ${time}`, () => {
      const { errors } = parseEventStart(date, time);
      expect(errors.startsAt).to.include(expectedMessage);
    });
  }
});

describe("mergeFormValues", () => {
  const baseValues = { name: "Marea", phone: "", lat: "34.4", lng: "-119.7" };

  function mergeEdits(localEdits, remoteEdits) {
    return mergeFormValues({
      baseValues,
      localValues: { ...baseValues, ...localEdits },
      remoteValues: { ...baseValues, ...remoteEdits },
    });
  }

  it("prefers the local edit of a field that both sides changed", () => {
    expect(mergeEdits({ name: "Local" }, { name: "Remote" })).to.include({
      name: "Local",
    });
  });

  it("keeps the remote edit of a field that was not changed locally", () => {
    expect(mergeEdits({ name: "Local" }, { phone: "555" })).to.include({
      name: "Local",
      phone: "555",
    });
  });

  it("never pairs a local latitude with a remote longitude", () => {
    expect(mergeEdits({ lat: "34.5" }, { lng: "-119.8" })).to.include({
      lat: "34.5",
      lng: "-119.7",
    });
  });
});

describe("planImport", () => {
  const place = {
    osmRef: "node/1",
    name: "Harbor Bakery",
    lat: 34.41,
    lng: -119.69,
    phone: null,
  };

  function planForTypedValues(typedValues) {
    const values = { ...toFormValues(LISTING_FORM, null), ...typedValues };
    return planImport(LISTING_FORM, values, place);
  }

  it("fills blank fields without a replacement", () => {
    expect(planForTypedValues({})).to.deep.include({
      additions: { name: "Harbor Bakery", lat: "34.41", lng: "-119.69" },
      replacements: {},
    });
  });

  it("reports a typed value that differs as a replacement", () => {
    const { replacements } = planForTypedValues({ name: "The Bakery" });
    expect(replacements).to.deep.equal({ name: "Harbor Bakery" });
  });

  it("clears what a different place lacks, except fields that no import provides", () => {
    const { removals } = planForTypedValues({
      osmRef: "node/2",
      phone: "555",
      priceLevel: 2,
    });
    expect(removals).to.deep.equal({ phone: "" });
  });

  it("ignores fields that the place lacks or that already match", () => {
    const plan = planForTypedValues({ name: "Harbor Bakery", phone: "555" });
    expect({
      ...plan.additions,
      ...plan.replacements,
      ...plan.removals,
    }).to.have.keys("lat", "lng");
  });
});

describe("splitPastedPin", () => {
  it("splits coordinates as map apps copy them", () => {
    expect(splitPastedPin("34.4208, -119.6982", "")).to.deep.equal({
      lat: "34.4208",
      lng: "-119.6982",
    });
  });

  it("does not split a pair that is still being typed", () => {
    expect(splitPastedPin("34.42, -119.6", "34.42, -119.")).to.equal(null);
  });
});

describe("isExactPlace", () => {
  for (const [kind, isApproximate, expected] of [
    ["address", false, true],
    ["address", true, false],
    ["street", false, false],
  ]) {
    it(`is ${expected} for kind ${kind} with isApproximate ${isApproximate}`, () => {
      expect(isExactPlace({ kind, isApproximate })).to.equal(expected);
    });
  }
});
