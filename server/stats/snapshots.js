// Snapshots and their schedule. A subject is `{tag, kind}`.
import { LONGEST_HISTORY_DAYS, historyStart } from '../../core/stats/history.js';
import { DAY_MS, MINUTE_MS, isoAfter } from '../../core/time.js';

// A snapshot that fails, or whose server stops, is due again after this long.
export const RETRY_MS = 15 * MINUTE_MS;
const DUE_PER_BATCH = 100;
// A few on each side of the games' start, since a member's reading can fail on any one day.
const READINGS_PER_SIDE = 3;

export const about =
    ({ tag, kind }) =>
    (eb) =>
        eb.and({ tag, kind });

// Nothing is rightly dated this far ahead. It was dated while the machine's clock was wrong.
const tooFarAhead = (now) => isoAfter(now, 2 * DAY_MS);

const isDue = (now) => (eb) =>
    eb('dueAt', '<=', now.toISOString()).or('dueAt', '>', tooFarAhead(now));

const hasFollower = (eb) =>
    eb.exists(
        eb
            .selectFrom('follows')
            .select('id')
            .whereRef('follows.tag', '=', 'trackedTags.tag')
            .whereRef('follows.kind', '=', 'trackedTags.kind'),
    );

const toSnapshot = (row) => ({ ...row, memberStats: JSON.parse(row.memberStats ?? null) });

/** Oldest first. Without a `kind`, a tag's snapshots of both kinds. */
export async function listSnapshots(db, { tag, kind, days, members }, now) {
    const rows = await db
        .selectFrom('snapshots')
        .select([
            'tag',
            'kind',
            'takenAt',
            'trophies',
            'warStars',
            'donations',
            'donationsReceived',
        ])
        .$if(members, (query) => query.select('memberStats'))
        .where('tag', '=', tag)
        .$if(Boolean(kind), (query) => query.where('kind', '=', kind))
        .where('takenAt', '>=', historyStart(days, now))
        .where('takenAt', '<=', tooFarAhead(now))
        .orderBy('takenAt')
        .execute();
    return { items: rows.map(toSnapshot), next: null };
}

/** The clan's last snapshots from before the games began, and its last since. */
export async function findGamesReadings(db, tag, { startedAt }) {
    const lastWhere = (comparison) =>
        db
            .selectFrom('snapshots')
            .select(['takenAt', 'memberStats'])
            .where(about({ tag, kind: 'clan' }))
            .where('takenAt', comparison, startedAt)
            // The next games begin within this time.
            .where('takenAt', '<', isoAfter(startedAt, 40 * DAY_MS))
            .orderBy('takenAt', 'desc')
            .limit(READINGS_PER_SIDE)
            .execute();
    return (await Promise.all(['<=', '>'].map(lastWhere))).flat().map(toSnapshot);
}

export async function findLastProfile(db, subject) {
    const row = await db
        .selectFrom('trackedTags')
        .select('profile')
        .where(about(subject))
        .executeTakeFirst();
    return JSON.parse(row?.profile ?? null);
}

export const findDueSubjects = (db, now) =>
    db
        .selectFrom('trackedTags')
        .select(['tag', 'kind'])
        .where(isDue(now))
        .where(hasFollower)
        .orderBy('dueAt')
        .limit(DUE_PER_BATCH)
        .execute();

/**
 * Takes on a due snapshot, and gives its `retries` so far and the last `profile` saved. Of the
 * servers that try at once, one does; the others get nothing.
 */
export async function claimSnapshot(db, subject, now) {
    const row = await db
        .updateTable('trackedTags')
        .set({ dueAt: isoAfter(now, RETRY_MS) })
        .where(about(subject))
        .where(isDue(now))
        .returning(['retries', 'profile'])
        .executeTakeFirst();
    return row && { retries: row.retries, profile: JSON.parse(row.profile) };
}

export const postponeSnapshot = (db, subject, dueAt) =>
    db.updateTable('trackedTags').set({ dueAt }).where(about(subject)).execute();

/** Stores a profile as a snapshot, in place of any from the 24 hours before it. */
export const saveSnapshot = (db, profile, { dueInMs = DAY_MS, retries = 0 } = {}) =>
    db.transaction().execute(async (trx) => {
        const { tag, kind, name, takenAt, trophies, warStars, donations, donationsReceived } =
            profile;
        const memberStats = profile.members && JSON.stringify(profile.members);
        await trx
            .updateTable('trackedTags')
            .set({
                name,
                retries,
                dueAt: isoAfter(takenAt, dueInMs),
                profile: JSON.stringify(profile),
            })
            .where(about(profile))
            .execute();
        await trx
            .deleteFrom('snapshots')
            .where(about(profile))
            .where('takenAt', '>', isoAfter(takenAt, -DAY_MS))
            .where('takenAt', '<', isoAfter(takenAt, DAY_MS))
            .execute();
        await trx
            .insertInto('snapshots')
            .values({
                tag,
                kind,
                takenAt,
                trophies,
                warStars,
                donations,
                donationsReceived,
                memberStats,
            })
            .execute();
    });

export async function deleteOldSnapshots(db, now) {
    const oldest = historyStart(LONGEST_HISTORY_DAYS, now);
    await db.deleteFrom('snapshots').where('takenAt', '<', oldest).execute();
    await db
        .deleteFrom('trackedTags')
        .where('dueAt', '<', oldest)
        .where((eb) => eb.not(hasFollower(eb)))
        .execute();
}
