-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  units text NOT NULL CHECK (units IN ('F', 'C')),
  notify_deals boolean NOT NULL,
  notify_events boolean NOT NULL,
  -- False until a device uploads its preferences.
  has_preferences boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

-- A row outlives its code, because it counts toward the hourly limit of its address.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email);

CREATE TABLE authorization_codes (
  code_hash text PRIMARY KEY,
  email text NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- target_id has no foreign key: a bookmark outlives its target.
CREATE TABLE bookmarks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('listing', 'event')),
  target_id uuid NOT NULL,
  name text,
  created_at timestamptz NOT NULL,
  UNIQUE (account_id, target_type, target_id)
);

-- Down Migration

DROP TABLE bookmarks, authorization_codes, sign_in_codes, sessions, accounts;
