-- Up Migration

-- Lists the few processing or failed items of a Space without reading the others.
CREATE INDEX items_unready_index ON items (space_id, saved_at DESC, id DESC)
  WHERE status <> 'ready';
