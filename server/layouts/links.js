// Which layout has a link, or had it until a curator replaced it.
import { HttpProblem } from '../http/HttpProblem.js';

export const selectLayoutIdsByLink = (db, linkId) =>
    db
        .selectFrom('layouts')
        .select('id')
        .where('linkId', '=', linkId)
        .unionAll(
            db.selectFrom('replacedLinks').select('layoutId as id').where('linkId', '=', linkId),
        );

/** Those of these links that were replaced, each with the layout that had it. */
export const findReplaced = (db, linkIds) =>
    db
        .selectFrom('replacedLinks')
        .innerJoin('layouts', 'layouts.id', 'replacedLinks.layoutId')
        .select(['replacedLinks.linkId', 'id', 'title', 'state'])
        .where('replacedLinks.linkId', 'in', linkIds)
        .execute();

export async function recordReplacement(db, before, after) {
    // A curator may put an earlier link back.
    await db
        .deleteFrom('replacedLinks')
        .where('linkId', 'in', [before.linkId, after.linkId])
        .execute();
    await db
        .insertInto('replacedLinks')
        .values({ linkId: before.linkId, layoutId: before.id })
        .execute();
}

/** The refusal of a link that the library holds, or nothing. Players learn only of published ones. */
export async function findDuplicate(db, linkId, { forCurator = false } = {}) {
    const holder = await db
        .selectFrom('layouts')
        .select(['id', 'title', 'state'])
        .where('linkId', '=', linkId)
        .executeTakeFirst();
    if (!holder || (holder.state !== 'published' && !forCurator)) return undefined;
    return new HttpProblem(409, 'layoutDuplicate', { ...holder, field: 'gameLink' });
}
