// Converts instants and plain dates to the city's time zone, whatever the device's zone is.
// An `instant` is epoch milliseconds, a Date or an ISO string with an offset. A `date` is "YYYY-MM-DD".

import { DateTime } from "luxon";

import { CITY_TIME_ZONE } from "../constants/city.js";

const CITY_OPTIONS = { zone: CITY_TIME_ZONE, locale: "en-US" };

/** Returns `instant` as a Luxon DateTime in the city's zone. */
export function toCityDateTime(instant) {
  return DateTime.fromJSDate(new Date(instant), CITY_OPTIONS);
}

/** Reads "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm" as city wall-clock time and returns a Luxon DateTime. */
export function parseCityDateTime(localText) {
  return DateTime.fromISO(localText, CITY_OPTIONS);
}

export function getCityDate(instant) {
  return toCityDateTime(instant).toISODate();
}

export function addDays(date, dayCount) {
  return parseCityDateTime(date).plus({ days: dayCount }).toISODate();
}

export function isDeviceOnCityTime(instant) {
  return (
    toCityDateTime(instant).offset === -new Date(instant).getTimezoneOffset()
  );
}

/** Formats minutes after midnight as "5 PM" or "6:30 PM". Values of 1440 and above wrap. */
export function formatMinuteOfDay(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? "" : `:${String(minute).padStart(2, "0")}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? "AM" : "PM"}`;
}

export function formatCityTime(instant) {
  const { hour, minute } = toCityDateTime(instant);
  return formatMinuteOfDay(hour * 60 + minute);
}
