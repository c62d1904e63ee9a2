// Small pieces that queries share across features.

const ROWS_PER_INSERT = 250;

export function inBatches(rows, size = ROWS_PER_INSERT) {
    return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
        rows.slice(index * size, (index + 1) * size),
    );
}

export async function countRows(query) {
    const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
    return count;
}

export const isUniqueViolation = (error) =>
    error.code === '23505' || error.code === 'SQLITE_CONSTRAINT_UNIQUE';

/** Inserts a row unless its key is taken, and tells whether it did. Safe when requests race. */
export async function insertIfNew(db, table, row) {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto(table)
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0n;
}
