// Takes the snapshots of followed tags: the first on following, then one every 24 hours.
import { DAY_MS, isoAfter } from '../../core/time.js';
import { readClanLeague } from '../leagues/reading.js';
import { isMissing, settled } from './outcomes.js';
import { readProfile, withClanGames } from './profiles.js';
import {
    RETRY_MS,
    claimSnapshot,
    findDueSubjects,
    postponeSnapshot,
    saveSnapshot,
} from './snapshots.js';

const BACKGROUND = { background: true };
// Each retry replaces the snapshot, so with no end to them a clan would never gain a second.
const MOST_RETRIES = 24;

/**
 * A clan's members take too long to read while someone waits. So its first snapshot is saved without
 * them and stays due, for the timer to replace with a whole one.
 */
export async function takeFirstSnapshot({ db, now }, profile) {
    if (!(await claimSnapshot(db, profile, now()))) return;
    await saveSnapshot(db, profile, profile.kind === 'clan' ? { dueInMs: 0 } : {});
}

/** Each member's lifetime clan games total by tag: those `known`, and those that can be read now. */
async function readGamesTotals(app, clan, known, signal) {
    const totals = new Map(known);
    for (const { tag } of clan.members.filter((member) => !totals.has(member.tag))) {
        signal.throwIfAborted();
        const { value: player, error } = await settled(app.game.player(tag, BACKGROUND));
        if (error && !isMissing(error)) continue;
        const total = player?.achievements?.find(({ name }) => name === 'Games Champion');
        totals.set(tag, total?.value ?? null);
    }
    return totals;
}

/** A snapshot that lacks members is saved for what it has, and stays due until it is whole. */
async function saveClanSnapshot(app, clan, { retries, profile: last }, signal) {
    const isRetry = retries > 0 && app.now() - Date.parse(last.takenAt) < 2 * RETRY_MS;
    const known = (isRetry ? last.members : [])
        .filter(({ gamesTotal }) => Number.isFinite(gamesTotal))
        .map(({ tag, gamesTotal }) => [tag, gamesTotal]);
    const totals = await readGamesTotals(app, clan, known, signal);
    const members = clan.members.map((member) => ({
        ...member,
        gamesTotal: totals.get(member.tag) ?? null,
    }));

    // Dated by its last reading: one made after the games began must not pass for one before.
    const takenAt = app.now().toISOString();
    const profile = await withClanGames(app, { ...clan, members, takenAt }, [
        { takenAt, memberStats: members },
    ]);
    const isOver = members.every(({ tag }) => totals.has(tag)) || retries >= MOST_RETRIES;
    await saveSnapshot(app.db, profile, isOver ? {} : { dueInMs: RETRY_MS, retries: retries + 1 });
}

async function takeSnapshot(app, subject, signal) {
    const { db, now } = app;
    const claim = await claimSnapshot(db, subject, now());
    if (!claim) return;
    try {
        const profile = await readProfile(app, subject, BACKGROUND);
        await (profile.members
            ? saveClanSnapshot(app, profile, claim, signal)
            : saveSnapshot(db, profile));
        // Reading a season keeps it, and the game may forget it before anyone has looked it up.
        if (profile.league?.unknown === null) await readClanLeague(app, subject.tag, BACKGROUND);
    } catch (error) {
        if (isMissing(error)) await postponeSnapshot(db, subject, isoAfter(now(), DAY_MS));
        else if (!signal.aborted)
            app.log.warn({ ...subject, reason: error.message }, 'snapshot failed');
    }
}

export async function takeDueSnapshots(app, signal) {
    if (!app.game.hasKey) return;
    const startedAt = app.now();
    let due;
    do {
        due = await findDueSubjects(app.db, startedAt);
        for (const subject of due) {
            if (signal.aborted) return;
            await takeSnapshot(app, subject, signal);
        }
    } while (due.length > 0);
}
