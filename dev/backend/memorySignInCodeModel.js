// In-memory counterpart of server/models/signInCodeModel.js.

import { deleteMatchingRows } from "./deleteMatchingRows.js";

export function createMemorySignInCodeModel({
  signInCodes,
  authorizationCodes,
}) {
  return {
    async insertSignInCode(row, maxCodeCount) {
      const existingRows = [...signInCodes.values()].filter(
        ({ email }) => email === row.email,
      );
      if (signInCodes.has(row.id) || existingRows.length >= maxCodeCount) {
        return false;
      }
      signInCodes.set(row.id, { ...row, attemptCount: 0, isUsed: false });
      return true;
    },

    async hasSignInCode(id) {
      return signInCodes.has(id);
    },

    async incrementAttemptCount(id) {
      const row = signInCodes.get(id);
      if (!row || row.isUsed) {
        return null;
      }
      row.attemptCount += 1;
      return { ...row };
    },

    async markSignInCodeUsed(id) {
      const row = signInCodes.get(id);
      if (!row || row.isUsed) {
        return false;
      }
      row.isUsed = true;
      return true;
    },

    async deleteSignInCode(id) {
      signInCodes.delete(id);
    },

    async deleteSignInCodesBefore(cutoff) {
      deleteMatchingRows(signInCodes, (row) => row.createdAt <= cutoff);
    },

    async insertAuthorizationCode(row) {
      authorizationCodes.set(row.codeHash, row);
    },

    async deleteAuthorizationCode(codeHash) {
      const row = authorizationCodes.get(codeHash) ?? null;
      authorizationCodes.delete(codeHash);
      return row;
    },

    async deleteExpiredAuthorizationCodes(now) {
      deleteMatchingRows(authorizationCodes, (row) => row.expiresAt <= now);
    },
  };
}
