// The statements of one content write. They share its transaction and its sync stamp.

import { findRows, formatInstant, toColumnName } from "./contentSql.js";
import { CONTENT_TABLES } from "./contentTables.js";

export function createContentWriter(client, stamp) {
  return {
    client,
    stamp,

    findRows: (kind, field, values) => findRows(client, kind, field, values),

    /** Inserts `rows`, replacing those whose id exists. */
    async saveRows(kind, rows) {
      const fields = CONTENT_TABLES[kind].rowFields;
      const columns = fields.map(toColumnName);
      const records = rows.map((row) =>
        Object.fromEntries(
          fields.map((field, index) => [columns[index], row[field]]),
        ),
      );
      const assignments = columns
        .filter((column) => column !== "id")
        .map((column) => `${column} = excluded.${column}`);
      await client.query(
        `INSERT INTO ${kind} SELECT * FROM json_populate_recordset(NULL::${kind}, $1)
         ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
        [JSON.stringify(records)],
      );
    },

    async deleteRows(kind, ids) {
      await client.query(`DELETE FROM ${kind} WHERE id = ANY($1)`, [ids]);
    },

    async saveTombstones(kind, ids) {
      await client.query(
        `INSERT INTO tombstones (kind, id, sync_stamp) SELECT $1, unnest($2::uuid[]), $3
         ON CONFLICT (kind, id) DO UPDATE SET sync_stamp = excluded.sync_stamp`,
        [kind, ids, stamp],
      );
    },

    /** Marks the photos at `paths` as just used, and returns the paths that exist. */
    async touchPhotos(paths) {
      const { rows } = await client.query(
        "UPDATE photos SET last_used_at = now() WHERE path = ANY($1) RETURNING path",
        [paths],
      );
      return rows.map((row) => row.path);
    },

    /** Returns a Map from each of `osmRefs` that is known to the stamp that first recorded it. */
    async findKnownOsmRefs(osmRefs) {
      const { rows } = await client.query(
        `SELECT osm_ref, ${formatInstant("recorded_at")} AS stamp
         FROM known_osm_refs WHERE osm_ref = ANY($1)`,
        [osmRefs],
      );
      return new Map(rows.map((row) => [row.osm_ref, row.stamp]));
    },

    async recordOsmRefs(osmRefs) {
      await client.query(
        `INSERT INTO known_osm_refs (osm_ref, recorded_at) SELECT unnest($1::text[]), $2
         ON CONFLICT DO NOTHING`,
        [osmRefs, stamp],
      );
    },
  };
}
