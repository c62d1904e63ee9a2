import assert from 'node:assert/strict';
import { test } from 'node:test';

import { duration, list, nextEntry, readField, whole } from './fields.js';
import { ROW_SHAPES } from './rowShapes.js';

test('a time is typed with units or as seconds', () => {
    const read = (typed) => readField(duration(1_000_000), typed, ['seconds']);
    for (const typed of ['1d', '24 h', '23h 60m', '1 Tag', '86400', '86,400', 86400]) {
        assert.equal(read(typed), 86400, typed);
    }
    for (const typed of ['a day', '1.5', '-1d', '12d', 0.5, {}]) {
        assert.throws(() => read(typed), { code: 'rowDuration' });
    }
});

test('a new level gets its number and nothing of the level before', () => {
    assert.deepEqual(
        nextEntry(ROW_SHAPES.upgradeDurations.fields.levels, [[21, 600, 900, 15]]),
        [22],
    );
    assert.equal(nextEntry(list(whole(0, 9), { max: 9 }), [6, 7]), 7);
});
