import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleJson, sampleText } from '../testing/samples.js';
import { jobsOf } from '../testing/villages.js';
import { leagueWindows } from './choices.js';
import { planVillage } from './plans.js';

for (const [name, expected] of Object.entries(sampleJson('villages/expected.json'))) {
    test(`${name}: the work is within 1% of the reckoning, and builders within 2% of the bound`, () => {
        const text = sampleText(`villages/${name}.json`);
        const { hall, builders, laboratory, pets, blockedIds, unknownIds } = planVillage(text);
        assert.deepEqual([hall, builders.workers], [expected.hall, expected.builders]);
        assert.deepEqual([...blockedIds, ...unknownIds], []);

        for (const [{ workSeconds }, seconds] of [
            [builders, expected.builderWorkSeconds],
            [laboratory, expected.laboratoryWorkSeconds],
            [pets, expected.petWorkSeconds],
        ])
            assert.ok(Math.abs(workSeconds - seconds) <= seconds / 100, `${workSeconds}`);
        assert.ok(builders.finishSeconds <= expected.boundSeconds * 1.02);

        const second = planVillage(text, { base: 'builder' });
        assert.deepEqual([...second.blockedIds, ...second.unknownIds], []);
        assert.ok(second.builders.finishSeconds <= second.builders.limit.seconds * 1.02);
    });

    test(`${name}: two heroes at once cost under a day, and any cap ends within 3% of its bound`, () => {
        const text = sampleText(`villages/${name}.json`);
        const free = planVillage(text);
        assert.ok(
            planVillage(text, { heroesAtOnce: 2 }).finishSeconds < free.finishSeconds + 86_400,
        );
        for (const heroesAtOnce of [1, 2, 3]) {
            const { builders } = planVillage(text, { heroesAtOnce });
            assert.ok(builders.finishSeconds <= builders.limit.seconds * 1.03);
        }
        const heroesUp = leagueWindows(free.originAt);
        assert.equal(jobsOf(planVillage(text, { heroesUp })).length, jobsOf(free).length);
    });
}

test('running boosts and a helper at work end timers when the game does', () => {
    const endsIn = (name, options) =>
        jobsOf(planVillage(sampleText(`field/${name}.json`), options))
            .filter(({ isRunning }) => isRunning)
            .map(({ end }) => end);
    assert.deepEqual(endsIn('export-boosts'), [73_000, 3000, 2000]);
    assert.deepEqual(endsIn('export-boosts', { base: 'builder' }), [600]);
    assert.deepEqual(endsIn('export-helper'), [38_000]);
});

test('a real Town Hall 19, mid-merge, has no unknown or blocked id', () => {
    const { unknownIds, blockedIds } = planVillage(sampleText('field/export-th19.json'));
    assert.deepEqual([...unknownIds, ...blockedIds], []);
});
