export const accounts = `
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE installation (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  mode text NOT NULL CHECK (mode IN ('local', 'live')),
  has_sample_data boolean NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  phone text UNIQUE,
  name text,
  -- The name with its spelling folded, for search.
  name_key text NOT NULL DEFAULT '',
  role text CHECK (role IN ('customer', 'owner', 'agent')),
  -- What an agent was before, and is again when taken off the list of agents.
  former_role text CHECK (former_role IN ('customer', 'owner')),
  language text NOT NULL DEFAULT 'ar' CHECK (language IN ('ar', 'en')),
  notify_new_units boolean NOT NULL DEFAULT true,
  notify_offers boolean NOT NULL DEFAULT true,
  push_token text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX users_agents ON users (id) WHERE role = 'agent';
CREATE INDEX users_by_push_token ON users USING hash (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  -- Kept current for agents only, whose tickets depend on it.
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  -- Null once used.
  code_hash bytea,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Codes sent since counted_from, by all servers together.
  sent integer NOT NULL,
  counted_from timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  key_hash bytea PRIMARY KEY,
  sealed_answer bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
-- A sealed answer does not compress, and is cheapest left in its row.
ALTER TABLE idempotency_keys ALTER sealed_answer SET STORAGE EXTERNAL, SET (toast_tuple_target = 8160);
CREATE INDEX idempotency_keys_by_expiry ON idempotency_keys (expires_at);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_unattached ON photos (created_at) WHERE NOT attached;

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  title jsonb NOT NULL,
  body jsonb NOT NULL,
  target jsonb NOT NULL,
  read_at timestamptz,
  created_at timestamptz NOT NULL,
  -- Set while a push to the user's device is owed.
  push_due_at timestamptz,
  push_tries integer NOT NULL DEFAULT 0
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX news_by_age ON notifications (created_at) WHERE type IN ('new_unit', 'offer');
CREATE INDEX notifications_to_push ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;
`;
