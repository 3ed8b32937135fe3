import { defineLinkedInGame } from './linkedInGame';

export const tango = defineLinkedInGame({
    id: 'tango',
    name: 'Tango',
    color: '#4338CA',
    glyph: 'circle-half-full',
    dayZeroDate: '2024-10-07',
    emoji: '🌗',
});
