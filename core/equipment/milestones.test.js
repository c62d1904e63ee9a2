import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bundledTables, overlayTables } from '../tables/index.js';
import { heroMilestones } from './milestones.js';

const KING = 28000000;
const WARDEN = 28000002;

test('milestones start at the hall that unlocks the hero', () => {
    const { milestones, next } = heroMilestones({ id: WARDEN, level: 0 });
    assert.deepEqual(milestones.slice(0, 2), [
        { hall: 11, cap: 20 },
        { hall: 12, cap: 40 },
    ]);
    assert.deepEqual(next, milestones[0]);
});

test('the next milestone is the first cap above the level', () => {
    const next = (level) => heroMilestones({ id: KING, level }).next;
    assert.deepEqual(next(1), { hall: 7, cap: 10 });
    assert.deepEqual(next(64), { hall: 12, cap: 65 });
    assert.deepEqual(next(65), { hall: 13, cap: 75 });
    assert.equal(next(115), null);
});

test("a curator's new hall becomes a milestone", () => {
    const king = bundledTables.heroLevels[KING];
    const value = { ...king, capByHall: [...king.capByHall, 120] };
    const tables = overlayTables([{ table: 'heroLevels', key: String(KING), value }]);
    const { next, topLevel } = heroMilestones({ id: KING, level: 115 }, tables);
    assert.deepEqual([next, topLevel], [{ hall: 20, cap: 120 }, 120]);
});

test('an unknown hero is refused', () => {
    assert.throws(() => heroMilestones({ id: 5, level: 1 }), { code: 'heroUnknown' });
});
