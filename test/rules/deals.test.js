// Deal wording and the code countdown.

import { expect } from "chai";

import {
  countRemainingUses,
  formatCountdown,
  formatDealEnd,
  formatNextUse,
  getRemainingCodeSeconds,
} from "../../utils/deals.js";

describe("formatDealEnd on Friday 2027-01-08", () => {
  for (const [validTo, expectedText] of [
    ["2027-01-08", "ends today"],
    ["2027-01-09", "ends tomorrow"],
    ["2027-01-14", "ends Thursday"],
    ["2027-01-15", "ends Jan 15"],
    ["2028-01-15", "ends Jan 15, 2028"],
  ]) {
    it(`returns "${expectedText}" for ${validTo}`, () => {
      expect(formatDealEnd({ validTo }, "2027-01-08")).to.equal(expectedText);
    });
  }
});

describe("countRemainingUses", () => {
  const redemptions = [{ dealId: "a" }, { dealId: "a" }, { dealId: "b" }];

  it("counts only the deal's own redemptions", () => {
    expect(
      countRemainingUses({ id: "a", maxPerDevice: 3 }, redemptions),
    ).to.equal(1);
  });

  it("returns 0 after maxPerDevice is lowered below the count", () => {
    expect(
      countRemainingUses({ id: "a", maxPerDevice: 1 }, redemptions),
    ).to.equal(0);
  });
});

describe("formatNextUse", () => {
  it("numbers the next of several uses", () => {
    expect(formatNextUse({ maxPerDevice: 3 }, 2)).to.equal("use 2 of 3");
  });
});

describe("code countdown", () => {
  const codeDeadlineMs = Date.parse("2027-01-08T20:05:00Z");

  for (const [now, expectedText] of [
    ["2027-01-08T19:00:00Z", "5:00"],
    ["2027-01-08T20:00:55Z", "4:05"],
    ["2027-01-08T20:04:59.999Z", "0:01"],
    ["2027-01-08T20:05:00Z", "0:00"],
    ["2027-01-09T20:05:00Z", "0:00"],
  ]) {
    it(`reads ${expectedText} at ${now}`, () => {
      const seconds = getRemainingCodeSeconds(
        { codeDeadlineMs },
        Date.parse(now),
      );
      expect(formatCountdown(seconds)).to.equal(expectedText);
    });
  }
});
