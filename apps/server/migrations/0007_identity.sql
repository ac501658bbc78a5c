-- Up Migration

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's refresh token and the client id that it was issued to.
  encrypted_grant text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user_index ON identities (user_id);

-- A sign-in that waits for the provider's response, which deletes the row.
CREATE TABLE sign_in_attempts (
  state_hash text PRIMARY KEY,
  provider text NOT NULL,
  nonce_hash text NOT NULL,
  verifier_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A verified identity that waits for the app to present the code and the verifier.
CREATE TABLE sign_in_codes (
  code_hash text PRIMARY KEY,
  verifier_hash text NOT NULL,
  provider text NOT NULL,
  subject text NOT NULL,
  proven_email text,
  encrypted_grant text,
  expires_at timestamptz NOT NULL
);
