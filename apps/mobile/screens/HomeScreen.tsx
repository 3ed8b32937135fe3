import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useHomeQuery } from '@/api/calls/homeHooks';
import {
    useLeaveBoard,
    useUpdateMembership,
} from '@/api/calls/membershipHooks';
import { BoardActionSheets } from '@/components/home/BoardActionSheets';
import { BoardList } from '@/components/home/BoardList';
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
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useRollover } from '@/hooks/useRollover';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { useValueBetweenTouches } from '@/hooks/useValueBetweenTouches';
import { getNextRollover, getUnplayedGames } from '@/lib/unplayedGames';
import { usePendingScores } from '@/stores/pendingPostsStore';

export function HomeScreen(): ReactNode {
    const navigation = useNavigation();
    const user = useUser();
    const homeQuery = useHomeQuery();
    const { value: home, touchTrackingProps } = useValueBetweenTouches(
        homeQuery.data
    );
    const now = useRollover(homeQuery.data && getNextRollover(homeQuery.data));
    const refreshProps = useRefreshControl(homeQuery.refetch);
    const pendingScores = usePendingScores();
    const playGame = usePlayGame();
    const updateMembership = useUpdateMembership();
    const leaveBoard = useLeaveBoard(user.id);
    const passkeyOffer = usePasskeyOffer();
    const menuSheet = useSheet<string>();

    const isEmpty = home?.boards.length === 0;
    const menuBoard = home?.boards.find(
        (board) => board.id === menuSheet.subject
    );
    const queuedScores = pendingScores.filter(
        (score) => score.state !== 'failed'
    );
    const openNewBoard = (): void => navigation.navigate('NewBoard');
    const openJoin = (): void => navigation.navigate('Join');

    return (
        <Screen
            hasHeader={false}
            hasOfflineBanner={home !== undefined}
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
            {home && passkeyOffer && <PasskeyOfferCard {...passkeyOffer} />}
            {menuBoard && (
                <BoardActionSheets
                    menuSheet={menuSheet}
                    board={menuBoard}
                    onChange={(changes) =>
                        updateMembership.mutate({
                            boardId: menuBoard.id,
                            ...changes,
                        })
                    }
                    onLeave={() => leaveBoard.mutate(menuBoard.id)}
                />
            )}
        </Screen>
    );
}
