// What the visitor's own calendar receives for an event.

import { formatPostalAddress } from "./postalAddress.js";

/** `venue` is the event's listing, if it has one. Without an address, the location holds the coordinates. */
export function buildCalendarEntry(event, venue) {
  const address = venue?.address
    ? formatPostalAddress(venue.address)
    : `${event.lat}, ${event.lng}`;
  return {
    id: event.id,
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: [venue?.name, address].filter(Boolean).join(", "),
    notes: [event.description, event.priceText].filter(Boolean).join("\n\n"),
  };
}
