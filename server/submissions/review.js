// A curator's side: the queue, and deciding.
import { HttpProblem } from '../http/HttpProblem.js';
import { findReplaced } from '../layouts/links.js';
import { pictureAddress } from '../pictures/addresses.js';
import { storePicture } from '../pictures/queries.js';
import { KINDS, requireNeeded } from './kinds.js';
import { FACTS, NO_PICTURE, countWaiting, selectWaiting, toSubmission } from './queries.js';

const REFUSAL_OF_STATE = {
    waiting: 'alreadyWaiting',
    published: 'alreadyPublished',
    declined: 'alreadyDeclined',
};

async function toQueueEntry(db, { subject, ...row }) {
    const submission = toSubmission(row);
    const { findHolder, isSettledBy } = KINDS[row.kind];
    const holder = await findHolder(db, submission);
    const [replaced] = row.kind === 'layout' ? await findReplaced(db, [subject]) : [];
    return {
        ...submission,
        imageUrl: row.pictureId && `/console/submissions/${row.id}/picture`,
        // A screenshot is judged against the link that its layout has now.
        gameLink: holder?.gameLink ?? submission.gameLink,
        holder: holder ? { ...holder, title: holder.title ?? holder.name } : null,
        isNeedless: Boolean(holder && isSettledBy(holder)),
        replacedIn: replaced?.title ?? null,
    };
}

export async function listQueue(db, limit) {
    const oldest = selectWaiting(db)
        .select([...FACTS, 'subject'])
        .orderBy('sentAt')
        .orderBy('id')
        .limit(limit);
    const items = [];
    for (const row of await oldest.execute()) items.push(await toQueueEntry(db, row));
    return { items, next: null, count: await countWaiting(db) };
}

/** Changes a submission that is in the state `from`. Of two that race, only one finds it so. */
async function move(db, id, from, changes, columns = FACTS) {
    const row = await db
        .updateTable('submissions')
        .set(changes)
        .where((eb) => eb.and({ id, state: from }))
        .returning(columns)
        .executeTakeFirst();
    if (row) return row;

    const found = db.selectFrom('submissions').select('state').where('id', '=', id);
    const code = REFUSAL_OF_STATE[(await found.executeTakeFirst())?.state];
    throw code ? new HttpProblem(409, code) : new HttpProblem(404, 'submissionGone');
}

export const decline = (db, id, reason, now) =>
    move(db, id, 'waiting', { state: 'declined', reason, decidedAt: now.toISOString() });

export const reopen = (db, id) =>
    move(db, id, 'declined', { state: 'waiting', reason: null, decidedAt: null });

/** Makes the picture public, and gives the field that names it. */
async function releasePicture(trx, { pictureId: id, thumb, large }, now) {
    if (!id) return {};
    await storePicture(trx, { id, thumb, large }, now);
    return { imageUrl: pictureAddress(id, 'large') };
}

/** Publishes a submission with a curator's edits, wholly or not at all. */
export const approve = (db, id, { replaces, keepsCredit, ...edits }, now) =>
    db.transaction().execute(async (trx) => {
        const decided = { state: 'published', decidedAt: now.toISOString() };
        const row = await move(trx, id, 'waiting', decided, [...FACTS, 'thumb', 'large']);
        const { shelf, editable, publish, creditColumn } = KINDS[row.kind];

        const fields = JSON.parse(row.fields);
        for (const name of editable) if (name in edits) fields[name] = edits[name];

        const holder = await requireNeeded(trx, row.kind, fields);
        // A draft or retired layout with this link is written over only by a curator who saw it.
        if (row.kind === 'layout' && holder && holder.id !== replaces) {
            throw new HttpProblem(409, 'layoutDuplicate', { id: holder.id, title: holder.title });
        }
        const picture = await releasePicture(trx, row, now);
        const item = await publish(trx, { fields: { ...fields, ...picture }, holder }, now);

        const creditName = keepsCredit === false ? null : row.creditName;
        await trx
            .updateTable(shelf.table)
            .set(creditColumn, creditName)
            .where('id', '=', item.id)
            .execute();
        const outcome = { itemId: item.id, creditName, fields: JSON.stringify(fields) };
        return move(trx, id, 'published', { ...outcome, ...NO_PICTURE });
    });
