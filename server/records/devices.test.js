// Two devices and two accounts against the real routes, through saves, deletions, lost answers,
// offline spells and sign-outs. Every edit writes a mark of its own, which is looked for at the end.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { PLANS } from '../../core/plans/planKind.js';
import { livingAmong, putRecord, removeRecord, withoutId } from '../../core/records/edits.js';
import { exchangeChanges, sendChanges } from '../../core/records/exchange.js';
import { NOTHING_KEPT, handOver } from '../../core/records/handOver.js';
import { VILLAGES } from '../../core/villages/villageKind.js';
import { startTestServer } from '../testing/testServer.js';

const MAKER = { newId: randomUUID, now: () => new Date().toISOString() };
const NO_ANSWER = { isRetryable: true };
const marksIn = (value) => JSON.stringify(value ?? null).match(/mark\d+/g) ?? [];

// How each kind is edited: the fields to save, and the value that they write over.
const EDITS = new Map([
    [
        PLANS,
        (record, mark) => [{ id: record?.id, tool: 'potion', inputs: { mark } }, record?.inputs],
    ],
    [
        VILLAGES,
        (record, mark, pick) => {
            const [key, planning] = [`option${pick % 3}`, record?.planning];
            const fields = { id: record?.id, tag: record?.tag ?? '#2PP', hall: 12 };
            return [{ ...fields, planning: { ...planning, [key]: mark } }, planning?.[key]];
        },
    ],
]);

/** `marks` holds each mark's account, and loses one that a player saw and then wrote over. */
function makeDevice(kind, accounts, marks) {
    let kept = NOTHING_KEPT;
    let guestMarks = [];
    const write = (change) => (kept = { ...kept, records: change(kept.records) });
    const giveUp = (value) => marksIn(value).forEach((mark) => marks.wanted.delete(mark));

    function save(pick, isNew) {
        const living = livingAmong(kept.records);
        const found = isNew
            ? living.find(({ id }) => id === 'tag-2PP')
            : living[pick % living.length];
        const mark = `mark${marks.owners.size}`;
        const [given, overwritten] = EDITS.get(kind)(found, mark, pick);
        write((records) => putRecord(kind, records, { given }, MAKER).records);
        giveUp(overwritten);
        marks.wanted.add(mark);
        marks.owners.set(mark, kept.owner);
        if (kept.owner === null) guestMarks.push(mark);
    }

    function remove(pick) {
        const living = livingAmong(kept.records);
        const record = living[pick % living.length];
        if (!record) return;
        giveUp(record.inputs ?? record.planning);
        write((records) =>
            kept.owner === null
                ? withoutId(records, record.id)
                : removeRecord(kind, records, record.id, MAKER),
        );
    }

    function signIn(owner) {
        kept = handOver(kind, kept, owner, MAKER);
        if (owner === null) return;
        guestMarks.forEach((mark) => marks.owners.set(mark, owner));
        guestMarks = [];
    }

    /** Each call meets the next of `troubles`. */
    async function talk(exchange, troubles = [], pick = 0) {
        const { owner } = kept;
        if (owner === null) return;
        const ahead = [...troubles];
        async function call(method, url, body) {
            const trouble = ahead.shift();
            if (trouble === 'offline') throw NO_ANSWER;
            const answer = await accounts[owner][method](url, body);
            if (trouble === 'edited') save(pick);
            if (trouble === 'deleted') remove(pick);
            if (trouble === 'signedOut') signIn(null);
            if (trouble === 'lost' || trouble === 'signedOut') throw NO_ANSWER;
            assert.ok([200, 204, 409].includes(answer.status), answer.body.message);
            if (answer.status === 409) throw answer.body;
            return answer.body;
        }
        await exchange(kind, {
            ...MAKER,
            read: () => kept.records,
            write,
            list: () => call('get', kind.path),
            versions: () => call('get', `${kind.path}?versionsOnly=true`),
            save: (body) => call('put', kind.path, body),
            remove: (id, version) => call('delete', `${kind.path}/${id}?version=${version}`),
        }).catch((error) => assert.equal(error, NO_ANSWER));
    }

    return { save, remove, signIn, talk, shown: () => kept };
}

const STEPS = {
    add: (device, { pick }) => device.save(pick, true),
    edit: (device, { pick }) => device.save(pick),
    remove: (device, { pick }) => device.remove(pick),
    send: (device, { troubles, pick }) => device.talk(sendChanges, troubles, pick),
    sync: (device, { troubles, pick }) => device.talk(exchangeChanges, troubles, pick),
    switch: (device, { pick }) => device.signIn([0, 0, 0, 1, null][pick % 5]),
};

const oneOfWords = (words) => fc.constantFrom(...words.split(' '));
const anyStep = fc.record({
    on: fc.nat(1),
    action: oneOfWords('add edit edit edit remove send send sync sync sync switch'),
    pick: fc.nat(14),
    troubles: fc.array(oneOfWords('none none none offline lost lost edited deleted signedOut'), {
        maxLength: 3,
    }),
});

async function play(kind, accounts, steps) {
    const marks = { owners: new Map(), wanted: new Set() };
    const devices = [0, 1].map(() => makeDevice(kind, accounts, marks));
    devices.forEach((device) => device.signIn(0));

    for (const step of steps) {
        const device = devices[step.on];
        await STEPS[step.action](device, step);
        const { owner, records } = device.shown();
        for (const mark of marksIn(records)) assert.equal(marks.owners.get(mark), owner, 'shown');
    }

    for (const owner of [0, 1]) {
        for (const device of [...devices, devices[0]]) {
            device.signIn(owner);
            await device.talk(exchangeChanges);
        }
        const { items } = (await accounts[owner].get(kind.path)).body;
        const held = marksIn(items);
        for (const mark of held) assert.equal(marks.owners.get(mark), owner, 'leaked');
        for (const mark of marks.wanted) {
            if (marks.owners.get(mark) === owner) assert.ok(held.includes(mark), `lost ${mark}`);
        }
        if (kind === PLANS) assert.equal(new Set(held).size, held.length, 'twins');
        for (const device of devices) {
            assert.deepEqual(marksIn(device.shown().records).sort(), [...held].sort());
        }
    }
}

for (const kind of EDITS.keys()) {
    test(`no edit of ${kind.name} is lost, and none reaches another account`, async (t) => {
        const { signUp } = await startTestServer(t);
        const steps = fc.array(anyStep, { maxLength: 40, size: 'max' });
        await fc.assert(
            fc.asyncProperty(steps, async (some) =>
                play(kind, [await signUp(), await signUp()], some),
            ),
            { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 60) },
        );
    });
}
