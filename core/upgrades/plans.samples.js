import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleJson, sampleText } from '../testing/samples.js';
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
}
