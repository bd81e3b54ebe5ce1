// Names city dates for people. `date` and `today` are "YYYY-MM-DD".

import { DateTime } from "luxon";

import { CITY_NAME } from "../constants/city.js";
import { DAY_MS } from "../constants/time.js";
import { isDeviceOnCityTime } from "./cityTime.js";

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** Returns "Yesterday", "Today", "Tomorrow" or undefined. */
export function getRelativeDayName(date, today) {
  return RELATIVE_DAY_NAMES.get(
    (Date.parse(date) - Date.parse(today)) / DAY_MS,
  );
}

/** Formats a date or a month with a Luxon `pattern`. A plain date has no zone, and UTC skips the slow offset lookup. */
export function formatPlainDate(date, pattern) {
  return DateTime.fromISO(date, { zone: "utc", locale: "en-US" }).toFormat(
    pattern,
  );
}

/** Like `formatPlainDate`, but adds the year when it is not that of `today`. */
export function formatDate(date, today, pattern) {
  const isThisYear = date.startsWith(today.slice(0, "YYYY".length));
  return formatPlainDate(date, isThisYear ? pattern : `${pattern}, yyyy`);
}

/** Returns "Friday, January 15". */
export function formatFullDate(date, today) {
  return formatDate(date, today, "cccc, LLLL d");
}

/** Returns a relative name such as "Today", or "Fri, Jan 15". */
export function formatDay(date, today) {
  return (
    getRelativeDayName(date, today) ?? formatDate(date, today, "ccc, LLL d")
  );
}

/** Returns "Jan 15 – Jan 17", "Jan 15", "From Jan 15" or "Until Jan 17", or null when both ends are null. */
export function formatDateRange({ from, to }, today) {
  const [fromText, toText] = [from, to].map(
    (date) => date && formatDate(date, today, "LLL d"),
  );
  if (from === to) {
    return fromText;
  }
  if (from && to) {
    return `${fromText} – ${toText}`;
  }
  return from ? `From ${fromText}` : `Until ${toText}`;
}

/** Returns " Santa Barbara time" when the device's zone differs from the city's at `instant`, otherwise "". */
export function getZoneSuffix(instant) {
  return isDeviceOnCityTime(instant) ? "" : ` ${CITY_NAME} time`;
}
