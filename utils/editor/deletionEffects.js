// Describes what deleting a listing does to the entries that refer to it.

import { formatCount } from "../text.js";

/** Returns one sentence that counts the `deals` and `events` of `listingId`, in every status. */
export function describeDeletionEffects(listingId, { deals, events }) {
  const dealCount = deals.filter((deal) => deal.listingId === listingId).length;
  const eventCount = events.filter(
    (event) => event.venueListingId === listingId,
  ).length;
  const effects = [
    dealCount > 0 && `deletes its ${formatCount(dealCount, "deal")}`,
    eventCount > 0 &&
      `leaves ${formatCount(eventCount, "event")} without a venue`,
  ].filter(Boolean);
  return effects.length > 0
    ? `This also ${effects.join(" and ")}.`
    : "It has no deals or events.";
}
