-- Up Migration

CREATE TABLE scores (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    game_id text NOT NULL,
    puzzle_day integer NOT NULL,
    value integer NOT NULL,
    solved boolean NOT NULL,
    raw_text text NOT NULL,
    is_late boolean NOT NULL,
    posted_at timestamptz NOT NULL,
    UNIQUE (user_id, game_id, puzzle_day)
);

-- The scores that count on a board, written on posting and on joining.
CREATE TABLE board_scores (
    board_id uuid NOT NULL,
    puzzle_day integer NOT NULL,
    user_id uuid NOT NULL,
    score_id uuid NOT NULL REFERENCES scores ON DELETE CASCADE,
    PRIMARY KEY (board_id, puzzle_day, user_id),
    UNIQUE (score_id, board_id),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON board_scores (board_id, user_id, puzzle_day);

CREATE TABLE read_marks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    score_id uuid NOT NULL REFERENCES scores ON DELETE CASCADE,
    read_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, score_id)
);
CREATE INDEX ON read_marks (score_id);
