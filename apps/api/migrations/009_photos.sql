-- Up Migration

CREATE TABLE photos (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    jpeg bytea NOT NULL
);
