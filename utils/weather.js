// Describes a WeatherSnapshot in the visitor's units. `units` is "F" or "C".

import { MINUTE_MS } from "../constants/time.js";
import { getCityDate, toCityDateTime } from "./cityTime.js";
import {
  formatDate,
  formatDay,
  formatPlainDate,
  getRelativeDayName,
  getZoneSuffix,
} from "./dateText.js";

const MAX_SNAPSHOT_AGE_MS = 30 * MINUTE_MS;
const KILOMETERS_PER_MILE = 1.609344;

// WMO weather codes, with Ionicons names.
const CONDITIONS = [
  { codes: [0], label: "Clear", icon: "sunny", nightIcon: "moon" },
  { codes: [1], label: "Mostly clear", icon: "sunny", nightIcon: "moon" },
  {
    codes: [2],
    label: "Partly cloudy",
    icon: "partly-sunny",
    nightIcon: "cloudy-night",
  },
  { codes: [3], label: "Cloudy", icon: "cloudy" },
  { codes: [45, 48], label: "Fog", icon: "cloud" },
  { codes: [51, 53, 55], label: "Drizzle", icon: "rainy" },
  { codes: [56, 57], label: "Freezing drizzle", icon: "rainy" },
  { codes: [61, 63, 65], label: "Rain", icon: "rainy" },
  { codes: [66, 67], label: "Freezing rain", icon: "rainy" },
  { codes: [71, 73, 75, 77, 85, 86], label: "Snow", icon: "snow" },
  { codes: [80, 81, 82], label: "Showers", icon: "rainy" },
  { codes: [95, 96, 99], label: "Thunderstorm", icon: "thunderstorm" },
];
const UNKNOWN_CONDITION = { label: "", icon: "thermometer" };

/** Returns `{ label, icon }` for current or daily conditions. */
export function getCondition({ code, isDay = true }) {
  const {
    label,
    icon,
    nightIcon = icon,
  } = CONDITIONS.find(({ codes }) => codes.includes(code)) ?? UNKNOWN_CONDITION;
  return { label, icon: isDay ? icon : nightIcon };
}

/** Returns whole degrees without a unit letter, as in "68°". */
export function formatDegrees(celsius, units) {
  return `${Math.round(units === "F" ? (celsius * 9) / 5 + 32 : celsius)}°`;
}

export function formatWindSpeed(windKph, units) {
  return units === "F"
    ? `${Math.round(windKph / KILOMETERS_PER_MILE)} mph`
    : `${Math.round(windKph)} km/h`;
}

/** A day that has passed gets its date, so that last week's forecast does not read as this week's. */
export function formatForecastDay(date, today) {
  if (date < today) {
    return formatDay(date, today);
  }
  return getRelativeDayName(date, today) ?? formatPlainDate(date, "cccc");
}

/** Returns "Updated 2:05 PM", with the day when that is not `today`. */
export function formatUpdatedTime(fetchedAt, today) {
  const date = getCityDate(fetchedAt);
  const dayPrefix =
    date === today ? "" : `${formatDate(date, today, "ccc, LLL d")}, `;
  return `Updated ${dayPrefix}${toCityDateTime(fetchedAt).toFormat("h:mm\u00a0a")}${getZoneSuffix(fetchedAt)}`;
}

/** A snapshot from the future counts too: the device's clock was set back, so its age is unknown. */
export function isSnapshotStale({ fetchedAt }, nowMs) {
  return Math.abs(nowMs - Date.parse(fetchedAt)) > MAX_SNAPSHOT_AGE_MS;
}
