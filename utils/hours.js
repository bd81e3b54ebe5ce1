// Opening hours. A week minute counts city wall-clock minutes from Monday 00:00.

import { WEEKDAY_KEYS, WEEKDAY_NAMES } from "../constants/content.js";
import { formatMinuteOfDay, toCityDateTime } from "./cityTime.js";
import { memoizeByIdentity } from "./memoize.js";

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const CLOSING_SOON_MINUTES = 60;

export function getWeekMinute(instant) {
  const { weekday, hour, minute } = toCityDateTime(instant);
  return (weekday - 1) * DAY_MINUTES + hour * 60 + minute;
}

/** Returns the index into WEEKDAY_KEYS. */
export function getWeekdayIndex(weekMinute) {
  return Math.floor(weekMinute / DAY_MINUTES) % 7;
}

/** Converts "HH:MM" to minutes after midnight. */
export function parseMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns each span as `{ start, end }` in week minutes. Sunday's `end` may exceed WEEK_MINUTES. */
const getWeekSpans = memoizeByIdentity((hours) => {
  const weekSpans = [];
  WEEKDAY_KEYS.forEach((weekday, dayIndex) => {
    for (const span of hours[weekday]) {
      const start = dayIndex * DAY_MINUTES + parseMinuteOfDay(span.open);
      const end = dayIndex * DAY_MINUTES + parseMinuteOfDay(span.close);
      weekSpans.push({ start, end: end <= start ? end + DAY_MINUTES : end });
    }
  });
  return weekSpans;
});

/** Returns the minutes left in a span that contains `weekMinute`, or 0 when none does. */
function getRemainingSpanMinutes(weekSpans, weekMinute) {
  // An indexed loop: iterators are several times slower without a JIT.
  for (let index = 0; index < weekSpans.length; index += 1) {
    const { start, end } = weekSpans[index];
    const minute = weekMinute < start ? weekMinute + WEEK_MINUTES : weekMinute;
    if (minute < end) {
      return end - minute;
    }
  }
  return 0;
}

/** Unknown hours (null) count as not open. */
export function isOpenAt(hours, weekMinute) {
  return (
    hours != null &&
    getRemainingSpanMinutes(getWeekSpans(hours), weekMinute) > 0
  );
}

/** Follows touching and overlapping spans. Returns WEEK_MINUTES or more when they cover the week. */
function getMinutesUntilClose(weekSpans, weekMinute) {
  let openMinutes = 0;
  while (openMinutes < WEEK_MINUTES) {
    const remainingMinutes = getRemainingSpanMinutes(
      weekSpans,
      (weekMinute + openMinutes) % WEEK_MINUTES,
    );
    if (remainingMinutes === 0) {
      break;
    }
    openMinutes += remainingMinutes;
  }
  return openMinutes;
}

function formatClosingTime(minute) {
  return minute % DAY_MINUTES === 0 ? "midnight" : formatMinuteOfDay(minute);
}

function getShortWeekdayName(weekMinute) {
  return WEEKDAY_NAMES[getWeekdayIndex(weekMinute)].slice(0, 3);
}

function describeOpen(weekMinute, openMinutes) {
  const closeMinute = weekMinute + openMinutes;
  const time = formatClosingTime(closeMinute);
  if (openMinutes >= WEEK_MINUTES) {
    return { state: "open", label: "Open", detail: "24 hours" };
  }
  if (openMinutes <= CLOSING_SOON_MINUTES) {
    return { state: "closingSoon", label: "Closes soon", detail: time };
  }
  // Midnight is named after the day that it ends.
  const day =
    openMinutes < DAY_MINUTES ? "" : `${getShortWeekdayName(closeMinute - 1)} `;
  return { state: "open", label: "Open", detail: `until ${day}${time}` };
}

function describeNextOpening(weekSpans, weekMinute) {
  if (weekSpans.length === 0) {
    return null;
  }
  const openMinute = Math.min(
    ...weekSpans.map(({ start }) =>
      start > weekMinute ? start : start + WEEK_MINUTES,
    ),
  );
  const isToday =
    Math.floor(openMinute / DAY_MINUTES) === getWeekdayIndex(weekMinute);
  const day = isToday ? "" : `${getShortWeekdayName(openMinute)} `;
  return `opens ${day}${formatMinuteOfDay(openMinute)}`;
}

/** Returns `{ state, label, detail }` with the next change in `detail`, or null for unknown hours. */
export function getOpenStatus(hours, weekMinute) {
  if (hours == null) {
    return null;
  }
  const weekSpans = getWeekSpans(hours);
  const openMinutes = getMinutesUntilClose(weekSpans, weekMinute);
  if (openMinutes > 0) {
    return describeOpen(weekMinute, openMinutes);
  }
  return {
    state: "closed",
    label: "Closed",
    detail: describeNextOpening(weekSpans, weekMinute),
  };
}

/** Returns one line for each span of a day, such as ["11 AM – 2 PM", "5 PM – 10 PM"]. */
export function formatDaySpans(spans) {
  if (spans.length === 0) {
    return ["Closed"];
  }
  return spans.map(({ open, close }) => {
    const closeMinute = parseMinuteOfDay(close);
    return open === "00:00" && closeMinute % DAY_MINUTES === 0
      ? "Open 24 hours"
      : `${formatMinuteOfDay(parseMinuteOfDay(open))} – ${formatClosingTime(closeMinute)}`;
  });
}

/** Like `formatDaySpans` for the day of `weekMinute`, led by the previous day's span while that is still open. */
export function formatTodaySpans(hours, weekMinute) {
  const dayIndex = getWeekdayIndex(weekMinute);
  const spans = hours[WEEKDAY_KEYS[dayIndex]];
  const overnightSpan = hours[WEEKDAY_KEYS.at(dayIndex - 1)].find(
    ({ open, close }) =>
      close <= open && weekMinute % DAY_MINUTES < parseMinuteOfDay(close),
  );
  if (!overnightSpan) {
    return formatDaySpans(spans);
  }
  const overnightText = `Until ${formatClosingTime(parseMinuteOfDay(overnightSpan.close))}`;
  return spans.length === 0
    ? [overnightText]
    : [overnightText, ...formatDaySpans(spans)];
}
