// Which days an event falls on, what the calendar's selection leaves, and how times read.

import { expect } from "chai";
import fc from "fast-check";

import { HOUR_MS } from "../../constants/time.js";
import {
  addDays,
  getCityDate,
  parseCityDateTime,
} from "../../utils/cityTime.js";
import {
  buildCalendar,
  listRangePresets,
  sortEventSpans,
} from "../../utils/eventCalendar.js";
import { formatEventSchedule, formatEventTime } from "../../utils/eventText.js";

// A Wednesday.
const TODAY = "2027-01-13";

function createEvent(localStart, localEnd, fields = {}) {
  const [startsAt, endsAt] = [localStart, localEnd].map((text) =>
    parseCityDateTime(text).toJSDate().toISOString(),
  );
  return { id: localStart, subcategory: "music", startsAt, endsAt, ...fields };
}

function getCalendar(events, selection = {}, options = {}) {
  return buildCalendar(
    sortEventSpans(events),
    { subcategories: [], ...selection },
    { today: TODAY, maxRowCount: 1000, ...options },
  );
}

function getListedDates(...args) {
  return getCalendar(...args).days.map(({ date }) => date);
}

const fridayNight = createEvent("2027-01-15T20:00", "2027-01-16T00:00");
const weekendFair = createEvent("2027-01-15T20:00", "2027-01-17T08:00", {
  id: "fair",
  subcategory: "festival",
});
const marchConcert = createEvent("2027-03-20T19:00", "2027-03-20T21:30");
const allEvents = [marchConcert, weekendFair, fridayNight];

describe("event calendar", () => {
  it("lists an event that ends at midnight on its first day only", () => {
    expect(getListedDates([fridayNight])).to.deep.equal(["2027-01-15"]);
  });

  it("lists an event that ends on Sunday morning on all three days", () => {
    expect(getListedDates([weekendFair])).to.deep.equal([
      "2027-01-15",
      "2027-01-16",
      "2027-01-17",
    ]);
  });

  it("starts a running event's days at today", () => {
    expect(
      getListedDates([weekendFair], {}, { today: "2027-01-17" }),
    ).to.deep.equal(["2027-01-17"]);
  });

  it("limits the days to an inclusive date range", () => {
    expect(
      getListedDates(allEvents, { from: "2027-01-16", to: "2027-01-16" }),
    ).to.deep.equal(["2027-01-16"]);
  });

  it("matches nothing when the range is reversed", () => {
    expect(
      getCalendar(allEvents, { from: "2027-01-17", to: "2027-01-15" }),
    ).to.deep.include({ matchCount: 0, days: [], monthDays: [] });
  });

  it("combines the date and subcategory filters", () => {
    expect(
      getListedDates(allEvents, {
        from: "2027-01-16",
        subcategories: ["music"],
      }),
    ).to.deep.equal(["2027-03-20"]);
  });

  it("moves a selected day that has passed to today", () => {
    expect(
      getListedDates(
        allEvents,
        { selectedDate: "2027-01-15" },
        { today: "2027-01-16" },
      ),
    ).to.deep.equal(["2027-01-16"]);
  });

  it("ends the list with the month when the filter has no last day", () => {
    expect(getListedDates([fridayNight, marchConcert])).to.deep.equal([
      "2027-01-15",
    ]);
  });

  it("lists a date range across months", () => {
    expect(
      getListedDates([fridayNight, marchConcert], { to: "2027-03-31" }),
    ).to.deep.equal(["2027-01-15", "2027-03-20"]);
  });

  it("offers the types of the events in the date range", () => {
    const selection = { from: "2027-03-01", subcategories: ["festival"] };

    expect(getCalendar(allEvents, selection).eventsInRange).to.deep.equal([
      marchConcert,
    ]);
  });

  it("offers the months from today's to the last event's", () => {
    expect(getCalendar(allEvents)).to.include({
      previousMonth: null,
      nextMonth: "2027-02",
    });
    expect(getCalendar(allEvents, { month: "2027-03" })).to.include({
      previousMonth: "2027-02",
      nextMonth: null,
    });
  });

  it("stops at the row limit for an event that lasts decades", () => {
    const exhibition = createEvent("2027-01-01T10:00", "2090-01-01T10:00");

    expect(
      getCalendar([exhibition], { to: "2080-01-01" }, { maxRowCount: 40 }),
    ).to.include({
      rowCount: 40,
      hasMoreDays: true,
    });
  });

  it("accepts the last month that a date field can hold", () => {
    expect(
      getCalendar(allEvents, { from: "9999-12-30" }).monthDays,
    ).to.have.lengthOf(2);
  });

  it("agrees with converting each event, across both clock changes", () => {
    const hourPairs = fc.array(fc.tuple(fc.nat(100), fc.nat(50)), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        fc.constantFrom("2027-03-12", "2027-11-05"),
        hourPairs,
        (today, pairs) => {
          const formatInstant = (hour) =>
            new Date(
              parseCityDateTime(today).toMillis() + hour * HOUR_MS,
            ).toISOString();
          const events = pairs
            .toSorted(([firstHour], [secondHour]) => firstHour - secondHour)
            .map(([startHour, hourCount], index) => ({
              id: String(index),
              startsAt: formatInstant(startHour),
              endsAt: formatInstant(startHour + hourCount),
              firstDate: getCityDate(formatInstant(startHour)),
              lastDate: getCityDate(
                formatInstant(startHour + Math.max(hourCount - 1, 0)),
              ),
            }));
          const expectedDays = Array.from({ length: 8 }, (_, offset) =>
            addDays(today, offset),
          )
            .map((date) => ({
              date,
              events: events.filter(
                ({ firstDate, lastDate }) =>
                  firstDate <= date && date <= lastDate,
              ),
            }))
            .filter((day) => day.events.length > 0);

          const { days, monthDays } = getCalendar(
            events.toReversed(),
            {},
            { today },
          );

          expect(days).to.deep.equal(expectedDays);
          expect(
            monthDays.filter(({ eventCount }) => eventCount > 0),
          ).to.deep.equal(
            days.map((day) => ({
              date: day.date,
              eventCount: day.events.length,
            })),
          );
        },
      ),
      { numRuns: 50 },
    );
  });

  for (const [today, from] of [
    [TODAY, "2027-01-15"],
    ["2027-01-17", "2027-01-17"],
  ]) {
    it(`starts "This weekend" on ${from} when today is ${today}`, () => {
      expect(listRangePresets(today)).to.deep.include({
        label: "This weekend",
        from,
        to: "2027-01-17",
      });
    });
  }
});

describe("event times", () => {
  for (const [event, expectedText] of [
    [
      createEvent("2027-01-13T17:00", "2027-01-13T19:30"),
      "Today · 5 PM – 7:30 PM",
    ],
    [createEvent("2027-01-14T09:00", "2027-01-14T09:00"), "Tomorrow · 9 AM"],
    [
      createEvent("2028-01-14T09:00", "2028-01-14T10:00"),
      "Fri, Jan 14, 2028 · 9 AM – 10 AM",
    ],
    [fridayNight, "Fri, Jan 15 · 8 PM – midnight"],
    [weekendFair, "Fri, Jan 15, 8 PM\nto Sun, Jan 17, 8 AM"],
  ]) {
    it(`reads ${JSON.stringify(expectedText)}`, () => {
      expect(formatEventTime(event, TODAY)).to.equal(expectedText);
    });
  }

  it("keeps the city's wall-clock time after the clocks change", () => {
    expect(formatEventSchedule(marchConcert, TODAY)).to.equal(
      "Saturday, March 20\n7 PM – 9:30 PM",
    );
  });
});
