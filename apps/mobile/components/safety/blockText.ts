export const BLOCK_EFFECTS =
    'You won’t see their messages, reactions or notifications on any leaderboard. Their scores still count, and they aren’t told. You can undo this in Settings.';
