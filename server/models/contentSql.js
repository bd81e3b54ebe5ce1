// SQL that the content model's reads and writes share. Only names from CONTENT_TABLES are interpolated.

import { CONTENT_TABLES } from "./contentTables.js";

const INSTANT_FIELDS = new Set([
  "startsAt",
  "endsAt",
  "createdAt",
  "updatedAt",
  "syncStamp",
  "visibleFrom",
  "visibleUntil",
]);

export const ADVANCE_CLOCK_SQL = `
  UPDATE sync_clock
  SET stamp = greatest(date_trunc('milliseconds', clock_timestamp()), stamp + interval '1 millisecond')`;

export function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns SQL that formats a timestamptz `expression` as `Date.prototype.toISOString` does. */
export function formatInstant(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function buildSelectList(fields) {
  return fields
    .map((field) => {
      const column = toColumnName(field);
      return `${INSTANT_FIELDS.has(field) ? formatInstant(column) : column} AS "${field}"`;
    })
    .join(", ");
}

/** Returns the rows whose `field` is one of `values`. `queryable` is a pool or a client. */
export async function findRows(queryable, kind, field, values) {
  const { rows } = await queryable.query(
    `SELECT ${buildSelectList(CONTENT_TABLES[kind].rowFields)}
     FROM ${kind} WHERE ${toColumnName(field)} = ANY($1)`,
    [values],
  );
  return rows;
}
