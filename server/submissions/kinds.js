// What differs between the three kinds of submission. Each declares:
// - `read(db, sent)`, which checks what a player sent, and gives the `fields` to keep and a
//   `subject` that is the same for two submissions of the same thing
// - `findHolder(db, fields)`, the library's item for that thing, and `isSettledBy(holder)`, which
//   says that the library needs the submission no more; `settledCode` is the refusal then
// - the fields that are `editable` by a curator
// - `publish(trx, {fields, holder}, now)`, and the `creditColumn` of the item that it gives
import { placeArmy } from '../../core/armies/placeArmy.js';
import { placeLayout } from '../../core/library/placeLayout.js';
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { armyShelf } from '../armies/shelf.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { layoutShelf } from '../layouts/shelf.js';
import { changeItem, createItem } from '../library/editing.js';
import { findRow, requirePublished } from '../library/queries.js';
import { loadTables } from '../tables/queries.js';

const isPublished = (row) => row?.state === 'published';

const layout = {
    shelf: layoutShelf,
    creditColumn: 'sentBy',
    settledCode: 'alreadyInLibrary',
    editable: ['title', 'category', 'traits', 'note', 'credit'],

    async read(db, { gameLink, title, category }) {
        const { linkId, ...place } = placeLayout({ gameLink }, await loadTables(db));
        return { subject: linkId, fields: { ...place, title: title.trim(), category } };
    },

    findHolder: (db, { gameLink }) =>
        db
            .selectFrom('layouts')
            .selectAll()
            .where('linkId', '=', readLayoutLink(gameLink).id)
            .executeTakeFirst(),

    isSettledBy: isPublished,

    publish(trx, { fields, holder }, now) {
        const item = { ...fields, state: 'published' };
        return holder
            ? changeItem(trx, layoutShelf, holder.id, { ...item, version: holder.version }, now)
            : createItem(trx, layoutShelf, item, now);
    },
};

const screenshot = {
    shelf: layoutShelf,
    creditColumn: 'pictureBy',
    settledCode: 'alreadyPictured',
    editable: [],

    async read(db, { layoutId }) {
        const row = await requirePublished(db, layoutShelf, layoutId);
        const { gameLink, title, category, village, level, hall } = row;
        const fields = { layoutId: row.id, gameLink, title, category, village, level, hall };
        return { subject: row.id, fields };
    },

    findHolder: (db, { layoutId }) => findRow(db, layoutShelf, layoutId),

    isSettledBy: (holder) => Boolean(holder.pictureId),

    publish: (trx, { fields, holder }, now) =>
        changeItem(
            trx,
            layoutShelf,
            holder.id,
            { imageUrl: fields.imageUrl, version: holder.version },
            now,
        ),
};

const army = {
    shelf: armyShelf,
    creditColumn: 'sentBy',
    settledCode: 'alreadyInLibrary',
    editable: ['name', 'difficulty', 'purpose', 'notes'],

    async read(db, { name, level, difficulty, purpose, notes = '', ...link }) {
        const { gameLink } = placeArmy({ gameLink: link.gameLink, level }, await loadTables(db));
        const words = { name: name.trim(), difficulty, purpose, notes: notes.trim() };
        return { subject: `${level} ${gameLink}`, fields: { ...words, gameLink, level } };
    },

    // Armies may share a link, so a draft or a retired one is in nobody's way.
    findHolder: (db, { gameLink, level }) =>
        db
            .selectFrom('armies')
            .selectAll()
            .where((eb) => eb.and({ state: 'published', level, gameLink }))
            .executeTakeFirst(),

    isSettledBy: isPublished,

    publish: (trx, { fields }, now) =>
        createItem(trx, armyShelf, { ...fields, state: 'published' }, now),
};

export const KINDS = { layout, screenshot, army };

/** Gives the library's item for a submission's thing, unless that item makes it needless. */
export async function requireNeeded(db, kind, fields) {
    const { findHolder, isSettledBy, settledCode } = KINDS[kind];
    const holder = await findHolder(db, fields);
    if (holder && isSettledBy(holder)) throw new HttpProblem(409, settledCode, { id: holder.id });
    return holder;
}
