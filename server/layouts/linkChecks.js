// Nothing outside the game can tell whether a link is alive, so players and curators tell us.
import { insertIfNew } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';

/** Records a visitor's report, and tells whether it is their first for this layout. */
export async function reportLink(db, layoutId, visitor) {
    const layout = await db
        .selectFrom('layouts')
        .select('state')
        .where('id', '=', layoutId)
        .executeTakeFirst();
    if (layout?.state !== 'published') throw new HttpProblem(404, 'itemNotFound');
    return insertIfNew(db, 'linkReports', { layoutId, ...visitor });
}

/** Clears the layouts' reports and restarts their idle days. Gives how many layouts there were. */
export const markChecked = (db, ids, time) =>
    db.transaction().execute(async (trx) => {
        await trx.deleteFrom('linkReports').where('layoutId', 'in', ids).execute();
        const { numUpdatedRows } = await trx
            .updateTable('layouts')
            .set({ checkedAt: time })
            .where('id', 'in', ids)
            .executeTakeFirst();
        return Number(numUpdatedRows);
    });
