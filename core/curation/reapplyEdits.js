const isNested = (value) => typeof value === 'object' && value !== null;

// A number that was typed again is still that number.
const isSame = (a, b) =>
    isNested(a) || isNested(b)
        ? JSON.stringify(a) === JSON.stringify(b)
        : String(a ?? '') === String(b ?? '');

/**
 * A curator changed `opened` into `edited` while someone else saved `newer`. Gives `newer` with
 * just those changes, cell by cell, so that neither's work is undone.
 */
export function reapplyEdits(opened, edited, newer) {
    if (isSame(opened, edited)) return newer;
    if (![opened, edited, newer].every(isNested)) return edited;

    const reapplyAt = (key) => reapplyEdits(opened[key], edited[key], newer[key]);
    if (!Array.isArray(edited)) {
        return Object.fromEntries(
            Object.keys({ ...newer, ...edited }).map((key) => [key, reapplyAt(key)]),
        );
    }

    const merged = Array.from({ length: Math.max(edited.length, newer.length) }, (_, index) =>
        reapplyAt(index),
    );
    const length = merged.findLastIndex((entry) => entry !== undefined) + 1;
    // An entry that one of them removed stays if a later one does, since a list has no holes.
    return merged.slice(0, length).map((entry, index) => entry ?? edited[index] ?? newer[index]);
}
