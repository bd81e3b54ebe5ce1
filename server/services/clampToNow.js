// A device's clock may run fast, so the instants that it reports are capped at the server's time.

/** Takes and returns an ISO string. */
export function clampToNow(instant) {
  return new Date(Math.min(Date.parse(instant), Date.now())).toISOString();
}
