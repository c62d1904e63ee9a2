// For each shelf, how many published items each combination of its filters holds, and a revision
// that rises when their texts change. Triggers keep both true, whichever process writes.
import { SqliteAdapter, sql } from 'kysely';

import { required } from '../columns.js';

const SHELVES = {
    layouts: ['village', 'level', 'category'],
    armies: ['level', 'difficulty', 'purpose'],
};
const SIGNS = { old: '-', new: '+' };

export const createTallies = (db, table, filters) =>
    filters
        .reduce(
            (tallies, name) =>
                tallies.addColumn(name, name === 'level' ? 'integer' : 'text', required),
            db.schema.createTable(`${table}Tallies`),
        )
        .addColumn('count', 'integer', required)
        .addColumn('revision', 'integer', required)
        .addPrimaryKeyConstraint(`${table}Tallies_key`, filters)
        .execute();

export function statementsFor(table, filters, isSqlite) {
    const tallies = `"${table}Tallies"`;
    const tally = (rows, sign) => `
        insert into ${tallies}
        select ${filters}, ${sign}count(*), 1 from ${rows} where state = 'published' group by ${filters}
        on conflict (${filters}) do update
        set count = ${tallies}.count + excluded.count, revision = ${tallies}.revision + 1;`;

    function tallyRow(version) {
        const columns = ['state', ...filters].map((name) => `${version}.${name} as ${name}`);
        return tally(`(select ${columns}) as changed`, SIGNS[version]);
    }

    function trigger(event, body, { columns = '', scope = 'for each row' } = {}) {
        const name = `${table}_${event}_tally`;
        const head = `create trigger ${name} after ${event} ${columns} on ${table} ${scope}`;
        if (isSqlite) return [`${head} begin ${body} end`];
        // Writers take turns, or two that reach the same tallies in another order would deadlock.
        const turn = `perform pg_advisory_xact_lock('${tallies}'::regclass::bigint);`;
        return [
            `create function ${name}() returns trigger language plpgsql
             as $$ begin ${turn} ${body} return null; end $$`,
            `${head} execute function ${name}()`,
        ];
    }

    return [
        // Row by row, PostgreSQL would slow down with each rewrite of a tally in one import.
        ...(isSqlite
            ? trigger('insert', tallyRow('new'))
            : trigger('insert', tally('added', '+'), { scope: 'referencing new table as added' })),
        ...trigger('update', tallyRow('old') + tallyRow('new'), {
            columns: `of state, "searchText", ${filters}`,
        }),
        ...trigger('delete', tallyRow('old')),
        // Last, when the triggers' lock keeps a running server from writing in between.
        tally(table, '+'),
    ];
}

export async function up(db) {
    const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
    for (const [table, filters] of Object.entries(SHELVES)) {
        await createTallies(db, table, filters);
        for (const statement of statementsFor(table, filters, isSqlite)) {
            await sql.raw(statement).execute(db);
        }
    }
}
