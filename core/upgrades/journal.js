// What a player has recorded since a village's export. The journal holds entries by key, so that
// two devices can add to it. Each has its time `at`, in milliseconds, and a `type`:
//   start   {realm, queue, id, task, level, isGeared?, seconds}
//   finish  {realm, timerKey}, for a job that was ended early
//   potion  {boost, hours}, where fewer than 0 hours takes potions back
import { RuleError } from '../RuleError.js';
import { HOUR_SECONDS } from '../time.js';
import { finishedRows, startOnRows } from './rows.js';
import { exportAt } from './timers.js';
import { countBuilders } from './villageWork.js';
import { REALMS } from './vocabulary.js';

// So many entries still fit in a village beside its export.
export const JOURNAL_LIMIT = 120;

/** An export shows all that happened before it, so only later entries count. */
const entriesSince = (exported, journal = {}) =>
    Object.entries(journal)
        .filter(([, { at }]) => at > exported.takenAt)
        .sort(([, a], [, b]) => a.at - b.at);

/** Gives each running copy its own row, and a key by which an entry can name its timer. */
function withTimerKeys(exported) {
    const keyed = (row, place) =>
        Array.from({ length: row.count || 1 }, (_, copy) => ({
            ...row,
            count: Math.min(1, row.count),
            timer: { ...row.timer, key: `${row.id}.${place}.${copy}` },
        }));
    const result = { helpers: {}, ...exported };
    for (const realm of REALMS)
        result[realm] = exported[realm].flatMap((row, place) =>
            row.timer ? keyed(row, place) : [row],
        );
    return result;
}

export function hasFreeWorker(exported, { realm, queue }, tables) {
    const holdsWorker = ({ timer }) =>
        timer?.queue === queue && timer.seconds > 0 && !timer.isExtra;
    const workers = queue === 'builders' ? countBuilders(exported[realm], realm, tables) : 1;
    return exported[realm].filter(holdsWorker).length < workers;
}

// A start that the game could not have allowed, such as one recorded twice, changes nothing.
const EFFECTS = {
    start(exported, entry, key, tables) {
        const { realm, queue, seconds } = entry;
        if (!hasFreeWorker(exported, entry, tables)) return {};
        const started = startOnRows(exported[realm], entry, { seconds, queue, key }, tables);
        return started ? { [realm]: [...started.rest, started.row] } : {};
    },
    finish: (exported, { realm, timerKey }) => ({
        [realm]: exported[realm].flatMap((row) =>
            row.timer?.key === timerKey ? finishedRows(row) : [row],
        ),
    }),
    potion: ({ boosts }, { boost, hours }) => ({
        boosts: { ...boosts, [boost]: Math.max(0, (boosts[boost] ?? 0) + hours * HOUR_SECONDS) },
    }),
};

/** The export that the game would give at `now`, going only by what was exported and recorded. */
export function replayJournal(exported, journal, now, tables) {
    let state = withTimerKeys(exported);
    for (const [key, entry] of entriesSince(exported, journal)) {
        state = exportAt(state, entry.at);
        Object.assign(state, EFFECTS[entry.type]?.(state, entry, key, tables));
    }
    return exportAt(state, now);
}

/** The journal with `entry` under `key`, and without what the export has made needless. */
export function withEntry(exported, journal, key, entry, now) {
    const kept = entriesSince(exported, journal).filter(([other]) => other !== key);
    if (kept.length >= JOURNAL_LIMIT) throw new RuleError('journalFull', { limit: JOURNAL_LIMIT });
    // A clock that is behind the game's, or another device's, must not put it before the others.
    const at = Math.max(now, (kept.at(-1)?.[1].at ?? exported.takenAt) + 1);
    return Object.fromEntries([...kept, [key, { at, ...entry }]]);
}

export function withoutEntry(journal = {}, key) {
    const { [key]: removed, ...rest } = journal;
    return rest;
}
