import { HttpProblem } from '../http/HttpProblem.js';
import { countCopy, visitorOf } from './copies.js';
import { changeItem, createItem } from './editing.js';
import {
    countPublished,
    findRow,
    listForCurator,
    listPublished,
    toCuratorItem,
    toItem,
} from './queries.js';
import { shelfSchemas } from './schemas.js';
import { createSearch } from './search.js';

/**
 * The routes that layouts and armies share. A shelf declares:
 * - `table`, `itemType`, and the schemas of its `filters`, `fields` and `requiredFields`
 * - `toColumns(fields, tables)`, which checks a curator's fields, and its inverse `toFields(row)`
 * - `describe(row)`, the shelf's own part of an item, and `starters()`
 * - optionally `describeForCurator`, `checkColumns`, `explainDuplicate` and `afterChange`
 */
export function addShelfRoutes(app, shelf) {
    const { db, now, answers } = app;
    const path = `/${shelf.table}`;
    const schemas = shelfSchemas(shelf);
    const findFew = createSearch(db, shelf);

    app.get(path, {
        schema: schemas.list,
        ...answers.serve(async ({ query }) =>
            listPublished(db, shelf, query, await findFew(query)),
        ),
    });

    app.get(`${path}/counts`, {
        schema: schemas.counts,
        ...answers.serve(() => countPublished(db, shelf)),
    });

    app.get(`${path}/:id`, { schema: schemas.read }, async ({ params, user }) => {
        const row = await findRow(db, shelf, params.id);
        if (row && user?.role === 'curator') return toCuratorItem(shelf, row);
        if (row?.state !== 'published') throw new HttpProblem(404, 'itemNotFound');
        return toItem(shelf, row);
    });

    app.post(`${path}/:id/copy`, { schema: schemas.copy }, async (request) => {
        const copy = { itemId: request.params.id, visitor: visitorOf(request), ...request.query };
        const outcome = await countCopy(db, shelf, copy, now());
        if (outcome.counted) answers.clear();
        return outcome;
    });

    app.get(`/console${path}`, { schema: schemas.listAll }, ({ query }) =>
        listForCurator(db, shelf, query),
    );

    app.post(path, { schema: schemas.create }, async ({ body }, reply) => {
        const row = await createItem(db, shelf, body, now());
        answers.clear();
        return reply.code(201).send(toCuratorItem(shelf, row));
    });

    app.patch(`${path}/:id`, { schema: schemas.change }, async ({ params, body }) => {
        const row = await changeItem(db, shelf, params.id, body, now());
        answers.clear();
        return toCuratorItem(shelf, row);
    });
}
