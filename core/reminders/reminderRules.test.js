import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { HOUR_MS, MINUTE_MS, isoAfter } from '../time.js';
import { endOf, listReminders, shieldReminder, stateNow, warReminder } from './reminderRules.js';

const NOW = new Date('2027-01-06T12:00:00Z');
const inHours = (hours) => isoAfter(NOW, hours * HOUR_MS);

const war = {
    state: 'inWar',
    endTime: inHours(3),
    clan: { name: 'Us' },
    opponent: { name: 'Them' },
};
const remind = (changes) => warReminder({ clanTag: '#2PP', war, leadMinutes: 60, ...changes }, NOW);
const stateAfter = (hours, reminder, currentWar) =>
    stateNow(reminder, currentWar, new Date(inHours(hours)));

test('a war reminder fires its lead before the end', () => {
    assert.deepEqual([remind().fireAt, remind().state], [inHours(2), 'scheduled']);
    assert.deepEqual(
        [1.99, 2, 2.9].map((hours) => stateAfter(hours, remind(), war)),
        ['scheduled', 'sent', 'sent'],
    );
});

test('a time already past is saved as expired', () => {
    assert.equal(remind({ leadMinutes: 240 }).state, 'expired');
    assert.equal(shieldReminder({ hours: 0, minutes: 30, leadMinutes: 30 }, NOW).state, 'expired');
});

test('a war that ends, vanishes or changes cancels its reminder', () => {
    for (const changed of [null, { ...war, state: 'warEnded' }, { ...war, endTime: inHours(27) }]) {
        assert.equal(stateAfter(1, remind(), changed), 'cancelled');
    }
    assert.equal(stateAfter(4, remind(), undefined), 'cancelled');
});

test('preparation turning to battle is the same war, and an unreadable war still fires', () => {
    assert.equal(
        stateAfter(1, remind({ war: { ...war, state: 'preparation' } }), war),
        'scheduled',
    );
    assert.equal(stateAfter(2, remind(), undefined), 'sent');
});

test('there is no reminder for no war, an ended one or an empty shield', () => {
    for (const none of [null, { ...war, state: 'warEnded' }, { ...war, endTime: inHours(-1) }]) {
        assert.throws(() => remind({ war: none }), { code: 'noWarToRemind' });
    }
    assert.throws(() => shieldReminder({ hours: 0, minutes: 0, leadMinutes: 15 }, NOW), {
        code: 'shieldTimeMissing',
    });
});

test('a shield that ran out while the app was closed is expired, not sent', () => {
    const reminder = shieldReminder({ hours: 2, minutes: 30, leadMinutes: 30 }, NOW);
    assert.deepEqual(
        [2.2, 3].map((hours) => stateAfter(hours, reminder)),
        ['sent', 'expired'],
    );
});

test('a shield reminder ends when the shield does, whatever the lead', () => {
    forAll(
        [fc.nat(719), fc.integer({ min: 1, max: 59 }), fc.nat(1440)],
        (hours, minutes, leadMinutes) => {
            const reminder = shieldReminder({ hours, minutes, leadMinutes }, NOW);
            assert.equal(endOf(reminder), isoAfter(NOW, hours * HOUR_MS + minutes * MINUTE_MS));
            assert.equal(reminder.state === 'scheduled', hours * 60 + minutes > leadMinutes);
        },
    );
});

test('the list has the next to fire first, then the latest 50 past ones', () => {
    const past = Array.from({ length: 60 }, (_, hours) => ({
        state: 'sent',
        fireAt: inHours(-hours),
    }));
    const [later, sooner] = [9, 1].map((hours) => ({ state: 'scheduled', fireAt: inHours(hours) }));
    assert.deepEqual(listReminders([...past.toReversed(), later, sooner]), [
        sooner,
        later,
        ...past.slice(0, 50),
    ]);
});
