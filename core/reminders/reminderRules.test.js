import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { HOUR_MS, MINUTE_MS, isoAfter } from '../time.js';
import { BUILDER_LIMIT, followBuilders } from './builderReminders.js';
import {
    areTwins,
    endOf,
    listReminders,
    roundChanges,
    shieldReminder,
    stateNow,
    warReminder,
} from './reminderRules.js';
import { roundReminders } from './roundReminders.js';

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

const leagueWar = (round, ...endsInHours) => ({
    ...war,
    round,
    endTime: inHours(endsInHours[0]),
    remainingRounds: endsInHours.map((hours, index) => ({
        round: round + index,
        endTime: inHours(hours),
    })),
});
const remindOfRounds = (leadMinutes) =>
    roundReminders({ clanTag: '#2PP', war: leagueWar(5, 3, 27, 51), leadMinutes }, NOW);

test('every remaining round gets a reminder, unless its time has passed', () => {
    const facts = ({ round, fireAt, opponentName }) => [round, fireAt, opponentName];
    assert.deepEqual(remindOfRounds(60).map(facts), [
        [5, inHours(2), 'Them'],
        [6, inHours(26), null],
        [7, inHours(50), null],
    ]);
    assert.equal(remindOfRounds(180).length, 2);
});

test('a round moves with its end, and is cancelled only when it is no longer to come', () => {
    const [, sixth] = remindOfRounds(60);
    assert.equal(roundChanges(sixth, leagueWar(5, 3, 27, 51)), null);
    assert.deepEqual(roundChanges(sixth, leagueWar(6, 28, 52)), {
        fireAt: inHours(27),
        opponentName: 'Them',
    });
    assert.equal(stateAfter(1, sixth, leagueWar(5, 4, 28, 52)), 'scheduled');
    assert.equal(stateAfter(26, sixth, undefined), 'sent');

    const nextSeason = leagueWar(6, 700, 724);
    for (const other of [null, war, leagueWar(7, 51), nextSeason]) {
        assert.deepEqual(
            [roundChanges(sixth, other), stateAfter(1, sixth, other)],
            [null, 'cancelled'],
        );
    }
});

test('twins are scheduled for the same war of the same clan, whatever the lead or the switch', () => {
    const [fifth, sixth] = remindOfRounds(60);
    assert.ok(areTwins(remind(), remind({ leadMinutes: 15 })));
    assert.ok(areTwins(remind({ war: leagueWar(5, 3.5) }), fifth));

    const shield = shieldReminder({ hours: 3, minutes: 0, leadMinutes: 60 }, NOW);
    for (const [a, b] of [
        [fifth, sixth],
        [shield, shield],
        [remind(), remind({ clanTag: '#2YY' })],
        [remind(), { ...remind(), state: 'cancelled' }],
    ]) {
        assert.ok(!areTwins(a, b));
    }
});

const jobOf = (minutes, villageId = 'a') => ({ villageId, endsAt: +NOW + minutes * MINUTE_MS });
const follow = (reminders, jobs, now = NOW) => followBuilders(reminders, jobs, now, () => 'id');

test("builders' reminders are those of the next jobs, whatever came before, and then rest", () => {
    const jobs = fc
        .uniqueArray(fc.integer({ min: -5, max: 50_000 }), { maxLength: 30, size: 'max' })
        .map((ends) => ends.map((minutes) => jobOf(minutes)));
    forAll([jobs, jobs], (before, after) => {
        const followed = follow(follow([remind()], before), after);
        const ends = after
            .map(({ endsAt }) => new Date(endsAt).toISOString())
            .filter((end) => end > inHours(0) && end <= inHours(30 * 24));
        assert.deepEqual(followed[0], remind());
        assert.deepEqual(followed.slice(1).map(endOf).sort(), ends.sort().slice(0, BUILDER_LIMIT));
        assert.equal(follow(followed, after), followed);
    });
});

test("a builder's reminder stays cancelled, and outlasts its job until it has fired", () => {
    const [reminder] = follow([], [jobOf(60)]);
    const cancelled = [{ ...reminder, state: 'cancelled' }];
    assert.equal(follow(cancelled, [jobOf(60.1)]), cancelled);
    assert.equal(follow(cancelled, [jobOf(60, 'b')]).length, 2);

    assert.deepEqual(follow([reminder], [], new Date(inHours(5))), [reminder]);
    assert.equal(stateAfter(5, reminder), 'sent');
});
