// Converts an OpenStreetMap `opening_hours` value to a listing's `hours` and `hoursNote`.
// The library validates and normalizes the rules. They are applied here one at a time, because
// its own evaluation cuts "Sa 11:00-02:00; Su 11:00-21:00" off at midnight.

import OpeningHours from "opening_hours";

import { CITY_CENTER, CITY_REGION } from "../../../constants/city.js";
import { WEEKDAY_KEYS } from "../../../constants/content.js";
import { DAY_MS } from "../../../constants/time.js";
import { buildWeeklyHours } from "./weeklyHours.js";

const CITY_LOCATION = {
  lat: String(CITY_CENTER.lat),
  lon: String(CITY_CENTER.lng),
  address: { country_code: CITY_REGION.countryCode, state: CITY_REGION.state },
};
const PUBLIC_HOLIDAY = "PH";
const OSM_WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const WEEKDAY = `(?:${OSM_WEEKDAYS.join("|")})`;
const WEEKDAY_RANGE_PATTERN = new RegExp(`^${WEEKDAY}(?:-${WEEKDAY})?$`);
const TIME_RANGE = String.raw`\d\d:\d\d-\d\d:\d\d`;
const RULE_PATTERN = new RegExp(
  `^(?:(?<selector>.+) )?(?<times>${TIME_RANGE}(?:,${TIME_RANGE})*|off|closed)(?: open)?[;,]?$`,
);
// A selector that covers more days a year than this is a season, which one week cannot represent.
const MAX_EXCEPTION_DAY_COUNT = 27;
const REFERENCE_YEAR_RANGE = [new Date(2025, 0, 1), new Date(2026, 0, 1)];
const AMBIGUOUS_TIME_PATTERNS = [
  // "9:00-5:00" may close at 5 AM or 5 PM.
  /\d\s*[-–]\s*[1-9]([:.]\d\d)?(?![\d:.\]]|\s*[ap]\.?m)/i,
  // "5-9pm" may open at 5 AM or 5 PM.
  /\d\s*[-–]\s*[\d:.]+\s*p\.?m/i,
];

// The library takes about a millisecond per value, and an export repeats many values.
const resultsByText = new Map();

function expandWeekdayRange(range) {
  const [firstIndex, lastIndex = firstIndex] = range
    .split("-")
    .map((day) => OSM_WEEKDAYS.indexOf(day));
  const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
  return [...WEEKDAY_KEYS, ...WEEKDAY_KEYS].slice(
    firstIndex,
    firstIndex + dayCount,
  );
}

function isOccasionalSelector(selector) {
  if (selector === PUBLIC_HOLIDAY) {
    return true;
  }
  const selectorWithoutYears = selector.replace(/\d{4} /g, "");
  const [durationMs] = new OpeningHours(
    selectorWithoutYears,
    CITY_LOCATION,
  ).getOpenDuration(...REFERENCE_YEAR_RANGE);
  return durationMs > 0 && durationMs <= MAX_EXCEPTION_DAY_COUNT * DAY_MS;
}

/** Returns `{ days, exceptions, timeRanges }`, or null if `ruleText` has no fixed times. */
function parseRule(ruleText) {
  const match = RULE_PATTERN.exec(ruleText.replace("24/7", "00:00-24:00"));
  const { selector = "Mo-Su", times } = match?.groups ?? {};
  if (!times || selector.includes(":")) {
    return null;
  }
  // The lookahead keeps "Th[1,3]" in one piece.
  const parts = selector.split(/,(?=[A-Za-z])/);
  return {
    days: parts
      .filter((part) => WEEKDAY_RANGE_PATTERN.test(part))
      .flatMap(expandWeekdayRange),
    exceptions: parts.filter((part) => !WEEKDAY_RANGE_PATTERN.test(part)),
    timeRanges: times.includes(":") ? times.split(",") : [],
  };
}

/** Returns the rules of `text`, or null if it is invalid, seasonal or has no fixed times. */
function parseRules(text) {
  try {
    const ruleTexts = new OpeningHours(text, CITY_LOCATION)
      .prettifyValue({ conf: { rule_sep_string: "\n" } })
      .split("\n");
    const rules = ruleTexts.map(parseRule);
    if (!rules.every((rule) => rule?.exceptions.every(isOccasionalSelector))) {
      return null;
    }
    return rules.map((rule, index) => ({
      ...rule,
      isAdditional: index > 0 && ruleTexts[index - 1].endsWith(","),
    }));
  } catch {
    // The library throws a string for any syntax error.
    return null;
  }
}

function getHoursNote(rules) {
  const exceptions = rules.flatMap((rule) => rule.exceptions);
  if (exceptions.length === 0) {
    return null;
  }
  return exceptions.every((exception) => exception === PUBLIC_HOLIDAY)
    ? "Holiday hours may differ"
    : "Hours differ on some days";
}

function convertHours(text) {
  const isAmbiguous = AMBIGUOUS_TIME_PATTERNS.some((pattern) =>
    pattern.test(text),
  );
  const rules = isAmbiguous ? null : parseRules(text);
  const hours = rules && buildWeeklyHours(rules);
  return hours && { hours, hoursNote: getHoursNote(rules) };
}

/** Returns `{ hours, hoursNote }`, or null if `text` does not state one unambiguous week. */
export function parseOpeningHours(text) {
  if (!resultsByText.has(text)) {
    resultsByText.set(text, convertHours(text));
  }
  return resultsByText.get(text);
}
