// Tracks the entries that the server rejected in a bulk status change.

/** Returns a Map from entry id to `{ message, updatedAt }`, for the `failures` among the sent `rows`. */
export function indexFailures(rows, failures) {
  const entriesById = new Map(rows.map(({ entry }) => [entry.id, entry]));
  return new Map(
    failures.map(({ id, message, current }) => [
      id,
      { message, updatedAt: (current ?? entriesById.get(id)).updatedAt },
    ]),
  );
}

/** Moves failed rows to the front and adds their `failureMessage`. Editing an entry ends its failure. */
export function applyFailures(rows, failuresById) {
  const failedRows = [];
  const otherRows = [];
  for (const row of rows) {
    const failure = failuresById.get(row.entry.id);
    if (failure?.updatedAt === row.entry.updatedAt) {
      failedRows.push({ ...row, failureMessage: failure.message });
    } else {
      otherRows.push(row);
    }
  }
  return failedRows.concat(otherRows);
}
