// Finds the few items that a search matches without reading all the others.

// A part that is found in more words than this narrows nothing down.
const WORDS_PER_PART = 200;

const sizeOf = (lists) => lists.reduce((sum, list) => sum + list.length, 0);
const longestWordOf = (text) => text.split(' ').reduce((a, b) => (b.length > a.length ? b : a));

/** Gives `findIds(terms, limit)`, for the rows whose `searchText` holds a text of every term. */
export function indexWords(rows) {
    const rowsByWord = new Map();
    for (const row of rows) {
        for (const word of new Set(row.searchText.split(' '))) {
            if (rowsByWord.has(word)) rowsByWord.get(word).push(row);
            else rowsByWord.set(word, [row]);
        }
    }
    const vocabulary = ` ${[...rowsByWord.keys()].join(' ')} `;

    /** Lists of rows that together hold every row with `text`. */
    function listsFor(text) {
        const part = longestWordOf(text);
        const lists = [];
        for (let at = vocabulary.indexOf(part); at >= 0; at = vocabulary.indexOf(part, at)) {
            if (lists.length === WORDS_PER_PART) return [rows];
            const start = vocabulary.lastIndexOf(' ', at) + 1;
            at = vocabulary.indexOf(' ', at);
            lists.push(rowsByWord.get(vocabulary.slice(start, at)));
        }
        return lists;
    }

    return function findIds(terms, limit) {
        const [rarest, ...others] = terms
            .map((texts) => ({ texts, lists: texts.flatMap(listsFor) }))
            .sort((a, b) => sizeOf(a.lists) - sizeOf(b.lists));
        // The rows come from the rarest term, so it is the least likely to rule one out.
        const checks = [...others, rarest];
        const ids = new Set();
        for (const list of rarest.lists) {
            for (const { id, searchText } of list) {
                const isHeld = (text) => searchText.includes(text);
                if (checks.every(({ texts }) => texts.some(isHeld))) ids.add(id);
                if (ids.size === limit) return ids;
            }
        }
        return ids;
    };
}
