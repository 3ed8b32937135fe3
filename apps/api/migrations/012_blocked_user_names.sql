-- Up Migration

-- The name that the blocker saw when blocking. It identifies the block once the
-- two users share no board, and the current profile is private again.
ALTER TABLE blocks ADD COLUMN blocked_user_name text;

UPDATE blocks SET blocked_user_name = users.name
FROM users WHERE users.id = blocks.blocked_user_id;

ALTER TABLE blocks ALTER COLUMN blocked_user_name SET NOT NULL;
