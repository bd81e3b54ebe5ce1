// A codec converts one field between its API form and the value that its control edits.
// `toValue` also accepts undefined. `findError` reports a value that `toInput` cannot convert.

import { INVALID_DATE_TIME } from "../../constants/time.js";
import { parseCityDateTime, toCityDateTime } from "../cityTime.js";
import {
  buildWeek,
  findHoursError,
  formatSpan,
  parseSpans,
  sortSpans,
} from "./typedHours.js";

const TIME_FORMAT = "HH:mm";

function toWallClock(instant) {
  if (!instant) {
    return { date: null, time: null };
  }
  const dateTime = toCityDateTime(instant);
  return { date: dateTime.toISODate(), time: dateTime.toFormat(TIME_FORMAT) };
}

/** For strings and numbers in a text input. The schemas parse numeric text. */
export const TEXT_CODEC = {
  toValue: (field) => String(field ?? ""),
  toInput: (text) => text,
};

/** For a value that is chosen, or null. */
export const CHOICE_CODEC = {
  toValue: (field) => field ?? null,
  toInput: (value) => value,
};

/** Each photo is `{ key, url }`, or `{ key, asset }` until its upload succeeds. */
export const DATE_CODEC = {
  ...CHOICE_CODEC,
  findError: (date) =>
    date === INVALID_DATE_TIME ? "Enter a valid date." : null,
};

export const PHOTOS_CODEC = {
  toValue: (urls) => (urls ?? []).map((url) => ({ key: url, url })),
  toInput: (photos) => photos.map(({ url }) => url),
  findError: (photos) =>
    photos.every(({ url }) => url)
      ? null
      : "A photo hasn't uploaded yet. Wait for it, retry it or remove it.",
};

/** `pendingText` is typed but not yet added as a tag. It is saved as one. */
export const TAGS_CODEC = {
  toValue: (tags) => ({ tags: tags ?? [], pendingText: "" }),
  toInput: ({ tags, pendingText }) =>
    pendingText.trim() ? [...tags, pendingText] : tags,
};

export const HOURS_CODEC = {
  toValue: (hours) =>
    hours ? buildWeek((weekday) => hours[weekday].map(formatSpan)) : null,
  toInput: (week) =>
    week && buildWeek((weekday) => sortSpans(parseSpans(week[weekday]))),
  findError: (week) => week && findHoursError(week),
};

/** Edits an instant as a `date` and a `time` on the city's wall clock. */
export const INSTANT_CODEC = {
  toValue: (instant) => ({
    ...toWallClock(instant),
    savedInstant: instant ?? null,
  }),

  toInput({ date, time, savedInstant }) {
    const saved = toWallClock(savedInstant);
    // The wall clock drops seconds and repeats an hour each fall, so an unedited instant is kept as is.
    if (date === saved.date && time === saved.time) {
      return savedInstant;
    }
    return date && time ? parseCityDateTime(`${date}T${time}`).toISO() : null;
  },

  findError({ date, time }) {
    if (date === null) {
      return time === null ? null : "Choose a date too.";
    }
    if (time === null) {
      return "Choose a time too.";
    }
    const dateTime = parseCityDateTime(`${date}T${time}`);
    if (!dateTime.isValid) {
      return "Enter a valid date and time.";
    }
    return dateTime.toFormat(TIME_FORMAT) === time
      ? null
      : "Clocks skip that time on this date. Choose another.";
  },
};
