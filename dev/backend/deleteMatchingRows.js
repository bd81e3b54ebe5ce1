// The in-memory equivalent of `DELETE ... WHERE`.

export function deleteMatchingRows(table, predicate) {
  for (const [key, row] of table) {
    if (predicate(row)) {
      table.delete(key);
    }
  }
}
