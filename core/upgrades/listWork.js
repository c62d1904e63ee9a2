// The work in a player's own list. An entry is `{seconds}` as typed, or `{id, from, to, copies}`
// as picked from the table. In a plan that is under way it may have `begun`: for each copy, null or
// the last level that was started and the seconds left on it.
import { RuleError, attempt } from '../RuleError.js';
import { readDuration } from '../durations.js';
import { readPasted } from '../text.js';
import { mostCopies, queueOf } from './items.js';
import { levelJobs, linkGates, makeChains, makeJob, runningJob, wallCost } from './jobs.js';

// So many entries of either kind still fit in a saved plan.
export const ENTRY_LIMIT = 500;
const TYPED_TEXT_LIMIT = 10_000;

// A comma between digits is a decimal point.
const LIST_COMMA = /,(?!\d)|,(?<=[^\d\s,]\s*,)/;

function readLine(line) {
    const times = line.split(LIST_COMMA).filter((time) => time.trim() !== '');
    if (times.length > 1 && !attempt(() => readDuration(line)).error)
        throw new RuleError('durationListAmbiguous', { field: 'duration' });
    return times.map(readDuration);
}

/** Entries for one typed time, or for several separated by commas, semicolons or lines. */
export function readTypedEntries(text) {
    const times = readPasted(text, TYPED_TEXT_LIMIT).split(/[;\n]/).flatMap(readLine);
    if (times.length === 0 || times.includes(0))
        throw new RuleError('durationMissing', { field: 'duration' });
    return times.map((seconds) => ({ seconds }));
}

const isSingle = (item) => item.kind !== 'wall' && mostCopies(item) === 1;

function checkPick({ id, from, to }, entries, tables) {
    if (to <= from) throw new RuleError('targetNotHigher', { field: 'levels' });
    const listed = entries.find((entry) => entry.id === id && entry.from < to && entry.to > from);
    if (listed && isSingle(tables.upgradeDurations[id]))
        throw new RuleError('upgradeListedAlready', {
            field: 'levels',
            from: listed.from,
            to: listed.to,
        });
}

export function addEntries(entries, added, tables) {
    if (entries.length + added.length > ENTRY_LIMIT)
        throw new RuleError('upgradeListFull', { field: 'duration', limit: ENTRY_LIMIT });
    for (const entry of added) if (entry.id !== undefined) checkPick(entry, entries, tables);
    return [...entries, ...added];
}

export const isEntryDone = ({ begun, to = 0 }) =>
    Boolean(begun?.every((mark) => mark && mark[0] >= to && mark[1] === 0));

/** A copy's jobs from where it had come to. */
function jobsAfter(mark, item, jobs) {
    if (!mark) return jobs;
    const [level, seconds] = mark;
    const later = jobs.filter((job) => job.level > level);
    const job = jobs.find((one) => (one.level ?? 0) === level);
    if (!job || seconds === 0) return later;
    const running = runningJob(item, { seconds, queue: queueOf(item) }, job.level, job.task);
    return [Object.assign(running, { fullSeconds: job.fullSeconds }), ...later];
}

/** There is one Archer Queen however often she is picked, so her levels form one chain. */
function jobsOfSingle(item, picks) {
    const jobs = picks.flatMap(({ from, to }) => levelJobs(item, from, to));
    const byLevel = new Map(jobs.map((job) => [job.level, job]));
    const inOrder = [...byLevel.values()].sort((a, b) => a.level - b.level);
    return jobsAfter(picks.find(({ begun }) => begun)?.begun[0], item, inOrder);
}

/** A building that is not on the list is taken to be high enough already. */
function gateFinder(chains) {
    const jobsById = new Map(chains.map(({ item, jobs }) => [item.id, jobs]));
    return (id, level) => jobsById.get(id)?.findLast((job) => job.level <= level);
}

/** Gives `{jobs, walls, unknownIds, chainsOfEntries}`, the last with each entry's jobs by copy. */
export function listWork(entries, tables) {
    const { chains, add } = makeChains();
    const walls = [];
    const singles = new Map();
    const unknownIds = new Set();
    const chainsOfEntries = entries.map(() => []);

    entries.forEach((entry, place) => {
        const { id, from, to, copies, seconds, begun } = entry;
        const item = tables.upgradeDurations[id];
        const addCopy = (own, jobs, copy) =>
            chainsOfEntries[place].push(add(own, jobsAfter(begun?.[copy], own, jobs)));
        if (id === undefined) addCopy({}, [makeJob({}, { task: 'typed', seconds })], 0);
        else if (!item) unknownIds.add(id);
        else if (item.kind === 'wall') walls.push(wallCost(item, from, to, copies));
        else if (isSingle(item)) singles.set(item, [...(singles.get(item) ?? []), place]);
        else {
            // The copies that a player still has to build are the last ones.
            for (let copy = 0; copy < copies; copy += 1)
                addCopy(item, levelJobs(item, from, to, mostCopies(item) - copy), copy);
        }
    });
    for (const [item, places] of singles) {
        const picks = places.map((place) => entries[place]);
        const chain = add(item, jobsOfSingle(item, picks));
        for (const place of places) chainsOfEntries[place].push(chain);
    }

    linkGates(chains, gateFinder(chains));
    const jobs = chains.flatMap((chain) => chain.jobs);
    return { jobs, walls, unknownIds: [...unknownIds], chainsOfEntries };
}
