import { useMemo } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { sortWorkers, villageBoard } from '../../../core/upgrades/board.js';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';
import { startingAt } from './startingAt';

/** Plans each version of a village once, so that a tap in one does not plan the other nineteen. */
function boardFinder(now, tables) {
    const start = startingAt(now);
    const known = new WeakMap();
    return (village) => {
        if (!known.has(village)) {
            const { value, error } = attempt(() => villageBoard(village, start, tables));
            const workers = value?.workers.map((worker) => ({ ...worker, village })) ?? [];
            known.set(village, { village, schedule: value?.schedule, workers, error });
        }
        return known.get(village);
    };
}

/** Each village's `{village, schedule, error}` as `boards`, and all their `workers` in order. */
export function useBoard(villages) {
    const tables = useTables();
    const now = useNow();
    const boardOf = useMemo(() => boardFinder(now, tables), [now, tables]);
    const boards = villages.map(boardOf);
    return { boards, workers: sortWorkers(boards.flatMap(({ workers }) => workers)), now };
}
