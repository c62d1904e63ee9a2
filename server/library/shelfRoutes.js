import { countCopy } from './copies.js';
import { changeItem, createItem } from './editing.js';
import { toCuratorItem, toItem } from './items.js';
import {
    checkHeld,
    countPublished,
    findRow,
    itemNotFound,
    listForCurator,
    listPublished,
} from './queries.js';
import { shelfSchemas } from './schemas.js';
import { createSearch } from './search.js';
import { visitorOf } from './visitors.js';

/**
 * The routes that layouts and armies share. A shelf declares:
 * - `table`, `itemType`, and the schemas of its `filters` (columns), `fields` and `requiredFields`
 * - `toColumns(fields, tables)`, which checks a curator's fields, and its inverse `toFields(row)`
 * - `describe(row)`, the shelf's own part of an item, with its `answerFields`
 * - `starters()`, each with an `edition` if it came after the first, up to `starterEditions`
 *
 * It may also declare:
 * - for search: `searchTerms(q)`, and `searchTextOf(row, tables)` under a `searchEdition`
 * - for lists: `moreFilters` and `curatorFilters`, which `narrow(query, search, now)` applies;
 *   `orders`; and `count(db, now)` with its `countFields`
 * - for curators: `describeForCurator` with its `curatorAnswerFields`, `checkColumns`,
 *   `explainDuplicate`, `afterChange` and `beforeSeeding`
 */
export function addShelfRoutes(app, shelf, { onListed } = {}) {
    const { db, now, answers } = app;
    const path = `/${shelf.table}`;
    const schemas = shelfSchemas(shelf);
    const findFew = createSearch(db, shelf);

    app.get(path, {
        schema: schemas.list,
        ...answers.serve(async ({ query }) => {
            onListed?.(query);
            return listPublished(db, shelf, query, now(), await findFew(query));
        }),
    });

    app.get(`${path}/counts`, {
        schema: schemas.counts,
        ...answers.serve(() => countPublished(db, shelf, now())),
    });

    app.get(`${path}/:id`, { schema: schemas.read }, async ({ params, user }) => {
        const row = await findRow(db, shelf, params.id);
        if (row && user?.role === 'curator') return toCuratorItem(shelf, row);
        if (row?.state !== 'published') throw itemNotFound(row);
        return toItem(shelf, row);
    });

    app.post(`${path}/check`, { schema: schemas.check }, ({ body }) =>
        checkHeld(db, shelf, body.items),
    );

    app.post(`${path}/:id/copy`, { schema: schemas.copy }, async (request) => {
        const copy = { ...request.query, itemId: request.params.id, visitor: visitorOf(request) };
        const outcome = await countCopy(db, shelf, copy, now());
        if (outcome.counted) answers.clear();
        return outcome;
    });

    app.get(`/console${path}`, { schema: schemas.listAll }, ({ query }) =>
        listForCurator(db, shelf, query, now()),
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
