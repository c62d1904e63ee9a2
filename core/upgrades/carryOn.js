// A saved plan is taken to be followed. Before a change, all that it has started by now is made part
// of its inputs, so that the change applies from now and leaves the past alone.
import { RuleError } from '../RuleError.js';
import { MINUTE_MS } from '../time.js';
import { choicesOf, taskOf, withChoices } from './inputs.js';
import { arrangeWork } from './planWork.js';
import { finishedRows, startOnRows } from './rows.js';
import { exportAt } from './timers.js';

// A plan that is changed this soon is still being written, and simply starts again.
const DRAFTING_MS = 10 * MINUTE_MS;

export const NO_POTIONS = { potions: 0, researchPotions: 0, petPotions: 0 };

export const isUnderWay = (inputs, now) => now - (choicesOf(inputs).startAt ?? now) >= DRAFTING_MS;

/** Each job begun by `moment`, in order, with the work left in it; and the boosts and helpers then. */
function stateAt(moment, { work, options }, tables) {
    const { pace, runUntil } = arrangeWork(work, options, tables);
    const { lanes, starts, ends, helpers: used } = runUntil(moment);
    const begun = new Map();
    const jobs = lanes.flatMap((lane) => lane.jobs);
    for (const job of jobs.sort((a, b) => starts[a.index] - starts[b.index])) {
        const { workAt } = pace.speeds[job.queue];
        begun.set(job, Math.max(0, workAt(ends[job.index]) - workAt(moment)));
    }

    const boosts = {};
    for (const { boost, from, to } of pace.stretches)
        if (to > Math.max(from, moment))
            boosts[boost] = (boosts[boost] ?? 0) + to - Math.max(from, moment);
    const helpers = {};
    for (const { name, readyAt } of used)
        helpers[name] = {
            level: work.helpers?.[name]?.level ?? options[name],
            cooldown: Math.max(0, readyAt - moment),
        };
    return { begun, boosts, helpers };
}

function rowsAfter(rows, begun, tables) {
    const settled = (row, seconds) =>
        seconds > 0
            ? [{ ...row, timer: { ...row.timer, seconds, helperSeconds: 0 } }]
            : finishedRows(row);
    const leftOnTimer = new Map([...begun].map(([job, left]) => [job.timer, left]));
    let after = rows.flatMap((row) =>
        row.timer ? settled(row, leftOnTimer.get(row.timer)) : [row],
    );
    for (const [job, left] of begun) {
        const started = !job.isRunning && startOnRows(after, job, { queue: job.queue }, tables);
        if (started) after = [...started.rest, ...settled(started.row, left)];
    }
    return joinAlike(after);
}

/** Copies were split off one by one, and a saved plan has little room. */
function joinAlike(rows) {
    const joined = new Map();
    for (const row of rows) {
        const key = row.timer ? row : `${row.id} ${row.level} ${row.isGeared}`;
        joined.set(key, { ...row, count: row.count + (joined.get(key)?.count ?? 0) });
    }
    return [...joined.values()];
}

function entriesAfter(entries, chainsOfEntries, begun) {
    return entries.map((entry, place) => {
        const marks = chainsOfEntries[place].map((chain, copy) => {
            const job = chain.findLast((one) => begun.has(one));
            return job ? [job.level ?? 0, begun.get(job)] : (entry.begun?.[copy] ?? null);
        });
        return marks.some(Boolean) ? { ...entry, begun: marks } : entry;
    });
}

/** The inputs of a saved plan, carried on to `start`: the options that start a schedule now. */
export function carryOn(inputs, start, tables) {
    const task = isUnderWay(inputs, start.startAt) && taskOf(inputs, tables);
    if (!task) return withChoices(inputs, start);

    const { work, options } = task;
    const realm = options.base;
    const moment = Math.floor((start.startAt - work.originAt) / 1000);
    const { begun, boosts, helpers } = stateAt(moment, task, tables);
    const carried = withChoices(inputs, { ...start, ...NO_POTIONS });
    const progress = { takenAt: work.originAt + moment * 1000, boosts, helpers };

    if (inputs.way === 'list') {
        const entries = entriesAfter(inputs.lists[realm], work.chainsOfEntries, begun);
        return { ...carried, progress, lists: { ...inputs.lists, [realm]: entries } };
    }
    progress[realm] = rowsAfter(work.rows, begun, tables);
    if (inputs.way === 'hall') return { ...carried, progress: { ...inputs.progress, ...progress } };

    const idle = exportAt(inputs.village, start.startAt);
    return {
        ...carried,
        village: { ...idle, ...progress, helpers: { ...idle.helpers, ...helpers } },
    };
}

/** A fresh export starts a plan again. It shows what the potions did, so they are not counted twice. */
export function withFreshExport(inputs, exported, start, { evenIfOlder } = {}) {
    const { takenAt, tag } = exported;
    const kept = inputs.village;
    const keptAt = kept?.exportedAt ?? kept?.takenAt;
    if (takenAt < keptAt && (kept.tag ?? tag) === tag && !evenIfOlder)
        throw new RuleError('exportOlder', { takenAt, keptAt, field: 'export' });
    return withChoices({ ...inputs, village: exported }, { ...start, ...NO_POTIONS });
}
