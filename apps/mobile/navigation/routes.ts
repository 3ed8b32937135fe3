import type { GameId } from '@daymedal/domain';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { closeOpenSheet } from '@/stores/openSheetsStore';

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
    Licenses: undefined;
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

function resetAboveHome(routes: RouteEntry[]): void {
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

/**
 * Replaces everything above Home with `routes`, closing any modal or sheet. On
 * iOS a screen pushed over a modal is presented inside it, and a sheet is a
 * native window that would cover the new screen.
 */
export function openAboveHome(...routes: RouteEntry[]): void {
    closeOpenSheet(() => resetAboveHome(routes));
}
