-- Up Migration

-- A phone that missed the acknowledgement retries its send, possibly after the
-- message was deleted. These ids cannot be inserted again.
CREATE TABLE deleted_messages (
    id uuid PRIMARY KEY,
    board_id uuid NOT NULL,
    user_id uuid NOT NULL,
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE INDEX ON deleted_messages (board_id, user_id);
