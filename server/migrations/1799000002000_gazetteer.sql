-- Up Migration

-- Places, streets and addresses loaded by `import:places`.
CREATE TABLE gazetteer_entries (
  id text PRIMARY KEY,
  kind text NOT NULL
    CHECK (kind IN ('place', 'landmark', 'beach', 'park', 'neighborhood', 'street', 'address')),
  -- For an address, the name of its street.
  name text NOT NULL,
  house_number text CHECK ((house_number IS NOT NULL) = (kind = 'address')),
  address text,
  osm_ref text,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  -- The import that last changed the row. A server reads the rows above the last revision it saw.
  revision integer NOT NULL
);

CREATE INDEX gazetteer_entries_revision_index ON gazetteer_entries (revision);

-- Down Migration

DROP TABLE gazetteer_entries;
