// Records redemptions. An upload may arrive days late, so the deal is judged as of `redeemedAt`.

import { getCityDate } from "../../utils/cityTime.js";
import { formatCount } from "../../utils/text.js";
import { isDealActive } from "../../utils/visibility.js";
import { clampToNow } from "./clampToNow.js";
import { HttpError } from "./httpError.js";

/** There is no status history, so an unpublished entry counts as published until its last edit. */
function wasPublishedAt(row, instant) {
  return (
    row.status === "published" || (row.wasPublished && instant < row.updatedAt)
  );
}

function wasRedeemableAt(deal, listing, instant) {
  return (
    wasPublishedAt(deal, instant) &&
    wasPublishedAt(listing, instant) &&
    isDealActive(deal, getCityDate(instant))
  );
}

export function createRedemptionService({ models }) {
  /** Returns `{ redemption, isCreated }`. A repeated `input.id` returns the stored row. */
  async function recordRedemption(input) {
    const storedRedemption = await models.redemptions.findById(input.id);
    if (storedRedemption) {
      return { redemption: storedRedemption, isCreated: false };
    }

    const [deal] = await models.content.findRows("deals", "id", [input.dealId]);
    const [listing] = deal?.wasPublished
      ? await models.content.findRows("listings", "id", [deal.listingId])
      : [];
    if (!listing) {
      throw new HttpError(404, "This deal no longer exists.");
    }

    const redemption = { ...input, redeemedAt: clampToNow(input.redeemedAt) };
    // Checking the clamped instant too rejects a post-dated redemption of a deal that has not started.
    const instants = [input.redeemedAt, redemption.redeemedAt];
    if (!instants.every((instant) => wasRedeemableAt(deal, listing, instant))) {
      const message = "This deal was not available at that time.";
      throw new HttpError(422, message, { fields: { redeemedAt: message } });
    }

    const isCreated = await models.redemptions.insertWithinLimit(
      redemption,
      deal.maxPerDevice,
    );
    // A parallel request with the same id may have inserted the row first.
    if (!isCreated && !(await models.redemptions.findById(input.id))) {
      throw new HttpError(
        409,
        `This deal allows ${formatCount(deal.maxPerDevice, "redemption")} per device.`,
      );
    }
    return { redemption, isCreated };
  }

  return { recordRedemption };
}
