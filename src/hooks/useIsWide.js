import { useWindowDimensions } from 'react-native';

import { READING_WIDTH } from '../theme';

/** Whether the window is a tablet's or a desktop's: wider than a reading column, and not low. */
export function useIsWide() {
    const { width, height } = useWindowDimensions();
    return width > READING_WIDTH && height > READING_WIDTH * 0.75;
}
