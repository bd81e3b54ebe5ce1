// In-memory counterpart of server/models/accountModel.js.

import { deleteMatchingRows } from "./deleteMatchingRows.js";
import { createMemorySignInCodeModel } from "./memorySignInCodeModel.js";

export function createMemoryAccountModel({ accounts, bookmarks }) {
  const sessions = new Map();
  const signInCodes = new Map();
  const authorizationCodes = new Map();

  return {
    codes: createMemorySignInCodeModel({ signInCodes, authorizationCodes }),

    async insertSession(session, newAccount) {
      const existingAccount = [...accounts.values()].find(
        ({ email }) => email === newAccount.email,
      );
      const account = existingAccount ?? {
        ...newAccount,
        hasPreferences: false,
      };
      accounts.set(account.id, account);
      sessions.set(session.id, { ...session, accountId: account.id });
    },

    async findBySessionId(sessionId) {
      return accounts.get(sessions.get(sessionId)?.accountId) ?? null;
    },

    async deleteSession(sessionId) {
      sessions.delete(sessionId);
    },

    async deleteExpiredSessions(now) {
      deleteMatchingRows(sessions, (row) => row.expiresAt <= now);
    },

    async updatePreferences(accountId, preferences) {
      if (!accounts.has(accountId)) {
        return null;
      }
      const account = {
        ...accounts.get(accountId),
        ...preferences,
        hasPreferences: true,
      };
      accounts.set(accountId, account);
      return account;
    },

    async deleteAccount({ id, email }) {
      accounts.delete(id);
      deleteMatchingRows(sessions, (row) => row.accountId === id);
      bookmarks.delete(id);
      deleteMatchingRows(signInCodes, (row) => row.email === email);
      deleteMatchingRows(authorizationCodes, (row) => row.email === email);
    },
  };
}
