-- Up Migration

CREATE TABLE redemptions (
  id uuid PRIMARY KEY,
  deal_id uuid NOT NULL REFERENCES deals ON DELETE CASCADE,
  device_id text NOT NULL,
  redeemed_at timestamptz NOT NULL
);
CREATE INDEX redemptions_deal_id_device_id_index ON redemptions (deal_id, device_id);

-- Down Migration

DROP TABLE redemptions;
