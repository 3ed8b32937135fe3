import { type Game, GAMES } from '../games';

interface Header {
    game: Game;
    /** Set when the header belongs to a refused mode of `game`. */
    modeName?: string;
    header: RegExpMatchArray;
    startIndex: number;
    endIndex: number;
}

type HeaderWithBody = Header & { body: string };

const HEADER_PATTERNS = GAMES.flatMap((game) => [
    { game, pattern: game.headerPattern, modeName: undefined },
    ...game.otherModes.map(({ pattern, name }) => ({
        game,
        pattern,
        modeName: name,
    })),
]);

/** Of overlapping headers the first wins: "Bonus Strands #3" is not "Strands #3". */
function findHeaders(text: string): Header[] {
    const candidates = HEADER_PATTERNS.flatMap(({ game, pattern, modeName }) =>
        Array.from(text.matchAll(pattern), (header) => ({
            game,
            modeName,
            header,
            startIndex: header.index,
            endIndex: header.index + header[0].length,
        }))
    ).sort((left, right) => left.startIndex - right.startIndex);

    const headers: Header[] = [];
    let previousEndIndex = 0;
    for (const candidate of candidates) {
        if (candidate.startIndex >= previousEndIndex) {
            headers.push(candidate);
            previousEndIndex = candidate.endIndex;
        }
    }
    return headers;
}

/** Cuts normalized `text` at every header, because games share their emoji. */
export function splitAtHeaders(text: string): HeaderWithBody[] {
    const headers = findHeaders(text);
    return headers.map((header, index) => ({
        ...header,
        body: text.slice(header.endIndex, headers[index + 1]?.startIndex),
    }));
}
