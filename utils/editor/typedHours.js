// Opening hours while they are edited: a week of `{ open, close }` spans that hold typed text.

import { WEEKDAY_KEYS, WEEKDAY_NAMES } from "../../constants/content.js";
import { formatMinuteOfDay } from "../cityTime.js";
import { parseMinuteOfDay } from "../hours.js";
import { parseTimeOfDay } from "../typedValues.js";

const HALF_DAY_MINUTES = 12 * 60;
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

/** Like `formatSpan`, but an ambiguous `close` is its first occurrence after `open`: "9" to "5" ends at 5 PM. */
export function resolveSpan({ open, close }) {
  const openTime = parseTimeOfDay(open);
  const closeTime = parseTimeOfDay(close);
  if (!openTime || !closeTime || !AMBIGUOUS_TIME_PATTERN.test(close.trim())) {
    return formatSpan({ open, close });
  }
  let closeMinute = parseMinuteOfDay(closeTime) % HALF_DAY_MINUTES;
  while (closeMinute <= parseMinuteOfDay(openTime)) {
    closeMinute += HALF_DAY_MINUTES;
  }
  return { open: formatTypedTime(open), close: formatMinuteOfDay(closeMinute) };
}

/** Returns `span` as "HH:MM" times. An unparsable time is null; closing at midnight is "24:00". */
export function parseSpan(span) {
  const { open, close } = resolveSpan(span);
  const closeTime = parseTimeOfDay(close);
  return {
    open: parseTimeOfDay(open),
    close: closeTime === "00:00" ? "24:00" : closeTime,
  };
}

/** Returns a caption for a span that is not a plain same-day range, otherwise null. */
export function describeSpan(span) {
  const { open, close } = parseSpan(span);
  if (open === "00:00" && close === "24:00") {
    return "Open all day";
  }
  return open && close && close <= open ? "Closes the next day" : null;
}

/** Returns a message that names the first weekday with an unparsable time, or null. */
export function findHoursError(week) {
  const weekdayIndex = WEEKDAY_KEYS.findIndex((key) =>
    week[key].map(parseSpan).some(({ open, close }) => !open || !close),
  );
  return weekdayIndex >= 0
    ? `Enter ${WEEKDAY_NAMES[weekdayIndex]}'s times like 9am or 17:30.`
    : null;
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
