// One picture from our server. After a failure it draws nothing until it is tried again.
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { usePictureSource } from '../../hooks/usePictureSource';

/** `onOutcome(hasFailed)` is called after each try. */
export default function RetriedImage({ path, label, contentFit, onOutcome }) {
    const { uri, isKept, giveWay } = usePictureSource(path);
    if (!uri) return null;

    async function fail() {
        if (!(await giveWay())) onOutcome(true);
    }
    return (
        <Image
            source={{ uri }}
            accessibilityLabel={label}
            cachePolicy={isKept ? 'memory' : 'memory-disk'}
            draggable={false}
            contentFit={contentFit}
            style={StyleSheet.absoluteFill}
            onLoad={() => onOutcome(false)}
            onError={fail}
        />
    );
}
