// How a new server gets its first curator: by an address that only its operator has seen.
import { hash, randomBytes } from 'node:crypto';

import { INVITATION_MINUTES } from '../../core/library/setup.js';
import { MINUTE_MS, isoAfter } from '../../core/time.js';
import { hasCurator, updateUser } from '../accounts/users.js';
import { HttpProblem } from '../http/HttpProblem.js';

// Only hashes are stored, so a copy of the database makes nobody a curator.
const hashOf = (token) => hash('sha256', token);
const expiryAt = (now) => isoAfter(now, INVITATION_MINUTES * MINUTE_MS);

/** Gives a new invitation's token. Earlier ones end. */
export async function invite(db, now) {
    const token = randomBytes(18).toString('hex');
    await db.deleteFrom('curatorInvitations').execute();
    await db
        .insertInto('curatorInvitations')
        .values({ tokenHash: hashOf(token), expiresAt: expiryAt(now) })
        .execute();
    return token;
}

const whereOpen = (query, token, now) =>
    query
        .where('tokenHash', '=', hashOf(token))
        .where('expiresAt', '>', now.toISOString())
        // One made while the clock ran ahead must not stay open until then.
        .where('expiresAt', '<=', expiryAt(now));

export async function isInvitationOpen(db, token, now) {
    const open = whereOpen(db.selectFrom('curatorInvitations').select('expiresAt'), token, now);
    return Boolean(await open.executeTakeFirst()) && !(await hasCurator(db));
}

/** Makes `user` the first curator, and gives their row. Of two who race, one wins. */
export async function acceptInvitation(db, user, token, now) {
    // Their first try worked, and its answer was lost.
    if (user.role === 'curator') return user;

    return db.transaction().execute(async (trx) => {
        const use = whereOpen(trx.deleteFrom('curatorInvitations'), token, now);
        const { numDeletedRows } = await use.executeTakeFirst();
        if (!numDeletedRows || (await hasCurator(trx))) {
            throw new HttpProblem(404, 'invitationEnded');
        }
        return updateUser(trx, user.id, { role: 'curator' });
    });
}
