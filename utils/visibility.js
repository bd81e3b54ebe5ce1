// The time-dependent part of what visitors may see. The server and the app both apply it.

export function hasEventEnded(event, nowMs) {
  return Date.parse(event.endsAt) < nowMs;
}

/** `cityDate` is today's "YYYY-MM-DD" in the city's zone. Both ends of the range are inclusive. */
export function isDealActive(deal, cityDate) {
  return deal.validFrom <= cityDate && cityDate <= deal.validTo;
}
