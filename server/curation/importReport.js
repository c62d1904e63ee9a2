// What an import says of each link in the file, and in all.
import { RuleError } from '../../core/RuleError.js';
import { categoryKey } from '../../core/import/labels.js';

const asProblem = ({ code, message, details }) => ({ code, message, details });

function toLine({ row, title, error, columns, repeatOf, hiddenState, notices }, taken) {
    const because = (outcome, reason) => ({ row, outcome, title, reason: asProblem(reason) });
    if (error) return because('refused', error);
    if (taken.has(columns.linkId)) return because('duplicate', taken.get(columns.linkId));
    if (repeatOf) return because('duplicate', new RuleError('importRepeat', { row: repeatOf }));

    const { village, level } = columns;
    const line = { row, outcome: 'added', title, village, level, hiddenState };
    return notices.length > 0 ? { ...line, notices: notices.map(asProblem) } : line;
}

/** Each category that the file names, with ours for it and its count of rows, largest first. */
function listCategories(entries) {
    const byKey = new Map();
    for (const { theirCategory: name, isCategoryChosen: isChosen, columns } of entries) {
        const key = categoryKey(name);
        if (!byKey.has(key))
            byKey.set(key, { name, category: columns.category, isChosen, count: 0 });
        byKey.get(key).count += 1;
    }
    return [...byKey.values()].sort((a, b) => b.count - a.count);
}

const findAmbiguousDate = (entries) =>
    entries.flatMap(({ notices }) => notices).find(({ code }) => code === 'importDateAmbiguous')
        ?.details.cell ?? null;

/** `taken` gives, by link, why the library did not take it. */
export function reportOn(entries, taken) {
    const lines = entries.map((entry) => toLine(entry, taken));
    const countOf = (outcome) => lines.filter((line) => line.outcome === outcome).length;
    const added = entries.filter((_, index) => lines[index].outcome === 'added');
    return {
        added: added.length,
        duplicate: countOf('duplicate'),
        refused: countOf('refused'),
        titlesSupplied: added.filter(({ isTitleSupplied }) => isTitleSupplied).length,
        picturesToDownload: added.filter(
            ({ columns, hiddenState }) => columns.pictureSource && hiddenState !== 'retired',
        ).length,
        ambiguousDate: findAmbiguousDate(added),
        categories: listCategories(added),
        rows: lines,
    };
}
