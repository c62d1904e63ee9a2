import { FAVOURITES_LIMIT, ITEM_TYPES } from '../../core/library/vocabulary.js';
import { NO_CONTENT, TEXT, TIME, maybe, pageOf, shape } from '../http/answers.js';
import { listOf, object, oneOf, uuid } from '../http/schemas.js';
import { itemFields } from '../library/items.js';
import { SHELVES } from '../shelves.js';
import { attachItems, changeFavourites, listFavourites } from './queries.js';

const entry = object({ itemType: oneOf(ITEM_TYPES), itemId: uuid }, ['itemType', 'itemId']);
const entries = listOf(entry, FAVOURITES_LIMIT);

// An item has only its own shelf's fields, and those that it lacks are left out.
const anyItem = shape(Object.assign({}, ...Object.values(SHELVES).map(itemFields)));
const list = pageOf(shape({ itemType: TEXT, itemId: TEXT, createdAt: TIME, item: maybe(anyItem) }));

const schemas = {
    list: {
        summary: 'Lists favourites, each with its `item`, which is null once retired',
        access: 'player',
        response: { 200: list },
    },
    change: {
        summary: 'Adds and removes favourites, and answers the new list',
        access: 'player',
        querystring: object({
            list: {
                type: 'boolean',
                default: true,
                description: 'With `false`, the answer is a 204.',
            },
        }),
        body: object({ add: entries, remove: entries }),
        response: { 200: list, ...NO_CONTENT },
    },
    lookUp: {
        summary: "Answers the current `item` of favourites kept on a guest's device",
        access: 'anonymous',
        body: object({ items: entries }, ['items']),
        response: { 200: list },
    },
};

export default async function favouriteRoutes(app) {
    const { db, now } = app;

    app.get('/favourites', { schema: schemas.list }, ({ user }) => listFavourites(db, user.id));

    app.put('/favourites', { schema: schemas.change }, async ({ user, query, body }, reply) => {
        await changeFavourites(db, user.id, body, now());
        return query.list ? listFavourites(db, user.id) : reply.code(204).send();
    });

    app.post('/favourites/lookup', { schema: schemas.lookUp }, ({ body }) =>
        attachItems(db, body.items),
    );
}
