import { countInTally, countLayouts } from '../layouts/listing.js';

const CELL = ['village', 'level', 'category'];

const keyOf = (cell) => CELL.map((name) => cell[name]).join();

// Cell by cell, an index gives the count. One pass over the table would read every row.
const countUnpictured = (eb) => countInTally(eb, CELL).where('isPictured', '=', 0).as('unpictured');

/** For each category at each level that has any: its published layouts, and what they lack. */
export async function readCoverage(db, now) {
    const lacking = await db
        .selectFrom('layoutsTallies')
        .select([...CELL, countUnpictured])
        .groupBy(CELL)
        .execute();
    const unpictured = new Map(lacking.map((cell) => [keyOf(cell), cell.unpictured]));

    const items = (await countLayouts(db, now)).map((cell) => ({
        ...cell,
        unpictured: unpictured.get(keyOf(cell)) ?? 0,
        unconfirmed: cell.count - cell.confirmed,
    }));
    return { items, next: null };
}
