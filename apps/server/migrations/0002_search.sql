-- Up Migration

CREATE EXTENSION IF NOT EXISTS vector;
-- Lets a GIN index start with space_id, so that a lookup skips other accounts' rows.
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The keyword index: every searchable field of an item, in chunks. The title,
-- tags, file name and URL have a negative chunk_index.
CREATE TABLE item_chunks (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  space_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  field text NOT NULL,
  terms tsvector NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (item_id, chunk_index)
);

-- Every lookup scans the pending list, so it is 256 kB instead of the default 4 MB.
CREATE INDEX item_chunks_terms_index ON item_chunks
  USING gin (space_id, terms) WITH (gin_pending_list_limit = 256);

-- Terms that an item does not contain but implies, such as "avocado" for guacamole.
CREATE TABLE item_related_terms (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  space_id uuid NOT NULL,
  weight real NOT NULL,
  terms tsvector NOT NULL,
  PRIMARY KEY (item_id, weight)
);

CREATE INDEX item_related_terms_terms_index ON item_related_terms
  USING gin (space_id, terms) WITH (gin_pending_list_limit = 256);

-- The row with chunk_index 0 is the item's main vector: its title and opening.
CREATE TABLE item_embeddings (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  space_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  model_id text NOT NULL,
  -- The encoder's output, which the classifier compares.
  embedding halfvec(512) NOT NULL,
  -- The embedding, moved toward the chunk's topics.
  search_embedding halfvec(512) NOT NULL,
  PRIMARY KEY (item_id, chunk_index)
);

-- A search reads every search_embedding that passes its filters, so only that
-- vector is stored in the row.
ALTER TABLE item_embeddings
  ALTER COLUMN search_embedding SET STORAGE PLAIN,
  ALTER COLUMN embedding SET STORAGE EXTERNAL;

CREATE INDEX item_embeddings_space_index ON item_embeddings (space_id);

-- The words of a Space's items, for completion and spelling correction. There is
-- no unique constraint, because it would make concurrent saves wait for each other.
CREATE TABLE space_words (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  word text COLLATE "C" NOT NULL
);

CREATE INDEX space_words_prefix_index ON space_words (space_id, word);
CREATE INDEX space_words_suffix_index ON space_words (space_id, reverse(word))
  WHERE length(word) > 3;

-- Spaces whose vocabulary may hold words of removed text; a daily job prunes them.
CREATE TABLE stale_vocabularies (space_id uuid NOT NULL);

CREATE INDEX stale_vocabularies_space_index ON stale_vocabularies (space_id);

CREATE FUNCTION mark_vocabulary_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_vocabularies VALUES (OLD.space_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER mark_vocabulary_stale AFTER UPDATE OR DELETE ON item_chunks
  FOR EACH ROW EXECUTE FUNCTION mark_vocabulary_stale();
