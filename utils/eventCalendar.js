// Assigns events to the city's days. A `date` is "YYYY-MM-DD", a `month` is "YYYY-MM", and a `range` is
// `{ from, to }`, inclusive, where a null `to` has no limit. Time zone conversion is slow without a JIT,
// so these functions convert each day's boundaries, never each event.

import { addDays, getCityDate, parseCityDateTime } from "./cityTime.js";

const SATURDAY_WEEKDAY = 6;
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

// Both take dates or months, which sort as text, and ignore null.
const getEarliest = (...values) => values.filter(Boolean).sort().shift();
const getLatest = (...values) => values.filter(Boolean).sort().pop();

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
    const date = getLatest(
      earliestDate,
      getCityDate(remainingSpans[0].startMs),
    );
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

/** Returns `[{ date, eventCount }]` from `range.from` to the end of its month or of the range. */
function countByDay(spans, range) {
  let day = parseCityDateTime(range.from);
  const lastDate = getEarliest(range.to, day.endOf("month").toISODate());
  const monthSpans = filterByRange(spans, { from: range.from, to: lastDate });
  const monthDays = [];
  const lastDay = parseCityDateTime(lastDate);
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

/**
 * Applies `selection`, `{ from, to, subcategories, month, selectedDate }`, to sorted `spans`.
 * `monthDays` fills the month strip. `days` is the selected day, or every day from the strip's first on.
 * `previousMonth` and `nextMonth` are null where there is nothing more to see.
 */
export function buildCalendar(spans, selection, { today, maxRowCount }) {
  const { to, subcategories } = selection;
  const from = getLatest(today, selection.from);
  const matches = filterByRange(spans, { from, to }).filter(
    ({ event }) =>
      subcategories.length === 0 || subcategories.includes(event.subcategory),
  );

  const month = getLatest(getMonth(from), selection.month);
  const nextMonth = addMonths(month, 1);
  const hasLaterEvents =
    filterByRange(matches, { from: `${nextMonth}-01`, to }).length > 0;
  const visibleRange = { from: getLatest(from, `${month}-01`), to };
  const selectedDate =
    selection.selectedDate && getLatest(from, selection.selectedDate);
  const listRange = selectedDate
    ? { from: selectedDate, to: selectedDate }
    : visibleRange;

  return {
    matchCount: matches.length,
    month,
    previousMonth: month > getMonth(from) ? addMonths(month, -1) : null,
    nextMonth: hasLaterEvents ? nextMonth : null,
    monthDays: countByDay(matches, visibleRange),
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
      from: addDays(today, Math.max(0, SATURDAY_WEEKDAY - weekday)),
      to: addDays(today, SUNDAY_WEEKDAY - weekday),
    },
    { label: "Next 7 days", from: today, to: addDays(today, 6) },
  ];
}
