import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useHomeQuery } from '@/api/calls/homeHooks';
import {
    useRemoveMember,
    useUpdateMembership,
} from '@/api/calls/membershipHooks';
import { LeaveBoardSheet } from '@/components/boards/LeaveBoardSheet';
import { BoardList } from '@/components/home/BoardList';
import { BoardMenuSheet } from '@/components/home/BoardMenuSheet';
import { EmptyHome } from '@/components/home/EmptyHome';
import { HomeHeader } from '@/components/home/HomeHeader';
import { UnplayedGames } from '@/components/home/UnplayedGames';
import { PasteButton } from '@/components/paste/PasteButton';
import { PendingScores } from '@/components/paste/PendingScores';
import { PasskeyOfferCard } from '@/components/settings/PasskeyOfferCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePasskeyOffer } from '@/hooks/usePasskeyOffer';
import { usePlayGame } from '@/hooks/usePlayGame';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRollover } from '@/hooks/useRollover';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { useValueBetweenTouches } from '@/hooks/useValueBetweenTouches';
import { getNextRollover, getUnplayedGames } from '@/lib/unplayedGames';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';

export function HomeScreen(): ReactNode {
    const navigation = useNavigation();
    const user = useUser();
    const homeQuery = useHomeQuery();
    const { value: home, touchTrackingProps } = useValueBetweenTouches(
        homeQuery.data
    );
    const now = useRollover(homeQuery.data && getNextRollover(homeQuery.data));
    const refreshProps = usePullToRefresh(homeQuery.refetch);
    const pendingPosts = usePendingPostsStore((state) => state.posts);
    const playGame = usePlayGame();
    const updateMembership = useUpdateMembership();
    const removeMember = useRemoveMember();
    const passkeyOffer = usePasskeyOffer();
    const menuSheet = useSheet<string>();
    const leaveSheet = useSheet();

    const isEmpty = home?.boards.length === 0;
    const menuBoard = home?.boards.find(
        (board) => board.id === menuSheet.subject
    );
    const queuedScores = pendingPosts
        .filter((post) => post.kind === 'score')
        .filter((post) => post.state !== 'failed');
    const openNewBoard = (): void => navigation.navigate('NewBoard');
    const openJoin = (): void => navigation.navigate('Join');

    return (
        <Screen
            hasHeader={false}
            hasOfflineBanner
            refreshControl={<RefreshControl {...refreshProps} />}
            {...touchTrackingProps}
            footer={
                <PasteButton
                    label="Paste a score"
                    variant={isEmpty ? 'tinted' : 'primary'}
                    onPaste={(text) => navigation.navigate('Paste', { text })}
                />
            }
        >
            <HomeHeader
                user={user}
                now={now}
                onOpenSettings={() =>
                    navigation.dispatch(DrawerActions.openDrawer())
                }
                onJoin={openJoin}
                onCreate={openNewBoard}
            />
            <PendingScores />
            {!home && (
                <QueryFallback
                    query={homeQuery}
                    skeleton={<SkeletonRows rowCount={5} leadingSize={48} />}
                />
            )}
            {isEmpty && <EmptyHome onCreate={openNewBoard} onJoin={openJoin} />}
            {home && passkeyOffer && <PasskeyOfferCard {...passkeyOffer} />}
            {home && !isEmpty && (
                <>
                    <UnplayedGames
                        games={getUnplayedGames(home, queuedScores, now)}
                        onPlay={playGame}
                    />
                    <BoardList
                        boards={home.boards}
                        now={now}
                        onPress={(boardId) =>
                            navigation.navigate('Leaderboard', { boardId })
                        }
                        onLongPress={menuSheet.open}
                    />
                </>
            )}
            {menuBoard && (
                <>
                    <BoardMenuSheet
                        sheet={menuSheet}
                        board={menuBoard}
                        onChange={(changes) =>
                            updateMembership.mutate({
                                boardId: menuBoard.id,
                                ...changes,
                            })
                        }
                        onLeave={leaveSheet.open}
                    />
                    <LeaveBoardSheet
                        sheet={leaveSheet}
                        boardName={menuBoard.name}
                        onConfirm={() =>
                            removeMember.mutate({
                                boardId: menuBoard.id,
                                userId: user.id,
                            })
                        }
                    />
                </>
            )}
        </Screen>
    );
}
