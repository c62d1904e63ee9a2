// Finds the few items that a search matches without reading all the others.

// A part that is found in more words than this narrows nothing down.
const WORDS_PER_PART = 200;

const sizeOf = (lists) => lists.reduce((sum, list) => sum + list.length, 0);

/** Gives `findIds(parts, limit)`, for the rows whose `searchText` holds every part of a word. */
export function indexWords(rows) {
    const rowsByWord = new Map();
    for (const row of rows) {
        for (const word of new Set(row.searchText.split(' '))) {
            if (rowsByWord.has(word)) rowsByWord.get(word).push(row);
            else rowsByWord.set(word, [row]);
        }
    }
    const vocabulary = ` ${[...rowsByWord.keys()].join(' ')} `;

    /** Lists of rows that together hold every row with `part`. */
    function listsFor(part) {
        const lists = [];
        for (let at = vocabulary.indexOf(part); at >= 0; at = vocabulary.indexOf(part, at)) {
            if (lists.length === WORDS_PER_PART) return [rows];
            const start = vocabulary.lastIndexOf(' ', at) + 1;
            at = vocabulary.indexOf(' ', at);
            lists.push(rowsByWord.get(vocabulary.slice(start, at)));
        }
        return lists;
    }

    return function findIds(parts, limit) {
        const [rarest, ...others] = parts
            .map((part) => ({ part, lists: listsFor(part) }))
            .sort((a, b) => sizeOf(a.lists) - sizeOf(b.lists));
        // The rows come from the rarest part, so it is the least likely to rule one out.
        const checks = [...others, rarest];
        const ids = new Set();
        for (const list of rarest.lists) {
            for (const { id, searchText } of list) {
                if (checks.every(({ part }) => searchText.includes(part))) ids.add(id);
                if (ids.size === limit) return ids;
            }
        }
        return ids;
    };
}
