// Saving is the same for every kind: on the device at once, and to the account when it can be reached.
import {
    findById,
    isDeleted,
    putRecord,
    removeRecord,
    restoreRecord,
    withVersionsSwapped,
    withoutId,
} from '../../core/records/edits.js';
import { exchangeChanges, hasWaiting, sendChanges } from '../../core/records/exchange.js';
import { handOver, withoutParked } from '../../core/records/handOver.js';
import { RECORD_KINDS } from '../../core/records/kinds.js';
import { recordCalls } from '../api/records';
import { i18next } from '../i18n';
import { newId } from '../lib/ids';
import { storeOf } from '../store/records';
import { useSession } from '../store/session';
import { showToast, useToast } from '../store/toasts';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';

const DEVICE = { newId, now: () => new Date().toISOString() };
const QUEUES = new Map(RECORD_KINDS.map((kind) => [kind, makeQueue()]));

const recordsOf = (kind) => storeOf(kind).getState().records;
const signedInId = () => useSession.getState().profile?.id ?? null;

function isInAccount(kind) {
    const { owner } = storeOf(kind).getState();
    return owner !== null && owner === signedInId();
}

function write(kind, change) {
    const before = recordsOf(kind);
    const records = change(before);
    if (records.length === before.length && records.every((one, at) => one === before[at])) return;
    storeOf(kind).setState({ records });

    const isNewVersion = ({ id, copyOf, pending }) => copyOf && pending && !findById(before, id);
    if (records.some(isNewVersion)) showToast(i18next.t('records.bothKept'), 'amber');
}

/** Runs one of core/records/exchange.js for the player who is signed in now. */
function talkToAccount(kind, exchange) {
    const task = forThisPlayer(async (own) => {
        if (!isInAccount(kind)) return;
        await exchange(kind, {
            ...DEVICE,
            read: () => recordsOf(kind),
            write: (change) => write(kind, change),
            list: () => own(recordCalls.list(kind)),
            versions: () => own(recordCalls.versions(kind)),
            save: (body) => own(recordCalls.save(kind, body)),
            remove: (id, version) => own(recordCalls.remove(kind, id, version)),
        });
    });
    return QUEUES.get(kind)(task);
}

function sendSoon(kind) {
    talkToAccount(kind, sendChanges).catch((error) => {
        // The record's mark says the rest, and an Undo on screen matters more.
        if (error.isOffline && !useToast.getState().toast?.undo) {
            showToast(i18next.t('records.sentLater'), 'amber');
        }
    });
}

/**
 * Saves and gives back a record, or throws a RuleError. Fields that are left out keep their values.
 * An editor passes the record as it `opened` it, so that a change synced since is not overwritten.
 */
export function saveRecord(kind, fields, opened) {
    const { records, saved } = putRecord(kind, recordsOf(kind), { given: fields, opened }, DEVICE);
    write(kind, () => records);
    sendSoon(kind);
    return saved;
}

/** Deletes a record with its hidden other versions, and gives the function that brings them back. */
export function deleteRecord(kind, id) {
    const owner = signedInId();
    const gone = recordsOf(kind).filter(
        (record) => !isDeleted(record) && (record.id === id || (kind.idOf && record.copyOf === id)),
    );
    const remove = isInAccount(kind)
        ? (records, record) => removeRecord(kind, records, record.id, DEVICE)
        : (records, record) => withoutId(records, record.id);
    write(kind, (records) => gone.reduce(remove, records));
    sendSoon(kind);

    return function undo() {
        if (owner !== signedInId()) return;
        const restore = (records, record) => restoreRecord(kind, records, record, DEVICE);
        write(kind, (records) => gone.reduce(restore, records));
        sendSoon(kind);
    };
}

/** Shows a record's other version in its place, so that the player can look at both. */
export function swapVersions(kind, other) {
    write(kind, (records) => withVersionsSwapped(kind, records, other, DEVICE));
    sendSoon(kind);
}

export const syncKind = (kind) => talkToAccount(kind, exchangeChanges);

/** Shows the records of whoever is signed in now. It also mends a sign-out that was cut short. */
export function handOverRecords() {
    for (const kind of RECORD_KINDS) {
        const kept = storeOf(kind).getState();
        const handed = handOver(kind, kept, signedInId(), DEVICE);
        if (handed !== kept) storeOf(kind).setState(handed);
    }
}

export function forgetRecords(account) {
    if (!account.isDeleted) return;
    for (const kind of RECORD_KINDS) {
        storeOf(kind).setState((kept) => withoutParked(kept, account.userId));
    }
}

export const syncRecords = () => Promise.all(RECORD_KINDS.map(syncKind));

export const resendRecords = () =>
    Promise.all(
        RECORD_KINDS.filter((kind) => hasWaiting(recordsOf(kind))).map((kind) =>
            talkToAccount(kind, sendChanges),
        ),
    );

export const countUnsent = () =>
    RECORD_KINDS.flatMap(recordsOf).filter(({ pending }) => pending).length;
