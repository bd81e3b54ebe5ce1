// Keeps a kind's whole list and latest deltas serialized and compressed, until the clock moves or a time
// boundary passes. Deltas are worth keeping because, after a change, most phones ask for the same one.

import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import pLimit from "p-limit";

import { createEmptyDelta, isUnchangedSince } from "./contentSync.js";

const MAX_CACHED_DELTAS = 4;

const gzipAsync = promisify(gzip);

async function encodeList(list) {
  const body = Buffer.from(JSON.stringify(list));
  const gzipBody = await gzipAsync(body);
  const digest = createHash("sha256").update(gzipBody).digest("base64url");
  return { body, gzipBody, etag: `W/"${digest}"` };
}

/** Holds the `capacity` most recently built lists by `updatedSince`, and builds one at a time. */
function createEncodedListStore(readList, capacity) {
  const limitBuilds = pLimit(1);
  const lists = new Map();

  async function buildList(updatedSince, version) {
    const startedAtMs = performance.now();
    const list = {
      version,
      startedAtMs,
      ...(await encodeList(await readList(updatedSince))),
    };
    lists.delete(updatedSince);
    lists.set(updatedSince, list);
    if (lists.size > capacity) {
      const [oldestKey] = lists.keys();
      lists.delete(oldestKey);
    }
    return list;
  }

  return function getList(updatedSince, version, requestedAtMs) {
    function findCurrentList() {
      const list = lists.get(updatedSince);
      // A build that began after this request arrived is recent enough, whatever its version.
      const isCurrent =
        list?.version === version || list?.startedAtMs > requestedAtMs;
      return isCurrent ? list : null;
    }
    return (
      findCurrentList() ??
      limitBuilds(() => findCurrentList() ?? buildList(updatedSince, version))
    );
  };
}

/**
 * Returns `getEncodedList(updatedSince)`, which resolves to `{ body, gzipBody, etag }` for the delta, or for
 * the whole list when `updatedSince` is null. While the clock stands at `updatedSince`, it gives `body` only.
 */
export function createListCache(contentService, kind) {
  const readList = (updatedSince) =>
    contentService.readChanges(kind, updatedSince);
  const getWholeList = createEncodedListStore(readList, 1);
  const getDelta = createEncodedListStore(readList, MAX_CACHED_DELTAS);

  return async function getEncodedList(updatedSince) {
    const requestedAtMs = performance.now();
    const clock = await contentService.checkClock();
    if (isUnchangedSince(clock, updatedSince)) {
      return { body: JSON.stringify(createEmptyDelta(clock)) };
    }
    const getList = updatedSince ? getDelta : getWholeList;
    return getList(
      updatedSince,
      `${clock.stamp}/${clock.passedBoundary}`,
      requestedAtMs,
    );
  };
}
