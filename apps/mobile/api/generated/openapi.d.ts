import type {
  OpenAPIClient,
  Parameters,
  UnknownParamsObject,
  OperationResponse,
  AxiosRequestConfig,
} from 'openapi-client-axios';
declare namespace Components {
    namespace Schemas {
        export interface BlockedUsers {
            users: Member[];
        }
        export interface Board {
            id: string; // uuid
            gameId: GameId;
            name: string;
            creatorId: string; // uuid
            code: string;
            inviteUrl: string;
            memberCount: number;
        }
        export interface BoardSummary {
            id: string; // uuid
            gameId: GameId;
            name: string;
            muted: boolean;
            isUnread: boolean;
            lastActivityAt: string; // date-time
            lastActivityPreview: string;
        }
        export interface ErrorBody {
            code: "invalidRequest" | "routeNotFound" | "bodyTooLarge" | "referenceDeleted" | "internalError" | "sessionRequired" | "signInCodeInvalid" | "tooManySignInCodes" | "mailUnavailable" | "passkeyInvalid" | "passkeyUnknown" | "passkeyNotFound" | "passkeyAlreadyRegistered" | "tooManyPasskeyAttempts" | "photoInvalid" | "photoTooLarge" | "photoNotFound" | "boardNotFound" | "memberNotFound" | "creatorRoleRequired" | "inviteNotFound" | "alreadyMember" | "boardFull" | "boardLimitReached" | "tooManyInviteLookups" | "scoreNotRecognized" | "scoreAlreadyPosted" | "severalScores" | "scoreIdInUse" | "messageNotFound" | "tooManyMessages" | "messageAuthorRequired" | "messageIdConflict" | "messageHidden" | "reactionNotFound" | "reactionScoreNotFound" | "tooManyEvents" | "tooManyReports";
            message: string;
        }
        export type GameId = "wordle" | "connections" | "krillion" | "maptap" | "timeguessr" | "crossword" | "strands" | "queens" | "tango" | "zip" | "worldle" | "quordle";
        export interface GameStatus {
            gameId: GameId;
            puzzleDay: number;
            nextRolloverAt: string; // date-time
            hasPlayed: boolean;
            /**
             * Counted only while hasPlayed is false.
             */
            friendsPlayedCount: number;
        }
        export interface Home {
            boards: BoardSummary[];
            /**
             * Today’s puzzle of every supported game.
             */
            games: GameStatus[];
        }
        export interface InvitePreview {
            name: string;
            gameId: GameId;
            memberCount: number;
            /**
             * Present when the call carries the session of a member.
             */
            joinedBoardId?: string; // uuid
        }
        export interface Leaderboard {
            id: string; // uuid
            gameId: GameId;
            name: string;
            creatorId: string; // uuid
            code: string;
            inviteUrl: string;
            memberCount: number;
            muted: boolean;
            members: Member[];
            puzzleDay: number;
            currentPuzzleDay: number;
            nextRolloverAt: string; // date-time
            firstPuzzleDay: number;
            lastPuzzleDay: number;
            hasPlayedToday: boolean;
            ranking: RankingEntry[];
            reactions: Reaction[];
            /**
             * Yesterday’s streaks of members who have not played today.
             */
            pendingStreaks: {
                userId: string; // uuid
                streak: number;
            }[];
            weeklyPodium: WinCount[];
            /**
             * Seven entries, Monday to Sunday.
             */
            weekWinners: {
                puzzleDay: number;
                userIds: string /* uuid */[];
            }[];
            /**
             * At most 100.
             */
            unreadMessageCount: number;
            activitySequence: number;
        }
        export interface Member {
            userId: string; // uuid
            name: string;
            iconId: number | null;
            iconColor: ProfileColor;
            /**
             * A path on this server; needs the session token.
             */
            photoUrl: string | null;
        }
        export interface MemberStats {
            currentPuzzleDay: number;
            playedCount: number;
            winCount: number;
            medalCounts: {
                gold: number;
                silver: number;
                bronze: number;
            };
            bestStreak: number;
            /**
             * Of solved results.
             */
            average: number | null;
            distribution: {
                label: string;
                count: number;
            }[];
            /**
             * The played days among the last 30.
             */
            recentScores: {
                puzzleDay: number;
                value: number;
                solved: boolean;
                medal: "gold" | "silver" | "bronze" | null;
            }[];
            /**
             * Null on the viewer’s own card.
             */
            headToHead: {
                memberWinCount: number;
                viewerWinCount: number;
                tieCount: number;
            } | null;
        }
        export interface MembershipChanges {
            muted?: boolean;
            manualUnread?: boolean;
        }
        /**
         * A range of the text in UTF-16 code units, with its @.
         */
        export interface Mention {
            userId: string; // uuid
            start: number;
            length: number;
        }
        export interface Message {
            id: string; // uuid
            boardId: string; // uuid
            userId: string; // uuid
            sequence: number;
            puzzleDay: number;
            isHidden: boolean;
            text: string | null;
            mentions: /* A range of the text in UTF-16 code units, with its @. */ Mention[];
            reactions: Reaction[];
            createdAt: string; // date-time
            editedAt: string | null; // date-time
        }
        export interface MessagePage {
            /**
             * Newest first.
             */
            messages: Message[];
            nextCursor: string | null;
            /**
             * The read position that covers the first page.
             */
            activitySequence: number;
        }
        export interface Passkey {
            id: string; // uuid
            createdAt: string; // date-time
            lastUsedAt: string | null; // date-time
        }
        export interface PasskeyAssertion {
            id: string; // ^[\w-]{1,1364}$
            rawId: string;
            type: "public-key";
            response: {
                clientDataJSON: string;
                authenticatorData: string;
                signature: string;
            };
        }
        export interface PasskeyRegistration {
            id: string; // ^[\w-]{1,1364}$
            rawId: string;
            type: "public-key";
            response: {
                clientDataJSON: string;
                attestationObject: string;
            };
        }
        export interface PasskeyRegistrationOptions {
            challenge: string;
            rp: {
                id: string;
                name: string;
            };
            user: {
                id: string;
                name: string;
                displayName: string;
            };
            pubKeyCredParams: {
                type: "public-key";
                alg: number;
            }[];
            excludeCredentials: {
                type: "public-key";
                id: string;
            }[];
            authenticatorSelection: {
                residentKey: "required";
                requireResidentKey: boolean;
                userVerification: "required";
            };
            attestation: "none";
            timeout: number;
        }
        export interface PasskeySignInOptions {
            challenge: string;
            rpId: string;
            userVerification: "required";
            timeout: number;
        }
        export interface Placement {
            boardId: string; // uuid
            boardName: string;
            rank: number;
            medal: "gold" | "silver" | "bronze" | null;
            playerCount: number;
        }
        export interface PostedScore {
            id: string; // uuid
            userId: string; // uuid
            gameId: GameId;
            puzzleDay: number;
            value: number;
            solved: boolean;
            rawText: string;
            postedAt: string; // date-time
            isLate: boolean;
            placements: Placement[];
        }
        export type ProfileColor = "#FFD3CE" | "#FFDDB8" | "#FFEFA8" | "#DDF2B0" | "#BFEBC8" | "#B8EEE4" | "#BFE5FA" | "#C9D6FF" | "#DCCFFF" | "#F6CDF2" | "#E8DAC8" | "#D9DEE5";
        export interface RankingEntry {
            scoreId: string; // uuid
            userId: string; // uuid
            rank: number;
            medal: "gold" | "silver" | "bronze" | null;
            value: number;
            solved: boolean;
            streak: number;
            rawText: string;
            postedAt: string; // date-time
            isLate: boolean;
        }
        export interface Reaction {
            boardId: string; // uuid
            targetType: "score" | "message";
            targetId: string; // uuid
            emoji: "\u2764\uFE0F" | "\uD83D\uDE02" | "\uD83D\uDE2E" | "\uD83D\uDC4F" | "\uD83D\uDD25" | "\uD83D\uDE2D";
            id: string; // uuid
            userId: string; // uuid
            sequence: number;
        }
        export interface ReadPosition {
            channel: "scores" | "messages";
            sequence: number;
        }
        export interface ReportInput {
            boardId: string; // uuid
            userId: string; // uuid
            messageId?: string; // uuid
            reason: ReportReason;
            details?: string;
        }
        export type ReportReason = "spam" | "harassment" | "inappropriate" | "other";
        export interface Session {
            token: string;
            user: User;
        }
        export interface User {
            id: string; // uuid
            email: string;
            name: string;
            iconId: number | null;
            iconColor: ProfileColor;
            /**
             * A path on this server; needs the session token.
             */
            photoUrl: string | null;
            notificationsOn: boolean;
            createdAt: string; // date-time
        }
        export interface UserChanges {
            name?: string;
            iconId?: number;
            iconColor?: ProfileColor;
            notificationsOn?: boolean;
        }
        export interface WinCount {
            userId: string; // uuid
            rank: number;
            winCount: number;
        }
        export interface WinTables {
            puzzleDay: number;
            week: WinCount[];
            month: WinCount[];
            allTime: WinCount[];
        }
    }
}
declare namespace Paths {
    namespace BlockUser {
        namespace Parameters {
            export type UserId = string; // uuid
        }
        export interface PathParameters {
            userId: Parameters.UserId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreateBoard {
        export interface RequestBody {
            gameId: Components.Schemas.GameId;
            name: string;
        }
        namespace Responses {
            export type $201 = Components.Schemas.Board;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreatePasskeyRegistrationOptions {
        namespace Responses {
            export type $200 = Components.Schemas.PasskeyRegistrationOptions;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreatePasskeySignInOptions {
        namespace Responses {
            export type $200 = Components.Schemas.PasskeySignInOptions;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreatePeek {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface RequestBody {
            puzzleDay: number;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreateReadMarks {
        export interface RequestBody {
            scoreIds: string /* uuid */[];
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace CreateReport {
        export type RequestBody = Components.Schemas.ReportInput;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteMe {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteMessage {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace DeletePasskey {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteReaction {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace EditMessage {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface RequestBody {
            text: string;
            mentions?: /* A range of the text in UTF-16 code units, with its @. */ Components.Schemas.Mention[];
        }
        namespace Responses {
            export type $200 = Components.Schemas.Message;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetHealth {
        namespace Responses {
            export interface $200 {
                status: "ok";
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetHome {
        namespace Responses {
            export type $200 = Components.Schemas.Home;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetInvite {
        namespace Parameters {
            export type Code = string;
        }
        export interface PathParameters {
            code: Parameters.Code;
        }
        namespace Responses {
            export type $200 = Components.Schemas.InvitePreview;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetLeaderboard {
        namespace Parameters {
            export type Id = string; // uuid
            export type PuzzleDay = number;
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            puzzleDay?: Parameters.PuzzleDay;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Leaderboard;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetMe {
        namespace Responses {
            export type $200 = Components.Schemas.User;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetMemberStats {
        namespace Parameters {
            export type Id = string; // uuid
            export type UserId = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
            userId: Parameters.UserId /* uuid */;
        }
        namespace Responses {
            export type $200 = Components.Schemas.MemberStats;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetPhoto {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = string; // binary
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetWinTables {
        namespace Parameters {
            export type Id = string; // uuid
            export type PuzzleDay = number;
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            puzzleDay?: Parameters.PuzzleDay;
        }
        namespace Responses {
            export type $200 = Components.Schemas.WinTables;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace JoinBoard {
        export interface RequestBody {
            code: string;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Board;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace ListBlockedUsers {
        namespace Responses {
            export type $200 = Components.Schemas.BlockedUsers;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace ListMessages {
        namespace Parameters {
            /**
             * The nextCursor of the previous page.
             */
            export type Cursor = string; // ^\d{1,9}$
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            cursor?: /* The nextCursor of the previous page. */ Parameters.Cursor /* ^\d{1,9}$ */;
        }
        namespace Responses {
            export type $200 = Components.Schemas.MessagePage;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace ListPasskeys {
        namespace Responses {
            export interface $200 {
                passkeys: Components.Schemas.Passkey[];
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace PostScore {
        export interface RequestBody {
            id: string; // uuid
            rawText: string;
            sharedAt: string; // date-time
        }
        namespace Responses {
            export type $201 = Components.Schemas.PostedScore;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RegisterPasskey {
        export type RequestBody = Components.Schemas.PasskeyRegistration;
        namespace Responses {
            export type $201 = Components.Schemas.Passkey;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RegisterPushToken {
        export interface RequestBody {
            token: string; // ^[!-~]{1,1024}$
            platform: "ios" | "android";
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RemoveMember {
        namespace Parameters {
            export type Id = string; // uuid
            export type UserId = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
            userId: Parameters.UserId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RenameBoard {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export interface RequestBody {
            name: string;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Board;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace ReplaceInviteCode {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Board;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RequestSignInCode {
        export interface RequestBody {
            email: string;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace SetReaction {
        export interface RequestBody {
            boardId: string; // uuid
            targetType: "score" | "message";
            targetId: string; // uuid
            emoji: "\u2764\uFE0F" | "\uD83D\uDE02" | "\uD83D\uDE2E" | "\uD83D\uDC4F" | "\uD83D\uDD25" | "\uD83D\uDE2D";
        }
        namespace Responses {
            export type $200 = Components.Schemas.Reaction;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace SignInWithPasskey {
        export type RequestBody = Components.Schemas.PasskeyAssertion;
        namespace Responses {
            export type $200 = Components.Schemas.Session;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace SignOut {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UnblockUser {
        namespace Parameters {
            export type UserId = string; // uuid
        }
        export interface PathParameters {
            userId: Parameters.UserId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateMe {
        export type RequestBody = Components.Schemas.UserChanges;
        namespace Responses {
            export type $200 = Components.Schemas.User;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateMembership {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export type RequestBody = Components.Schemas.MembershipChanges;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateReadPosition {
        namespace Parameters {
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: Parameters.Id /* uuid */;
        }
        export type RequestBody = Components.Schemas.ReadPosition;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UploadPhoto {
        export type RequestBody = string; // binary
        namespace Responses {
            export type $200 = Components.Schemas.User;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace VerifySignInCode {
        export interface RequestBody {
            email: string;
            code: string;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Session;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
}

export interface OperationMethods {
  /**
   * getHealth - Answers 200 when the database answers
   */
  'getHealth'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetHealth.Responses.$200>
  /**
   * requestSignInCode - Emails a sign-in code, to known and unknown addresses alike
   */
  'requestSignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RequestSignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RequestSignInCode.Responses.$204>
  /**
   * verifySignInCode - Exchanges a sign-in code for a session
   */
  'verifySignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.VerifySignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  /**
   * signOut - Ends the session, with its push token and sockets
   */
  'signOut'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SignOut.Responses.$204>
  /**
   * createPasskeyRegistrationOptions - Starts adding a passkey
   */
  'createPasskeyRegistrationOptions'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreatePasskeyRegistrationOptions.Responses.$200>
  /**
   * registerPasskey - Verifies and stores a new passkey
   */
  'registerPasskey'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RegisterPasskey.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RegisterPasskey.Responses.$201>
  /**
   * createPasskeySignInOptions - Starts a sign-in with a passkey
   */
  'createPasskeySignInOptions'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreatePasskeySignInOptions.Responses.$200>
  /**
   * signInWithPasskey - Exchanges a signed challenge for a session
   */
  'signInWithPasskey'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.SignInWithPasskey.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SignInWithPasskey.Responses.$200>
  /**
   * listPasskeys - Lists the user’s passkeys, oldest first
   */
  'listPasskeys'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListPasskeys.Responses.$200>
  /**
   * deletePasskey - Removes a passkey
   */
  'deletePasskey'(
    parameters?: Parameters<Paths.DeletePasskey.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeletePasskey.Responses.$204>
  /**
   * getMe - Returns the signed-in user
   */
  'getMe'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMe.Responses.$200>
  /**
   * updateMe - Changes the name, the icon or the notifications switch
   */
  'updateMe'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UpdateMe.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateMe.Responses.$200>
  /**
   * deleteMe - Deletes the account and everything that it posted
   */
  'deleteMe'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteMe.Responses.$204>
  /**
   * uploadPhoto - Replaces the user’s icon or photo with the uploaded image
   */
  'uploadPhoto'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UploadPhoto.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UploadPhoto.Responses.$200>
  /**
   * getPhoto - Returns the photo of the user or of a co-member
   */
  'getPhoto'(
    parameters?: Parameters<Paths.GetPhoto.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetPhoto.Responses.$200>
  /**
   * registerPushToken - Gives an APNs or FCM device token to this session
   */
  'registerPushToken'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RegisterPushToken.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RegisterPushToken.Responses.$204>
  /**
   * getHome - Lists the caller’s boards and today’s puzzle of each game
   */
  'getHome'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetHome.Responses.$200>
  /**
   * createBoard - Creates a board, with the creator’s score of today
   */
  'createBoard'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateBoard.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateBoard.Responses.$201>
  /**
   * joinBoard - Joins the board of an invite code, with today’s score
   */
  'joinBoard'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.JoinBoard.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.JoinBoard.Responses.$200>
  /**
   * getLeaderboard - Returns a board with the standings of one puzzle day
   */
  'getLeaderboard'(
    parameters?: Parameters<Paths.GetLeaderboard.QueryParameters & Paths.GetLeaderboard.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetLeaderboard.Responses.$200>
  /**
   * renameBoard - Renames a board; creator only
   */
  'renameBoard'(
    parameters?: Parameters<Paths.RenameBoard.PathParameters> | null,
    data?: Paths.RenameBoard.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RenameBoard.Responses.$200>
  /**
   * replaceInviteCode - Replaces the invite code; creator only
   */
  'replaceInviteCode'(
    parameters?: Parameters<Paths.ReplaceInviteCode.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ReplaceInviteCode.Responses.$200>
  /**
   * getInvite - Previews the board of an invite code; a session is optional
   */
  'getInvite'(
    parameters?: Parameters<Paths.GetInvite.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetInvite.Responses.$200>
  /**
   * updateMembership - Mutes a board or marks it unread, for the caller only
   */
  'updateMembership'(
    parameters?: Parameters<Paths.UpdateMembership.PathParameters> | null,
    data?: Paths.UpdateMembership.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateMembership.Responses.$204>
  /**
   * removeMember - Leaves a board, or removes a member as its creator
   */
  'removeMember'(
    parameters?: Parameters<Paths.RemoveMember.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RemoveMember.Responses.$204>
  /**
   * createReadMarks - Marks scores as read on all of the caller’s boards
   */
  'createReadMarks'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateReadMarks.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateReadMarks.Responses.$204>
  /**
   * updateReadPosition - Marks a channel as read up to a sequence number
   */
  'updateReadPosition'(
    parameters?: Parameters<Paths.UpdateReadPosition.PathParameters> | null,
    data?: Paths.UpdateReadPosition.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateReadPosition.Responses.$204>
  /**
   * postScore - Posts one shared result to every board of its game
   */
  'postScore'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.PostScore.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PostScore.Responses.$201>
  /**
   * getWinTables - Ranks the members by wins in a week, a month and all time
   */
  'getWinTables'(
    parameters?: Parameters<Paths.GetWinTables.QueryParameters & Paths.GetWinTables.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetWinTables.Responses.$200>
  /**
   * getMemberStats - Returns a member’s statistics on one board
   */
  'getMemberStats'(
    parameters?: Parameters<Paths.GetMemberStats.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMemberStats.Responses.$200>
  /**
   * listMessages - Returns a page of the chat, with hidden messages redacted
   */
  'listMessages'(
    parameters?: Parameters<Paths.ListMessages.QueryParameters & Paths.ListMessages.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListMessages.Responses.$200>
  /**
   * editMessage - Edits an own message and moves it to the current puzzle day
   */
  'editMessage'(
    parameters?: Parameters<Paths.EditMessage.PathParameters> | null,
    data?: Paths.EditMessage.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EditMessage.Responses.$200>
  /**
   * deleteMessage - Deletes an own message with its reactions
   */
  'deleteMessage'(
    parameters?: Parameters<Paths.DeleteMessage.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteMessage.Responses.$204>
  /**
   * createPeek - Reveals the hidden messages of one board and puzzle day
   */
  'createPeek'(
    parameters?: Parameters<Paths.CreatePeek.PathParameters> | null,
    data?: Paths.CreatePeek.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreatePeek.Responses.$204>
  /**
   * setReaction - Sets the caller’s one reaction to a score or a message
   */
  'setReaction'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.SetReaction.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SetReaction.Responses.$200>
  /**
   * deleteReaction - Removes an own reaction
   */
  'deleteReaction'(
    parameters?: Parameters<Paths.DeleteReaction.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteReaction.Responses.$204>
  /**
   * listBlockedUsers - Lists the users whom the caller has blocked
   */
  'listBlockedUsers'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListBlockedUsers.Responses.$200>
  /**
   * blockUser - Hides a co-member’s messages, reactions and pushes
   */
  'blockUser'(
    parameters?: Parameters<Paths.BlockUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.BlockUser.Responses.$204>
  /**
   * unblockUser - Removes a block, if there is one
   */
  'unblockUser'(
    parameters?: Parameters<Paths.UnblockUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UnblockUser.Responses.$204>
  /**
   * createReport - Reports a member or a message to the operator
   */
  'createReport'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateReport.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateReport.Responses.$204>
}

export interface PathsDictionary {
  ['/health']: {
    /**
     * getHealth - Answers 200 when the database answers
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetHealth.Responses.$200>
  }
  ['/auth/code']: {
    /**
     * requestSignInCode - Emails a sign-in code, to known and unknown addresses alike
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RequestSignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RequestSignInCode.Responses.$204>
  }
  ['/auth/verify']: {
    /**
     * verifySignInCode - Exchanges a sign-in code for a session
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.VerifySignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  }
  ['/auth/session']: {
    /**
     * signOut - Ends the session, with its push token and sockets
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SignOut.Responses.$204>
  }
  ['/auth/passkey/registration-options']: {
    /**
     * createPasskeyRegistrationOptions - Starts adding a passkey
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreatePasskeyRegistrationOptions.Responses.$200>
  }
  ['/auth/passkey/register']: {
    /**
     * registerPasskey - Verifies and stores a new passkey
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RegisterPasskey.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RegisterPasskey.Responses.$201>
  }
  ['/auth/passkey/sign-in-options']: {
    /**
     * createPasskeySignInOptions - Starts a sign-in with a passkey
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreatePasskeySignInOptions.Responses.$200>
  }
  ['/auth/passkey/sign-in']: {
    /**
     * signInWithPasskey - Exchanges a signed challenge for a session
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.SignInWithPasskey.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SignInWithPasskey.Responses.$200>
  }
  ['/me/passkeys']: {
    /**
     * listPasskeys - Lists the user’s passkeys, oldest first
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListPasskeys.Responses.$200>
  }
  ['/me/passkeys/{id}']: {
    /**
     * deletePasskey - Removes a passkey
     */
    'delete'(
      parameters?: Parameters<Paths.DeletePasskey.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeletePasskey.Responses.$204>
  }
  ['/me']: {
    /**
     * getMe - Returns the signed-in user
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMe.Responses.$200>
    /**
     * updateMe - Changes the name, the icon or the notifications switch
     */
    'patch'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UpdateMe.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateMe.Responses.$200>
    /**
     * deleteMe - Deletes the account and everything that it posted
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteMe.Responses.$204>
  }
  ['/me/photo']: {
    /**
     * uploadPhoto - Replaces the user’s icon or photo with the uploaded image
     */
    'put'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UploadPhoto.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UploadPhoto.Responses.$200>
  }
  ['/users/{id}/photo']: {
    /**
     * getPhoto - Returns the photo of the user or of a co-member
     */
    'get'(
      parameters?: Parameters<Paths.GetPhoto.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetPhoto.Responses.$200>
  }
  ['/me/push-token']: {
    /**
     * registerPushToken - Gives an APNs or FCM device token to this session
     */
    'put'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RegisterPushToken.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RegisterPushToken.Responses.$204>
  }
  ['/boards']: {
    /**
     * getHome - Lists the caller’s boards and today’s puzzle of each game
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetHome.Responses.$200>
    /**
     * createBoard - Creates a board, with the creator’s score of today
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateBoard.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateBoard.Responses.$201>
  }
  ['/boards/join']: {
    /**
     * joinBoard - Joins the board of an invite code, with today’s score
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.JoinBoard.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.JoinBoard.Responses.$200>
  }
  ['/boards/{id}']: {
    /**
     * renameBoard - Renames a board; creator only
     */
    'patch'(
      parameters?: Parameters<Paths.RenameBoard.PathParameters> | null,
      data?: Paths.RenameBoard.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RenameBoard.Responses.$200>
    /**
     * getLeaderboard - Returns a board with the standings of one puzzle day
     */
    'get'(
      parameters?: Parameters<Paths.GetLeaderboard.QueryParameters & Paths.GetLeaderboard.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetLeaderboard.Responses.$200>
  }
  ['/boards/{id}/code']: {
    /**
     * replaceInviteCode - Replaces the invite code; creator only
     */
    'post'(
      parameters?: Parameters<Paths.ReplaceInviteCode.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ReplaceInviteCode.Responses.$200>
  }
  ['/invites/{code}']: {
    /**
     * getInvite - Previews the board of an invite code; a session is optional
     */
    'get'(
      parameters?: Parameters<Paths.GetInvite.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetInvite.Responses.$200>
  }
  ['/boards/{id}/membership']: {
    /**
     * updateMembership - Mutes a board or marks it unread, for the caller only
     */
    'patch'(
      parameters?: Parameters<Paths.UpdateMembership.PathParameters> | null,
      data?: Paths.UpdateMembership.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateMembership.Responses.$204>
  }
  ['/boards/{id}/members/{userId}']: {
    /**
     * removeMember - Leaves a board, or removes a member as its creator
     */
    'delete'(
      parameters?: Parameters<Paths.RemoveMember.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RemoveMember.Responses.$204>
  }
  ['/readmarks']: {
    /**
     * createReadMarks - Marks scores as read on all of the caller’s boards
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateReadMarks.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateReadMarks.Responses.$204>
  }
  ['/boards/{id}/read-position']: {
    /**
     * updateReadPosition - Marks a channel as read up to a sequence number
     */
    'put'(
      parameters?: Parameters<Paths.UpdateReadPosition.PathParameters> | null,
      data?: Paths.UpdateReadPosition.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateReadPosition.Responses.$204>
  }
  ['/scores']: {
    /**
     * postScore - Posts one shared result to every board of its game
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.PostScore.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PostScore.Responses.$201>
  }
  ['/boards/{id}/wins']: {
    /**
     * getWinTables - Ranks the members by wins in a week, a month and all time
     */
    'get'(
      parameters?: Parameters<Paths.GetWinTables.QueryParameters & Paths.GetWinTables.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetWinTables.Responses.$200>
  }
  ['/boards/{id}/members/{userId}/stats']: {
    /**
     * getMemberStats - Returns a member’s statistics on one board
     */
    'get'(
      parameters?: Parameters<Paths.GetMemberStats.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMemberStats.Responses.$200>
  }
  ['/boards/{id}/messages']: {
    /**
     * listMessages - Returns a page of the chat, with hidden messages redacted
     */
    'get'(
      parameters?: Parameters<Paths.ListMessages.QueryParameters & Paths.ListMessages.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListMessages.Responses.$200>
  }
  ['/messages/{id}']: {
    /**
     * editMessage - Edits an own message and moves it to the current puzzle day
     */
    'patch'(
      parameters?: Parameters<Paths.EditMessage.PathParameters> | null,
      data?: Paths.EditMessage.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EditMessage.Responses.$200>
    /**
     * deleteMessage - Deletes an own message with its reactions
     */
    'delete'(
      parameters?: Parameters<Paths.DeleteMessage.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteMessage.Responses.$204>
  }
  ['/boards/{id}/peeks']: {
    /**
     * createPeek - Reveals the hidden messages of one board and puzzle day
     */
    'post'(
      parameters?: Parameters<Paths.CreatePeek.PathParameters> | null,
      data?: Paths.CreatePeek.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreatePeek.Responses.$204>
  }
  ['/reactions']: {
    /**
     * setReaction - Sets the caller’s one reaction to a score or a message
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.SetReaction.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SetReaction.Responses.$200>
  }
  ['/reactions/{id}']: {
    /**
     * deleteReaction - Removes an own reaction
     */
    'delete'(
      parameters?: Parameters<Paths.DeleteReaction.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteReaction.Responses.$204>
  }
  ['/me/blocks']: {
    /**
     * listBlockedUsers - Lists the users whom the caller has blocked
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListBlockedUsers.Responses.$200>
  }
  ['/me/blocks/{userId}']: {
    /**
     * blockUser - Hides a co-member’s messages, reactions and pushes
     */
    'put'(
      parameters?: Parameters<Paths.BlockUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.BlockUser.Responses.$204>
    /**
     * unblockUser - Removes a block, if there is one
     */
    'delete'(
      parameters?: Parameters<Paths.UnblockUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UnblockUser.Responses.$204>
  }
  ['/reports']: {
    /**
     * createReport - Reports a member or a message to the operator
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateReport.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateReport.Responses.$204>
  }
}

export type Client = OpenAPIClient<OperationMethods, PathsDictionary>

export type BlockedUsers = Components.Schemas.BlockedUsers;
export type Board = Components.Schemas.Board;
export type BoardSummary = Components.Schemas.BoardSummary;
export type ErrorBody = Components.Schemas.ErrorBody;
export type GameId = Components.Schemas.GameId;
export type GameStatus = Components.Schemas.GameStatus;
export type Home = Components.Schemas.Home;
export type InvitePreview = Components.Schemas.InvitePreview;
export type Leaderboard = Components.Schemas.Leaderboard;
export type Member = Components.Schemas.Member;
export type MemberStats = Components.Schemas.MemberStats;
export type MembershipChanges = Components.Schemas.MembershipChanges;
export type Mention = Components.Schemas.Mention;
export type Message = Components.Schemas.Message;
export type MessagePage = Components.Schemas.MessagePage;
export type Passkey = Components.Schemas.Passkey;
export type PasskeyAssertion = Components.Schemas.PasskeyAssertion;
export type PasskeyRegistration = Components.Schemas.PasskeyRegistration;
export type PasskeyRegistrationOptions = Components.Schemas.PasskeyRegistrationOptions;
export type PasskeySignInOptions = Components.Schemas.PasskeySignInOptions;
export type Placement = Components.Schemas.Placement;
export type PostedScore = Components.Schemas.PostedScore;
export type ProfileColor = Components.Schemas.ProfileColor;
export type RankingEntry = Components.Schemas.RankingEntry;
export type Reaction = Components.Schemas.Reaction;
export type ReadPosition = Components.Schemas.ReadPosition;
export type ReportInput = Components.Schemas.ReportInput;
export type ReportReason = Components.Schemas.ReportReason;
export type Session = Components.Schemas.Session;
export type User = Components.Schemas.User;
export type UserChanges = Components.Schemas.UserChanges;
export type WinCount = Components.Schemas.WinCount;
export type WinTables = Components.Schemas.WinTables;
