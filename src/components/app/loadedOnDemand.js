// In place of React's `lazy`, which holds its fallback for 300 ms and never retries a failed load.
import { useEffect, useState } from 'react';

/**
 * A component that draws `waiting` until `load()` gives its module. A failure goes to the boundary.
 * After its `preload()`, it draws at once.
 */
export function loadedOnDemand(load, waiting = null) {
    let loaded = {};
    const preload = async () => (loaded = { Component: (await load()).default });

    function OnDemand(props) {
        const [{ Component, error }, setOutcome] = useState(loaded);
        useEffect(() => {
            if (!Component) preload().then(setOutcome, (failure) => setOutcome({ error: failure }));
        }, [Component]);

        if (error) throw error;
        return Component ? <Component {...props} /> : waiting;
    }
    return Object.assign(OnDemand, { preload });
}
