-- Up Migration

-- Names and text are copies, so that an edit or a deletion after the report
-- does not erase what was reported.
CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_user_name text NOT NULL,
    board_id uuid NOT NULL,
    board_name text NOT NULL,
    message_id uuid,
    message_text text,
    reason text NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
