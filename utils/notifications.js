// What notifications say and when they fire. A notification id is "event/<id>", "deal/<id>" or "deals",
// so the id alone tells what a tap opens.

import { CITY_NAME } from "../constants/city.js";
import { HOUR_MS } from "../constants/time.js";
import { formatCityTime } from "./cityTime.js";
import { getZoneSuffix } from "./dateText.js";
import { formatCount } from "./text.js";

const REMINDER_LEAD_MS = 2 * HOUR_MS;
// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;
const MAX_SEPARATE_DEAL_NOTIFICATIONS = 5;

const NOTIFICATION_TYPES = {
  event: {
    title: "Event reminder",
    channelId: "reminders",
    route: { name: "Event" },
  },
  deal: { title: "New deal", channelId: "deals", route: { name: "Deal" } },
  deals: {
    title: "New deals",
    channelId: "deals",
    route: { name: "Tabs", params: { screen: "Deals" } },
  },
};

/** Returns the entry of NOTIFICATION_TYPES with `type` and `targetId` added. */
export function parseNotificationId(notificationId) {
  const [type, targetId] = notificationId.split("/");
  return { ...NOTIFICATION_TYPES[type], type, targetId };
}

function formatReminderText({ title, startsAt }) {
  return `${title} starts at ${formatCityTime(startsAt)}${getZoneSuffix(startsAt)}.`;
}

/** Returns `[{ id, date, text }]` for the soonest `events` whose reminder time is after `nowMs`. */
export function planReminders(events, nowMs) {
  return events
    .map((event) => ({
      event,
      fireMs: Date.parse(event.startsAt) - REMINDER_LEAD_MS,
    }))
    .filter(({ fireMs }) => fireMs > nowMs)
    .sort((first, second) => first.fireMs - second.fireMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ event, fireMs }) => ({
      id: `event/${event.id}`,
      date: new Date(fireMs),
      text: formatReminderText(event),
    }));
}

/** Returns `[{ id, text }]`: one notification for each of `deals`, or one summary when there are many. */
export function planDealNotifications(deals, listings) {
  if (deals.length > MAX_SEPARATE_DEAL_NOTIFICATIONS) {
    return [
      {
        id: "deals",
        text: `${formatCount(deals.length, "offer")} just arrived in ${CITY_NAME}.`,
      },
    ];
  }
  return deals.map(({ id, title, listingId }) => {
    const listing = listings.find((candidate) => candidate.id === listingId);
    return {
      id: `deal/${id}`,
      text: listing ? `${title} at ${listing.name}` : title,
    };
  });
}
