// One picture from our server, or the copy kept for a favourite. After a failure it draws nothing,
// and tries again on each return to the app and, ever less often, by itself.
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../../core/time.js';
import { serverAddress } from '../../api/callServer';
import { pictureVault } from '../../lib/pictureVault';
import { onReturn } from '../../lib/shell';

const FIRST_WAIT_MS = 2000;

/** `onOutcome(hasFailed)` is called after each try. */
export default function RetriedImage({ path, label, contentFit, onOutcome }) {
    const url = serverAddress(path);
    const [uri, setUri] = useState(() => pictureVault.peek(url) ?? url);
    const [failures, setFailures] = useState(0);

    useEffect(() => {
        if (uri) return undefined;
        const retry = () => setUri(url);
        const timer = setTimeout(retry, Math.min(MINUTE_MS, FIRST_WAIT_MS * 2 ** (failures - 1)));
        const stopWatching = onReturn(retry);
        return () => {
            clearTimeout(timer);
            stopWatching();
        };
    }, [uri, url, failures]);

    async function giveWay() {
        const kept = uri === url ? await pictureVault.find(url).catch(() => null) : null;
        setUri(kept);
        setFailures((count) => count + 1);
        if (!kept) onOutcome(true);
    }

    return (
        uri && (
            <Image
                source={{ uri }}
                accessibilityLabel={label}
                cachePolicy={uri === url ? 'memory-disk' : 'memory'}
                draggable={false}
                contentFit={contentFit}
                style={StyleSheet.absoluteFill}
                onLoad={() => onOutcome(false)}
                onError={giveWay}
            />
        )
    );
}
