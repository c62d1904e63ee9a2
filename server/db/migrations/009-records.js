// One table for every kind of record that a player keeps. Plans move into it.
import { ownedBy, required, startsAt } from '../columns.js';

export async function up(db) {
    await db.schema
        .createTable('records')
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('kind', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('fields', 'text', required)
        .addColumn('version', 'integer', startsAt(1))
        .addColumn('edits', 'text', startsAt('[]'))
        .addColumn('copyOf', 'text')
        .addColumn('updatedAt', 'text', required)
        .addPrimaryKeyConstraint('records_key', ['userId', 'kind', 'id'])
        .execute();
    await db.schema
        .alterTable('users')
        .addColumn('lastDeletedVersion', 'integer', startsAt(0))
        .execute();

    // One account at a time, since all plans together may not fit in memory.
    const owners = await db.selectFrom('plans').select('userId').distinct().execute();
    for (const { userId } of owners) {
        const plans = await db
            .selectFrom('plans')
            .selectAll()
            .where('userId', '=', userId)
            .execute();
        const rows = plans.map(({ tool, name, inputs, result, ...key }) => ({
            ...key,
            kind: 'plans',
            fields: JSON.stringify({
                tool,
                name,
                inputs: JSON.parse(inputs),
                result: JSON.parse(result),
            }),
        }));
        await db.insertInto('records').values(rows).execute();
    }
    await db.schema.dropTable('plans').execute();
}
