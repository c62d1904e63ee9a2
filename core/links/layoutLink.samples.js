import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RuleError } from '../RuleError.js';
import { sampleJson } from '../testing/samples.js';
import { readLayoutLink } from './layoutLink.js';

test('every sample layout link gets its expected answer', () => {
    for (const { input, expect, why } of sampleJson('layout-links.json')) {
        if (expect === 'invalid') {
            assert.throws(() => readLayoutLink(input), RuleError, why);
        } else {
            const { url, ...read } = readLayoutLink(input);
            assert.deepEqual(read, expect, why);
            assert.equal(readLayoutLink(url).id, expect.id, why);
        }
    }
});

test("every link of the sample catalogue reads as its row's hall", () => {
    for (const { link, town_hall: hall } of sampleJson('catalogue/bases.json').bases) {
        assert.equal(readLayoutLink(link).hall, hall, link);
    }
});
