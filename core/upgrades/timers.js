// How an export's own timers run on, with the boosts and helpers that it shows at work.
import { HOUR_SECONDS } from '../time.js';
import { finishedRows } from './rows.js';
import { HELPER_CYCLE, HELPER_OF_QUEUE, runningStretches, speedOf, timeToReach } from './speeds.js';
import { REALMS } from './vocabulary.js';

const helperOf = ({ helpers }, timer, realm) =>
    realm === 'home' ? helpers[HELPER_OF_QUEUE[timer.queue]] : undefined;

/** The seconds that a helper spends on a timer in the next `seconds`. A kept one comes back daily. */
function helpedSeconds({ helperSeconds = 0, keepsHelper }, helper, seconds) {
    const present = Math.min(seconds, helperSeconds);
    const sinceReturn = seconds - helper.cooldown;
    if (!keepsHelper || sinceReturn <= 0) return present;
    const wholeVisits = Math.floor(sinceReturn / HELPER_CYCLE);
    return (
        present + wholeVisits * HOUR_SECONDS + Math.min(HOUR_SECONDS, sinceReturn % HELPER_CYCLE)
    );
}

/** Gives a function from seconds after the export to the work done on a timer by then. */
function workOn(timer, exported, realm) {
    const { workAt } = speedOf(realm, timer.queue, runningStretches(exported.boosts));
    const helper = helperOf(exported, timer, realm);
    if (!helper) return workAt;
    return (seconds) => workAt(seconds) + helper.level * helpedSeconds(timer, helper, seconds);
}

/** The seconds from an export until one of its timers ends. */
export const secondsToEnd = (timer, exported, realm) =>
    timeToReach(timer.seconds, workOn(timer, exported, realm));

function rowAfter(row, exported, realm, seconds) {
    const { timer } = row;
    if (!timer) return [row];
    const left = timer.seconds - workOn(timer, exported, realm)(seconds);
    if (left <= 0) return finishedRows(row);

    const helper = helperOf(exported, timer, realm);
    const helpedBy = (time) => (helper ? helpedSeconds(timer, helper, time) : 0);
    const isHelped = helpedBy(seconds + 1) > helpedBy(seconds);
    const helperSeconds = isHelped ? helpedBy(seconds + HOUR_SECONDS) - helpedBy(seconds) : 0;
    return [{ ...row, timer: { ...timer, seconds: left, helperSeconds } }];
}

function helpersAfter(exported, seconds) {
    const helpers = {};
    for (const [queue, name] of Object.entries(HELPER_OF_QUEUE)) {
        const helper = exported.helpers[name];
        if (!helper) continue;
        const kept = exported.home.find(({ timer }) => timer?.keepsHelper && timer.queue === queue);
        const keptFor = kept ? Math.min(seconds, secondsToEnd(kept.timer, exported, 'home')) : 0;
        const visits = Math.max(0, Math.ceil((keptFor - helper.cooldown) / HELPER_CYCLE));
        const cooldown = Math.max(0, helper.cooldown + visits * HELPER_CYCLE - seconds);
        helpers[name] = { ...helper, cooldown };
    }
    return helpers;
}

/** The export that the game would give at a later `time`, had the player done nothing. */
export function exportAt(exported, time) {
    const seconds = Math.max(0, Math.floor((time - exported.takenAt) / 1000));
    const later = {
        exportedAt: exported.takenAt,
        ...exported,
        takenAt: exported.takenAt + seconds * 1000,
        helpers: helpersAfter(exported, seconds),
        boosts: {},
    };
    for (const { boost, to } of runningStretches(exported.boosts))
        if (to > seconds) later.boosts[boost] = to - seconds;
    for (const realm of REALMS)
        later[realm] = exported[realm].flatMap((row) => rowAfter(row, exported, realm, seconds));
    return later;
}
