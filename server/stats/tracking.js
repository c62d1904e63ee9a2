// Takes the snapshots of followed tags: the first on following, then one every 24 hours.
import { DAY_MS, isoAfter } from '../../core/time.js';
import { readClanLeague } from '../leagues/reading.js';
import { isMissing, settled } from './outcomes.js';
import { readProfile, withClanGames } from './profiles.js';
import { claimSnapshot, findDueSubjects, postponeSnapshot, saveSnapshot } from './snapshots.js';

const BACKGROUND = { background: true };

/**
 * A clan's members take too long to read while someone waits. So its first snapshot is saved without
 * them and stays due, for the timer to replace with a whole one.
 */
export async function takeFirstSnapshot({ db, now }, profile) {
    if (!(await claimSnapshot(db, profile, now()))) return;
    await saveSnapshot(db, profile, profile.kind === 'clan' ? profile.takenAt : undefined);
}

/** Adds each member's lifetime clan games total, or null for one who cannot be read today. */
async function withGamesTotals(app, clan, signal) {
    const members = [];
    for (const member of clan.members) {
        signal.throwIfAborted();
        const { value: player } = await settled(app.game.player(member.tag, BACKGROUND));
        const total = player?.achievements?.find(({ name }) => name === 'Games Champion');
        members.push({ ...member, gamesTotal: total?.value ?? null });
    }
    // Dated by its last reading: one made after the games began must not pass for one before.
    const takenAt = app.now().toISOString();
    return withClanGames(app, { ...clan, members, takenAt }, [{ takenAt, memberStats: members }]);
}

async function takeSnapshot(app, subject, signal) {
    const { db, now } = app;
    if (!(await claimSnapshot(db, subject, now()))) return;
    try {
        const profile = await readProfile(app, subject, BACKGROUND);
        await saveSnapshot(
            db,
            profile.members ? await withGamesTotals(app, profile, signal) : profile,
        );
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
