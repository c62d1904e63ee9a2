import { useWindowDimensions } from 'react-native';

/** Whether the window is so low, for its text, that a list must save room to show its first Copy. */
export function useIsLow() {
    const { height, fontScale } = useWindowDimensions();
    return height < 700 * Math.max(1, fontScale);
}

/** Whether it is a phone on its side, as it is held for the game. */
export function useIsSideways() {
    const { width, height } = useWindowDimensions();
    return height < 500 && width > 500;
}
