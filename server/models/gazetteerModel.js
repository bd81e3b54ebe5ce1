// Stores the imported places, streets and addresses that place lookup searches.

const UPSERT_ENTRIES_SQL = `
  INSERT INTO gazetteer_entries AS stored
    (id, kind, name, house_number, address, osm_ref, lat, lng, revision)
  SELECT entry.*, (SELECT coalesce(max(revision), 0) + 1 FROM gazetteer_entries)
  FROM json_to_recordset($1) AS entry (
    id text, kind text, name text, "houseNumber" text, address text, "osmRef" text,
    lat double precision, lng double precision
  )
  ON CONFLICT (id) DO UPDATE
  SET (kind, name, address, lat, lng, revision) =
    (excluded.kind, excluded.name, excluded.address, excluded.lat, excluded.lng, excluded.revision)
  WHERE (stored.kind, stored.name, stored.address, stored.lat, stored.lng) IS DISTINCT FROM
    (excluded.kind, excluded.name, excluded.address, excluded.lat, excluded.lng)`;

const SELECT_ENTRIES_SQL = `
  SELECT id, kind, name, house_number AS "houseNumber", address, osm_ref AS "osmRef", lat, lng, revision
  FROM gazetteer_entries
  WHERE revision > $1
  ORDER BY revision`;

export function createGazetteerModel(pool) {
  return {
    /** Adds or updates `entries` by id inside the transaction of `client`. */
    async upsertEntries(entries, client) {
      // The lock makes revisions commit in ascending order. It does not block reads.
      await client.query("LOCK TABLE gazetteer_entries IN EXCLUSIVE MODE");
      await client.query(UPSERT_ENTRIES_SQL, [JSON.stringify(entries)]);
    },

    /** Returns the entries changed after `revision`, in ascending revision. */
    async listEntriesAfter(revision) {
      const { rows } = await pool.query(SELECT_ENTRIES_SQL, [revision]);
      return rows;
    },
  };
}
