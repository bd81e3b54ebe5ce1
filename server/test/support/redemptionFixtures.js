// A valid POST /redemptions body.

import { randomUUID } from "node:crypto";

export function buildRedemption(deal, overrides) {
  return {
    id: randomUUID(),
    dealId: deal.id,
    deviceId: "device-1",
    redeemedAt: new Date(Date.now()).toISOString(),
    ...overrides,
  };
}
