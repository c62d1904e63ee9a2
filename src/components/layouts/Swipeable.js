// Follows a sideways drag. It uses React Native's own responder, since the gesture libraries are too
// large for the first download.
import { useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

const DRAG_FROM = 12;
const SWIPE_FROM = 60;
// Where nothing follows, the page gives only a little.
const RESISTANCE = 0.2;

/** `onLeft` and `onRight` are named for where the finger goes; either may be missing. */
export default function Swipeable({ onLeft, onRight, style, children }) {
    const [shift] = useState(() => new Animated.Value(0));
    const start = useRef(null);
    const dragOf = ({ nativeEvent }) => nativeEvent.pageX - start.current.x;
    const actionFor = (drag) => (drag < 0 ? onLeft : onRight);

    function noteStart({ nativeEvent }) {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
    }
    function isSideways(event) {
        if (!start.current || !(onLeft || onRight)) return false;
        const rise = Math.abs(event.nativeEvent.pageY - start.current.y);
        return Math.abs(dragOf(event)) > Math.max(DRAG_FROM, 2 * rise);
    }
    function follow(event) {
        const drag = dragOf(event);
        shift.setValue(actionFor(drag) ? drag : drag * RESISTANCE);
    }
    function settle() {
        start.current = null;
        Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: false }).start();
    }
    function release(event) {
        const drag = dragOf(event);
        if (Math.abs(drag) >= SWIPE_FROM && actionFor(drag)) {
            actionFor(drag)();
            // The next page comes in from the other side.
            shift.setValue(-drag);
        }
        settle();
    }

    return (
        <Animated.View
            testID="swipeable"
            style={[styles.page, style, { transform: [{ translateX: shift }] }]}
            onStartShouldSetResponderCapture={noteStart}
            onMoveShouldSetResponderCapture={isSideways}
            onResponderTerminationRequest={() => false}
            onResponderMove={follow}
            onResponderRelease={release}
            onResponderTerminate={settle}
        >
            {children}
        </Animated.View>
    );
}

// A browser would otherwise take a sideways drag for itself.
const styles = StyleSheet.create({ page: { flexGrow: 1, touchAction: 'pan-y pinch-zoom' } });
