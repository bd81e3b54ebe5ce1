// Stores each published list on the device as chunks plus a manifest.
// The manifest holds the ETag and cursor and is written last, so it never describes missing data.

import { parseChunks, serializeChunks } from "../utils/guideChunks.js";
import {
  CACHE_PREFIX,
  readText,
  removeKeysWithPrefix,
  writeText,
} from "./deviceStorage.js";

const FORMAT_VERSION = 1;

function getKeyPrefix(kind) {
  return `${CACHE_PREFIX}${kind}.`;
}

/** Returns `{ items, syncedAt, etag }`, or null when any part is missing or unreadable. */
export async function readCachedList(kind) {
  const prefix = getKeyPrefix(kind);
  try {
    const manifest = JSON.parse(await readText(`${prefix}manifest`));
    if (manifest?.version !== FORMAT_VERSION) {
      return null;
    }
    const chunks = await Promise.all(
      Array.from({ length: manifest.chunkCount }, (_, index) =>
        readText(prefix + index),
      ),
    );
    const items = parseChunks(chunks).filter((item) => item?.id);
    return items.length === manifest.itemCount
      ? { items, syncedAt: manifest.syncedAt, etag: manifest.etag }
      : null;
  } catch {
    return null;
  }
}

/** Replaces the cached list. A list that does not fit is not cached; the app serves it from memory. */
export async function writeCachedList(kind, { items, syncedAt, etag }) {
  const prefix = getKeyPrefix(kind);
  const chunks = serializeChunks(items);
  const manifest = {
    version: FORMAT_VERSION,
    chunkCount: chunks.length,
    itemCount: items.length,
    syncedAt,
    etag,
  };
  try {
    await removeKeysWithPrefix(prefix);
    for (const [index, chunk] of chunks.entries()) {
      await writeText(prefix + index, chunk);
    }
    await writeText(`${prefix}manifest`, JSON.stringify(manifest));
  } catch {
    await removeKeysWithPrefix(prefix).catch(() => {});
  }
}
