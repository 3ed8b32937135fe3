-- Up Migration

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

-- The recipients that a retry of a notification job skips.
CREATE TABLE push_deliveries (
    -- The id of a score, a message or a reaction.
    source_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (source_id, user_id)
);
CREATE INDEX ON push_deliveries (user_id);
