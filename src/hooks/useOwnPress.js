// The second half of a double tap often lands on something else: the next card, a sheet's backdrop,
// or a button that has changed its job. Nobody chose that control, so it does not act.
import { useId } from 'react';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 20;

let lastTap = null;

/** A keyboard's or a screen reader's press has no place on the screen. */
function tapOf(event, control) {
    const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
    return x ? { control, x, y, at: timestamp ?? timeStamp } : null;
}

const isStray = (tap) =>
    tap.control !== lastTap.control &&
    tap.at - lastTap.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_REACH;

/**
 * Gives an `onPress` that ignores a tap meant for what stood in this place a moment ago. The same
 * control can be tapped as fast as anyone likes; with a new `meaning` it counts as another.
 */
export function useOwnPress(onPress, meaning = '') {
    const control = useId() + meaning;
    return (event) => {
        const tap = tapOf(event, control);
        if (tap && lastTap && isStray(tap)) return;
        lastTap = tap;
        onPress?.(event);
    };
}
