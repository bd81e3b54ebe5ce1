// Values shared by listings, events and deals.

// Each kind is also its route name and its table name.
export const CONTENT_KINDS = ["listings", "events", "deals"];
export const CONTENT_STATUSES = ["draft", "published", "archived"];
export const PRICE_LEVELS = [1, 2, 3, 4];
export const WEEKDAY_KEYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];
export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];
