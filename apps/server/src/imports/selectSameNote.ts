import sql from 'sql-template-tag';

/**
 * Selects the note that the current row of `import_entries` was exported from,
 * or was imported as before. `storeItem` never treats a note as a duplicate.
 */
export const SELECT_SAME_NOTE = sql`
  SELECT FROM items
  WHERE entry #>> '{item,kind}' = 'note'
    AND items.kind = 'note'
    AND items.space_id = import_entries.space_id
    AND items.saved_at = (entry #>> '{item,savedAt}')::timestamptz
    AND items.title = entry #>> '{item,title}'
    AND items.body IS NOT DISTINCT FROM entry #>> '{item,body}'`;
