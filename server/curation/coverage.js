import { LACKING } from '../layouts/listing.js';

const CELL = ['village', 'level', 'category'];

/** For each category at each level that has any: its published layouts, and what they lack. */
export async function readCoverage(db, now) {
    const countLacking = (eb, what) => eb.fn.countAll().filterWhere(LACKING[what](now));
    const items = await db
        .selectFrom('layouts')
        .select(CELL)
        .select((eb) => [
            eb.fn.countAll().as('count'),
            countLacking(eb, 'picture').as('unpictured'),
            countLacking(eb, 'confirmation').as('unconfirmed'),
        ])
        .where('state', '=', 'published')
        .groupBy(CELL)
        .execute();
    return { items, next: null };
}
