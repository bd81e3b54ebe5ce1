// SQL for accounts and their sessions.

import { createSignInCodeModel } from "./signInCodeModel.js";

const ACCOUNT_COLUMNS = `accounts.id, email, units, notify_deals AS "notifyDeals",
  notify_events AS "notifyEvents", has_preferences AS "hasPreferences"`;

export function createAccountModel(pool) {
  return {
    codes: createSignInCodeModel(pool),

    /** Adds `session` to the account of `newAccount.email`, and inserts `newAccount` if there is none. */
    async insertSession(session, newAccount) {
      const { id, email, units, notifyDeals, notifyEvents } = newAccount;
      await pool.query(
        `WITH account AS (
           INSERT INTO accounts (id, email, units, notify_deals, notify_events)
           VALUES ($3, $4, $5, $6, $7)
           ON CONFLICT (email) DO UPDATE SET email = excluded.email
           RETURNING id
         )
         INSERT INTO sessions (id, account_id, expires_at) SELECT $1, id, $2 FROM account`,
        [
          session.id,
          session.expiresAt,
          id,
          email,
          units,
          notifyDeals,
          notifyEvents,
        ],
      );
    },

    async findBySessionId(sessionId) {
      const { rows } = await pool.query(
        `SELECT ${ACCOUNT_COLUMNS} FROM sessions JOIN accounts ON accounts.id = account_id
         WHERE sessions.id = $1`,
        [sessionId],
      );
      return rows[0] ?? null;
    },

    async deleteSession(sessionId) {
      await pool.query("DELETE FROM sessions WHERE id = $1", [sessionId]);
    },

    async deleteExpiredSessions(now) {
      await pool.query("DELETE FROM sessions WHERE expires_at <= $1", [now]);
    },

    /** An undefined preference keeps its value. Returns null if the account does not exist. */
    async updatePreferences(accountId, { units, notifyDeals, notifyEvents }) {
      const { rows } = await pool.query(
        `UPDATE accounts SET
           units = coalesce($2, units),
           notify_deals = coalesce($3, notify_deals),
           notify_events = coalesce($4, notify_events),
           has_preferences = true
         WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
        [accountId, units, notifyDeals, notifyEvents],
      );
      return rows[0] ?? null;
    },

    /** Deletes every row that holds the account's id or address. */
    async deleteAccount({ id, email }) {
      await pool.query(
        `WITH deleted_sign_in_codes AS (DELETE FROM sign_in_codes WHERE email = $2),
              deleted_authorization_codes AS (DELETE FROM authorization_codes WHERE email = $2)
         DELETE FROM accounts WHERE id = $1`,
        [id, email],
      );
    },
  };
}
