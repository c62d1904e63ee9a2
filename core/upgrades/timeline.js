// Views of a schedule at a moment. Times are seconds from the schedule's origin.
import { HOUR_SECONDS } from '../time.js';
import { QUEUES } from './vocabulary.js';

// A job that was due this recently is still shown as the one to start.
const GRACE = HOUR_SECONDS;

/** Where `nowMs` falls in a schedule. A schedule that starts in the future is seen from its start. */
export const momentIn = (schedule, nowMs) =>
    Math.max(schedule.startSeconds, Math.floor((nowMs - schedule.originAt) / 1000));

export const timeIn = (schedule, seconds) => schedule.originAt + seconds * 1000;

/** The queues that had work when the schedule started. */
export const activeQueues = (schedule) =>
    QUEUES.filter((queue) => schedule[queue].finishSeconds > schedule.startSeconds);

export const jobsLeft = (lane, moment) => lane.jobs.filter(({ end }) => end > moment);

/** The lanes that still have work. */
export const activeLanes = (schedule, moment) =>
    QUEUES.flatMap((queue) => schedule[queue].lanes).filter(
        ({ jobs }) => jobs.at(-1)?.end > moment,
    );

/** A lane's `next` job to start, and the `current` one that holds its worker until then. */
export function nextOnLane(lane, moment) {
    const [first, second] = jobsLeft(lane, moment);
    const isUnderWay = first.isRunning || first.start < moment - GRACE;
    return isUnderWay ? { current: first, next: second } : { next: first };
}

/**
 * A lane's jobs between two times as bars `{job, others, left, width}`, in shares of that stretch.
 * Neighbours thinner than `thinnest` join, until their bar is twice that wide and so has room for a
 * label. Its `job` is then the longest, and `others` counts the rest.
 */
export function laneBars(lane, from, to, thinnest) {
    const shareAt = (time) => Math.min(1, Math.max(0, (time - from) / (to - from)));
    const lengthOf = ({ start, end }) => end - start;
    const bars = [];
    let open;
    for (const job of lane.jobs) {
        if (job.end <= from || job.start >= to) continue;
        const left = shareAt(job.start);
        const right = shareAt(job.end);
        const isThin = right - left < thinnest;
        if (open && isThin && left - open.left < 2 * thinnest) {
            if (lengthOf(job) > lengthOf(open.job)) open.job = job;
            open.others += 1;
            open.width = right - open.left;
        } else {
            bars.push({ job, others: 0, left, width: right - left });
            open = isThin ? bars.at(-1) : undefined;
        }
    }
    return bars;
}
