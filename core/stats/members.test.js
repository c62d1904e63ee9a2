import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sortMembers } from './members.js';

test('an unknown figure sorts last in both directions, after 0', () => {
    const members = [null, 0, 4000, 50].map((gamesPoints) => ({ gamesPoints }));
    const sorted = (isRising) =>
        sortMembers(members, 'gamesPoints', isRising).map(({ gamesPoints }) => gamesPoints);
    assert.deepEqual(sorted(false), [4000, 50, 0, null]);
    assert.deepEqual(sorted(true), [0, 50, 4000, null]);
});
