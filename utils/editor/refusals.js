// Tracks the entries that the server refused in a bulk status change.

/** Returns a Map from entry id to `{ message, updatedAt }`, for the `failures` among the sent `rows`. */
export function collectRefusals(rows, failures) {
  const entriesById = new Map(rows.map(({ entry }) => [entry.id, entry]));
  return new Map(
    failures.map(({ id, message }) => [
      id,
      { message, updatedAt: entriesById.get(id).updatedAt },
    ]),
  );
}

/** Moves refused rows to the front and adds their `refusalMessage`. Editing an entry ends its refusal. */
export function applyRefusals(rows, refusals) {
  const refusedRows = [];
  const otherRows = [];
  for (const row of rows) {
    const refusal = refusals.get(row.entry.id);
    if (refusal?.updatedAt === row.entry.updatedAt) {
      refusedRows.push({ ...row, refusalMessage: refusal.message });
    } else {
      otherRows.push(row);
    }
  }
  return refusedRows.concat(otherRows);
}
