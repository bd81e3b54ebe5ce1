// In-memory counterpart of server/models/bookmarkModel.js. `bookmarks` maps an account id to its rows.

import { randomUUID } from "node:crypto";

import {
  applyBookmarkChanges,
  compareNewestFirst,
} from "../../utils/bookmarkChanges.js";

export function createMemoryBookmarkModel({ accounts, bookmarks }) {
  return {
    async applyChanges(accountId, { add, remove }, validateResult) {
      if (!accounts.has(accountId)) {
        return null;
      }
      const rows = applyBookmarkChanges(bookmarks.get(accountId) ?? [], {
        add: add.map((bookmark) => ({
          id: randomUUID(),
          userId: accountId,
          ...bookmark,
        })),
        remove,
      }).sort(compareNewestFirst);
      validateResult(rows);
      bookmarks.set(accountId, rows);
      return rows;
    },
  };
}
