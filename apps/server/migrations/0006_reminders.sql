-- Up Migration

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Millisecond precision, so that a cursor and a job payload round-trip exactly.
  fire_at timestamptz(3) NOT NULL,
  channel text NOT NULL CHECK (channel IN ('push', 'email', 'telegram', 'whatsapp')),
  state text NOT NULL DEFAULT 'scheduled'
    CHECK (state IN ('scheduled', 'sent', 'failed', 'cancelled')),
  retry_count integer NOT NULL DEFAULT 0,
  -- The channel of the final attempt, and the id that it gave to the message.
  delivery_channel text,
  message_id text
);
CREATE INDEX reminders_user_index ON reminders (user_id, fire_at, id);
CREATE INDEX reminders_item_index ON reminders (item_id);
CREATE INDEX reminders_message_index ON reminders (message_id) WHERE delivery_channel = 'whatsapp';

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON reminders
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('reminders');
CREATE TRIGGER delete_reminders AFTER DELETE ON space_members
  FOR EACH ROW EXECUTE FUNCTION delete_rows_without_access('reminders');
CREATE TRIGGER delete_reminders AFTER UPDATE OF space_id ON items
  FOR EACH ROW EXECUTE FUNCTION delete_rows_without_access('reminders');

-- A reminder is shown with its item's title, and thumbnail or category icon.
CREATE FUNCTION publish_reminder_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change('reminders', user_id) FROM reminders WHERE item_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_reminder_changes AFTER UPDATE OF title, thumbnail_ref, category_id ON items
  FOR EACH ROW EXECUTE FUNCTION publish_reminder_changes();

CREATE TABLE push_devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE
);

-- One row for each device that a message was sent to.
CREATE TABLE push_notifications (
  message_id text NOT NULL,
  session_id uuid NOT NULL REFERENCES push_devices ON DELETE CASCADE,
  user_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  deep_link text NOT NULL,
  sent_at timestamptz NOT NULL,
  is_acknowledged boolean NOT NULL DEFAULT false,
  PRIMARY KEY (message_id, session_id)
);
CREATE INDEX push_notifications_session_index ON push_notifications (session_id, sent_at);
CREATE TRIGGER publish_change AFTER INSERT OR DELETE ON push_notifications
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('notifications');

-- Without this, a phone that was offline would show a reminder that has since
-- been deleted or set again.
CREATE FUNCTION delete_push_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM push_notifications WHERE message_id = OLD.message_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_push_notifications AFTER DELETE OR UPDATE OF message_id ON reminders
  FOR EACH ROW WHEN (OLD.delivery_channel = 'push')
  EXECUTE FUNCTION delete_push_notifications();
