import { ATTENTION_REASONS, IDLE_DAYS } from '../../core/curation/attention.js';
import { DAY_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { fetchPage } from '../db/keyset.js';
import { layoutShelf } from '../layouts/shelf.js';
import { toCuratorItem } from '../library/items.js';
import { ORDERS, publishedAmong } from '../library/queries.js';

// Each of these shows that the link was alive at the time.
const SIGNS_OF_LIFE = ['publishedAt', 'lastCopiedAt', 'checkedAt'];

const isPublished = (eb) => eb('state', '=', 'published');

const REASONS = {
    reported: {
        order: { reportCount: Number, ...ORDERS.copies },
        test: (eb) => publishedAmong(eb.selectFrom('linkReports').select('layoutId'))(eb),
    },
    idle: {
        order: ORDERS.copies,
        test(eb, now) {
            const since = isoAfter(now, -IDLE_DAYS * DAY_MS);
            const isOld = (column) => eb(column, 'is', null).or(column, '<=', since);
            return eb.and([isPublished(eb), ...SIGNS_OF_LIFE.map(isOld)]);
        },
    },
    noPicture: { order: ORDERS.copies, test: (eb) => isPublished(eb).and('pictureId', 'is', null) },
};

export const selectNeeding = (db, reason, now) =>
    db.selectFrom('layouts').where((eb) => REASONS[reason].test(eb, now));

const reportCount = (eb) =>
    eb
        .selectFrom('linkReports')
        .select(eb.fn.countAll().as('count'))
        .whereRef('layoutId', '=', 'layouts.id')
        .as('reportCount');

const toEntry = (row) => ({
    ...toCuratorItem(layoutShelf, row),
    reportCount: row.reportCount,
    idleSince: SIGNS_OF_LIFE.map((column) => row[column] ?? '')
        .sort()
        .at(-1),
});

export async function listNeedingAttention(db, { reason, ...page }, now) {
    const needing = selectNeeding(db, reason, now).selectAll().select(reportCount);
    const query = db.selectFrom(needing.as('needing')).selectAll();
    const { rows, next } = await fetchPage(query, REASONS[reason].order, page);
    return { items: rows.map(toEntry), next };
}

export async function countNeedingAttention(db, now) {
    const count = async (reason) => [reason, await countRows(selectNeeding(db, reason, now))];
    return Object.fromEntries(await Promise.all(ATTENTION_REASONS.map(count)));
}
