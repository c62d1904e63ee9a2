import { randomUUID } from 'node:crypto';

import { checkRoomToFollow } from '../../core/stats/follows.js';
import { withUserLock } from '../accounts/users.js';
import { countRows, insertIfNew } from '../db/helpers.js';
import { about } from './snapshots.js';

const followsOf = (db, userId) => db.selectFrom('follows').where('userId', '=', userId);

export async function listFollows(db, userId) {
    const items = await followsOf(db, userId)
        .leftJoin('trackedTags', (join) =>
            join
                .onRef('trackedTags.tag', '=', 'follows.tag')
                .onRef('trackedTags.kind', '=', 'follows.kind'),
        )
        .selectAll('follows')
        .select('name')
        .orderBy('createdAt', 'desc')
        .orderBy('id')
        .execute();
    return { items, next: null };
}

/** Gives `{follow, isNew}`. Following a tag again changes nothing, even at the limit. */
export const addFollow = (db, userId, subject, now) =>
    withUserLock(db, userId, async (trx, user) => {
        const known = await followsOf(trx, userId)
            .where(about(subject))
            .selectAll()
            .executeTakeFirst();
        if (known) return { follow: known, isNew: false };

        checkRoomToFollow(await countRows(followsOf(trx, userId)), user.adFree);
        const follow = { ...subject, id: randomUUID(), userId, createdAt: now.toISOString() };
        await trx.insertInto('follows').values(follow).execute();
        await insertIfNew(trx, 'trackedTags', { ...subject, dueAt: follow.createdAt });
        return { follow, isNew: true };
    });

export const removeFollow = (db, userId, id) =>
    db.deleteFrom('follows').where('userId', '=', userId).where('id', '=', id).execute();

export const isFollowed = async (db, subject) =>
    Boolean(
        await db
            .selectFrom('follows')
            .select('id')
            .where(about(subject))
            .limit(1)
            .executeTakeFirst(),
    );

/** Gives a followed tag the name that a look-up found, ahead of its next snapshot. */
export async function keepName(db, profile) {
    const known = await db
        .selectFrom('trackedTags')
        .select('name')
        .where(about(profile))
        .executeTakeFirst();
    if (!known || known.name === profile.name) return;
    await db.updateTable('trackedTags').set({ name: profile.name }).where(about(profile)).execute();
}
