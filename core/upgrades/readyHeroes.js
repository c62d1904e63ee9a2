// The hero upgrades whose needs are met, and which of them the player's rules let start.

/** Times only move forward from one call to the next. */
export function makeReadyHeroes({ heroesAtOnce, heroesUp, endOf }, isBefore) {
    const ready = [];
    let down = 0;
    let place = 0;

    /** The first window that is not over at `time`. */
    function windowAt(time) {
        while (heroesUp[place]?.to <= time) place += 1;
        return heroesUp[place];
    }

    const hasRoom = () => down < heroesAtOnce && ready.length > 0;

    return {
        add: (job) => ready.push(job),
        began(job) {
            down += 1;
            if (!job.isRunning) ready.splice(ready.indexOf(job), 1);
        },
        ended() {
            down -= 1;
        },
        /** The most urgent one that may start at `time`, which is one that ends before the window. */
        firstAt(time) {
            if (!hasRoom()) return undefined;
            const deadline = windowAt(time)?.from ?? Infinity;
            let first;
            for (const job of ready)
                if ((!first || isBefore(job, first)) && endOf(job, time) <= deadline) first = job;
            return first;
        },
        /** When to look again, if none may start at `time` and no hero comes back before. */
        nextChance: (time) => (hasRoom() ? windowAt(time).to : Infinity),
    };
}
