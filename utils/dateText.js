// Names city dates for people. `date` and `today` are "YYYY-MM-DD".

import { DAY_MS } from "../constants/time.js";
import { parseCityDateTime } from "./cityTime.js";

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

/** Formats `date` with a Luxon `pattern`, and adds the year when it is not that of `today`. */
export function formatDate(date, today, pattern) {
  const isThisYear = date.startsWith(today.slice(0, "YYYY".length));
  return parseCityDateTime(date).toFormat(
    isThisYear ? pattern : `${pattern}, yyyy`,
  );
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
