// Street image rows in PostgreSQL.

import {
  METERS_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
} from "../../utils/geo.js";

const COLUMNS = `id, status, kind, lat, lng, heading, credit, geometry,
  captured_at AS "capturedAt", content_hash AS "contentHash",
  is_unedited_import AS "isUneditedImport", created_at AS "createdAt", updated_at AS "updatedAt"`;
// Strictly increasing and in whole milliseconds, because clients send it back as a version.
const NEXT_UPDATED_AT = `GREATEST(date_trunc('milliseconds', now()), updated_at + interval '1 millisecond')`;

export function createStreetImageModel(pool) {
  async function queryRows(text, values) {
    return (await pool.query(text, values)).rows;
  }

  async function queryRow(text, values) {
    return (await queryRows(text, values))[0] ?? null;
  }

  return {
    listAll: () =>
      queryRows(
        `SELECT ${COLUMNS} FROM street_images ORDER BY created_at DESC, id`,
      ),

    /** Returns up to `limit` published rows, nearest first. `radiusMeters` is accurate to 0.1%. */
    listPublishedNear: ({ lat, lng }, radiusMeters, limit) =>
      queryRows(
        `SELECT ${COLUMNS} FROM street_images
         WHERE status = 'published' AND project_mercator(lat, lng) <@ circle(project_mercator($1, $2), radians($3))
         ORDER BY project_mercator(lat, lng) <-> project_mercator($1, $2) LIMIT $4`,
        [
          lat,
          lng,
          radiusMeters /
            (METERS_PER_DEGREE_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE)),
          limit,
        ],
      ),

    findById: (id) =>
      queryRow(`SELECT ${COLUMNS} FROM street_images WHERE id = $1`, [id]),

    findByIds: (ids) =>
      queryRows(`SELECT ${COLUMNS} FROM street_images WHERE id = ANY($1)`, [
        ids,
      ]),

    findByContentHash: (contentHash) =>
      queryRow(`SELECT ${COLUMNS} FROM street_images WHERE content_hash = $1`, [
        contentHash,
      ]),

    async hasTombstone(contentHash) {
      const tombstone = await queryRow(
        "SELECT 1 FROM street_image_tombstones WHERE content_hash = $1",
        [contentHash],
      );
      return tombstone !== null;
    },

    /** Returns the new row. Throws when a row has the same `contentHash`. */
    insert: (row) =>
      queryRow(
        `INSERT INTO street_images (id, status, kind, lat, lng, heading, captured_at, credit, geometry,
           content_hash, is_unedited_import, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, now(), date_trunc('milliseconds', now()))
         RETURNING ${COLUMNS}`,
        [
          row.id,
          row.status,
          row.kind,
          row.lat,
          row.lng,
          row.heading,
          row.capturedAt,
          row.credit,
          row.geometry,
          row.contentHash,
          row.isUneditedImport,
        ],
      ),

    /** Returns the updated row, or null when the row is missing or `updatedAt` is stale. */
    update: (id, { status, lat, lng, heading, credit, updatedAt }) =>
      queryRow(
        `UPDATE street_images SET status = $3, lat = $4, lng = $5, heading = $6, credit = $7,
           is_unedited_import = false, updated_at = ${NEXT_UPDATED_AT}
         WHERE id = $1 AND updated_at = $2 RETURNING ${COLUMNS}`,
        [id, updatedAt, status, lat, lng, heading, credit],
      ),

    /**
     * Updates and returns the rows of `entries` whose `updatedAt` is current or that already have `status`.
     * Rows are locked in id order, so concurrent calls cannot deadlock.
     */
    updateStatuses: (entries, status) =>
      queryRows(
        `UPDATE street_images SET status = $2, is_unedited_import = false, updated_at = ${NEXT_UPDATED_AT}
         WHERE id IN (
           SELECT id FROM street_images JOIN json_to_recordset($1) AS entry(id uuid, "updatedAt" timestamptz) USING (id)
           WHERE updated_at = entry."updatedAt" OR status = $2 ORDER BY id FOR UPDATE OF street_images)
         RETURNING ${COLUMNS}`,
        [JSON.stringify(entries), status],
      ),

    /** Returns the updated row, or null when it is not an unedited import. */
    updateUneditedImport: (id, { status, credit }) =>
      queryRow(
        `UPDATE street_images SET status = $2, credit = $3, updated_at = ${NEXT_UPDATED_AT}
         WHERE id = $1 AND is_unedited_import RETURNING ${COLUMNS}`,
        [id, status, credit],
      ),

    /** Deletes the row and records its tombstone. */
    async remove(id) {
      await pool.query(
        `WITH deleted AS (DELETE FROM street_images WHERE id = $1 RETURNING content_hash)
         INSERT INTO street_image_tombstones SELECT content_hash FROM deleted ON CONFLICT DO NOTHING`,
        [id],
      );
    },
  };
}
