-- Up Migration

CREATE TABLE channel_links (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('telegram', 'whatsapp')),
  external_id text NOT NULL,
  verified_at timestamptz NOT NULL,
  is_blocked boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, channel),
  UNIQUE (channel, external_id)
);
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON channel_links
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('channels');

CREATE TABLE channel_link_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  channel text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_used boolean NOT NULL DEFAULT false
);

-- One row for each received event, without its content, to recognize a redelivery.
CREATE TABLE agent_receipts (
  key_hash text PRIMARY KEY,
  received_at timestamptz NOT NULL
);

-- Unhandled inbound events and unsent replies. A row is deleted when it is done.
CREATE TABLE agent_queue_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  job_name text NOT NULL,
  channel text NOT NULL,
  external_id text NOT NULL,
  -- Not jsonb, which rejects NUL and unpaired surrogates.
  payload json NOT NULL,
  run_at timestamptz
);
CREATE INDEX agent_queue_entries_chat_index
  ON agent_queue_entries (external_id, channel, job_name, id);

-- Albums that have been counted as a message, for parts that arrive late.
CREATE TABLE agent_albums (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  album_id text NOT NULL,
  caption text NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, album_id)
);

-- "Saved" replies on Telegram that will be edited when their item is ready.
CREATE TABLE agent_item_replies (
  item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  external_id text NOT NULL,
  message_id text NOT NULL,
  sent_at timestamptz NOT NULL
);
