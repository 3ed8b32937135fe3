interface ReferenceScore {
    userId: string;
    puzzleDay: number;
    value: number;
    solved: boolean;
}

const MEDALS = ['gold', 'silver', 'bronze'];

/** The standings rules, computed naively and without the server's code. */
export function createReferenceBoard(scoreKind: string) {
    const postedScores: ReferenceScore[] = [];
    let boardScores: ReferenceScore[] = [];
    const memberIds = new Set<string>();

    function isBetter(score: ReferenceScore, other: ReferenceScore) {
        if (!score.solved || !other.solved) {
            return score.solved;
        }
        return scoreKind === 'lowerBetter'
            ? score.value < other.value
            : score.value > other.value;
    }

    function findScore(userId: string, puzzleDay: number) {
        return boardScores.find(
            (score) => score.userId === userId && score.puzzleDay === puzzleDay
        );
    }

    function getRank(score: ReferenceScore) {
        return (
            1 +
            boardScores.filter(
                (other) =>
                    other.puzzleDay === score.puzzleDay &&
                    isBetter(other, score)
            ).length
        );
    }

    function getMedal(score?: ReferenceScore) {
        return (score?.solved && MEDALS[getRank(score) - 1]) || null;
    }

    function getStreak(userId: string, puzzleDay: number): number {
        return getMedal(findScore(userId, puzzleDay)) === 'gold'
            ? 1 + getStreak(userId, puzzleDay - 1)
            : 0;
    }

    function listScores(userId: string) {
        return boardScores
            .filter((score) => score.userId === userId)
            .sort((a, b) => a.puzzleDay - b.puzzleDay);
    }

    function countMedals(scores: ReferenceScore[], medal: string) {
        return scores.filter((score) => getMedal(score) === medal).length;
    }

    return {
        memberIds,
        getStreak,
        join(userId: string, currentDay: number) {
            memberIds.add(userId);
            boardScores.push(
                ...postedScores.filter(
                    (score) =>
                        score.userId === userId && score.puzzleDay >= currentDay
                )
            );
        },
        leave(userId: string) {
            memberIds.delete(userId);
            boardScores = boardScores.filter(
                (score) => score.userId !== userId
            );
        },
        /** Returns false for a duplicate. */
        post(score: ReferenceScore) {
            const isNew = !postedScores.some(
                (other) =>
                    other.userId === score.userId &&
                    other.puzzleDay === score.puzzleDay
            );
            if (isNew) {
                postedScores.push(score);
                if (memberIds.has(score.userId)) {
                    boardScores.push(score);
                }
            }
            return isNew;
        },
        getRanking: (puzzleDay: number) =>
            boardScores
                .filter((score) => score.puzzleDay === puzzleDay)
                .map((score) => ({
                    userId: score.userId,
                    rank: getRank(score),
                    medal: getMedal(score),
                    streak: getStreak(score.userId, puzzleDay),
                })),
        getWinTable(isInPeriod: (puzzleDay: number) => boolean) {
            const rows = [...memberIds].map((userId) => ({
                userId,
                winCount: countMedals(
                    listScores(userId).filter((score) =>
                        isInPeriod(score.puzzleDay)
                    ),
                    'gold'
                ),
            }));
            return rows.map((row) => ({
                ...row,
                rank:
                    1 +
                    rows.filter((other) => other.winCount > row.winCount)
                        .length,
            }));
        },
        getStats(userId: string, viewerId: string) {
            const scores = listScores(userId);
            const values = scores
                .filter((score) => score.solved)
                .map((score) => score.value);
            const headToHead = {
                memberWinCount: 0,
                viewerWinCount: 0,
                tieCount: 0,
            };
            for (const score of scores) {
                const viewerScore = findScore(viewerId, score.puzzleDay);
                if (viewerScore && isBetter(score, viewerScore)) {
                    headToHead.memberWinCount += 1;
                } else if (viewerScore && isBetter(viewerScore, score)) {
                    headToHead.viewerWinCount += 1;
                } else if (viewerScore) {
                    headToHead.tieCount += 1;
                }
            }
            return {
                playedCount: scores.length,
                winCount: countMedals(scores, 'gold'),
                medalCounts: Object.fromEntries(
                    MEDALS.map((medal) => [medal, countMedals(scores, medal)])
                ),
                bestStreak: Math.max(
                    0,
                    ...scores.map((score) => getStreak(userId, score.puzzleDay))
                ),
                average:
                    values.length === 0
                        ? null
                        : values.reduce((sum, value) => sum + value) /
                          values.length,
                scores: scores.map((score) => ({
                    puzzleDay: score.puzzleDay,
                    value: score.value,
                    solved: score.solved,
                    medal: getMedal(score),
                })),
                headToHead: userId === viewerId ? null : headToHead,
            };
        },
    };
}
