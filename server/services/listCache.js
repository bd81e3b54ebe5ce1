// Keeps each whole list serialized and compressed until the clock moves or a time boundary passes.

import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import pLimit from "p-limit";

const gzipAsync = promisify(gzip);

async function encodeList(list) {
  const body = Buffer.from(JSON.stringify(list));
  const gzipBody = await gzipAsync(body);
  const digest = createHash("sha256").update(gzipBody).digest("base64url");
  return { body, gzipBody, etag: `W/"${digest}"` };
}

/** Returns `getSnapshot()`, which resolves to `{ body, gzipBody, etag }` for the current list of `kind`. */
export function createListCache(contentService, kind) {
  const limitBuilds = pLimit(1);
  let snapshot = null;

  return async function getSnapshot() {
    const requestedAtMs = performance.now();
    const { stamp, passedBoundary } = await contentService.checkClock();
    const version = `${stamp}/${passedBoundary}`;
    if (snapshot?.version === version) {
      return snapshot;
    }
    return limitBuilds(async () => {
      // A build that began after this request arrived is recent enough, whatever its version.
      const isCurrent =
        snapshot?.version === version || snapshot?.startedAtMs > requestedAtMs;
      if (!isCurrent) {
        const startedAtMs = performance.now();
        const list = await contentService.readChanges(kind);
        snapshot = { version, startedAtMs, ...(await encodeList(list)) };
      }
      return snapshot;
    });
  };
}
