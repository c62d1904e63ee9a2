// An import, the picture encoder, the language detector and Apertium each take 70 to 100 MB. With
// two alive at most, the server and all its processes fit a machine of 512 MB.
import PQueue from 'p-queue';

const PLACES = 2;

const working = new PQueue({ concurrency: PLACES });
const resting = new Set();

/** Notes a process that waits for more work, and can be told to `leave`. Gives the way to unnote it. */
export function restInRoom(leave) {
    resting.add(leave);
    return () => resting.delete(leave);
}

/**
 * Runs `work` once it has a place. `prepare` runs first, to take the process that it will use from
 * among the resting; of the others, those that have rested longest leave if the room is full.
 */
export const inRoom = (work, prepare) =>
    working.add(() => {
        const prepared = prepare?.();
        for (const leave of resting) {
            if (working.pending + resting.size <= PLACES) break;
            resting.delete(leave);
            leave();
        }
        return work(prepared);
    });
