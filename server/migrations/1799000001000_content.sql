-- Up Migration

-- Every content write advances this row and holds its lock until commit, so
-- stamps become visible in increasing order and a delta cannot skip a commit.
CREATE TABLE sync_clock (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  stamp timestamptz NOT NULL
);
INSERT INTO sync_clock (stamp) VALUES (date_trunc('milliseconds', now()));

CREATE DOMAIN content_status AS text CHECK (VALUE IN ('draft', 'published', 'archived'));
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- Columns that listings, events and deals share:
--   updated_at     the last edit of the entry itself
--   sync_stamp     the last write that affected the entry, its listing's included
--   was_published  whether the id may be reported to visitors as removed
--   visible_from, visible_until  when time alone shows or hides the entry
--   photos         paths inside the media directory
CREATE TABLE listings (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  category text NOT NULL CHECK (category IN ('stay', 'play', 'dine', 'shop')),
  subcategory text CHECK (subcategory <> ''),
  description text CHECK (char_length(description) <= 2000),
  lat latitude,
  lng longitude,
  address text,
  phone text,
  website text CHECK (website ~ '^https?://'),
  hours json CHECK (json_typeof(hours) = 'object'),
  hours_note text,
  price_level smallint CHECK (price_level BETWEEN 1 AND 4),
  amenities text[] NOT NULL,
  photos text[] NOT NULL CHECK (cardinality(photos) <= 10),
  osm_ref text,
  status content_status NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_stamp timestamptz NOT NULL,
  was_published boolean NOT NULL CHECK (was_published OR status <> 'published'),
  CONSTRAINT listings_coordinate_pair CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT listings_complete_when_published CHECK (status <> 'published' OR subcategory IS NOT NULL)
);
CREATE INDEX ON listings (sync_stamp);
CREATE INDEX ON listings (osm_ref);

CREATE TABLE events (
  id uuid PRIMARY KEY,
  title text NOT NULL CHECK (char_length(title) BETWEEN 2 AND 100),
  subcategory text CHECK (subcategory <> ''),
  description text,
  venue_listing_id uuid REFERENCES listings,
  lat latitude,
  lng longitude,
  starts_at timestamptz,
  ends_at timestamptz,
  price_text text,
  photos text[] NOT NULL CHECK (cardinality(photos) <= 10),
  status content_status NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_stamp timestamptz NOT NULL,
  was_published boolean NOT NULL CHECK (was_published OR status <> 'published'),
  visible_until timestamptz,
  CONSTRAINT events_coordinate_pair CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT events_time_order CHECK (ends_at >= starts_at),
  CONSTRAINT events_complete_when_published CHECK (
    status <> 'published' OR num_nulls(subcategory, description, lat, starts_at, ends_at, visible_until) = 0
  )
);
CREATE INDEX ON events (sync_stamp);
CREATE INDEX ON events (venue_listing_id);
CREATE INDEX ON events (visible_until);

CREATE TABLE deals (
  id uuid PRIMARY KEY,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
  listing_id uuid NOT NULL REFERENCES listings,
  terms text,
  code text CHECK (char_length(code) BETWEEN 4 AND 20),
  valid_from date,
  valid_to date,
  max_per_device integer NOT NULL DEFAULT 1 CHECK (max_per_device >= 1),
  status content_status NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_stamp timestamptz NOT NULL,
  was_published boolean NOT NULL CHECK (was_published OR status <> 'published'),
  visible_from timestamptz,
  visible_until timestamptz,
  CONSTRAINT deals_date_order CHECK (valid_to >= valid_from),
  CONSTRAINT deals_complete_when_published CHECK (
    status <> 'published' OR num_nulls(terms, code, valid_from, valid_to, visible_from, visible_until) = 0
  )
);
CREATE INDEX ON deals (sync_stamp);
CREATE INDEX ON deals (listing_id);
CREATE INDEX ON deals (visible_from);
CREATE INDEX ON deals (visible_until);

-- Deleted entries that were once published.
CREATE TABLE tombstones (
  kind text NOT NULL CHECK (kind IN ('listings', 'events', 'deals')),
  id uuid NOT NULL,
  sync_stamp timestamptz NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX ON tombstones (kind, sync_stamp);

-- OpenStreetMap references that an import must not create again: those already
-- imported and those of deleted listings. An imported listing is unedited while
-- its updated_at equals recorded_at.
CREATE TABLE known_osm_refs (
  osm_ref text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

-- Uploaded photos. last_used_at is the upload, or the last write that added or removed the photo.
CREATE TABLE photos (
  path text PRIMARY KEY,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE photos, known_osm_refs, tombstones, deals, events, listings, sync_clock;
DROP DOMAIN longitude, latitude, content_status;
