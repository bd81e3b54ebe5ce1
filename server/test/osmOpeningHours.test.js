// Converting OpenStreetMap `opening_hours` values.

import { expect } from "chai";
import fc from "fast-check";
import OpeningHours from "opening_hours";

import { WEEKDAY_KEYS } from "../../constants/content.js";
import { HOURS_SCHEMA } from "../../utils/contentFieldSchemas.js";
import { parseOpeningHours } from "../services/osm/openingHours.js";

const EVERY_DAY = WEEKDAY_KEYS.join(" ");
const HOLIDAY_NOTE = "Holiday hours may differ";
const SOME_DAYS_NOTE = "Hours differ on some days";

/** Expands `{ "mon tue": "09:00-17:00" }` to `hours`. Other days are closed. */
function buildHours(rangesByDays) {
  const hours = Object.fromEntries(WEEKDAY_KEYS.map((day) => [day, []]));
  for (const [days, ranges] of Object.entries(rangesByDays)) {
    for (const day of days.split(" ")) {
      hours[day] = ranges
        .split(",")
        .map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));
    }
  }
  return hours;
}

describe("parseOpeningHours", () => {
  for (const [text, rangesByDays, hoursNote = null] of [
    [
      "Mo-Sa 08:00-20:00; Su,PH off",
      { "mon tue wed thu fri sat": "08:00-20:00" },
      HOLIDAY_NOTE,
    ],
    [
      "Tu-Su 11:00-17:00; Th[1] 11:00-20:00; Dec 25 off",
      { "tue wed thu fri sat sun": "11:00-17:00" },
      SOME_DAYS_NOTE,
    ],
    ["24/7", { [EVERY_DAY]: "00:00-24:00" }],
    [
      "Mo-Th 07:00-01:00, Fr 07:00-02:00",
      { "mon tue wed thu": "07:00-01:00", fri: "07:00-02:00" },
    ],
    [
      "Fr-Sa 11:00-02:00; Su 11:00-21:00",
      { "fri sat": "11:00-02:00", sun: "11:00-21:00" },
    ],
    ["04:00-04:00", { [EVERY_DAY]: "04:00-04:00" }],
    ["Fr 18:00-26:00", { fri: "18:00-02:00" }],
    ["Fr 18:00-00:00", { fri: "18:00-24:00" }],
    [
      "Sa-Mo 11:00-14:00,17:00-22:00",
      { "sat sun mon": "11:00-14:00,17:00-22:00" },
    ],
    [
      "Mo-Tu 09:00-17:00; Tu 09:00-12:00",
      { mon: "09:00-17:00", tue: "09:00-12:00" },
    ],
    [
      "Mo-Tu 17:00-21:00, Tu 09:00-12:00",
      { mon: "17:00-21:00", tue: "09:00-12:00,17:00-21:00" },
    ],
    ["Mo 09:00-14:00,12:00-17:00", { mon: "09:00-17:00" }],
    ["Monday 10:00 AM - 8:30 PM", { mon: "10:00-20:30" }],
    ["Mo 9:00-16:00", { mon: "09:00-16:00" }],
    [
      "Su 10:00-16:00; Su[-1] off; Sa[1,3] 10:00-12:00",
      { sun: "10:00-16:00" },
      SOME_DAYS_NOTE,
    ],
    [
      "Su 10:00-16:00; 2030 Dec 24-26 off; easter off",
      { sun: "10:00-16:00" },
      SOME_DAYS_NOTE,
    ],
  ]) {
    it(`converts ${text}`, () => {
      expect(parseOpeningHours(text)).to.deep.equal({
        hours: buildHours(rangesByDays),
        hoursNote,
      });
    });
  }

  for (const text of [
    "sunrise-sunset",
    "08:00-sunset",
    "Jun-Sep 10:00-18:00",
    "10:00-17:00; Jun-Sep 10:00-20:00",
    "10:00-17:00; Apr 01-Oct 31 10:00-20:00",
    "10:00-17:00; Feb off",
    "17:00+",
    "09:00-18:00+",
    "Mo-Fr 9-5",
    "Mo 5-9pm",
    "Mo-Fr 9:00-5:00",
    "Mo-Fr",
    "Mo 11:00-14:00; Mo 17:00-21:00",
    "Mo 08:00-18:00; Mo 12:00-13:00 off",
    'Mo 09:00-17:00 "by appointment"',
    "PH 10:00-12:00",
    "closed",
    "ask the owner",
  ]) {
    it(`does not guess hours for ${text}`, () => {
      expect(parseOpeningHours(text)).to.equal(null);
    });
  }

  it("returns valid hours or null for any text", () => {
    const fragment = fc.constantFrom(
      "Mo",
      "Su",
      "PH",
      "Dec 25",
      "-",
      ",",
      ";",
      " ",
      "off",
      "24/7",
      "09:00",
      "24:00",
      "10:00-48:00",
      "22:00-02:00",
      "||",
      "+",
    );
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: fragment })),
        (text) => {
          const result = parseOpeningHours(text);
          return (
            result === null || HOURS_SCHEMA.safeParse(result.hours).success
          );
        },
      ),
    );
  });

  it("agrees with the library's evaluation on rules that end before midnight", () => {
    const weekday = fc.constantFrom("Mo", "Tu", "We", "Th", "Fr", "Sa", "Su");
    const times = fc.constantFrom(
      "08:00-12:00",
      "11:00-15:00",
      "17:00-22:00",
      "off",
    );
    const rule = fc.tuple(
      fc.constantFrom("; ", ", "),
      weekday,
      fc.constant("-"),
      weekday,
      fc.constant(" "),
      times,
    );
    fc.assert(
      fc.property(
        fc.array(rule, { minLength: 1, maxLength: 3 }),
        fc.integer({ min: 7, max: 23 }),
        (rules, hour) => {
          const text = rules.flat().slice(1).join("");
          const result = parseOpeningHours(text);
          fc.pre(result !== null);
          const reference = new OpeningHours(text);
          const isOpen = ({ open, close }) =>
            parseInt(open, 10) <= hour && hour < parseInt(close, 10);
          // January 11, 2027 is a Monday.
          expect(
            WEEKDAY_KEYS.map((day) => result.hours[day].some(isOpen)),
          ).to.deep.equal(
            WEEKDAY_KEYS.map((_, index) =>
              reference.getState(new Date(2027, 0, 11 + index, hour)),
            ),
          );
        },
      ),
    );
  });
});
