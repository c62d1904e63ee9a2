// The work in a player's own list. An entry is `{seconds}` as typed, or `{id, from, to, copies}`
// as picked from the table.
import { RuleError, attempt } from '../RuleError.js';
import { readDuration } from '../durations.js';
import { readPasted } from '../text.js';
import { mostCopies } from './items.js';
import { levelJobs, linkGates, makeChains, makeJob, wallCost } from './jobs.js';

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

export function addEntries(entries, added) {
    if (entries.length + added.length > ENTRY_LIMIT)
        throw new RuleError('upgradeListFull', { field: 'duration', limit: ENTRY_LIMIT });
    return [...entries, ...added];
}

/** There is one Archer Queen however often she is picked, so her levels form one chain. */
function jobsOfSingle(item, picks) {
    const jobs = picks.flatMap(({ from, to }) => levelJobs(item, from, to));
    const byLevel = new Map(jobs.map((job) => [job.level, job]));
    return [...byLevel.values()].sort((a, b) => a.level - b.level);
}

/** A building that is not on the list is taken to be high enough already. */
function gateFinder(chains) {
    const jobsById = new Map(chains.map(({ item, jobs }) => [item.id, jobs]));
    return (id, level) => jobsById.get(id)?.findLast((job) => job.level <= level);
}

/** Gives `{jobs, walls, unknownIds}`. */
export function listWork(entries, tables) {
    const { chains, add } = makeChains();
    const walls = [];
    const singles = new Map();
    const unknownIds = new Set();

    for (const entry of entries) {
        const { id, from, to, copies, seconds } = entry;
        const item = tables.upgradeDurations[id];
        if (id === undefined) add({}, [makeJob({}, { task: 'typed', seconds })]);
        else if (!item) unknownIds.add(id);
        else if (item.kind === 'wall') walls.push(wallCost(item, from, to, copies));
        else if (mostCopies(item) === 1) singles.set(item, [...(singles.get(item) ?? []), entry]);
        else {
            // The copies that a player still has to build are the last ones.
            for (let copy = 0; copy < copies; copy += 1)
                add(item, levelJobs(item, from, to, mostCopies(item) - copy));
        }
    }
    for (const [item, picks] of singles) add(item, jobsOfSingle(item, picks));

    linkGates(chains, gateFinder(chains));
    return { jobs: chains.flatMap(({ jobs }) => jobs), walls, unknownIds: [...unknownIds] };
}
