import { hash, randomBytes } from 'node:crypto';

import { DAY_MS, isoAfter } from '../../core/time.js';

const SESSION_MS = 90 * DAY_MS;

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

export const endSessionsOf = (db, userId) =>
    db.deleteFrom('sessions').where('userId', '=', userId).execute();

export const deleteExpiredSessions = (db, now) =>
    db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
