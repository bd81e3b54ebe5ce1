-- Up Migration

-- Mercator is conformal, so nearby points sort by planar distance as they do by true distance.
-- The added full turn keeps radians() from raising an underflow error on a subnormal input.
CREATE FUNCTION project_mercator(lat float8, lng float8) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS 'SELECT point(radians(lng + 360), asinh(tan(radians(lat + 360))))';

CREATE TABLE street_images (
  id uuid PRIMARY KEY,
  status content_status NOT NULL,
  kind text NOT NULL CHECK (kind IN ('panorama', 'flat')),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  heading float8 CHECK (heading >= 0 AND heading < 360),
  captured_at timestamptz,
  credit text,
  -- Pixel size, tile grid and angular coverage of the prepared files.
  geometry jsonb NOT NULL,
  -- SHA-256 of the source file.
  content_hash text NOT NULL UNIQUE,
  is_unedited_import boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX street_images_position_index ON street_images
  USING gist (project_mercator(lat, lng)) WHERE status = 'published';

-- Source files that an editor deleted. The import command skips them.
CREATE TABLE street_image_tombstones (content_hash text PRIMARY KEY);

-- Down Migration

DROP TABLE street_image_tombstones, street_images;
DROP FUNCTION project_mercator;
