// Assigns events to the city's days. A `date` is "YYYY-MM-DD", a `month` is "YYYY-MM", and a `range` is
// `{ from, to }`, inclusive, where a null `to` has no limit. Time zone conversion is slow without a JIT,
// so these functions convert each day's boundaries, never each event.

import { addDays, getCityDate, parseCityDateTime } from "./cityTime.js";

const FRIDAY_WEEKDAY = 5;
const SUNDAY_WEEKDAY = 7;

/** Returns `{ event, startMs, lastMs }`. The end is exclusive, so an event that ends at midnight stays on its own day. */
export function getEventSpan(event) {
  const startMs = Date.parse(event.startsAt);
  return {
    event,
    startMs,
    lastMs: Math.max(startMs, Date.parse(event.endsAt) - 1),
  };
}

/** Returns the spans of `events` by start time. Ties go by id, so a poll never reorders them. */
export function sortEventSpans(events) {
  return events
    .map(getEventSpan)
    .sort(
      (first, second) =>
        first.startMs - second.startMs ||
        (first.event.id < second.event.id ? -1 : 1),
    );
}

function getMonth(date) {
  return date.slice(0, "YYYY-MM".length);
}

function addMonths(month, monthCount) {
  return parseCityDateTime(month)
    .plus({ months: monthCount })
    .toFormat("yyyy-MM");
}

/** `otherDate` may be null. */
function getLaterDate(date, otherDate) {
  return otherDate && otherDate > date ? otherDate : date;
}

/** Returns the first day with an event, or null. `spans` are sorted, and none ends before `from`. */
function findFirstEventDate(spans, from) {
  return spans.length > 0
    ? getLaterDate(from, getCityDate(spans[0].startMs))
    : null;
}

function filterOverlapping(spans, startMs, endMs) {
  return spans.filter((span) => span.startMs < endMs && span.lastMs >= startMs);
}

function filterByRange(spans, { from, to }) {
  const startMs = parseCityDateTime(from).toMillis();
  const endMs = to
    ? parseCityDateTime(to).plus({ days: 1 }).toMillis()
    : Infinity;
  return startMs < endMs ? filterOverlapping(spans, startMs, endMs) : [];
}

/** Lists the days of `range` that have events. One event can last for years, so it stops after `maxRowCount` rows. */
function groupByDay(spans, range, maxRowCount) {
  const days = [];
  let remainingSpans = filterByRange(spans, range);
  let earliestDate = range.from;
  let rowCount = 0;
  while (remainingSpans.length > 0 && rowCount < maxRowCount) {
    const date = findFirstEventDate(remainingSpans, earliestDate);
    const nextDay = parseCityDateTime(date).plus({ days: 1 });
    const dayEndMs = nextDay.toMillis();
    const events = filterOverlapping(remainingSpans, -Infinity, dayEndMs).map(
      ({ event }) => event,
    );
    days.push({ date, events });
    rowCount += events.length;
    remainingSpans =
      date === range.to
        ? []
        : filterOverlapping(remainingSpans, dayEndMs, Infinity);
    earliestDate = nextDay.toISODate();
  }
  return { days, rowCount, hasMoreDays: remainingSpans.length > 0 };
}

/** Returns `[{ date, eventCount }]` for each day of `range`. */
function countByDay(spans, range) {
  const monthSpans = filterByRange(spans, range);
  const monthDays = [];
  let day = parseCityDateTime(range.from);
  const lastDay = parseCityDateTime(range.to);
  while (day <= lastDay) {
    const nextDay = day.plus({ days: 1 });
    const eventCount = filterOverlapping(
      monthSpans,
      day.toMillis(),
      nextDay.toMillis(),
    ).length;
    monthDays.push({ date: day.toISODate(), eventCount });
    day = nextDay;
  }
  return monthDays;
}

/** Returns the part of `month` that lies in `range`. */
function getMonthRange(month, { from, to }) {
  const lastDate = parseCityDateTime(month).endOf("month").toISODate();
  return {
    from: getLaterDate(from, `${month}-01`),
    to: to && to < lastDate ? to : lastDate,
  };
}

/**
 * Applies `selection`, `{ from, to, subcategories, month, selectedDate }`, to sorted `spans`.
 * `month` defaults to that of the first match, and `monthDays` fills its strip. `days` is the selected
 * day; without one it runs to the filter's last day or, failing that, to the end of the month.
 * `previousMonth` and `nextMonth` are null where there is nothing more to see.
 */
export function buildCalendar(spans, selection, { today, maxRowCount }) {
  const { to, subcategories } = selection;
  const from = getLaterDate(today, selection.from);
  const spansInRange = filterByRange(spans, { from, to });
  const matches = spansInRange.filter(
    ({ event }) =>
      subcategories.length === 0 || subcategories.includes(event.subcategory),
  );

  const openingDate = selection.month
    ? `${selection.month}-01`
    : findFirstEventDate(matches, from);
  const month = getMonth(getLaterDate(from, openingDate));
  const monthRange = getMonthRange(month, { from, to });
  const nextMonth = addMonths(month, 1);
  const laterMatches = filterByRange(matches, { from: `${nextMonth}-01`, to });

  const selectedDate =
    selection.selectedDate && getLaterDate(from, selection.selectedDate);
  const listRange = selectedDate
    ? { from: selectedDate, to: selectedDate }
    : { from: monthRange.from, to: to ?? monthRange.to };

  return {
    eventsInRange: spansInRange.map(({ event }) => event),
    matchCount: matches.length,
    month,
    previousMonth: month > getMonth(from) ? addMonths(month, -1) : null,
    nextMonth: laterMatches.length > 0 ? nextMonth : null,
    monthDays: countByDay(matches, monthRange),
    selectedDate,
    ...groupByDay(matches, listRange, maxRowCount),
  };
}

/** Returns the date filter's shortcuts as `[{ label, from, to }]`. */
export function listRangePresets(today) {
  const { weekday } = parseCityDateTime(today);
  return [
    { label: "Today", from: today, to: today },
    {
      label: "This weekend",
      from: addDays(today, Math.max(0, FRIDAY_WEEKDAY - weekday)),
      to: addDays(today, SUNDAY_WEEKDAY - weekday),
    },
    { label: "Next 7 days", from: today, to: addDays(today, 6) },
  ];
}
