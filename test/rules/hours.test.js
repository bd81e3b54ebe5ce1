// Opening hours in city time.

import { expect } from "chai";
import fc from "fast-check";

import { WEEKDAY_KEYS } from "../../constants/content.js";
import {
  formatDaySpans,
  formatTodaySpans,
  getOpenStatus,
  getWeekdayIndex,
  getWeekMinute,
  isOpenAt,
} from "../../utils/hours.js";

const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** `spansByDay` maps a weekday, or "daily", to text such as "11:00-14:00 17:00-22:00". */
function buildHours(spansByDay) {
  const parseSpans = (text) =>
    text
      ?.split(" ")
      .map((span) => ({ open: span.slice(0, 5), close: span.slice(6) })) ?? [];
  return Object.fromEntries(
    WEEKDAY_KEYS.map((weekday) => [
      weekday,
      parseSpans(spansByDay[weekday] ?? spansByDay.daily),
    ]),
  );
}

function parseWeekMinute(text) {
  const [weekday, hour, minute] = text.split(/[ :]/);
  return (
    WEEKDAY_KEYS.indexOf(weekday) * DAY_MINUTES + hour * 60 + Number(minute)
  );
}

describe("getOpenStatus", () => {
  const cases = [
    [{ fri: "18:00-02:00" }, "sat 00:30", "Open, until 2 AM"],
    [{ fri: "18:00-02:00" }, "sat 01:30", "Closes soon, 2 AM"],
    [{ fri: "18:00-02:00" }, "sat 02:00", "Closed, opens Fri 6 PM"],
    [{ fri: "18:00-02:00" }, "fri 01:30", "Closed, opens 6 PM"],
    [{ fri: "18:00-02:00" }, "fri 18:00", "Open, until 2 AM"],
    [{ sun: "20:00-03:00" }, "mon 01:00", "Open, until 3 AM"],
    [{ daily: "11:00-14:00 17:00-22:00" }, "tue 15:00", "Closed, opens 5 PM"],
    [{ daily: "13:30-17:00 17:00-18:30" }, "tue 14:00", "Open, until 6:30 PM"],
    [{ daily: "09:00-17:00" }, "sun 18:00", "Closed, opens Mon 9 AM"],
    [{ mon: "09:00-17:00" }, "mon 18:00", "Closed, opens Mon 9 AM"],
    [{ daily: "00:00-24:00" }, "sun 23:59", "Open, 24 hours"],
    [{ daily: "04:00-04:00" }, "wed 03:59", "Open, 24 hours"],
    [
      { mon: "00:00-24:00", tue: "00:00-24:00" },
      "mon 10:00",
      "Open, until Tue midnight",
    ],
    [{}, "mon 10:00", "Closed"],
  ];
  for (const [spansByDay, time, expectedText] of cases) {
    it(`reads "${expectedText}" at ${time} for ${JSON.stringify(spansByDay)}`, () => {
      const { label, detail } = getOpenStatus(
        buildHours(spansByDay),
        parseWeekMinute(time),
      );
      expect([label, detail].filter(Boolean).join(", ")).to.equal(expectedText);
    });
  }

  it("returns null for unknown hours", () => {
    expect(getOpenStatus(null, 0)).to.equal(null);
  });
});

describe("isOpenAt", () => {
  const cases = [
    [{ daily: "09:00-17:00" }, "2027-01-13T10:00Z", false],
    [{ daily: "09:00-17:00" }, "2027-01-14T00:30Z", true],
    [{ sun: "09:00-17:00" }, "2027-03-14T16:30Z", true],
    [{ sun: "09:00-17:00" }, "2027-11-07T16:30Z", false],
  ];
  for (const [spansByDay, instant, isExpectedOpen] of cases) {
    it(`is ${isExpectedOpen} at ${instant} for ${JSON.stringify(spansByDay)}`, () => {
      expect(isOpenAt(buildHours(spansByDay), getWeekMinute(instant))).to.equal(
        isExpectedOpen,
      );
    });
  }

  it("agrees with an hour-by-hour table of the week", () => {
    const spanArbitrary = fc.record({
      dayIndex: fc.nat(6),
      openHour: fc.nat(23),
      hourCount: fc.integer({ min: 1, max: 24 }),
    });
    const formatHour = (hour) => `${String(hour % 24).padStart(2, "0")}:00`;

    fc.assert(
      fc.property(
        fc.array(spanArbitrary),
        fc.nat(WEEK_MINUTES - 1),
        (spans, weekMinute) => {
          const hours = buildHours({});
          const openHours = new Set();
          for (const { dayIndex, openHour, hourCount } of spans) {
            hours[WEEKDAY_KEYS[dayIndex]].push({
              open: formatHour(openHour),
              close: formatHour(openHour + hourCount),
            });
            for (let offset = 0; offset < hourCount; offset += 1) {
              openHours.add((dayIndex * 24 + openHour + offset) % (7 * 24));
            }
          }
          expect(isOpenAt(hours, weekMinute)).to.equal(
            openHours.has(Math.floor(weekMinute / 60)),
          );
        },
      ),
    );
  });
});

describe("the week's hours", () => {
  it("uses the city's weekday when UTC is a day ahead", () => {
    expect(
      WEEKDAY_KEYS[getWeekdayIndex(getWeekMinute("2027-01-14T00:30Z"))],
    ).to.equal("wed");
  });

  for (const [text, expectedLines] of [
    [undefined, ["Closed"]],
    ["00:00-24:00", ["Open 24 hours"]],
    ["11:30-14:00 17:00-24:00", ["11:30 AM – 2 PM", "5 PM – midnight"]],
  ]) {
    it(`formats a day as ${expectedLines}`, () => {
      expect(formatDaySpans(buildHours({ mon: text }).mon)).to.deep.equal(
        expectedLines,
      );
    });
  }
});

describe("formatTodaySpans", () => {
  for (const [spansByDay, time, expected] of [
    [{ fri: "18:00-02:00" }, "sat 00:30", ["Until 2 AM"]],
    [{ fri: "18:00-02:00" }, "sat 02:00", ["Closed"]],
    [{ fri: "18:00-00:00" }, "sat 00:00", ["Closed"]],
    [{ daily: "18:00-02:00" }, "mon 01:00", ["Until 2 AM", "6 PM – 2 AM"]],
    [{ daily: "09:00-17:00" }, "mon 01:00", ["9 AM – 5 PM"]],
  ]) {
    it(`formats ${JSON.stringify(spansByDay)} at ${time}`, () => {
      expect(
        formatTodaySpans(buildHours(spansByDay), parseWeekMinute(time)),
      ).to.deep.equal(expected);
    });
  }
});
