// In-memory counterpart of server/models/redemptionModel.js.

export function createMemoryRedemptionModel({ redemptions }) {
  return {
    async findById(id) {
      return redemptions.get(id) ?? null;
    },

    async insertWithinLimit(redemption, maxCount) {
      const deviceRows = [...redemptions.values()].filter(
        ({ dealId, deviceId }) =>
          dealId === redemption.dealId && deviceId === redemption.deviceId,
      );
      if (redemptions.has(redemption.id) || deviceRows.length >= maxCount) {
        return false;
      }
      redemptions.set(redemption.id, redemption);
      return true;
    },

    async countByDeal() {
      const countByDealId = new Map();
      for (const { dealId } of redemptions.values()) {
        countByDealId.set(dealId, (countByDealId.get(dealId) ?? 0) + 1);
      }
      return countByDealId;
    },
  };
}
