import { useEffect, useRef } from 'react';

const HOLD_MS = 300;
const REPEAT_MS = 90;

/** A Tappable's props that call `step` for as long as it is held. */
export function useHoldToRepeat(step) {
    const timer = useRef(null);
    const stop = () => clearInterval(timer.current);
    useEffect(() => () => clearInterval(timer.current), []);

    return {
        delayLongPress: HOLD_MS,
        onLongPress() {
            stop();
            step();
            timer.current = setInterval(step, REPEAT_MS);
        },
        onPressOut: stop,
    };
}
