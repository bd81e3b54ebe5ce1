// Splits a list into JSON strings that are each small enough for device storage.

// A UTF-16 code unit takes at most three UTF-8 bytes, so a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000;

export function serializeChunks(items) {
  const groups = [];
  let groupLength = Infinity;
  for (const item of items) {
    const json = JSON.stringify(item);
    if (groupLength + json.length >= MAX_CHUNK_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(json);
    groupLength += json.length + 1;
  }
  return groups.map((group) => `[${group.join(",")}]`);
}

export function parseChunks(chunks) {
  return chunks.flatMap((chunk) => JSON.parse(chunk));
}
