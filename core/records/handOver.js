// Whose records a device shows. `owner` is an account's id, or null for the guest. `parked` holds,
// by account, the changes that had not reached it when its player left.
import { findById, otherVersion } from './edits.js';
import { fieldsOf } from './readRecord.js';

export const NOTHING_KEPT = { owner: null, records: [], parked: {} };

function signOut({ owner, records, parked }) {
    const waiting = records.filter(({ pending }) => pending);
    return {
        owner: null,
        records: [],
        parked: waiting.length > 0 ? { ...parked, [owner]: waiting } : parked,
    };
}

function signIn(kind, { records, parked }, owner, device) {
    const { [owner]: waiting = [], ...others } = parked;
    // The guest may have filed the same village since.
    const joined = records.map((record) =>
        findById(waiting, record.id)
            ? otherVersion(kind, fieldsOf(kind, record), record, device)
            : record,
    );
    return { owner, records: [...joined, ...waiting], parked: others };
}

/** A guest's records join the account that signs in. An account's leave with it. */
export function handOver(kind, kept, owner, device) {
    if (kept.owner === owner) return kept;
    const asGuest = kept.owner === null ? kept : signOut(kept);
    return owner === null ? asGuest : signIn(kind, asGuest, owner, device);
}

/** Drops what waited for an account that no longer exists. */
export function withoutParked({ parked }, owner) {
    const { [owner]: dropped, ...others } = parked;
    return { parked: others };
}
