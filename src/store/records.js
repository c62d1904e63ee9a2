// One store for each kind of record. core/records/edits.js and handOver.js say what it holds.
import { findById, livingAmong, newPending } from '../../core/records/edits.js';
import { isObject } from '../../core/records/fields.js';
import { NOTHING_KEPT } from '../../core/records/handOver.js';
import { RECORD_KINDS } from '../../core/records/kinds.js';
import { newId } from '../lib/ids';
import { createDeviceStore } from './createDeviceStore';

/** Version 1 was a plain list, of `plans` or `armies`, and knew no versions. */
function fromList(kind, { plans, armies }) {
    const list = plans ?? armies;
    return {
        owner: list.find(({ isSynced }) => isSynced)?.userId ?? null,
        records: list.map(({ isSynced, userId, ...record }) => ({
            ...record,
            version: 0,
            ...(!isSynced && { pending: newPending(kind, undefined, newId) }),
        })),
    };
}

// Not readRecord, which would refuse a record that a newer app has saved to the account.
const isSound = (kind, record) =>
    typeof record?.id === 'string' &&
    Object.entries(kind.fields).every(
        ([name, { type, nullable }]) => type !== 'object' || nullable || isObject(record[name]),
    );

const STORES = new Map(
    RECORD_KINDS.map((kind) => [
        kind,
        createDeviceStore(kind.name, NOTHING_KEPT, {
            version: 2,
            migrate: (stored) => fromList(kind, stored),
            isSoundEntry: (record) => isSound(kind, record),
        }),
    ]),
);

export const storeOf = (kind) => STORES.get(kind);

/** What the player sees of a kind, last changed first. */
export function storedRecords(kind, { records } = storeOf(kind).getState()) {
    const living = livingAmong(records);
    // Where an id is derived, another version would be a twin, so it waits behind its record.
    return kind.idOf ? living.filter(({ copyOf }) => !copyOf || !findById(living, copyOf)) : living;
}
