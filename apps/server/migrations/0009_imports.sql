-- Up Migration

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'running' CHECK (state IN ('running', 'completed', 'failed')),
  file_name text NOT NULL,
  -- The upload, which is kept only while the import runs.
  file_ref text CHECK ((file_ref IS NOT NULL) = (state = 'running')),
  file_size bigint NOT NULL,
  -- Maps the category ids of an export to this account's categories and to tags.
  category_targets jsonb NOT NULL DEFAULT '{}',
  total_count integer NOT NULL DEFAULT 0,
  created_count integer NOT NULL DEFAULT 0,
  duplicate_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  warning_count integer NOT NULL DEFAULT 0,
  failures jsonb[] NOT NULL DEFAULT '{}',
  warnings jsonb[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX imports_user_index ON imports (user_id, created_at DESC);

-- The entries that remain to be saved. The transaction that saves one deletes its row.
CREATE TABLE import_entries (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- No foreign key: an entry whose Space is deleted must still be counted as failed.
  space_id uuid NOT NULL,
  -- The size of the entry and its file, which bounds a batch.
  byte_count bigint NOT NULL,
  entry jsonb NOT NULL,
  PRIMARY KEY (import_id, sequence_number)
);

-- The directory of an uploaded export, so that a batch reads only its own files.
CREATE TABLE import_files (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  path text NOT NULL,
  zip_entry jsonb NOT NULL,
  PRIMARY KEY (import_id, path)
);

-- The items that each batch has created. They enter the pipeline when the import ends.
CREATE TABLE import_batches (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  item_ids uuid[] NOT NULL
);
CREATE INDEX import_batches_import_index ON import_batches (import_id);

CREATE FUNCTION enqueue_upload_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_file', json_build_object('fileRef', OLD.file_ref));
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_upload_deletion AFTER DELETE OR UPDATE OF file_ref ON imports
  FOR EACH ROW WHEN (OLD.file_ref IS NOT NULL) EXECUTE FUNCTION enqueue_upload_deletion();

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON imports
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('imports');
