// Applies the server's replies to a list held on the device.

/** Returns `items` itself when `delta` changes nothing, so that derived data stays cached. */
export function applyDelta(items, delta) {
  const staleIds = new Set([
    ...delta.removedIds,
    ...delta.items.map((item) => item.id),
  ]);
  const keptItems =
    staleIds.size === 0
      ? items
      : items.filter((item) => !staleIds.has(item.id));
  if (keptItems.length === items.length && delta.items.length === 0) {
    return items;
  }
  return [...keptItems, ...delta.items];
}
