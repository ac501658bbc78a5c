-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Only an address that the user has proven to own.
  email text,
  auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google', 'email')),
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
  pro_expires_at timestamptz,
  is_pro_renewing boolean NOT NULL DEFAULT false,
  timezone text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email_index ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE email_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE usage_counters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  metric text NOT NULL CHECK (metric IN ('saves', 'agentMessages')),
  -- The period's first day in the user's time zone, as YYYY-MM-DD.
  start_date text NOT NULL,
  ends_at timestamptz NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (user_id, metric)
);

CREATE TABLE spaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_personal boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX spaces_owner_index ON spaces (owner_id);
CREATE UNIQUE INDEX spaces_personal_index ON spaces (owner_id) WHERE is_personal;

CREATE TABLE space_members (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'editor')),
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, space_id)
);
CREATE INDEX space_members_space_index ON space_members (space_id);

CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  parent_id uuid,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  icon text NOT NULL,
  created_by text NOT NULL CHECK (created_by IN ('system', 'user', 'suggestion')),
  -- Identifies a starting category independently of its name.
  system_key text,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (space_id, id),
  FOREIGN KEY (space_id, parent_id) REFERENCES categories (space_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX categories_name_index
  ON categories (space_id, parent_id, lower(name)) NULLS NOT DISTINCT;

CREATE TABLE items (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category_id uuid,
  categorized_by text CHECK (categorized_by IN ('classifier', 'rule', 'user')),
  kind text NOT NULL CHECK (kind IN ('link', 'note', 'image', 'document', 'screenshot')),
  status text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'ready', 'failed')),
  source text NOT NULL,
  saved_via text NOT NULL,
  agent_channel text CHECK (agent_channel IN ('telegram', 'whatsapp')),
  -- Millisecond precision, so that a pagination cursor round-trips exactly.
  saved_at timestamptz(3) NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The pipeline never overwrites a title or tags that a user has set.
  has_user_title boolean NOT NULL,
  has_user_tags boolean NOT NULL DEFAULT false,
  -- A title that is neither the user's nor extracted may be the first line of body.
  has_extracted_title boolean NOT NULL DEFAULT false,
  -- A fetch never overwrites page text that the client has sent.
  has_client_page_text boolean NOT NULL DEFAULT false,
  is_unreadable boolean NOT NULL DEFAULT false,
  is_video boolean NOT NULL DEFAULT false,
  is_summarizable boolean NOT NULL DEFAULT false,
  title text NOT NULL,
  tags text[] NOT NULL DEFAULT '{}',
  -- The URL as given. Duplicates are found by the hashes of normalized URLs.
  url text,
  url_hash text,
  resolved_url_hash text,
  preview_image_url text,
  thumbnail_ref text,
  file_ref text,
  file_hash text,
  file_name text,
  file_mime_type text,
  file_size bigint,
  -- The agent channel's id of a file that has not been downloaded yet.
  attachment_ref text,
  description text,
  summary text,
  body text,
  page_text text,
  ocr_text text,
  FOREIGN KEY (space_id, category_id) REFERENCES categories (space_id, id)
    ON DELETE SET NULL (category_id)
);
-- Search reads the included columns of all of a Space's items.
CREATE INDEX items_space_index ON items (space_id, saved_at DESC, id DESC)
  INCLUDE (source, agent_channel, saved_via);
CREATE INDEX items_category_index ON items (category_id, saved_at DESC, id DESC)
  WHERE category_id IS NOT NULL;
CREATE INDEX items_creator_index ON items (creator_id, status);
CREATE INDEX items_url_index ON items (space_id, url_hash) WHERE url_hash IS NOT NULL;
CREATE INDEX items_resolved_url_index ON items (space_id, resolved_url_hash)
  WHERE resolved_url_hash IS NOT NULL;
CREATE INDEX items_file_index ON items (space_id, file_hash) WHERE file_hash IS NOT NULL;

CREATE TABLE item_likes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  PRIMARY KEY (user_id, item_id)
);
CREATE INDEX item_likes_item_index ON item_likes (item_id);

-- item_id has no foreign key: the outcome of a request outlives the item.
CREATE TABLE save_requests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  request_id uuid NOT NULL,
  item_id uuid NOT NULL,
  is_duplicate boolean NOT NULL,
  PRIMARY KEY (user_id, request_id)
);

-- Unlogged, so that a request does not wait for a disk flush. A database crash
-- resets the counts.
CREATE UNLOGGED TABLE rate_limits (
  name text NOT NULL,
  key_hash text NOT NULL,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, key_hash)
);

CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = now();
  RETURN NEW;
END
$$;
CREATE TRIGGER set_updated_at BEFORE UPDATE ON items
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

-- A trigger also sees cascading deletes, so no file outlives its row.
CREATE FUNCTION enqueue_item_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_file', json_build_object('fileRef', file_ref))
  FROM unnest(ARRAY[
    nullif(OLD.file_ref, NEW.file_ref),
    nullif(OLD.thumbnail_ref, NEW.thumbnail_ref)
  ]) AS file_ref
  WHERE file_ref IS NOT NULL;
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_file_deletion AFTER DELETE OR UPDATE OF file_ref, thumbnail_ref ON items
  FOR EACH ROW EXECUTE FUNCTION enqueue_item_file_deletion();

-- The change feed. A payload is "<topic>:<user or Space id>:<transaction id>";
-- PostgreSQL delivers identical payloads of one transaction once.
CREATE FUNCTION publish_change(topic text, scope_id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('changes', concat_ws(':', topic, scope_id, pg_current_xact_id()))
$$;

CREATE FUNCTION publish_change_by_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(TG_ARGV[0], coalesce(NEW.id, OLD.id));
  RETURN NULL;
END
$$;

CREATE FUNCTION publish_change_by_user_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(TG_ARGV[0], coalesce(NEW.user_id, OLD.user_id));
  RETURN NULL;
END
$$;

CREATE FUNCTION publish_change_by_space_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(TG_ARGV[0], coalesce(NEW.space_id, OLD.space_id));
  IF NEW.space_id <> OLD.space_id THEN
    PERFORM publish_change(TG_ARGV[0], OLD.space_id);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER publish_change AFTER UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_id('account');
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON usage_counters
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('account');
CREATE TRIGGER publish_change AFTER UPDATE ON spaces
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_id('spaces');
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON space_members
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_space_id('spaces');
CREATE TRIGGER publish_change_to_member AFTER INSERT OR DELETE ON space_members
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('spaces');
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON categories
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_space_id('categories');
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_space_id('items');
CREATE TRIGGER publish_change AFTER INSERT OR DELETE ON item_likes
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('items');
