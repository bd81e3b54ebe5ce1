// SQL for the bookmarks of an account.

import { runTransaction } from "./transaction.js";

const DELETE_STATEMENT = `
  DELETE FROM bookmarks
  USING jsonb_to_recordset($2) AS target ("targetType" text, "targetId" uuid)
  WHERE account_id = $1 AND target_type = "targetType" AND target_id = "targetId"`;

const UPSERT_STATEMENT = `
  INSERT INTO bookmarks (account_id, target_type, target_id, name, created_at)
  SELECT $1, addition.* FROM jsonb_to_recordset($2)
    AS addition ("targetType" text, "targetId" uuid, name text, "createdAt" timestamptz)
  ON CONFLICT (account_id, target_type, target_id) DO UPDATE SET
    name = coalesce(excluded.name, bookmarks.name),
    created_at = least(excluded.created_at, bookmarks.created_at)`;

const SELECT_STATEMENT = `
  SELECT id, account_id AS "userId", target_type AS "targetType", target_id AS "targetId",
    name, created_at AS "createdAt"
  FROM bookmarks WHERE account_id = $1 ORDER BY created_at DESC, target_id`;

export function createBookmarkModel(pool) {
  return {
    /**
     * Returns the resulting bookmarks, or null if the account does not exist.
     * `validateResult(bookmarks)` may throw to roll the changes back.
     */
    applyChanges(accountId, { add, remove }, validateResult) {
      return runTransaction(pool, async (client) => {
        // The row lock serializes the account's writers, so `validateResult` sees the final state.
        const { rowCount } = await client.query(
          "SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
          [accountId],
        );
        if (rowCount === 0) {
          return null;
        }
        await client.query(DELETE_STATEMENT, [
          accountId,
          JSON.stringify(remove),
        ]);
        await client.query(UPSERT_STATEMENT, [accountId, JSON.stringify(add)]);
        const { rows } = await client.query(SELECT_STATEMENT, [accountId]);
        validateResult(rows);
        return rows;
      });
    },
  };
}
