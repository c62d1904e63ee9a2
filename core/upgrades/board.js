// The builder board: what each worker of a village is on, and what it should start next.
import { optionsFor } from './choices.js';
import { exportNow, villageChoices } from './planning.js';
import { exportTask, planTask } from './plans.js';
import { hallOf } from './readExport.js';
import { timeIn } from './timeline.js';
import { secondsToEnd } from './timers.js';
import { QUEUES, QUEUE_BUILDING_ID, REALMS } from './vocabulary.js';

/** A laboratory or Pet House that is not built yet has no worker. */
const hasWorkers = (rows, realm, queue) =>
    queue === 'builders' ||
    rows.some(({ id, level }) => id === QUEUE_BUILDING_ID[realm][queue] && level > 0);

function workersOf(schedule, exported, journal) {
    const realm = schedule.base;
    const unclaimed = exported[realm].filter(({ timer }) => timer);

    // The schedule also counts on a helper's future visits, but the board shows only what is sure.
    function currentOf(job) {
        const place = unclaimed.findIndex(
            ({ id, timer }) => id === job.id && timer.seconds === job.fullSeconds,
        );
        const [{ timer }] = unclaimed.splice(place, 1);
        const secondsLeft = secondsToEnd(timer, exported, realm);
        const endsAt = timeIn(schedule, secondsLeft);
        return {
            ...job,
            secondsLeft,
            endsAt,
            timerKey: timer.key,
            isRecorded: timer.key in journal,
        };
    }

    function workerOf({ queue, number, isTemporary, jobs }) {
        const running = jobs.find((job) => job.isRunning && job.end > 0);
        const current = running && currentOf(running);
        const next = jobs.find((job) => !job.isRunning);
        return {
            key: `${realm}.${queue}.${number}`,
            realm,
            queue,
            isTemporary,
            current,
            next,
            isDue: !current && next?.start === 0,
            waitSeconds: current?.secondsLeft ?? next?.start,
        };
    }

    return QUEUES.flatMap((queue) => schedule[queue].lanes)
        .map(workerOf)
        .filter(
            ({ queue, isTemporary, current }) =>
                current || (!isTemporary && hasWorkers(exported[realm], realm, queue)),
        );
}

/**
 * Gives a village's Home Village `schedule` from `start`, the options that start one now, and its
 * `workers`, each `{key, realm, queue, isTemporary, current?, next?, isDue, waitSeconds?}`. A worker
 * with no `current` job is idle, and `isDue` if its `next` can start now. It needs its player in
 * `waitSeconds`, when its job ends or it has one to start.
 */
export function villageBoard(village, start, tables) {
    const exported = exportNow(village, start.startAt, tables);
    const choices = { ...villageChoices(village), ...start, startAt: exported.takenAt };
    const schedules = REALMS.filter(
        (realm) => realm === 'home' || (choices.showsBuilderBase && hallOf(exported, realm) > 0),
    ).map((base) =>
        planTask(exportTask(exported, optionsFor({ ...choices, base }), tables), tables),
    );
    const journal = village.planning?.journal ?? {};
    return {
        schedule: schedules[0],
        workers: schedules.flatMap((schedule) => workersOf(schedule, exported, journal)),
    };
}

const waitOf = ({ waitSeconds }) => waitSeconds ?? Number.MAX_SAFE_INTEGER;

/** Soonest first. Among those that are free now, the Builder Base comes last. */
export const sortWorkers = (workers) =>
    [...workers].sort(
        (a, b) => waitOf(a) - waitOf(b) || REALMS.indexOf(a.realm) - REALMS.indexOf(b.realm),
    );
