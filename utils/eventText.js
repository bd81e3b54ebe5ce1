// Describes when an event runs, in the city's time.

import { formatCityTime, getCityDate } from "./cityTime.js";
import { formatDay } from "./dateText.js";
import { getEventSpan } from "./eventCalendar.js";

/** Returns "Today · 5 PM – 7:30 PM", or "Fri, Jan 15, 8 PM – Sun, Jan 17, 8 AM" for several days. */
export function formatEventTime(event, today) {
  const { startMs, lastMs } = getEventSpan(event);
  const firstDate = getCityDate(startMs);
  const lastDate = getCityDate(lastMs);
  const firstDay = formatDay(firstDate, today);
  const startTime = formatCityTime(event.startsAt);
  if (event.startsAt === event.endsAt) {
    return `${firstDay} · ${startTime}`;
  }
  const isEndAtMidnight = getCityDate(event.endsAt) !== lastDate;
  const endTime = isEndAtMidnight ? "midnight" : formatCityTime(event.endsAt);
  return firstDate === lastDate
    ? `${firstDay} · ${startTime} – ${endTime}`
    : `${firstDay}, ${startTime} – ${formatDay(lastDate, today)}, ${endTime}`;
}
