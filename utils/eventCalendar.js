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

/** Returns the spans of `events`, sorted by start time. */
export function sortEventSpans(events) {
  return events
    .map(getEventSpan)
    .sort(
      (first, second) =>
        first.startMs - second.startMs ||
        (first.event.id < second.event.id ? -1 : 1),
    );
}

function filterOverlapping(spans, startMs, endMs) {
  return spans.filter((span) => span.startMs < endMs && span.lastMs >= startMs);
}

function getDayStartMs(date) {
  return parseCityDateTime(date).toMillis();
}

export function filterSpansByRange(spans, { from, to }) {
  if (to && to < from) {
    return [];
  }
  return filterOverlapping(
    spans,
    getDayStartMs(from),
    to ? getDayStartMs(addDays(to, 1)) : Infinity,
  );
}

/**
 * Returns `[{ date, events }]` for the days of `range` that have events; `spans` must be sorted.
 * An event can last for years, so the result stops at the day that brings it to `maxRowCount` events.
 */
export function groupEventsByDay(spans, range, maxRowCount) {
  const days = [];
  let remainingSpans = filterSpansByRange(spans, range);
  let dayStart = parseCityDateTime(range.from);
  let rowCount = 0;
  while (remainingSpans.length > 0 && rowCount < maxRowCount) {
    const nextDayStart = dayStart.plus({ days: 1 });
    const daySpans = filterOverlapping(
      remainingSpans,
      dayStart.toMillis(),
      nextDayStart.toMillis(),
    );
    if (daySpans.length === 0) {
      dayStart = parseCityDateTime(getCityDate(remainingSpans[0].startMs));
      continue;
    }
    const date = dayStart.toISODate();
    days.push({ date, events: daySpans.map(({ event }) => event) });
    if (date === range.to) {
      break;
    }
    rowCount += daySpans.length;
    remainingSpans = filterOverlapping(
      remainingSpans,
      nextDayStart.toMillis(),
      Infinity,
    );
    dayStart = nextDayStart;
  }
  return days;
}

export function getMonth(date) {
  return date.slice(0, "YYYY-MM".length);
}

export function addMonths(month, monthCount) {
  return getMonth(
    parseCityDateTime(month).plus({ months: monthCount }).toISODate(),
  );
}

/** Returns the latest of `dates`, ignoring null. */
export function getLatestDate(...dates) {
  return dates.filter(Boolean).sort().pop();
}

/** Returns `[{ date, eventCount }]` for the days of `month` that lie in `range`. */
export function listMonthDays(spans, month, { from, to }) {
  const days = [];
  let dayStart = parseCityDateTime(getLatestDate(from, `${month}-01`));
  let date = dayStart.toISODate();
  while (getMonth(date) === month && (!to || date <= to)) {
    const nextDayStart = dayStart.plus({ days: 1 });
    const daySpans = filterOverlapping(
      spans,
      dayStart.toMillis(),
      nextDayStart.toMillis(),
    );
    days.push({ date, eventCount: daySpans.length });
    dayStart = nextDayStart;
    date = dayStart.toISODate();
  }
  return days;
}

/** Returns the date filter's shortcuts as `[{ label, range }]`. */
export function listRangePresets(today) {
  const { weekday } = parseCityDateTime(today);
  const weekend = {
    from: addDays(today, Math.max(0, SATURDAY_WEEKDAY - weekday)),
    to: addDays(today, SUNDAY_WEEKDAY - weekday),
  };
  return [
    { label: "Today", range: { from: today, to: today } },
    { label: "This weekend", range: weekend },
    { label: "Next 7 days", range: { from: today, to: addDays(today, 6) } },
  ];
}
