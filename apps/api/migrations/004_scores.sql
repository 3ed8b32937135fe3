-- Up Migration

CREATE TABLE scores (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    game_id text NOT NULL,
    puzzle_day integer NOT NULL,
    value integer NOT NULL,
    solved boolean NOT NULL,
    -- Lower is better in every game; all unsolved results share the highest.
    sort_key integer NOT NULL,
    raw_text text NOT NULL,
    is_late boolean NOT NULL,
    posted_at timestamptz NOT NULL,
    UNIQUE (user_id, game_id, puzzle_day)
);

-- The scores that count on a board, written on posting and on joining. A score
-- never changes, so its result is copied here and standings need no join.
CREATE TABLE board_scores (
    board_id uuid NOT NULL,
    puzzle_day integer NOT NULL,
    user_id uuid NOT NULL,
    score_id uuid NOT NULL REFERENCES scores ON DELETE CASCADE,
    value integer NOT NULL,
    solved boolean NOT NULL,
    sort_key integer NOT NULL,
    -- Written by update_medals, so that past days are never ranked again.
    medal text,
    PRIMARY KEY (board_id, puzzle_day, user_id),
    UNIQUE (score_id, board_id),
    FOREIGN KEY (board_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON board_scores (board_id, user_id, puzzle_day)
    INCLUDE (value, solved, sort_key, medal);

CREATE VIEW wins AS
SELECT board_id, puzzle_day, user_id FROM board_scores WHERE medal = 'gold';
CREATE INDEX ON board_scores (board_id, puzzle_day, user_id) WHERE medal = 'gold';
CREATE INDEX ON board_scores (board_id, user_id, puzzle_day) WHERE medal = 'gold';

-- The ranking rule: ties share a rank and skip the next (1, 1, 3), and an
-- unsolved result takes no medal.
CREATE FUNCTION rank_scores(target_board_id uuid, target_puzzle_day integer)
RETURNS TABLE (score_id uuid, user_id uuid, rank integer, medal text, stored_medal text)
LANGUAGE sql STABLE AS $$
    SELECT score_id, user_id, rank,
        CASE WHEN solved THEN (ARRAY['gold', 'silver', 'bronze'])[rank] END,
        medal
    FROM (
        SELECT *, rank() OVER (ORDER BY sort_key)::integer AS rank
        FROM board_scores
        WHERE board_id = target_board_id AND puzzle_day = target_puzzle_day
    ) AS ranked
$$;

-- A trigger, because rows also leave by cascade from a membership or a user.
-- Writers hold the board's lock, so each sees the other's committed rows.
CREATE FUNCTION update_medals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change record;
BEGIN
    FOR change IN
        SELECT day.board_id, ranked.score_id, ranked.medal
        FROM (SELECT DISTINCT board_id, puzzle_day FROM changed_scores) AS day,
            rank_scores(day.board_id, day.puzzle_day) AS ranked
        WHERE ranked.medal IS DISTINCT FROM ranked.stored_medal
    LOOP
        UPDATE board_scores SET medal = change.medal
        WHERE score_id = change.score_id AND board_id = change.board_id;
    END LOOP;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_medals_after_insert AFTER INSERT ON board_scores
    REFERENCING NEW TABLE AS changed_scores EXECUTE FUNCTION update_medals();
CREATE TRIGGER update_medals_after_delete AFTER DELETE ON board_scores
    REFERENCING OLD TABLE AS changed_scores EXECUTE FUNCTION update_medals();

CREATE TABLE read_marks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    score_id uuid NOT NULL REFERENCES scores ON DELETE CASCADE,
    read_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, score_id)
);
CREATE INDEX ON read_marks (score_id);
