// Keeps street image directories consistent with their rows, whenever a process is killed.
//
// Each change first creates a journal directory. Settling it removes the image's files unless a row
// refers to them. A later change settles the journal entries that a killed process left behind.

import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import { HOUR_MS } from "../../../constants/time.js";

const JOURNAL_NAME_PATTERN =
  /^(?<id>[\da-f-]{36})\.(?<contentHash>\w+)\.(?<createdMs>\d+)\./;
const ABANDONED_AFTER_MS = HOUR_MS;
const REMOVE_OPTIONS = { recursive: true, force: true, maxRetries: 5 };

export function getStreetMediaPath(id) {
  return `street/${id}`;
}

export function createStreetMedia({ models, settings }) {
  // Dot-directories are not served.
  const journalDirectory = path.join(
    settings.mediaDirectory,
    ".street-journal",
  );

  function getImageDirectory(id) {
    return path.join(settings.mediaDirectory, getStreetMediaPath(id));
  }

  async function settleEntry(entryPath, id) {
    if (!(await models.streetImages.findById(id))) {
      await rm(getImageDirectory(id), REMOVE_OPTIONS);
    }
    await rm(entryPath, REMOVE_OPTIONS);
  }

  // `contentHash` is unique, so another image with the hash of `storedRow` can no longer be inserted.
  async function settleAbandonedEntries(storedRow) {
    for (const name of await readdir(journalDirectory)) {
      const entry = JOURNAL_NAME_PATTERN.exec(name)?.groups;
      if (!entry) {
        continue;
      }
      const isSuperseded =
        entry.contentHash === storedRow.contentHash &&
        entry.id !== storedRow.id;
      if (isSuperseded || Date.now() - entry.createdMs > ABANDONED_AFTER_MS) {
        await settleEntry(path.join(journalDirectory, name), entry.id);
      }
    }
  }

  async function runJournaled({ id, contentHash }, change) {
    await mkdir(journalDirectory, { recursive: true });
    const entryPath = await mkdtemp(
      path.join(journalDirectory, `${id}.${contentHash}.${Date.now()}.`),
    );
    try {
      return await change(entryPath);
    } finally {
      await settleEntry(entryPath, id);
    }
  }

  async function installFiles(id, entryPath, writeFiles) {
    const stagingDirectory = path.join(entryPath, "files");
    await mkdir(stagingDirectory);
    await writeFiles(stagingDirectory);
    await mkdir(path.dirname(getImageDirectory(id)), { recursive: true });
    await rename(stagingDirectory, getImageDirectory(id));
  }

  return {
    /** Calls `writeFiles(directory)`, then inserts `row`. Throws when its hash is already stored. */
    async insertImage(row, writeFiles) {
      const storedRow = await runJournaled(row, async (entryPath) => {
        await installFiles(row.id, entryPath, writeFiles);
        return models.streetImages.insert(row);
      });
      await settleAbandonedEntries(storedRow);
      return storedRow;
    },

    /** Writes the files of a stored `row` again if the media directory has lost them. */
    async restoreMissingFiles(row, writeFiles) {
      if (!existsSync(getImageDirectory(row.id))) {
        await runJournaled(row, (entryPath) =>
          installFiles(row.id, entryPath, writeFiles),
        );
      }
    },

    deleteImage: (row) =>
      runJournaled(row, () => models.streetImages.remove(row.id)),
  };
}
