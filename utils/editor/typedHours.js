// Opening hours while they are edited: a week of `{ open, close }` spans that hold typed text.

import { WEEKDAY_KEYS, WEEKDAY_NAMES } from "../../constants/content.js";
import { formatMinuteOfDay } from "../cityTime.js";
import { parseMinuteOfDay } from "../hours.js";
import { parseTimeOfDay } from "../typedValues.js";

const HALF_DAY_MINUTES = 12 * 60;
// A bare opening hour before this one means PM: "5" to "10" is an evening.
const EARLIEST_MORNING_MINUTE = 6 * 60;
// An hour from 1 to 12 with neither a leading zero nor AM or PM.
const AMBIGUOUS_TIME_PATTERN = /^([1-9]|1[0-2])([:.]?\d\d)?$/;

function formatTypedTime(text) {
  const time = parseTimeOfDay(text);
  return time ? formatMinuteOfDay(parseMinuteOfDay(time)) : text;
}

/** Returns a week whose spans are `getSpans(weekday)`. */
export function buildWeek(getSpans) {
  return Object.fromEntries(
    WEEKDAY_KEYS.map((weekday) => [weekday, getSpans(weekday)]),
  );
}

/** Rewrites each parsable time of a span as "9 AM" or "5:30 PM". */
export function formatSpan({ open, close }) {
  return { open: formatTypedTime(open), close: formatTypedTime(close) };
}

/** Returns a parsable `text` as minutes after midnight. An ambiguous time is its first occurrence from `earliestMinute`. */
function resolveMinute(text, earliestMinute) {
  const time = parseTimeOfDay(text);
  if (!AMBIGUOUS_TIME_PATTERN.test(text.trim())) {
    return parseMinuteOfDay(time);
  }
  let minute = parseMinuteOfDay(time) % HALF_DAY_MINUTES;
  while (minute < earliestMinute) {
    minute += HALF_DAY_MINUTES;
  }
  return minute;
}

/** Like `resolveMinute` for the opening of a span. A daytime closing makes it a morning: "5:30" to "2pm". */
function resolveOpenMinute({ open, close }, earliestMinute) {
  const minute = resolveMinute(open, earliestMinute);
  const closeMinute = resolveMinute(close, minute + 1);
  const closesEarlierThatDay =
    closeMinute > EARLIEST_MORNING_MINUTE && closeMinute <= minute;
  return closesEarlierThatDay ? resolveMinute(open, 0) : minute;
}

/**
 * Like `formatSpan` for one day's `spans`, but an ambiguous time follows the time before it: "9" to "5" ends at 5 PM.
 * A span stays as typed until both of its times are parsable.
 */
export function resolveSpans(spans) {
  let earliestOpenMinute = EARLIEST_MORNING_MINUTE;
  return spans.map((span) => {
    if (!parseTimeOfDay(span.open) || !parseTimeOfDay(span.close)) {
      return span;
    }
    const openMinute = resolveOpenMinute(span, earliestOpenMinute);
    const closeMinute = resolveMinute(span.close, openMinute + 1);
    earliestOpenMinute = closeMinute;
    return {
      open: formatMinuteOfDay(openMinute),
      close: formatMinuteOfDay(closeMinute),
    };
  });
}

/** Returns `spans` as "HH:MM" times. An unparsable time is null; closing at midnight is "24:00". */
export function parseSpans(spans) {
  return resolveSpans(spans).map(({ open, close }) => {
    const closeTime = parseTimeOfDay(close);
    return {
      open: parseTimeOfDay(open),
      close: closeTime === "00:00" ? "24:00" : closeTime,
    };
  });
}

export function sortSpans(parsedSpans) {
  return [...parsedSpans].sort((first, second) =>
    first.open < second.open ? -1 : 1,
  );
}

/** Returns how the ambiguous opening of a complete `span` was parsed, otherwise null. */
export function describeOpening(span, parsedSpan) {
  return parsedSpan.open &&
    parsedSpan.close &&
    AMBIGUOUS_TIME_PATTERN.test(span.open.trim())
    ? `Opens at ${formatTypedTime(parsedSpan.open)}`
    : null;
}

/** Returns a caption for a parsed span that is not a plain same-day range, otherwise null. */
export function describeSpan({ open, close }) {
  if (open === "00:00" && close === "24:00") {
    return "Open all day";
  }
  return open && close && close <= open ? "Closes the next day" : null;
}

function hasOverlap(parsedSpans) {
  const sortedSpans = sortSpans(parsedSpans);
  return sortedSpans.slice(0, -1).some(({ open, close }, index) => {
    const isOvernight = close <= open;
    return isOvernight || close > sortedSpans[index + 1].open;
  });
}

/** Returns a message that names the first weekday with an unparsable time or overlapping spans, or null. */
export function findHoursError(week) {
  for (const [weekdayIndex, weekday] of WEEKDAY_KEYS.entries()) {
    const dayName = WEEKDAY_NAMES[weekdayIndex];
    const parsedSpans = parseSpans(week[weekday]);
    if (parsedSpans.some(({ open, close }) => !open || !close)) {
      return `Enter ${dayName}'s times like 9am or 17:30.`;
    }
    if (hasOverlap(parsedSpans)) {
      return `${dayName}'s hours overlap. Check AM and PM.`;
    }
  }
  return null;
}

/** A closed `weekday` takes the spans of the last open day before it; an open one gets a blank span. */
export function addSpan(week, weekday) {
  const precedingSpans = WEEKDAY_KEYS.slice(0, WEEKDAY_KEYS.indexOf(weekday))
    .map((key) => week[key])
    .filter((spans) => spans.length > 0)
    .pop();
  const spans =
    week[weekday].length === 0 && precedingSpans
      ? precedingSpans
      : [...week[weekday], { open: "", close: "" }];
  return { ...week, [weekday]: spans };
}
