// Handles /profile and /bookmarks for `request.account`.

import {
  BOOKMARK_CHANGES_SCHEMA,
  PREFERENCES_SCHEMA,
} from "../services/accountSchemas.js";
import { createBookmarkService } from "../services/bookmarkService.js";
import { parseInput } from "../services/parseInput.js";
import { createSignedOutError } from "../services/sessionService.js";

export function createAccountController({ models }) {
  const bookmarkService = createBookmarkService({ models });

  function getProfile({ account }, response) {
    response.json(account);
  }

  async function updateProfile({ account, body }, response) {
    const preferences = parseInput(PREFERENCES_SCHEMA, body);
    const updatedAccount = await models.accounts.updatePreferences(
      account.id,
      preferences,
    );
    if (!updatedAccount) {
      throw createSignedOutError();
    }
    response.json({ ...updatedAccount, role: account.role });
  }

  async function deleteAccount({ account }, response) {
    await models.accounts.deleteAccount(account);
    response.status(204).end();
  }

  async function updateBookmarks({ account, body }, response) {
    const changes = parseInput(BOOKMARK_CHANGES_SCHEMA, body);
    response.json({
      items: await bookmarkService.applyChanges(account.id, changes),
    });
  }

  return { getProfile, updateProfile, deleteAccount, updateBookmarks };
}
