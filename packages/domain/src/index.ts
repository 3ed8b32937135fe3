export type { DistributionBucket, ScoreKind } from './games/defineGame';
export {
    type Game,
    GAME_IDS,
    type GameId,
    GAMES,
    getGame,
    getGameNoun,
} from './games';
export {
    createInviteMessage,
    formatInviteCode,
    INVITE_CODE_LENGTH,
    INVITE_CODE_LETTERS,
    normalizeInviteCodeInput,
    parseInviteCode,
} from './inviteCode';
export { formatNumber } from './numberFormat';
export {
    type ParsedScore,
    type ParsedShareText,
    parseShareText,
    type Refusal,
} from './parser/parseShareText';
export type {
    CellColor,
    RefusalReason,
    ScoreDetails,
    ScoreRound,
} from './parser/types';
export {
    getMonthRange,
    getPuzzleDate,
    getPuzzleDay,
    getWeekStartDay,
} from './puzzleDays';
export {
    describeScore,
    formatAverage,
    formatAverageLabel,
    formatOutcome,
    formatScore,
} from './scoreFormat';
export * from './limits';
export * from './profile';
export * from './reactions';
export * from './socketEvents';
export * from './standings';
export * from './userInput';
