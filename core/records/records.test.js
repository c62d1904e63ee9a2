import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PLANS } from '../plans/planKind.js';
import { VILLAGES } from '../villages/villageKind.js';
import { editIdOf, putRecord, removeRecord, withVersionsSwapped } from './edits.js';
import { RECORD_KINDS } from './kinds.js';
import { resolveConflict } from './merge.js';
import { reconcile } from './reconcile.js';

const DEVICE = { newId: randomUUID, now: () => '2027-01-06T12:00:00.000Z' };
const ANDROID_KEY_LIMIT = 2_000_000;
const exportedAt = (takenAt) => ({ takenAt, home: [], builder: [] });
const put = (kind, records, given, opened) => putRecord(kind, records, { given, opened }, DEVICE);
const inAccount = (record) => ({ version: 1, edits: [], ...record });

test('every kind fits the key that Android stores it under', () => {
    for (const { name, limit, sizeLimit = 0, idOf, fields } of RECORD_KINDS) {
        const texts = Object.values(fields).reduce((sum, field) => sum + (field.maxLength ?? 0), 0);
        // A merged kind that waits also holds the fields that it grew from.
        assert.ok(limit * (sizeLimit + texts) * (idOf ? 2 : 1) < ANDROID_KEY_LIMIT, name);
    }
});

test('two changes to one village are merged, and its newer export wins', () => {
    const base = { hall: 12, exported: exportedAt(1), planning: { pass: 0, starts: { a: 1 } } };
    const { kept, other } = resolveConflict(VILLAGES, {
        base,
        mine: { hall: 14, exported: exportedAt(3), planning: { pass: 20, starts: { b: 1 } } },
        theirs: {
            name: 'Main',
            hall: 13,
            exported: exportedAt(2),
            planning: { pass: 0, starts: { a: 1, c: 1 } },
        },
    });
    assert.deepEqual(
        [kept.name, kept.hall, kept.exported.takenAt, kept.planning, other],
        ['Main', 14, 3, { pass: 20, starts: { b: 1, c: 1 } }, undefined],
    );
});

test('what clashes in a village is kept as another version, which can take its place', () => {
    const guest = put(VILLAGES, [], { tag: '#2PP', hall: 12, name: 'Phone' }).records;
    const theirs = inAccount({ id: 'tag-2PP', tag: '#2PP', hall: 12, name: 'Tablet' });
    const records = reconcile(VILLAGES, guest, [theirs], DEVICE);
    const namesOf = (all) =>
        Object.fromEntries(all.map((one) => [one.copyOf ?? 'shown', one.name]));

    assert.deepEqual(namesOf(records), { shown: 'Tablet', 'tag-2PP': 'Phone' });
    const swapped = withVersionsSwapped(VILLAGES, records, records[0], DEVICE);
    assert.deepEqual(namesOf(swapped), { shown: 'Phone', 'tag-2PP': 'Tablet' });
});

test("the hall picked on a new device does not double the account's village", () => {
    const theirs = inAccount({ id: 'tag-2PP', tag: '#2PP', hall: 12 });
    const countAfter = (fields) =>
        reconcile(VILLAGES, put(VILLAGES, [], fields).records, [theirs], DEVICE).length;
    assert.deepEqual(
        [{ hall: 12 }, { hall: 9 }, { hall: 12, name: 'Mini' }].map(countAfter),
        [1, 2, 2],
    );
});

test('a save from an editor that was opened before a sync keeps both plans', () => {
    const opened = { id: 'plan', tool: 'potion', name: 'Queen', inputs: { from: 'start' } };
    const synced = inAccount({ ...opened, name: 'King', inputs: { from: 'B' } });
    const { records, saved } = put(PLANS, [synced], { id: 'plan', inputs: { from: 'A' } }, opened);

    assert.deepEqual([saved.name, saved.inputs.from, saved.copyOf], ['Queen', 'A', 'plan']);
    assert.deepEqual(records, [saved, synced]);
    assert.deepEqual(put(PLANS, [synced], opened, opened).records, [synced]);
});

test('an edit whose answer was lost is known again, even after another device built on it', () => {
    const { records, saved } = put(PLANS, [], { tool: 'potion', name: 'Queen', inputs: {} });
    const { pending, ...sent } = saved;
    const theirs = { ...sent, name: 'King', version: 2, edits: [editIdOf(pending), 'other.1'] };
    const settled = reconcile(PLANS, records, [theirs], DEVICE);
    assert.deepEqual(settled, [{ ...sent, name: 'King', version: 2 }]);
});

test('a plan from the first release, changed before the first sync, clashes only with a later save', () => {
    const plan = { id: 'plan', tool: 'potion', name: 'Queen', inputs: {}, updatedAt: 'Monday' };
    const migrated = [{ ...plan, version: 0 }];
    const renamed = put(PLANS, migrated, { id: 'plan', name: 'King' }).records;
    const deleted = removeRecord(PLANS, migrated, 'plan', DEVICE);
    const settle = (records, theirs) =>
        reconcile(PLANS, records, [inAccount(theirs)], DEVICE).map(
            ({ name, version, pending }) => `${pending?.isDeletion ? 'delete' : name} ${version}`,
        );

    assert.deepEqual(settle(renamed, plan), ['King 1']);
    assert.deepEqual(settle(deleted, plan), ['delete 1']);
    const later = { ...plan, name: 'Warden', updatedAt: 'Tuesday' };
    assert.deepEqual(settle(renamed, later), ['King 0', 'Warden 1']);
    assert.deepEqual(settle(deleted, later), ['Warden 1']);
});

test('a save that changes nothing leaves nothing to send', () => {
    const records = [inAccount({ id: 'plan', tool: 'potion', name: 'Queen', inputs: {} })];
    assert.equal(put(PLANS, records, { id: 'plan', name: ' Queen ' }).records, records);
});

test('a full list takes an edit but no new record, and bad fields are named', () => {
    const full = Array.from({ length: VILLAGES.limit }, (_, id) => ({ id: `${id}`, hall: 9 }));
    assert.equal(put(VILLAGES, full, { id: '3', hall: 10 }).saved.hall, 10);
    assert.throws(() => put(VILLAGES, full, { hall: 10 }), { code: 'villagesFull' });
    assert.throws(() => put(VILLAGES, [], { hall: '10' }), { details: { field: 'hall' } });
});
