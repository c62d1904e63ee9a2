// A device's list of one kind, last changed first, and the player's changes to it.
//
// A record there has its fields, `id`, `updatedAt`, and the account's `version` that it grew from
// (0 if none). Until the account has it, it also has `pending`:
//   run, count   name each edit, so that one whose answer was lost is known again in the account
//   base         its fields as the account had them, for kinds that are merged
//   baseAt       when the account's was saved, for one from the first release, which had no versions
//   isDeletion   the record is deleted here
//   refusal      the code with which the account refused it
import { hasSameFields, resolveConflict } from './merge.js';
import { checkRoom, fieldsOf, readRecord } from './readRecord.js';

export const editIdOf = ({ run, count }) => `${run}.${count}`;

export const isDeleted = (record) => Boolean(record.pending?.isDeletion);
export const findById = (records, id) => records.find((record) => record.id === id);
export const withoutId = (records, id) => records.filter((record) => record.id !== id);

export const livingAmong = (records) => records.filter((record) => !isDeleted(record));

// Records that an account has refused do not count against it.
const checkRoomAmong = (kind, records) =>
    checkRoom(kind, livingAmong(records).filter(({ pending }) => !pending?.refusal).length);

/** The first `pending` of a record that grows from the account's `from`, or from nothing. */
export const newPending = (kind, from, newId) => ({
    run: newId(),
    count: 1,
    ...(kind.idOf && { base: from ? fieldsOf(kind, from) : {} }),
    ...(from?.version === 0 && { baseAt: from.updatedAt }),
});

function nextPending(kind, stored, newId) {
    if (!stored?.pending) return newPending(kind, stored, newId);
    const { isDeletion, refusal, count, ...pending } = stored.pending;
    return { ...pending, count: count + 1 };
}

/** The side of a conflict that does not keep the id, as a new record that names the other. */
export const otherVersion = (kind, fields, original, { newId, now }) => ({
    ...fields,
    id: newId(),
    copyOf: original.id,
    version: 0,
    updatedAt: now(),
    pending: newPending(kind, undefined, newId),
});

function withFields(kind, records, id, fields, { newId, now }) {
    const stored = findById(records, id);
    const record = {
        ...fields,
        id,
        version: stored?.version ?? 0,
        updatedAt: now(),
        pending: nextPending(kind, stored, newId),
    };
    return [record, ...withoutId(records, id)];
}

/**
 * Saves the `given` fields over those of the record with their id, or as a new record. `opened` is
 * the record as an editor found it: if it has changed since, neither change is lost. `device` gives
 * `newId()` and `now()`. Gives the new `records` and the one `saved`.
 */
export function putRecord(kind, records, { given, opened }, device) {
    const id = given.id ?? kind.idOf?.(given) ?? device.newId();
    const stored = findById(livingAmong(records), id);
    const from = opened?.id === id ? opened : stored;
    // As JSON, which is all that a store or an account can give back.
    const mine = readRecord(kind, JSON.parse(JSON.stringify({ ...from, ...given })));

    if (!stored) checkRoomAmong(kind, records);
    const { kept, other } =
        stored && !hasSameFields(kind, from, stored)
            ? resolveConflict(kind, { base: from, mine, theirs: stored })
            : { kept: mine };

    const isUnchanged = stored && hasSameFields(kind, kept, stored) && !stored.copyOf;
    const changed = isUnchanged ? records : withFields(kind, records, id, kept, device);
    if (!other) return { records: changed, saved: findById(changed, id) };

    const copy = otherVersion(kind, other, stored, device);
    return { records: [copy, ...changed], saved: kind.idOf ? findById(changed, id) : copy };
}

/** An account's record stays, hidden, until the account has heard of its deletion. */
export function removeRecord(kind, records, id, { newId }) {
    const deleted = (record) => ({
        ...record,
        pending: { ...nextPending(kind, record, newId), isDeletion: true },
    });
    return records.map((record) => (record.id === id ? deleted(record) : record));
}

/** Brings back a deleted record as it was, unless one has taken its id since. */
export function restoreRecord(kind, records, record, device) {
    const { id, copyOf } = record;
    if (findById(livingAmong(records), id)) return records;
    checkRoomAmong(kind, records);
    return withFields(kind, records, id, { ...fieldsOf(kind, record), copyOf }, device);
}

/** Lets a record and its `other` version change places. */
export function withVersionsSwapped(kind, records, other, device) {
    const { id, copyOf } = other;
    const shown = { ...fieldsOf(kind, findById(records, copyOf)), copyOf };
    const swapped = withFields(kind, records, id, shown, device);
    return withFields(kind, swapped, copyOf, fieldsOf(kind, other), device);
}
