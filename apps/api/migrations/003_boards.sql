-- Up Migration

CREATE TABLE boards (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    game_id text NOT NULL,
    name text NOT NULL,
    creator_id uuid NOT NULL REFERENCES users,
    code text NOT NULL UNIQUE,
    -- The last sequence number given to a row of activities.
    activity_sequence integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON boards (creator_id);

-- A member's content on a board references this row and is deleted with it.
CREATE TABLE memberships (
    board_id uuid NOT NULL REFERENCES boards ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    -- Orders members by seniority; joined_at can tie.
    join_order bigint GENERATED ALWAYS AS IDENTITY,
    joined_puzzle_day integer NOT NULL,
    muted boolean NOT NULL DEFAULT false,
    manual_unread boolean NOT NULL DEFAULT false,
    -- Activities of each channel are read up to these sequence numbers.
    scores_read_sequence integer NOT NULL DEFAULT 0,
    messages_read_sequence integer NOT NULL DEFAULT 0,
    PRIMARY KEY (board_id, user_id)
);
CREATE INDEX ON memberships (user_id);
