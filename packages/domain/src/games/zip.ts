import { defineLinkedInGame } from './linkedInGame';

export const zip = defineLinkedInGame({
    id: 'zip',
    name: 'Zip',
    color: '#B45309',
    glyph: 'vector-polyline',
    dayZeroDate: '2025-03-17',
    emoji: '🏁',
});
