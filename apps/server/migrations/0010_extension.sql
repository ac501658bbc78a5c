-- Up Migration

-- One row a user: a new code replaces the previous one.
CREATE TABLE pairing_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- A session with a row here has the extension's restricted scope.
CREATE TABLE paired_browsers (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL
);
CREATE INDEX paired_browsers_user_index ON paired_browsers (user_id);

CREATE TRIGGER publish_change AFTER INSERT OR DELETE ON paired_browsers
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('browsers');
