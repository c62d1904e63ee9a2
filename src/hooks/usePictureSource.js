import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../core/time.js';
import { serverAddress } from '../api/callServer';
import { pictureVault } from '../lib/pictureVault';
import { onReturn } from '../lib/shell';

const FIRST_WAIT_MS = 2000;

/**
 * Where to load one of our server's pictures from: there, or the copy kept for a favourite. When both
 * have failed `uri` is null, until a return to the app or a wait that grows with each failure.
 */
export function usePictureSource(path) {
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

    /** Gives up on `uri`, and tells whether a kept copy takes its place. */
    async function giveWay() {
        const kept = uri === url ? await pictureVault.find(url).catch(() => null) : null;
        setUri(kept);
        setFailures((count) => count + 1);
        return Boolean(kept);
    }
    return { uri, isKept: uri !== url, giveWay };
}
