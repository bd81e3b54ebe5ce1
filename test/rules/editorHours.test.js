// Opening hours as the editor's form holds them.

import { expect } from "chai";
import fc from "fast-check";

import { HOURS_CODEC } from "../../utils/editor/fieldCodecs.js";
import {
  addSpan,
  buildWeek,
  describeSpan,
  findHoursError,
  parseSpans,
  resolveSpans,
} from "../../utils/editor/typedHours.js";

const OFFICE_SPAN = { open: "9 AM", close: "5 PM" };

function buildPartialWeek(spansByWeekday) {
  return buildWeek((weekday) => spansByWeekday[weekday] ?? []);
}

function formatClockTime(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

describe("typed opening hours", () => {
  for (const [open, close, expectedOpen, expectedClose] of [
    ["9am", "5:30 p.m.", "09:00", "17:30"],
    ["9", "5", "09:00", "17:00"],
    ["5", "10", "17:00", "22:00"],
    ["1", "5", "13:00", "17:00"],
    ["12", "8", "12:00", "20:00"],
    ["6", "2", "06:00", "14:00"],
    ["5am", "10", "05:00", "10:00"],
    ["5:30", "14:00", "05:30", "14:00"],
    ["5", "11am", "05:00", "11:00"],
    ["5", "5pm", "05:00", "17:00"],
    ["5", "2am", "17:00", "02:00"],
    ["1", "2am", "13:00", "02:00"],
    ["5pm", "11am", "17:00", "11:00"],
    ["9", "9", "09:00", "21:00"],
    ["8", "12", "08:00", "12:00"],
    ["6pm", "2", "18:00", "02:00"],
    ["6pm", "12", "18:00", "24:00"],
    ["09:00", "05:00", "09:00", "05:00"],
    ["noon", "midnight", "12:00", "24:00"],
    ["12am", "12am", "00:00", "24:00"],
  ]) {
    it(`parses "${open}" to "${close}" as ${expectedOpen} to ${expectedClose}`, () => {
      expect(parseSpans([{ open, close }])).to.deep.equal([
        { open: expectedOpen, close: expectedClose },
      ]);
    });
  }

  it("leaves a span as typed until both times are parsable", () => {
    expect(resolveSpans([{ open: "9", close: "late" }])).to.deep.equal([
      { open: "9", close: "late" },
    ]);
  });

  it("resolves an ambiguous opening to follow the previous span", () => {
    const spans = [
      { open: "11:30", close: "2" },
      { open: "6", close: "10" },
    ];
    expect(parseSpans(spans)[1]).to.deep.equal({
      open: "18:00",
      close: "22:00",
    });
  });

  it("saves a day's spans in order of opening", () => {
    const week = buildPartialWeek({
      mon: [{ open: "6pm", close: "10pm" }, OFFICE_SPAN],
    });
    const { mon } = HOURS_CODEC.toInput(week);
    expect(mon.map(({ open }) => open)).to.deep.equal(["09:00", "18:00"]);
  });

  for (const [open, close, expectedError] of [
    ["1pm", "3pm", "Monday's hours overlap. Check AM and PM."],
    ["7am", "2am", "Monday's hours overlap. Check AM and PM."],
    ["5pm", "2am", null],
  ]) {
    it(`${expectedError ? "rejects" : "accepts"} ${open} to ${close} beside 9am to 5pm`, () => {
      const week = buildPartialWeek({ mon: [OFFICE_SPAN, { open, close }] });
      expect(findHoursError(week)).to.equal(expectedError);
    });
  }

  it("names the weekday that has an unparsable time", () => {
    const week = buildPartialWeek({
      mon: [OFFICE_SPAN],
      thu: [OFFICE_SPAN, { open: "7pm", close: "" }],
    });
    expect(findHoursError(week)).to.include("Thursday");
  });

  it("captions only overnight and all-day spans", () => {
    const spans = [
      OFFICE_SPAN,
      { open: "6 PM", close: "12 AM" },
      { open: "6 PM", close: "2 AM" },
      { open: "12 AM", close: "12 AM" },
    ];
    expect(parseSpans(spans).map(describeSpan)).to.deep.equal([
      null,
      null,
      "Closes the next day",
      "Open all day",
    ]);
  });

  it("opens a closed day with the spans of the last open day before it", () => {
    const week = buildPartialWeek({ mon: [OFFICE_SPAN] });
    expect(addSpan(week, "wed").wed).to.deep.equal([OFFICE_SPAN]);
  });

  it("adds a blank span to an open day", () => {
    const week = buildPartialWeek({ mon: [OFFICE_SPAN], tue: [OFFICE_SPAN] });
    expect(addSpan(week, "tue").tue).to.deep.equal([
      OFFICE_SPAN,
      { open: "", close: "" },
    ]);
  });

  it("round-trips any stored span", () => {
    const spanArbitrary = fc.record({
      open: fc.integer({ min: 0, max: 1439 }).map(formatClockTime),
      close: fc.integer({ min: 1, max: 1440 }).map(formatClockTime),
    });
    const weekArbitrary = fc.record(
      buildWeek(() => fc.array(spanArbitrary, { maxLength: 1 })),
    );
    fc.assert(
      fc.property(weekArbitrary, (hours) => {
        const week = HOURS_CODEC.toValue(hours);
        expect(HOURS_CODEC.toInput(week)).to.deep.equal(hours);
      }),
    );
  });
});
