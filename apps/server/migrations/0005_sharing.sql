-- Up Migration

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  is_revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX invites_space_index ON invites (space_id);
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON invites
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_space_id('spaces');

CREATE TABLE share_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX share_links_live_index ON share_links (item_id, user_id) WHERE NOT revoked;
CREATE INDEX share_links_item_index ON share_links (item_id);
CREATE INDEX share_links_user_index ON share_links (user_id);

CREATE FUNCTION publish_share_link_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change('shareLinks', space_id)
  FROM items WHERE id = coalesce(NEW.item_id, OLD.item_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON share_links
  FOR EACH ROW EXECUTE FUNCTION publish_share_link_change();

-- Joining or leaving a Space changes which items the user sees.
CREATE TRIGGER publish_item_change_to_member AFTER INSERT OR DELETE ON space_members
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('items');

-- Deletes the rows of users who have just lost access to an item, because their
-- membership ended or the item moved to another Space. The trigger's argument
-- names a table with the columns user_id and item_id.
CREATE FUNCTION delete_rows_without_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'space_members' THEN
    EXECUTE format(
      'DELETE FROM %I AS owned USING items
       WHERE owned.user_id = $1 AND items.id = owned.item_id AND items.space_id = $2',
      TG_ARGV[0]
    ) USING OLD.user_id, OLD.space_id;
  ELSE
    EXECUTE format(
      'DELETE FROM %I
       WHERE item_id = $1 AND user_id NOT IN (SELECT user_id FROM space_members WHERE space_id = $2)',
      TG_ARGV[0]
    ) USING NEW.id, NEW.space_id;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_share_links AFTER DELETE ON space_members
  FOR EACH ROW EXECUTE FUNCTION delete_rows_without_access('share_links');
CREATE TRIGGER delete_share_links AFTER UPDATE OF space_id ON items
  FOR EACH ROW EXECUTE FUNCTION delete_rows_without_access('share_links');
