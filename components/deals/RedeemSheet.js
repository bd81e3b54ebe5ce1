// Asks before redeeming. Mount it once per request: each mount records at most one redemption.

import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useListing } from "../../hooks/useGuide.js";
import { redeemDeal } from "../../stores/redemptionsStore.js";
import { CODE_DISPLAY_MINUTES } from "../../utils/deals.js";
import ConfirmSheet from "../common/ConfirmSheet.js";

export default function RedeemSheet({ deal, onClose, onShowCode }) {
  const listing = useListing(deal.listingId);
  const [redemptionId] = useState(randomUUID);

  async function handleConfirm() {
    await redeemDeal({ id: redemptionId, deal, listing });
    onClose();
    onShowCode(deal);
  }

  return (
    <ConfirmSheet
      isVisible
      title="Redeem this deal now?"
      message={`The code for “${deal.title}” shows for only ${CODE_DISPLAY_MINUTES} minutes, so wait until you're at ${listing.name}.`}
      confirmLabel="Redeem now"
      cancelLabel="Not yet"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
