import { createHash } from 'node:crypto';

export interface Random {
    /** Both bounds are included. */
    getInteger(minimum: number, maximum: number): number;
    pick<Item>(items: readonly Item[]): Item;
    shuffle<Item>(items: readonly Item[]): Item[];
    createUuid(): string;
}

/** The same `seed` always gives the same values. */
export function createRandom(seed: string): Random {
    let state = Buffer.from(seed);

    function getBytes(): Buffer {
        state = createHash('sha256').update(state).digest();
        return state;
    }

    function getInteger(minimum: number, maximum: number): number {
        return minimum + (getBytes().readUInt32BE() % (maximum - minimum + 1));
    }

    return {
        getInteger,
        pick(items) {
            const item = items[getInteger(0, items.length - 1)];
            if (item === undefined) {
                throw new RangeError('items is empty');
            }
            return item;
        },
        shuffle: (items) =>
            items
                .map((item) => ({ item, sortKey: getBytes().readUInt32BE() }))
                .sort((first, second) => first.sortKey - second.sortKey)
                .map(({ item }) => item),
        createUuid: () =>
            getBytes()
                .toString('hex')
                .replace(
                    /(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
                    '$1-$2-4$3-8$4-$5'
                ),
    };
}
