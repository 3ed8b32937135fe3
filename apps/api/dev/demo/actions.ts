import type { Mention } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import type { DemoAction, DemoGame } from '@/dev/demo/games';
import type { Random } from '@/dev/demo/random';
import { DEMO_USERS, type DemoName } from '@/dev/demo/users';
import { editMessage, sendMessage } from '@/features/messages/service';
import { setReaction } from '@/features/reactions/service';
import { postScore } from '@/features/scores/service';

const SMALL_TALK = [
    'That one took my whole coffee',
    'Pure luck, but I’ll take it',
    'I had it and talked myself out of it',
    'Did this one on the bus and missed my stop',
    'Tough one today',
    'Who is keeping count? Oh right',
    'Back on form',
    'We don’t talk about this one',
];

export type DemoCallers = Record<DemoName, Caller>;

/** What the actions of one game and puzzle day share. */
export interface DemoDay {
    game: DemoGame;
    boardId: string;
    puzzleDay: number;
    callers: DemoCallers;
    random: Random;
    scoreIds: Map<DemoName, string>;
    messageIds: Map<DemoName, string>;
}

/** Most members play, and now and then one reacts or writes. */
export function generateActions({ game, random }: DemoDay): DemoAction[] {
    const members = new Set(game.boards.flatMap((board) => board.members));
    const players = random
        .shuffle([...members])
        .filter(() => random.getInteger(1, 6) > 1);
    const actions: DemoAction[] = players.map((user) => ({
        user,
        score: game.drawValue(random),
    }));
    const [user, otherUser] = players.filter((player) =>
        game.boards[0].members.includes(player)
    );
    if (user && otherUser && random.getInteger(1, 3) === 1) {
        actions.push(
            { user, text: random.pick(SMALL_TALK) },
            { user: otherUser, emoji: '👏', scoreOf: user }
        );
    }
    return actions;
}

function findMentions(text: string, callers: DemoCallers): Mention[] {
    return DEMO_USERS.map(({ name }) => ({
        userId: callers[name].userId,
        start: text.indexOf(`@${name}`),
        length: name.length + 1,
    })).filter((mention) => mention.start >= 0);
}

export async function runAction(
    context: ServiceContext,
    day: DemoDay,
    action: DemoAction
): Promise<void> {
    const { boardId, random } = day;
    const caller = day.callers[action.user];
    const id = random.createUuid();

    if ('score' in action) {
        await postScore(context, caller, {
            id,
            rawText: day.game.writeShareText(
                day.puzzleDay,
                action.score,
                random
            ),
            sharedAt: context.clock.getNow().toISOString(),
        });
        day.scoreIds.set(action.user, id);
        return;
    }

    if ('text' in action) {
        const { text } = action;
        const content = { id, text, mentions: findMentions(text, day.callers) };
        await sendMessage(context, caller, { ...content, boardId });
        if (action.isEdited) {
            await editMessage(context, caller, content);
        }
        day.messageIds.set(action.user, id);
        return;
    }

    const targetId =
        'scoreOf' in action
            ? day.scoreIds.get(action.scoreOf)
            : day.messageIds.get(action.messageOf);
    if (targetId) {
        await setReaction(context, caller, {
            boardId,
            targetType: 'scoreOf' in action ? 'score' : 'message',
            targetId,
            emoji: action.emoji,
        });
    }
}
