// Durations for timers and deadlines.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The value of a date or time input whose text is incomplete or impossible. An empty input's value is null.
export const INVALID_DATE_TIME = "";
