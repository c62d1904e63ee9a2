// What the builder does to its army.
import { useState } from 'react';

import { COUNT_LIMIT } from '../../core/armies/armyShape.js';
import { sizeOf, totalSpace } from '../../core/armies/contents.js';
import { withCount } from '../../core/armies/editArmy.js';
import { fitArmy } from '../../core/armies/fitArmy.js';
import { writeArmyCode } from '../../core/links/armyLink.js';
import { useSteadyHandler } from './useSteadyHandler';
import { useTables } from './useTables';

/** Fit's outcome, with the hall that it was for and the army that it started from. */
export const fitOf = (army, hall, tables, levels) => ({
    ...fitArmy(army, hall, tables, levels),
    hall,
    before: army,
});

/** Gives `fit`, and its `changes` and `undo` for as long as the army stays as it was fitted. */
export function useFitting({ army, hall, levels, firstFit, onChange }) {
    const tables = useTables();
    const [last, setLast] = useState(firstFit);
    const stands = last?.hall === hall && writeArmyCode(last.army) === writeArmyCode(army);
    return {
        changes: stands ? last.changes : null,
        fit() {
            const outcome = fitOf(army, hall, tables, levels);
            setLast(outcome);
            onChange(outcome.army);
        },
        undo: () => onChange(last.before),
    };
}

/**
 * `onStep(unit, by)` and `onCount(unit, count)` for one group. `onStep` never changes, so that the
 * tiles need no redrawing, yet it acts on the army as it is now.
 */
export function useCounting({ army, group, stacks, room, onChange }) {
    const onCount = (unit, count) => onChange(withCount(army, group, unit.id, count));
    const onStep = useSteadyHandler((unit, by, { stopsAtFull } = {}) => {
        const count = by + (stacks.find((stack) => stack.unit.id === unit.id)?.count ?? 0);
        const isFull = totalSpace(stacks) + sizeOf(unit) > room;
        if (count >= 0 && !(stopsAtFull && isFull)) onCount(unit, Math.min(count, COUNT_LIMIT));
    });
    return { onCount, onStep };
}
