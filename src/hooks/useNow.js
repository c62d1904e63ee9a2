import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../core/time.js';

/** The time in milliseconds, renewed every minute, and when the player comes back from the game. */
export function useNow() {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const renew = () => setNow(Date.now());
        const timer = setInterval(renew, MINUTE_MS);
        const listener = AppState.addEventListener('change', renew);
        return () => {
            clearInterval(timer);
            listener?.remove();
        };
    }, []);
    return now;
}
