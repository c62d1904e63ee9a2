import { checkRoom, readRecord } from '../../core/records/readRecord.js';
import { withUserLock } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';

// Enough for a device to find its own edit again after a lost answer.
const EDITS_REMEMBERED = 10;

const toRecord = ({ fields, edits, ...row }) => ({
    ...JSON.parse(fields),
    ...row,
    edits: JSON.parse(edits),
});

/** Ids are made on devices, so every query names the owner: no id can reach another's record. */
const ofKind = (query, kind, userId) =>
    query.where('userId', '=', userId).where('kind', '=', kind.name);

const findRow = (db, kind, userId, id) =>
    ofKind(db.selectFrom('records'), kind, userId)
        .select(['version', 'edits'])
        .where('id', '=', id)
        .executeTakeFirst();

function checkVersion(version, row) {
    if (version !== undefined && version !== (row?.version ?? 0)) {
        throw new HttpProblem(409, 'staleEdit');
    }
}

export async function listRecords(db, kind, userId, { versionsOnly }) {
    const query = ofKind(db.selectFrom('records'), kind, userId)
        .orderBy('updatedAt', 'desc')
        .orderBy('id');
    const items = versionsOnly
        ? await query.select(['id', 'version']).execute()
        : (await query.selectAll().execute()).map(toRecord);
    return { items, next: null };
}

export function saveRecord(db, kind, userId, body, now) {
    const { id, version, editId = null, copyOf = null } = body;
    const fields = JSON.stringify(readRecord(kind, body));

    return withUserLock(db, userId, async (trx, user) => {
        const stored = await findRow(trx, kind, userId, id);
        checkVersion(version, stored);
        if (!stored) {
            checkRoom(kind, await countRows(ofKind(trx.selectFrom('records'), kind, userId)));
        }
        const edits = [...JSON.parse(stored?.edits ?? '[]'), editId].slice(-EDITS_REMEMBERED);
        const columns = {
            fields,
            copyOf,
            version: (stored?.version ?? user.lastDeletedVersion) + 1,
            edits: JSON.stringify(edits),
            updatedAt: now.toISOString(),
        };
        const row = await trx
            .insertInto('records')
            .values({ ...columns, userId, kind: kind.name, id })
            .onConflict((conflict) =>
                conflict.columns(['userId', 'kind', 'id']).doUpdateSet(columns),
            )
            .returningAll()
            .executeTakeFirst();
        return toRecord(row);
    });
}

export const deleteRecord = (db, kind, userId, { id, version }) =>
    withUserLock(db, userId, async (trx, user) => {
        const stored = await findRow(trx, kind, userId, id);
        if (!stored) return;
        checkVersion(version, stored);
        await ofKind(trx.deleteFrom('records'), kind, userId).where('id', '=', id).execute();
        // A record made again under this id starts above it, so no device takes it for the old one.
        await trx
            .updateTable('users')
            .set({ lastDeletedVersion: Math.max(user.lastDeletedVersion, stored.version) })
            .where('id', '=', userId)
            .execute();
    });
