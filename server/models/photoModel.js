// The register of uploaded photos in PostgreSQL.

export function createPhotoModel(pool) {
  return {
    async insertPhoto(path) {
      await pool.query("INSERT INTO photos (path) VALUES ($1)", [path]);
    },

    /**
     * Deletes the photos that no entry has used since the Date `cutoff`, and returns their paths.
     * A concurrent save updates `last_used_at`, which PostgreSQL rechecks before deleting the row.
     */
    async deleteUnusedPhotos(cutoff) {
      const { rows } = await pool.query(
        `WITH used AS (
           SELECT unnest(photos) AS path FROM listings UNION ALL SELECT unnest(photos) FROM events
         )
         DELETE FROM photos
         WHERE last_used_at < $1 AND NOT EXISTS (SELECT FROM used WHERE used.path = photos.path)
         RETURNING path`,
        [cutoff],
      );
      return rows.map((row) => row.path);
    },
  };
}
