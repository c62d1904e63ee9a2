// A player's side: sending something, and taking it back.
import { randomUUID } from 'node:crypto';

import { DAILY_LIMIT, QUEUE_LIMIT, WAITING_LIMIT } from '../../core/submissions/vocabulary.js';
import { DAY_MS, isoAfter } from '../../core/time.js';
import { withUserLock } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { KINDS, requireNeeded } from './kinds.js';
import { FACTS, NO_PICTURE, countWaiting, selectOwn } from './queries.js';

const findSent = (db, userId, sendId) =>
    selectOwn(db, userId).select(FACTS).where('sendId', '=', sendId).executeTakeFirst();

async function requireRoom(db, userId, { kind, subject }, now) {
    const own = selectOwn(db, userId);
    const waiting = await own.select(['kind', 'subject']).where('state', '=', 'waiting').execute();
    if (waiting.some((other) => other.kind === kind && other.subject === subject)) {
        throw new HttpProblem(409, 'alreadySent');
    }
    if (waiting.length >= WAITING_LIMIT) {
        throw new HttpProblem(409, 'tooManyWaiting', { limit: WAITING_LIMIT });
    }
    if ((await countRows(own.where('sentAt', '>', isoAfter(now, -DAY_MS)))) >= DAILY_LIMIT) {
        throw new HttpProblem(409, 'tooManySent', { limit: DAILY_LIMIT });
    }
    if ((await countWaiting(db)) >= QUEUE_LIMIT) throw new HttpProblem(409, 'queueFull');
}

/**
 * Queues what a player sent, and gives `{row, isNew}`. A `sendId` that was seen before gives the
 * first one back. `encodePicture` is costly, so it runs only once nothing else refuses.
 */
export async function send(db, { userId, kind, sent, encodePicture }, now) {
    const { sendId, isCredited } = sent;
    const earlier = await findSent(db, userId, sendId);
    if (earlier) return { row: earlier, isNew: false };

    const { subject, fields } = await KINDS[kind].read(db, sent);
    await requireNeeded(db, kind, fields);

    /** Runs `work` if there is room, unless a repeat of this request got in first. */
    const whenAdmitted = (work) =>
        withUserLock(db, userId, async (trx, user) => {
            const twin = await findSent(trx, userId, sendId);
            if (twin) return { row: twin, isNew: false };
            await requireRoom(trx, userId, { kind, subject }, now);
            return work?.(trx, user);
        });

    if (encodePicture) await whenAdmitted();
    const picture = await encodePicture?.();

    return whenAdmitted(async (trx, user) => {
        const row = await trx
            .insertInto('submissions')
            .values({
                id: randomUUID(),
                userId,
                sendId,
                kind,
                subject,
                fields: JSON.stringify(fields),
                creditName: isCredited ? user.displayName : null,
                sentAt: now.toISOString(),
                pictureId: picture?.id,
                thumb: picture?.thumb,
                large: picture?.large,
            })
            .returning(FACTS)
            .executeTakeFirst();
        return { row, isNew: true };
    });
}

/**
 * Erases a waiting or declined submission. An empty row stays, so that it still counts for the day
 * and a late repeat of its request does not bring it back.
 */
export async function withdraw(db, userId, id, now) {
    const erased = { ...NO_PICTURE, subject: '', fields: '{}', creditName: null, reason: null };
    const { numUpdatedRows } = await db
        .updateTable('submissions')
        .set({ ...erased, state: 'withdrawn', decidedAt: now.toISOString() })
        .where((eb) => eb.and({ id, userId }))
        .where('state', '!=', 'published')
        .executeTakeFirst();
    if (numUpdatedRows > 0n) return;

    const isOwn = await countRows(selectOwn(db, userId).where('id', '=', id));
    throw isOwn ? new HttpProblem(409, 'alreadyPublished') : new HttpProblem(404, 'submissionGone');
}
