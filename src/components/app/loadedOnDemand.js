// In place of React's `lazy`, which holds its fallback for 300 ms and never retries a failed load.
import { useEffect, useState } from 'react';

/** A component that draws `waiting` until `load()` gives its module. A failure goes to the boundary. */
export function loadedOnDemand(load, waiting = null) {
    let loaded = {};
    return function OnDemand(props) {
        const [{ Component, error }, setOutcome] = useState(loaded);
        useEffect(() => {
            if (Component) return;
            load().then(
                (module) => setOutcome((loaded = { Component: module.default })),
                (failure) => setOutcome({ error: failure }),
            );
        }, [Component]);

        if (error) throw error;
        return Component ? <Component {...props} /> : waiting;
    };
}
