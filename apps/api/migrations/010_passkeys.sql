-- Up Migration

CREATE TABLE passkeys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- In base64url, as the authenticator sends it.
    credential_id text NOT NULL UNIQUE,
    public_key bytea NOT NULL,
    signature_count bigint NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
    challenge_hash bytea PRIMARY KEY,
    -- The user who is adding a passkey; null for a sign-in.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (user_id);
