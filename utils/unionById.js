// Joins two lists of rows without repeating an id.

/** Keeps the order of first appearance. */
export function unionById(firstRows, secondRows) {
  const rowById = new Map(
    [...firstRows, ...secondRows].map((row) => [row.id, row]),
  );
  return [...rowById.values()];
}
