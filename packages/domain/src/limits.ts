export const MAX_USER_NAME_LENGTH = 30;
export const MAX_BOARD_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_SHARE_TEXT_LENGTH = 10_000;
export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_MEMBERS_PER_BOARD = 50;
export const MAX_BOARDS_PER_USER = 100;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Length limits count code points; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
    return Array.from(text).length;
}
