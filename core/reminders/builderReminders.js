// Reminders for builders are not set one by one. They follow the jobs that are running.
import { DAY_MS, MINUTE_MS } from '../time.js';
import { FURTHEST_DAYS, isDue, isForBuilder, isScheduled, msApart } from './reminderRules.js';

export const BUILDER_LIMIT = 20;

// A fresh export moves a timer by a few seconds.
const isSameMoment = (a, b) =>
    a.villageId === b.villageId && msApart(a.fireAt, b.fireAt) < MINUTE_MS;

/**
 * `reminders` with one for each of the next `jobs` to end, each `{villageId, villageName, jobName,
 * endsAt}`, and none for a job that has gone. One that was cancelled stays so. Gives the same list if
 * nothing changes.
 */
export function followBuilders(reminders, jobs, now, newId) {
    const wanted = jobs
        .filter(({ endsAt }) => endsAt > now && endsAt - now <= FURTHEST_DAYS * DAY_MS)
        .sort((a, b) => a.endsAt - b.endsAt)
        .slice(0, BUILDER_LIMIT)
        .map(({ endsAt, ...names }) => ({ ...names, fireAt: new Date(endsAt).toISOString() }));

    // The job of one that is due has left the board, but the reminder has yet to fire.
    const isNeedless = (kept) =>
        isForBuilder(kept) &&
        isScheduled(kept) &&
        !isDue(kept, now) &&
        !wanted.some((job) => isSameMoment(job, kept));

    const followed = reminders.filter((kept) => !isNeedless(kept));
    let hasChanged = followed.length < reminders.length;
    for (const job of wanted) {
        if (followed.some((kept) => isSameMoment(job, kept))) continue;
        followed.push({ ...job, id: newId(), type: 'builder', leadMinutes: 0, state: 'scheduled' });
        hasChanged = true;
    }
    return hasChanged ? followed : reminders;
}
