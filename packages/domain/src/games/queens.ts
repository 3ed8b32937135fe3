import { createPattern } from '../parser/patterns';
import { defineLinkedInGame } from './linkedInGame';

export const queens = defineLinkedInGame({
    id: 'queens',
    name: 'Queens',
    color: '#B0348A',
    glyph: 'crown',
    dayZeroDate: '2024-04-30',
    emoji: '👑',
    otherModes: [
        {
            name: 'Queens Ultimate',
            pattern: createPattern(String.raw`Queens\sUltimate`),
        },
    ],
});
