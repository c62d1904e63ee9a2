// A village's `planning`, `{choices, journal}`: the choices that its player has changed, and what
// they have recorded. A recorded job keeps the time that it was started with, so that a change of
// choices applies only from when it is made.
import { HOUR_SECONDS } from '../time.js';
import { DEFAULT_CHOICES, USUAL_HEROES_AT_ONCE } from './choices.js';
import { replayJournal, withEntry, withoutEntry } from './journal.js';
import { BOOST_OF_POTIONS, HELPER_OF_QUEUE } from './speeds.js';

// Stepping a count of potions up and down within this time makes one entry.
const SAME_SITTING_MS = 300_000;

export const exportNow = ({ exported, planning }, now, tables) =>
    replayJournal(exported, planning?.journal, now, tables);

/** A helper that the export shows kept on a job is one that the player uses. */
function helpersInUse({ home, helpers = {} }) {
    const levels = {};
    for (const { timer } of home) {
        const name = timer?.keepsHelper && HELPER_OF_QUEUE[timer.queue];
        if (helpers[name]) levels[name] = helpers[name].level;
    }
    return levels;
}

export const villageChoices = ({ exported, planning }) => ({
    ...DEFAULT_CHOICES,
    heroesAtOnce: USUAL_HEROES_AT_ONCE,
    showsBuilderBase: true,
    ...helpersInUse(exported),
    ...planning?.choices,
    isLive: true,
});

/** The hours of each kind of potion that are still to run, under the name of its option. */
export const potionsRunning = ({ boosts }) =>
    Object.fromEntries(
        Object.entries(BOOST_OF_POTIONS).map(([option, boost]) => [
            option,
            Math.ceil((boosts[boost] ?? 0) / HOUR_SECONDS),
        ]),
    );

export const recorded = ({ exported, planning }, key, entry, now) => ({
    ...planning,
    journal: withEntry(exported, planning?.journal, key, entry, now),
});

export const hasRecordedIn = ({ planning }, realm) =>
    Object.values(planning.journal ?? {}).some((entry) => entry.realm === realm);

export const unrecorded = ({ planning }, key) => ({
    ...planning,
    journal: withoutEntry(planning?.journal, key),
});

function withPotions(village, option, count, now, tables) {
    const boost = BOOST_OF_POTIONS[option];
    const hours = count - potionsRunning(exportNow(village, now, tables))[option];
    const isRecent = ([, entry]) =>
        entry.boost === boost &&
        entry.at > Math.max(village.exported.takenAt, now - SAME_SITTING_MS);
    const [key, recent] = Object.entries(village.planning?.journal ?? {}).find(isRecent) ?? [
        `${boost}${now}`,
    ];
    const entry = { ...recent, type: 'potion', boost, hours: hours + (recent?.hours ?? 0) };
    return entry.hours === 0 ? unrecorded(village, key) : recorded(village, key, entry, now);
}

/** The planning with `part` of its choices changed. Potions are drunk now, so they are recorded. */
export function withVillageChoices(village, part, now, tables) {
    let { planning } = village;
    for (const [name, value] of Object.entries(part)) {
        planning = BOOST_OF_POTIONS[name]
            ? withPotions({ ...village, planning }, name, value, now, tables)
            : { ...planning, choices: { ...planning?.choices, [name]: value } };
    }
    return planning;
}
