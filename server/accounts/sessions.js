import { hash, randomBytes } from 'node:crypto';

import { DAY_MS, isoAfter } from '../../core/time.js';

export const SESSION_DAYS = 90;
const SESSION_MS = SESSION_DAYS * DAY_MS;

// Only hashes are stored, so a copy of the database signs nobody in.
const hashToken = (token) => hash('sha256', token);

export async function startSession(db, userId, now) {
    const token = randomBytes(32).toString('base64url');
    await db
        .insertInto('sessions')
        .values({ tokenHash: hashToken(token), userId, expiresAt: isoAfter(now, SESSION_MS) })
        .execute();
    return token;
}

export async function findSessionUser(db, token, now) {
    const user = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
    return user ?? null;
}

/** Keeps a session in use from expiring, with one write a day at most. */
export const extendSession = (db, token, now) =>
    db
        .updateTable('sessions')
        .set({ expiresAt: isoAfter(now, SESSION_MS) })
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '<', isoAfter(now, SESSION_MS - DAY_MS))
        .execute();

export const endSession = (db, token) =>
    db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();

/** Ends every session of the user's, but for that of `keptToken`. */
export const endSessionsOf = (db, userId, keptToken = '') =>
    db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', '!=', hashToken(keptToken))
        .execute();

/** Keeps a deleted account's token hashes, and nothing else, to tell its other devices why. */
export const orphanSessionsOf = (db, userId) =>
    db
        .insertInto('orphanedSessions')
        .columns(['tokenHash', 'expiresAt'])
        .expression(
            db
                .selectFrom('sessions')
                .select(['tokenHash', 'expiresAt'])
                .where('userId', '=', userId),
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute();

export const isOrphaned = async (db, token) =>
    Boolean(
        await db
            .selectFrom('orphanedSessions')
            .select('expiresAt')
            .where('tokenHash', '=', hashToken(token))
            .executeTakeFirst(),
    );

export async function deleteExpiredSessions(db, now) {
    for (const table of ['sessions', 'orphanedSessions']) {
        await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
    }
}
