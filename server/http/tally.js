import { LRUCache } from 'lru-cache';

/**
 * Counts tries by key, within a window that starts at a key's first. `take(key, limit)` counts one
 * and gives its tally, `{count}`, or undefined when the limit is reached.
 */
export function createTallies(now, windowMs) {
    const tallies = new LRUCache({ max: 50_000 });

    return function take(key, limit) {
        const time = now().getTime();
        let tally = tallies.get(key);
        // Either way, since the clock may be set back.
        if (!tally || Math.abs(time - tally.since) >= windowMs) {
            tally = { count: 0, since: time };
            tallies.set(key, tally);
        }
        if (tally.count >= limit) return undefined;
        tally.count += 1;
        return tally;
    };
}
