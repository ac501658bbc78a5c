-- Up Migration

-- Numbers each read of a store's API, so that a slow read cannot overwrite a later one.
CREATE SEQUENCE subscription_read_numbers;

CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple: <environment>:<original transaction id>. Google: the purchase token.
  external_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('active', 'grace_period', 'on_hold', 'paused', 'expired')),
  expires_at timestamptz NOT NULL,
  is_renewing boolean NOT NULL,
  -- The subscription that this one superseded, which no longer grants Pro.
  replaced_external_id text,
  read_number bigint NOT NULL,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (store, external_id)
);
CREATE INDEX subscriptions_user_index ON subscriptions (user_id);
CREATE INDEX subscriptions_replaced_index ON subscriptions (store, replaced_external_id)
  WHERE replaced_external_id IS NOT NULL;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON subscriptions
  FOR EACH ROW EXECUTE FUNCTION publish_change_by_user_id('account');
