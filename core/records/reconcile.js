// Brings a device's list up to date with the account's, and drops no edit of either.
import { editIdOf, findById, isDeleted, newPending, otherVersion } from './edits.js';
import { hasSameFields, resolveConflict } from './merge.js';

/** A record of the account's, as a device keeps it. */
export const asKept = ({ userId, edits, ...record }) => record;

/** A record that still waits, now as a change to the account's `theirs`, or to nothing. */
export const rebased = (kind, mine, theirs, { newId }) => ({
    ...mine,
    version: theirs?.version ?? 0,
    pending: { ...newPending(kind, theirs, newId), ...(isDeleted(mine) && { isDeletion: true }) },
});

function settleNew(kind, mine, items, device) {
    if (isDeleted(mine)) return [];
    if (mine.version === 0) return kind.isSpare?.(mine, items) ? [] : [mine];
    // Deleted on another device while it was edited on this one.
    return [rebased(kind, mine, undefined, device)];
}

function settleChanged(kind, mine, theirs, device) {
    const { run, base, baseAt } = mine.pending;
    const isOwn = (editId) => editId?.startsWith(`${run}.`);
    if (theirs.version === mine.version) return [mine];
    if (theirs.edits.includes(editIdOf(mine.pending))) return [asKept(theirs)];
    const isUntouched = theirs.edits.length === 0 && baseAt && baseAt === theirs.updatedAt;
    if (isUntouched || isOwn(theirs.edits.at(-1))) return [rebased(kind, mine, theirs, device)];
    if (isDeleted(mine)) return [asKept(theirs)];

    // Once one of these edits has landed unseen, `base` is no longer what both sides grew from.
    const knownBase = theirs.edits.some(isOwn) ? undefined : base;
    const { kept, other } = resolveConflict(kind, { base: knownBase, mine, theirs });
    const record = hasSameFields(kind, kept, theirs)
        ? asKept(theirs)
        : rebased(kind, { ...mine, ...kept }, theirs, device);
    return other ? [otherVersion(kind, other, theirs, device), record] : [record];
}

/** The device's `records`, given that the account now holds `items`. */
export function reconcile(kind, records, items, device) {
    const waiting = records.filter(({ pending }) => pending);
    const settled = waiting.flatMap((mine) => {
        const theirs = findById(items, mine.id);
        return theirs
            ? settleChanged(kind, mine, theirs, device)
            : settleNew(kind, mine, items, device);
    });
    // An unchanged record stays the same object, so that nothing computed from it runs again.
    const latest = (item) => {
        const known = findById(records, item.id);
        return known?.version === item.version ? known : asKept(item);
    };
    return [...settled, ...items.filter(({ id }) => !findById(waiting, id)).map(latest)];
}
