// What becomes of a record that was changed in two places.
import { isObject } from './fields.js';
import { fieldsOf } from './readRecord.js';

const keysOf = (a, b) => [...new Set([...Object.keys(a), ...Object.keys(b)])];

/** Whether two JSON values are equal, in whatever order their keys stand. */
export function isSame(a, b) {
    if (a === b) return true;
    if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
    if (Array.isArray(a) !== Array.isArray(b)) return false;
    return keysOf(a, b).every((key) => isSame(a[key], b[key]));
}

export const hasSameFields = (kind, a, b) => isSame(fieldsOf(kind, a), fieldsOf(kind, b));

function mergeFields(kind, base, mine, theirs) {
    let hasClash = false;
    function mergeValue(before, own, other, winner) {
        if (isSame(own, before) || isSame(own, other)) return other;
        if (isSame(other, before)) return own;
        if (winner) return winner === mine ? own : other;
        if (isObject(own) && isObject(other)) {
            const merged = keysOf(own, other).map((key) => [
                key,
                mergeValue(before?.[key], own[key], other[key]),
            ]);
            return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
        }
        hasClash = true;
        return other;
    }
    const merged = Object.keys(kind.fields).map((name) => [
        name,
        mergeValue(base[name], mine[name], theirs[name], kind.prefer?.(name, mine, theirs)),
    ]);
    return { kept: Object.fromEntries(merged), hasClash };
}

/**
 * Gives the fields that the record `kept` has from now on, and the `other` version that must be
 * kept beside it, if any. Only kinds with `idOf` are merged, and only from a known `base`.
 */
export function resolveConflict(kind, { base, mine, theirs }) {
    const [own, other] = [fieldsOf(kind, mine), fieldsOf(kind, theirs)];
    if (isSame(own, other) || (base && hasSameFields(kind, base, own))) return { kept: other };
    if (!kind.idOf || !base) return { kept: other, other: own };
    const { kept, hasClash } = mergeFields(kind, fieldsOf(kind, base), own, other);
    return { kept, other: hasClash ? own : undefined };
}
