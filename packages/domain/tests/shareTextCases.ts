import additionalGames from './additionalGames.json';
import coreGames from './coreGames.json';

/** Model-written texts with model-labelled expected scores. */
export const SHARE_TEXT_CASES = [...coreGames.cases, ...additionalGames.cases];
