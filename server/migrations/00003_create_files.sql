-- +goose Up
CREATE TABLE files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The ID of the photo or attachment record.
  id uuid NOT NULL,
  owner_type text NOT NULL,
  owner_id uuid NOT NULL,
  blob_key text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Has no foreign key, because its rows outlive a deleted user.
CREATE TABLE blob_deletions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_prefix text NOT NULL,
  due_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE blob_deletions, files;
