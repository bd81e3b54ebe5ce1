// Describes when an event runs, in the city's time.

import { formatCityTime, getCityDate } from "./cityTime.js";
import { formatDate, formatDay, formatFullDate } from "./dateText.js";
import { getEventSpan } from "./eventCalendar.js";

/** `endTime` is null for an event without a duration, and `lastDate` is null for one on a single day. */
function getEventTimes(event) {
  const { startMs, lastMs } = getEventSpan(event);
  const firstDate = getCityDate(startMs);
  const lastDate = getCityDate(lastMs);
  const isEndAtMidnight = getCityDate(event.endsAt) !== lastDate;
  const endTime = isEndAtMidnight ? "midnight" : formatCityTime(event.endsAt);
  return {
    firstDate,
    lastDate: lastDate === firstDate ? null : lastDate,
    startTime: formatCityTime(startMs),
    endTime: event.startsAt === event.endsAt ? null : endTime,
  };
}

function formatTimeRange(startTime, endTime) {
  return endTime ? `${startTime} – ${endTime}` : startTime;
}

/** Returns a card's text: "Today · 5 PM – 7:30 PM", or two lines for an event of several days. */
export function formatEventTime(event, today) {
  const { firstDate, lastDate, startTime, endTime } = getEventTimes(event);
  const firstDay = formatDay(firstDate, today);
  return lastDate
    ? `${firstDay}, ${startTime}\nto ${formatDay(lastDate, today)}, ${endTime}`
    : `${firstDay} · ${formatTimeRange(startTime, endTime)}`;
}

/** Returns the two lines of an event's page, with the dates in full. */
export function formatEventSchedule(event, today) {
  const { firstDate, lastDate, startTime, endTime } = getEventTimes(event);
  const firstDay = formatFullDate(firstDate, today);
  return lastDate
    ? `${firstDay}, ${startTime}\nto ${formatFullDate(lastDate, today)}, ${endTime}`
    : `${firstDay}\n${formatTimeRange(startTime, endTime)}`;
}

/** Returns the end of an event of several days, as in "Jan 17, 8 AM". */
export function formatEventEnd(event, today) {
  const { lastDate, endTime } = getEventTimes(event);
  return `${formatDate(lastDate, today, "LLL d")}, ${endTime}`;
}
