import { useEffect, useState } from 'react';

import { useTables } from '../../hooks/useTables';

// Long enough for the answer to be drawn, and for a run of taps on a stepper to end.
const PAUSE_MS = 200;

/**
 * What `weigh`, a generator from whatIfs.js, finds by name; null at first. It plans several times,
 * so it runs after the answer and one step at a time, and the last findings stand meanwhile.
 */
export function useWeights(weigh, inputsNow) {
    const tables = useTables();
    const [weights, setWeights] = useState(null);

    useEffect(() => {
        if (!inputsNow) return undefined;
        const found = [];
        let steps;
        let timer = setTimeout(function step() {
            steps ??= weigh(inputsNow(), tables);
            const { done, value } = steps.next();
            if (done) return setWeights(Object.fromEntries(found));
            found.push(value);
            timer = setTimeout(step);
        }, PAUSE_MS);
        return () => clearTimeout(timer);
    }, [weigh, inputsNow, tables]);
    return weights;
}
