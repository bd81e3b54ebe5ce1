// Moves `Date.now()` forward until `mock.reset()` from node:test restores it.

import { mock } from "node:test";

export function advanceClock(durationMs) {
  const nowMs = Date.now() + durationMs;
  mock.method(Date, "now", () => nowMs);
}
