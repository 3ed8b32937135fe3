-- Up Migration

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    board_id uuid NOT NULL,
    user_id uuid NOT NULL,
    sequence integer NOT NULL,
    puzzle_day integer NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    UNIQUE (board_id, sequence),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON messages (user_id, board_id);

-- start and length count UTF-16 code units of messages.text.
CREATE TABLE mentions (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    start integer NOT NULL,
    length integer NOT NULL,
    PRIMARY KEY (message_id, start)
);
CREATE INDEX ON mentions (user_id);

CREATE TABLE peeks (
    board_id uuid NOT NULL,
    user_id uuid NOT NULL,
    puzzle_day integer NOT NULL,
    PRIMARY KEY (board_id, user_id, puzzle_day),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE reactions (
    id uuid PRIMARY KEY,
    board_id uuid NOT NULL,
    user_id uuid NOT NULL,
    score_id uuid,
    message_id uuid REFERENCES messages ON DELETE CASCADE,
    sequence integer NOT NULL,
    emoji text NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(score_id, message_id) = 1),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (score_id, board_id) REFERENCES board_scores (score_id, board_id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON reactions (score_id, board_id, user_id) WHERE score_id IS NOT NULL;
CREATE UNIQUE INDEX ON reactions (message_id, user_id) WHERE message_id IS NOT NULL;
CREATE INDEX ON reactions (user_id, board_id);

-- A phone that missed the acknowledgement retries its send, possibly after the
-- message was deleted. These ids cannot be inserted again.
CREATE TABLE deleted_messages (
    id uuid PRIMARY KEY,
    board_id uuid NOT NULL,
    user_id uuid NOT NULL,
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON deleted_messages (board_id, user_id);
