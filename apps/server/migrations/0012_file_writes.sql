-- Up Migration

-- The files that this database's processes have written in the last two days.
-- Cleanup deletes no others, because another database may refer to them.
CREATE TABLE file_writes (
  file_ref text PRIMARY KEY,
  started_at timestamptz NOT NULL DEFAULT now(),
  -- Differs from tableoid in a row that was restored from a dump.
  original_table_oid oid NOT NULL DEFAULT 'file_writes'::regclass
);
