import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for all renders, which calls the latest `handler`. What is given it needs no redrawing. */
export function useSteadyHandler(handler) {
    const latest = useRef(handler);
    useLayoutEffect(() => {
        latest.current = handler;
    });
    return useCallback((...args) => latest.current(...args), []);
}
