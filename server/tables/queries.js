import { overlayTables } from '../../core/tables/index.js';

/** The game's tables as they stand: the bundled rows under the curators' published ones. */
export async function loadTables(db) {
    const rows = await db
        .selectFrom('tableRows')
        .selectAll()
        .where('state', '=', 'published')
        .execute();
    return overlayTables(
        rows.map(({ tableName, key, value }) => ({
            table: tableName,
            key,
            value: JSON.parse(value),
        })),
    );
}
