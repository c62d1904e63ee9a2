import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleText } from '../testing/samples.js';
import { readRoster } from './roster.js';

const EXPECTED = {
    'bot-a': { Ada: 21, 'Bo Li': 14, Cy: 5 },
    dashes: { '- Ada -': 19, Bo: 12 },
    names: { Ada: 8, Bo: 8, 'Cy Mini 2.0': 8 },
    trailing: { Ada: 21, Bo: 3, Cy: 2, 小红: 2 },
};

for (const [sample, expected] of Object.entries(EXPECTED)) {
    test(`the roster ${sample} is read right`, () => {
        const members = readRoster(sampleText(`field/roster-${sample}.txt`));
        assert.deepEqual(
            members.map(({ name, stars }) => [name, stars]),
            Object.entries(expected),
        );
    });
}
