// The jobs that the game would let a player start now, whatever their priorities.
import { RuleError } from '../RuleError.js';
import { orderJobs } from './jobGraph.js';
import { levelJobs } from './jobs.js';
import { hasFreeWorker } from './journal.js';
import { secondsIfStarted } from './options.js';
import { hallOf } from './readExport.js';
import { villageWork } from './villageWork.js';
import { HALL_ID } from './vocabulary.js';

const isSameJob = (a, b) => a.id === b.id && a.task === b.task && a.level === b.level;

function readyJobs(exported, { realm, queue }, tables) {
    const hall = hallOf(exported, realm);
    const rows = exported[realm];
    const { ordered } = orderJobs(villageWork(rows, { realm, hall }, tables).jobs, () => true);
    const takesNoWait = (job) => job.seconds === 0 && job.needs.every(takesNoWait);
    const isHallIdle = !rows.some(({ id, timer }) => id === HALL_ID[realm] && timer);
    const hallItem = tables.upgradeDurations[HALL_ID[realm]];
    return [...ordered, ...(isHallIdle ? levelJobs(hallItem, hall, hall + 1) : [])].filter(
        (job) =>
            job.queue === queue &&
            !job.isRunning &&
            job.seconds > 0 &&
            job.needs.every(takesNoWait),
    );
}

/** For a worker's `{realm, queue}`, each job once, the next hall included. */
export function startableJobs(exported, worker, tables) {
    const jobs = readyJobs(exported, worker, tables);
    return jobs.filter((job) => job === jobs.find((other) => isSameJob(job, other)));
}

/**
 * The journal entry for a worker starting `wanted` on an export that is up to date. A job that the
 * tables do not list is `{task: 'unlisted', seconds}`.
 */
export function startEntry(exported, { realm, queue }, wanted, choices, tables) {
    if (!hasFreeWorker(exported, { realm, queue }, tables)) throw new RuleError('workerBusy');
    const entry = { type: 'start', realm, queue };
    if (wanted.task === 'unlisted') return { ...entry, task: wanted.task, seconds: wanted.seconds };

    // Of two copies at one level, one may be geared up for a merge; the chain tells which is meant.
    const alike = readyJobs(exported, entry, tables).filter((job) => isSameJob(job, wanted));
    const job = alike.find(({ chain }) => chain === wanted.chain) ?? alike[0];
    if (!job) throw new RuleError('jobNotReady');
    const { id, task, level, isGeared } = job;
    const seconds = secondsIfStarted(job, choices, exported.takenAt);
    return { ...entry, id, task, level, ...(isGeared && { isGeared }), seconds };
}
