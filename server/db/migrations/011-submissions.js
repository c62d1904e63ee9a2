// What players send to the library, and their credit on what was published. Triggers take a credit
// off, so it goes however the account is deleted or the picture is replaced.
import { SqliteAdapter, sql } from 'kysely';

import { addIndex, ownedBy, primary, required, startsAt } from '../columns.js';

const CREDITS = [
    { kind: 'layout', table: 'layouts', column: 'sentBy' },
    { kind: 'screenshot', table: 'layouts', column: 'pictureBy' },
    { kind: 'army', table: 'armies', column: 'sentBy' },
];

const takeCreditOff = ({ kind, table, column }) => `
    update ${table} set "${column}" = null, version = version + 1
    where old.kind = '${kind}' and id = old."itemId" and "${column}" = old."creditName";`;

const TRIGGERS = [
    {
        name: 'submissions_delete_credit',
        event: 'delete on submissions',
        condition: `old.state = 'published'`,
        body: CREDITS.map(takeCreditOff).join(''),
    },
    {
        name: 'layouts_picture_credit',
        event: 'update of "pictureId" on layouts',
        condition: `old."pictureBy" is not null and old."pictureId" <> coalesce(new."pictureId", '')`,
        body: 'update layouts set "pictureBy" = null where id = new.id;',
    },
];

function statementsFor({ name, event, condition, body }, isSqlite) {
    const head = `create trigger ${name} after ${event} for each row when (${condition})`;
    if (isSqlite) return [`${head} begin ${body} end`];
    return [
        `create function ${name}() returns trigger language plpgsql
         as $$ begin ${body} return null; end $$`,
        `${head} execute function ${name}()`,
    ];
}

export async function up(db) {
    await db.schema
        .createTable('submissions')
        .addColumn('id', 'text', primary)
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('sendId', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('subject', 'text', required)
        .addColumn('fields', 'text', required)
        .addColumn('creditName', 'text')
        .addColumn('state', 'text', startsAt('waiting'))
        .addColumn('reason', 'text')
        .addColumn('itemId', 'text')
        .addColumn('sentAt', 'text', required)
        .addColumn('decidedAt', 'text')
        // The picture waits here and not in `pictures`, whose addresses are open to all.
        .addColumn('pictureId', 'text')
        .addColumn('thumb', sql`bytea`)
        .addColumn('large', sql`bytea`)
        .addUniqueConstraint('submissions_send', ['userId', 'sendId'])
        .execute();
    await addIndex(db, 'submissions', ['userId', 'sentAt', 'id']);
    await addIndex(db, 'submissions', ['state', 'sentAt', 'id']);

    for (const { table, column } of CREDITS) {
        await db.schema.alterTable(table).addColumn(column, 'text').execute();
    }
    const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
    for (const statement of TRIGGERS.flatMap((trigger) => statementsFor(trigger, isSqlite))) {
        await sql.raw(statement).execute(db);
    }
}
