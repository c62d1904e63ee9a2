import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../core/time.js';

/** The time in milliseconds, renewed on a timer. */
export function useNow(everyMs = MINUTE_MS) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);
    return now;
}
