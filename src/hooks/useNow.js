import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../core/time.js';

/** The time in milliseconds, renewed every minute. */
export function useNow() {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);
    return now;
}
