// Asks before redeeming. Mount it once per request: each mount records at most one redemption.

import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useListing } from "../../hooks/useGuide.js";
import {
  redeemDeal,
  useRedemptionsStore,
} from "../../stores/redemptionsStore.js";
import {
  CODE_DISPLAY_MINUTES,
  countRemainingUses,
  formatNextUse,
} from "../../utils/deals.js";
import ConfirmSheet from "../common/ConfirmSheet.js";

export default function RedeemSheet({ deal, onClose, onShowCode }) {
  const listing = useListing(deal.listingId);
  const [redemptionId] = useState(randomUUID);
  const remainingUses = useRedemptionsStore(({ redemptions }) =>
    countRemainingUses(
      deal,
      redemptions.filter(({ id }) => id !== redemptionId),
    ),
  );
  const paragraphs = [
    `${deal.title}: ${deal.terms}`,
    `This is ${formatNextUse(deal, remainingUses)}. The code shows for ${CODE_DISPLAY_MINUTES} minutes, so wait until you're at ${listing.name}.`,
  ];

  async function handleConfirm() {
    await redeemDeal({ id: redemptionId, deal, listing });
    onClose();
    onShowCode(deal);
  }

  return (
    <ConfirmSheet
      isVisible
      title="Redeem this deal now?"
      message={paragraphs.join("\n\n")}
      confirmLabel="Redeem now"
      cancelLabel="Not yet"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
