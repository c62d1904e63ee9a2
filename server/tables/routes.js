import { TABLE_NAMES } from '../../core/tables/index.js';
import { ANY_JSON, NO_CONTENT, NUMBER, TEXT, maybe, pageOf, shape } from '../http/answers.js';
import { object, oneOf, text, version } from '../http/schemas.js';
import { listVersions, publishRow, readTable, retireRow } from './queries.js';

const name = oneOf(TABLE_NAMES);
const rowParams = object({ name, key: text(20) }, ['name', 'key']);

const TABLE = { name: TEXT, version: NUMBER };
const ROW = shape({ id: maybe(TEXT), table: TEXT, key: TEXT, value: ANY_JSON, version: NUMBER });

const schemas = {
    versions: {
        summary: "Lists the game tables with each one's version",
        access: 'anonymous',
        response: { 200: pageOf(shape(TABLE)) },
    },
    read: {
        summary: "Answers a table's `version` and its rows, each `{key, value, version}`",
        access: 'anonymous',
        params: object({ name }, ['name']),
        querystring: object({ edited: { type: 'boolean', description: "Only curators' rows." } }),
        response: { 200: pageOf(ROW, TABLE) },
    },
    publish: {
        summary: 'Publishes a row over the bundled one; a stale `version` gets 409',
        access: 'curator',
        params: rowParams,
        body: object({ value: { type: 'object' }, version }, ['value']),
        response: { 200: ROW },
    },
    retire: {
        summary: "Retires a curator's row, which restores the bundled one",
        access: 'curator',
        params: rowParams,
        querystring: object({ version }),
        response: NO_CONTENT,
    },
};

export default async function tableRoutes(app) {
    const { db, answers } = app;

    app.get('/tables', { schema: schemas.versions, ...answers.serve(() => listVersions(db)) });

    app.get('/tables/:name', {
        schema: schemas.read,
        ...answers.serve(({ params, query }) => readTable(db, params.name, query)),
    });

    app.put('/tables/:name/:key', { schema: schemas.publish }, async ({ params, body }) => {
        const row = await publishRow(db, params, body);
        answers.clear();
        return row;
    });

    app.delete(
        '/tables/:name/:key',
        { schema: schemas.retire },
        async ({ params, query }, reply) => {
            await retireRow(db, params, query);
            answers.clear();
            return reply.code(204).send();
        },
    );
}
