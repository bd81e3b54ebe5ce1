// SQL for deal redemptions.

import { runTransaction } from "./transaction.js";

// FOR KEY SHARE makes a concurrent deletion of the deal insert nothing instead of violating the foreign key.
const INSERT_STATEMENT = `
  INSERT INTO redemptions (id, deal_id, device_id, redeemed_at)
  SELECT $1, deals.id, $3, $4 FROM deals
  WHERE deals.id = $2
    AND (SELECT count(*) FROM redemptions WHERE deal_id = $2 AND device_id = $3) < $5
  FOR KEY SHARE
  ON CONFLICT (id) DO NOTHING`;

export function createRedemptionModel(pool) {
  return {
    async findById(id) {
      const { rows } = await pool.query(
        `SELECT id, deal_id AS "dealId", device_id AS "deviceId", redeemed_at AS "redeemedAt"
         FROM redemptions WHERE id = $1`,
        [id],
      );
      return rows[0] ?? null;
    },

    /** Returns false if `id` exists, the deal does not, or the device has `maxCount` rows for the deal. */
    insertWithinLimit({ id, dealId, deviceId, redeemedAt }, maxCount) {
      return runTransaction(pool, async (client) => {
        await client.query(
          "SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))",
          [dealId, deviceId],
        );
        const { rowCount } = await client.query(INSERT_STATEMENT, [
          id,
          dealId,
          deviceId,
          redeemedAt,
          maxCount,
        ]);
        return rowCount === 1;
      });
    },

    /** Returns a Map from deal id to redemption count. Deals without redemptions are absent. */
    async countByDeal() {
      const { rows } = await pool.query(
        `SELECT deal_id AS "dealId", count(*)::integer FROM redemptions GROUP BY deal_id`,
      );
      return new Map(rows.map(({ dealId, count }) => [dealId, count]));
    },
  };
}
