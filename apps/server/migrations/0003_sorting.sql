-- Up Migration

-- The number of items directly in the category, so that a list counts no rows.
ALTER TABLE categories ADD COLUMN item_count integer NOT NULL DEFAULT 0;

CREATE FUNCTION adjust_item_counts(added_ids uuid[], removed_ids uuid[])
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE categories SET item_count = item_count + changes.difference
  FROM (
    SELECT id, sum(difference) AS difference
    FROM (
      SELECT unnest(added_ids) AS id, 1 AS difference
      UNION ALL
      SELECT unnest(removed_ids), -1
    ) AS differences
    GROUP BY id
  ) AS changes
  WHERE categories.id = changes.id AND changes.difference <> 0;
END
$$;

-- Runs once per statement, so that moving 100,000 items writes each count once.
CREATE FUNCTION update_item_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_ids uuid[];
  removed_ids uuid[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    SELECT array_agg(category_id) INTO added_ids FROM new_items WHERE category_id IS NOT NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    SELECT array_agg(category_id) INTO removed_ids FROM old_items WHERE category_id IS NOT NULL;
  END IF;
  IF added_ids IS DISTINCT FROM removed_ids THEN
    PERFORM adjust_item_counts(added_ids, removed_ids);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_items AFTER INSERT ON items
  REFERENCING NEW TABLE AS new_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_item_counts();
CREATE TRIGGER count_updated_items AFTER UPDATE ON items
  REFERENCING OLD TABLE AS old_items NEW TABLE AS new_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_item_counts();
CREATE TRIGGER count_deleted_items AFTER DELETE ON items
  REFERENCING OLD TABLE AS old_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_item_counts();

-- Lets a job detect that a user edited the item while the job ran.
ALTER TABLE items ADD COLUMN edit_count integer NOT NULL DEFAULT 0;

CREATE INDEX items_processing_index ON items (creator_id, (saved_via = 'import'))
  WHERE status = 'processing';
CREATE INDEX items_user_categorized_index ON items (category_id, saved_at DESC)
  WHERE categorized_by = 'user';
CREATE INDEX items_category_tags_index ON items
  USING gin (category_id, tags) WITH (gin_pending_list_limit = 256)
  WHERE category_id IS NOT NULL;

CREATE TABLE routing_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  space_id uuid NOT NULL,
  -- NULL for the rule of an accepted suggestion, which applies to every source and member.
  source text,
  tag text NOT NULL,
  to_category_id uuid NOT NULL REFERENCES categories ON DELETE CASCADE,
  -- No foreign key: a move still counts after its item is deleted.
  moved_item_ids uuid[] NOT NULL DEFAULT '{}',
  move_count integer GENERATED ALWAYS AS (cardinality(moved_item_ids)) STORED,
  is_active boolean GENERATED ALWAYS AS (source IS NULL OR cardinality(moved_item_ids) >= 2) STORED,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (space_id, tag, user_id, source, to_category_id),
  FOREIGN KEY (user_id, space_id) REFERENCES space_members ON DELETE CASCADE
);
CREATE INDEX routing_rules_user_index ON routing_rules (user_id, space_id);
CREATE INDEX routing_rules_category_index ON routing_rules (to_category_id);

CREATE TABLE subcategory_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL,
  category_id uuid NOT NULL REFERENCES categories ON DELETE CASCADE,
  tag text NOT NULL,
  proposed_name text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'accepted', 'dismissed')),
  UNIQUE (category_id, tag)
);
CREATE UNIQUE INDEX subcategory_suggestions_open_index ON subcategory_suggestions (category_id)
  WHERE state = 'open';

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON routing_rules
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('categories');
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON subcategory_suggestions
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_space_id('categories');
