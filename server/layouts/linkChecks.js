// Nothing outside the game can tell whether a link is alive, so players and curators tell us.
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { insertIfNew } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { GUEST_ALLOWANCE, isWithinAllowance, keepIfCounted, spend } from '../library/allowances.js';
import { believedTime } from '../library/visitors.js';

const ACCOUNT_REPORTS_A_DAY = 50;

// An answer can arrive after a curator has replaced the link that it was about.
const isAboutAnotherLink = (layout, gameLink) =>
    gameLink !== undefined && readLayoutLink(gameLink).id !== layout.linkId;

const selectOwnReports = (query, layoutId, { name, device }) =>
    query.where('layoutId', '=', layoutId).where('visitor', 'in', [name, device ?? name]);

async function spendOnReportedLayout(db, layoutId, { userId, network }, now) {
    const reporter = userId ?? network;
    const ofThisLayout = await spend(db, [reporter, 'report', layoutId], GUEST_ALLOWANCE, now);
    if (ofThisLayout !== 1) return ofThisLayout > 0;

    const limit = userId ? ACCOUNT_REPORTS_A_DAY : GUEST_ALLOWANCE;
    if (await spend(db, [reporter, 'reported layouts'], limit, now)) return true;
    throw new HttpProblem(429, 'tooManyReports');
}

/** Records a person's report of a published layout, and tells whether it counted. */
export async function reportLink(db, layout, { visitor, gameLink }, now) {
    if (isAboutAnotherLink(layout, gameLink)) return false;
    const isCounted = await keepIfCounted(db, async (trx) => {
        const earlier = selectOwnReports(trx.selectFrom('linkReports'), layout.id, visitor);
        if (await earlier.select('visitor').executeTakeFirst()) return false;

        const report = { layoutId: layout.id, visitor: visitor.name, userId: visitor.userId };
        if (!(await insertIfNew(trx, 'linkReports', report))) return false;
        return spendOnReportedLayout(trx, layout.id, visitor, now);
    });
    return Boolean(isCounted);
}

/** Records that a link opened in the game, which restarts its idle days. */
export async function confirmLink(db, layout, { visitor, gameLink, openedAt }, now) {
    const uncounted = { counted: false, lastOpenedAt: layout.lastOpenedAt };
    if (isAboutAnotherLink(layout, gameLink)) return uncounted;

    await selectOwnReports(db.deleteFrom('linkReports'), layout.id, visitor).execute();
    const outcome = await keepIfCounted(db, async (trx) => {
        if (!(await spend(trx, [visitor.name, 'opened', layout.linkId], 1, now))) return null;
        if (!(await isWithinAllowance(trx, visitor, ['opened', layout.id], now))) return null;

        const time = believedTime(openedAt, now).toISOString();
        const noEarlier = (eb, column) =>
            eb.case().when(column, '>', time).then(eb.ref(column)).else(time).end();
        return trx
            .updateTable('layouts')
            .set((eb) => ({
                lastOpenedAt: noEarlier(eb, 'lastOpenedAt'),
                checkedAt: noEarlier(eb, 'checkedAt'),
            }))
            .where('id', '=', layout.id)
            .where('linkId', '=', layout.linkId)
            .returning('lastOpenedAt')
            .executeTakeFirst();
    });
    return outcome ? { counted: true, ...outcome } : uncounted;
}

/** Reports end with their link: when it is replaced, retired or found to work. */
export const endReports = (db, ids) =>
    db.deleteFrom('linkReports').where('layoutId', 'in', ids).execute();

/** A curator's word that the links opened. Gives how many layouts there were. */
export const markChecked = (db, ids, time) =>
    db.transaction().execute(async (trx) => {
        await endReports(trx, ids);
        const { numUpdatedRows } = await trx
            .updateTable('layouts')
            .set({ checkedAt: time, lastOpenedAt: time })
            .where('id', 'in', ids)
            .executeTakeFirst();
        return Number(numUpdatedRows);
    });
