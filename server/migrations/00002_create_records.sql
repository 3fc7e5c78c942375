-- +goose Up
ALTER TABLE users
  ADD COLUMN sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN revision bigint NOT NULL DEFAULT 0,
  ADD COLUMN live_record_count integer NOT NULL DEFAULT 0,
  ADD COLUMN tombstone_count integer NOT NULL DEFAULT 0;

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  boat_id uuid NOT NULL,
  revision bigint NOT NULL,
  type text NOT NULL,
  -- Null marks a tombstone. json keeps the text as sent, so the size limit
  -- holds; jsonb would expand 1e300 to 301 digits and fail on 1e-20000.
  data json,
  PRIMARY KEY (user_id, id)
);
-- Every row meets the predicate. It keeps lookups by ID off this index, which the
-- planner would scan for a user whom its statistics do not cover yet.
CREATE INDEX ON records (user_id, revision) WHERE revision > 0;
CREATE INDEX ON records (boat_id) WHERE data IS NOT NULL;

-- +goose Down
DROP TABLE records;

ALTER TABLE users
  DROP COLUMN sync_epoch,
  DROP COLUMN revision,
  DROP COLUMN live_record_count,
  DROP COLUMN tombstone_count;
