-- Up Migration

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    -- Empty until Setup.
    name text NOT NULL DEFAULT '',
    icon_id smallint,
    icon_color text NOT NULL,
    -- Path below the server's address; changes with every upload.
    photo_url text,
    notifications_on boolean NOT NULL DEFAULT true,
    time_zone text NOT NULL DEFAULT 'UTC',
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash bytea NOT NULL UNIQUE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The name that the blocker saw when blocking. It identifies the block once
    -- the two users share no board, and the current profile is private again.
    blocked_user_name text NOT NULL,
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);
