// Times of day as people type them.

import { expect } from "chai";
import fc from "fast-check";

import { formatMinuteOfDay } from "../../utils/cityTime.js";
import { parseTypedTime } from "../../utils/typedTime.js";

describe("parseTypedTime", () => {
  for (const [text, expectedTime] of [
    ["9am", "09:00"],
    [" 9 AM ", "09:00"],
    ["9:30 p.m.", "21:30"],
    ["9.30p", "21:30"],
    ["9:30\u202fPM", "21:30"],
    ["12am", "00:00"],
    ["12:15pm", "12:15"],
    ["930", "09:30"],
    ["1730", "17:30"],
    ["17", "17:00"],
    ["24:00", "24:00"],
    ["Noon", "12:00"],
    ["midnight", "00:00"],
  ]) {
    it(`parses "${text}" as ${expectedTime}`, () => {
      expect(parseTypedTime(text)).to.equal(expectedTime);
    });
  }

  for (const text of [
    "",
    "late",
    "13pm",
    "0am",
    "9:60",
    "9:5",
    "24:01",
    "25",
  ]) {
    it(`rejects "${text}"`, () => {
      expect(parseTypedTime(text)).to.equal(null);
    });
  }

  it("parses every time that the app displays", () => {
    fc.assert(
      fc.property(fc.nat(1439), (minuteOfDay) => {
        const [hour, minute] = parseTypedTime(formatMinuteOfDay(minuteOfDay))
          .split(":")
          .map(Number);
        expect(hour * 60 + minute).to.equal(minuteOfDay);
      }),
    );
  });
});
