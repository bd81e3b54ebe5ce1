// Applies parsed `opening_hours` rules in order and returns a listing's `hours`.

import { WEEKDAY_KEYS } from "../../../constants/content.js";
import { parseMinuteOfDay } from "../../../utils/hours.js";

const MINUTES_PER_DAY = 1440;

function formatMinutes(minutes) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** Returns minutes after the opening day's midnight, so `end` exceeds 1440 for an overnight range. */
function parseTimeRange(timeRange) {
  const [start, end] = timeRange.split("-").map(parseMinuteOfDay);
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

function mergeOverlaps(intervals) {
  const mergedIntervals = [];
  for (const interval of intervals.toSorted(
    (first, second) => first.start - second.start,
  )) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.start < previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

function isValidInterval({ start, end }) {
  return start < MINUTES_PER_DAY && end - start <= MINUTES_PER_DAY;
}

function formatSpan({ start, end }) {
  return {
    open: formatMinutes(start),
    close: formatMinutes(end > MINUTES_PER_DAY ? end - MINUTES_PER_DAY : end),
  };
}

/** A rule replaces the earlier rules for `day`, unless it adds times after a comma. */
function getEffectiveRules(rules, day) {
  const dayRules = rules.filter((rule) => rule.days.includes(day));
  const startIndex = dayRules.findLastIndex(
    (rule) => !rule.isAdditional || rule.timeRanges.length === 0,
  );
  return dayRules.slice(Math.max(startIndex, 0));
}

/**
 * `rules` are `{ days, timeRanges, isAdditional }`. Returns null if they never open, exceed 24 hours
 * in one span, or cancel a whole rule: "Mo 11:00-14:00; Mo 17:00-21:00" may mean one span or both.
 */
export function buildWeeklyHours(rules) {
  const rulesByDay = WEEKDAY_KEYS.map((day) => getEffectiveRules(rules, day));
  const effectiveRules = new Set(rulesByDay.flat());
  const hasCanceledRule = rules.some(
    (rule) =>
      rule.days.length > 0 &&
      rule.timeRanges.length > 0 &&
      !effectiveRules.has(rule),
  );
  const intervalsByDay = rulesByDay.map((dayRules) =>
    mergeOverlaps(
      dayRules.flatMap((rule) => rule.timeRanges).map(parseTimeRange),
    ),
  );
  const intervals = intervalsByDay.flat();
  if (
    hasCanceledRule ||
    intervals.length === 0 ||
    !intervals.every(isValidInterval)
  ) {
    return null;
  }
  return Object.fromEntries(
    WEEKDAY_KEYS.map((day, index) => [
      day,
      intervalsByDay[index].map(formatSpan),
    ]),
  );
}
