-- +goose Up
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  fuel_unit text NOT NULL,
  length_unit text NOT NULL,
  currency text NOT NULL,
  push_token text,
  created_at timestamptz NOT NULL
);

CREATE TABLE deleted_users (
  id uuid PRIMARY KEY
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE login_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  language text NOT NULL,
  -- Null until the mail task generates the code.
  code_hmac bytea,
  attempt_count integer NOT NULL,
  is_used boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON login_codes (email);

CREATE TABLE login_failures (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON login_failures (email);

-- +goose Down
DROP TABLE login_failures, login_codes, sessions, deleted_users, users;
