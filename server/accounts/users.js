import { randomUUID } from 'node:crypto';

import { DISPLAY_NAME_LIMIT, readEmail } from '../../core/accounts/credentials.js';
import { noteErasure } from '../db/erase.js';
import { insertIfNew } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { FLAG, TEXT, TIME, shape } from '../http/answers.js';
import { hashPassword } from './passwords.js';
import { endSessionsOf, orphanSessionsOf } from './sessions.js';

export const PROFILE = shape({
    id: TEXT,
    email: TEXT,
    displayName: TEXT,
    role: TEXT,
    language: TEXT,
    theme: TEXT,
    adFree: FLAG,
    createdAt: TIME,
});

export const toProfile = ({
    id,
    email,
    displayName,
    role,
    language,
    theme,
    adFree,
    createdAt,
}) => ({
    id,
    email,
    displayName,
    role,
    language,
    theme,
    adFree: Boolean(adFree),
    createdAt,
});

export const findUserByEmail = (db, email) =>
    db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function requireUserByEmail(db, typed) {
    const email = readEmail(typed);
    const user = await findUserByEmail(db, email);
    if (!user) throw new HttpProblem(404, 'accountNotFound', { email });
    return user;
}

export async function createUser(
    db,
    { email: typed, password, displayName, language, theme },
    now,
) {
    const email = readEmail(typed);
    const isNew = await insertIfNew(db, 'users', {
        id: randomUUID(),
        email,
        passwordHash: await hashPassword(password),
        displayName: displayName?.trim() || email.split('@')[0].slice(0, DISPLAY_NAME_LIMIT),
        language,
        theme,
        createdAt: now.toISOString(),
    });
    if (!isNew) throw new HttpProblem(409, 'emailTaken', { field: 'email' });
    return findUserByEmail(db, email);
}

export async function updateUser(db, id, changes) {
    const user = await db
        .updateTable('users')
        .set({ ...changes, id })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
    if (!user) throw new HttpProblem(401, 'sessionEnded');
    return user;
}

/** Sets a new password, and signs out every device but the one with `keptToken`. */
export async function replacePassword(db, id, password, keptToken) {
    const passwordHash = await hashPassword(password);
    await db.transaction().execute(async (trx) => {
        await updateUser(trx, id, { passwordHash });
        await endSessionsOf(trx, id, keptToken);
    });
}

/**
 * Runs `work(trx, user)` in a transaction, one at a time for each user. Writing the user's row
 * first is what makes a count-then-insert limit hold when requests race, on both databases.
 */
export const withUserLock = (db, id, work) =>
    db.transaction().execute(async (trx) => work(trx, await updateUser(trx, id, {})));

/** Everything of the user's goes too: each table that names a user cascades. */
export const deleteUser = (db, id) =>
    db.transaction().execute(async (trx) => {
        await orphanSessionsOf(trx, id);
        await trx.deleteFrom('users').where('id', '=', id).execute();
        await noteErasure(trx);
    });

export const hasCurator = async (db) =>
    Boolean(
        await db.selectFrom('users').select('id').where('role', '=', 'curator').executeTakeFirst(),
    );
