// The deals redeemed on this device, newest first.

import { CODE_DISPLAY_MS, countRemainingUses } from "../utils/deals.js";
import { unionById } from "../utils/unionById.js";
import { getOrCreateDeviceId } from "./deviceStore.js";
import { enqueueEntry } from "./outboxStore.js";
import { createPersistedStore } from "./persistedStore.js";

export const useRedemptionsStore = createPersistedStore({
  name: "redemptions",
  initialState: { redemptions: [] },
  isValid: ({ redemptions }) =>
    redemptions.every(({ dealId, codeDeadlineMs }) => dealId && codeDeadlineMs),
  merge: (storedState, { redemptions = [] }) => ({
    redemptions: unionById(redemptions, storedState.redemptions),
  }),
});

/** Does nothing if `id` is already recorded or the deal has no uses left. */
export async function redeemDeal({ id, deal, listing }) {
  const { redemptions } = useRedemptionsStore.getState();
  const isRecorded = redemptions.some((redemption) => redemption.id === id);
  if (isRecorded || countRemainingUses(deal, redemptions) === 0) {
    return;
  }

  const now = new Date();
  // The deal's text is copied, so that the code stays readable if the deal leaves the guide.
  const redemption = {
    id,
    dealId: deal.id,
    code: deal.code,
    title: deal.title,
    terms: deal.terms,
    listingName: listing.name,
    codeDeadlineMs: now.getTime() + CODE_DISPLAY_MS,
  };
  const upload = {
    id,
    dealId: deal.id,
    deviceId: getOrCreateDeviceId(),
    redeemedAt: now.toISOString(),
  };
  await Promise.all([
    enqueueEntry("redemption", upload),
    useRedemptionsStore.save({ redemptions: [redemption, ...redemptions] }),
  ]);
}
