import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOST_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 3;

/** Gestures that zoom and move a `picture` centred on a `stage`, both `{width, height}`. */
export function useZoom(stage, picture, restingScale) {
    const scale = useSharedValue(restingScale);
    const x = useSharedValue(0);
    const y = useSharedValue(0);

    function place(nextScale, nextX, nextY, eased) {
        'worklet';
        const slackX = Math.max(0, (picture.width * nextScale - stage.width) / 2);
        const slackY = Math.max(0, (picture.height * nextScale - stage.height) / 2);
        const move = (value, to) => value.set(eased ? withTiming(to) : to);
        move(scale, nextScale);
        move(x, clamp(nextX, -slackX, slackX));
        move(y, clamp(nextY, -slackY, slackY));
    }

    /** Keeps the point under the fingers where it is. */
    function zoomAround(wanted, pointX, pointY, eased) {
        'worklet';
        const next = clamp(wanted, 1, MOST_ZOOM);
        const growth = next / scale.get();
        const fromCentreX = pointX - stage.width / 2;
        const fromCentreY = pointY - stage.height / 2;
        place(
            next,
            fromCentreX - (fromCentreX - x.get()) * growth,
            fromCentreY - (fromCentreY - y.get()) * growth,
            eased,
        );
    }

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
        zoomAround(scale.get() * scaleChange, focalX, focalY, false),
    );
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
            place(scale.get(), x.get() + changeX, y.get() + changeY, false),
        );
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(20)
        .onEnd((tap) =>
            zoomAround(
                scale.get() > restingScale ? restingScale : DOUBLE_TAP_ZOOM,
                tap.x,
                tap.y,
                true,
            ),
        );

    return {
        gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
        zoomBy: (factor) =>
            zoomAround(scale.get() * factor, stage.width / 2, stage.height / 2, true),
        transform: useAnimatedStyle(() => ({
            transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
        })),
    };
}
