// With these indexes, the console's lists, searches and counts need not read every row.
import { sql } from 'kysely';

import { addIndex } from '../columns.js';

const MOST_COPIED = ['state', 'copyCount', 'publishedAt', 'id'];

async function widenIndex(db, table, columns, more) {
    const name = [table, ...columns].join('_');
    await db.schema.dropIndex(name).execute();
    await db.schema
        .createIndex(name)
        .on(table)
        .columns([...columns, ...more])
        .execute();
}

export async function up(db) {
    for (const table of ['layouts', 'armies']) {
        await widenIndex(db, table, ['updatedAt', 'id'], ['searchText']);
        await addIndex(db, table, ['state', 'updatedAt', 'id', 'searchText']);
    }
    await widenIndex(db, 'layouts', MOST_COPIED, ['lastCopiedAt', 'checkedAt']);
    await db.schema
        .createIndex('layouts_without_picture')
        .on('layouts')
        .columns(MOST_COPIED)
        .where(sql.ref('pictureId'), 'is', null)
        .execute();
}
