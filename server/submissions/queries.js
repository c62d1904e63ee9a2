// Reading submissions, and clearing out those that are done with.
import { DECLINED_KEPT_DAYS } from '../../core/submissions/vocabulary.js';
import { DAY_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { fetchPage } from '../db/keyset.js';

/** Every column but the picture's bytes. */
export const FACTS = [
    'id',
    'kind',
    'fields',
    'creditName',
    'state',
    'reason',
    'itemId',
    'sentAt',
    'decidedAt',
    'pictureId',
];
export const NO_PICTURE = { pictureId: null, thumb: null, large: null };

export const toSubmission = ({ fields, ...row }) => ({ ...JSON.parse(fields), ...row });

export const selectOwn = (db, userId) => db.selectFrom('submissions').where('userId', '=', userId);

export const selectWaiting = (db) => db.selectFrom('submissions').where('state', '=', 'waiting');

export const countWaiting = (db) => countRows(selectWaiting(db));

export async function listOwn(db, userId, paging) {
    const query = selectOwn(db, userId).select(FACTS).where('state', '!=', 'withdrawn');
    const { rows, next } = await fetchPage(query, { sentAt: String, id: String }, paging);
    return { items: rows.map(toSubmission), next };
}

export async function readWaitingPicture(db, id) {
    const row = await selectWaiting(db).select('large').where('id', '=', id).executeTakeFirst();
    return row?.large;
}

export const forgetDeclined = (db, now) =>
    db
        .deleteFrom('submissions')
        .where('state', 'in', ['declined', 'withdrawn'])
        .where('decidedAt', '<', isoAfter(now, -DECLINED_KEPT_DAYS * DAY_MS))
        .execute();
