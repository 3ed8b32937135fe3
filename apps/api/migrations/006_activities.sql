-- Up Migration

-- One row per event on a board. Home's order, latest line and unread dot are
-- index probes on this table. The references are deferred because a writer
-- takes its sequence number here before it inserts the referenced row.
CREATE TABLE activities (
    board_id uuid NOT NULL,
    sequence integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('create', 'join', 'score', 'message', 'reaction')),
    -- The read position that covers this row; null if it is never unread.
    channel text CHECK (channel IN ('scores', 'messages')),
    user_id uuid NOT NULL,
    -- For a reaction, the author of its target.
    target_user_id uuid,
    score_id uuid REFERENCES scores ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    message_id uuid REFERENCES messages ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    reaction_id uuid REFERENCES reactions ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (board_id, sequence),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON activities (board_id, channel, sequence);
-- The latest line is the later of these two, however many reactions to other
-- members follow it.
CREATE INDEX ON activities (board_id, sequence) WHERE kind <> 'reaction';
CREATE INDEX ON activities (board_id, target_user_id, sequence) WHERE kind = 'reaction';
CREATE INDEX ON activities (user_id, board_id);
CREATE INDEX ON activities (score_id) WHERE score_id IS NOT NULL;
CREATE INDEX ON activities (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX ON activities (reaction_id) WHERE reaction_id IS NOT NULL;
