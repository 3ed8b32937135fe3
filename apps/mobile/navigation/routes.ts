import type { GameId } from '@daymedal/domain';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
    SignIn: undefined;
    VerifyCode: { email: string };
    SetupName: undefined;
    SetupIcon: undefined;

    Home: undefined;
    NewBoard: { gameId: GameId } | undefined;
    Invite: { boardId: string };
    Join: { code: string } | undefined;
    Paste: { text: string; isShared?: boolean } | { playedGameId: GameId };
    Leaderboard: { boardId: string; puzzleDay?: number };
    BoardSettings: { boardId: string };
    WinTables: { boardId: string; puzzleDay?: number };
    MemberStats: { boardId: string; userId: string };
    Chat: { boardId: string };
    Report: { boardId: string; userId: string; messageId?: string };

    EditName: undefined;
    EditIcon: undefined;
    Passkeys: undefined;
    BlockedMembers: undefined;
    Privacy: undefined;
    DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
    NativeStackScreenProps<RouteParams, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RouteParams {}
    }
}

export const navigationRef = createNavigationContainerRef<RouteParams>();

type RouteEntry = {
    [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

/**
 * Replaces everything above Home with `routes`, closing any modal: a screen
 * pushed over a modal would be presented inside it on iOS.
 */
export function openAboveHome(...routes: RouteEntry[]): void {
    // Keeping the keys of Home and of its drawer's screen keeps both mounted.
    const home = navigationRef.getRootState()?.routes[0];
    const state = {
        routes: [{ key: home?.state?.routes[0]?.key, name: 'HomeContent' }],
    };
    navigationRef.resetRoot({
        index: routes.length,
        routes: [{ key: home?.key, name: 'Home', state }, ...routes],
    });
}
