import { DAY_MS, isoAfter } from '../../core/time.js';

// Long enough for a form that was left open to be saved with its upload.
const UNUSED_KEPT_MS = 7 * DAY_MS;

export const pictureExists = async (db, id) =>
    Boolean(await db.selectFrom('pictures').select('id').where('id', '=', id).executeTakeFirst());

export async function readPicture(db, id, size) {
    const row = await db
        .selectFrom('pictures')
        .select(size)
        .where('id', '=', id)
        .executeTakeFirst();
    return row?.[size];
}

/** Layouts whose publisher's picture has not been fetched yet. */
export const selectUnfetched = (db) =>
    db
        .selectFrom('layouts')
        .where('pictureId', 'is', null)
        .where('pictureSource', 'is not', null)
        .where('state', '!=', 'retired');

export function storePicture(db, picture, now) {
    const createdAt = now.toISOString();
    return db
        .insertInto('pictures')
        .values({ ...picture, createdAt })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ createdAt }))
        .execute();
}

export const forgetUnusedPictures = (db, now) =>
    db
        .deleteFrom('pictures')
        .where('createdAt', '<', isoAfter(now, -UNUSED_KEPT_MS))
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('layouts').select('id').whereRef('pictureId', '=', 'pictures.id'),
                ),
            ),
        )
        .execute();

export const listUnfetched = (db) =>
    selectUnfetched(db)
        .select(['id', 'title', 'village', 'level', 'pictureSource'])
        .orderBy('datedAt', 'desc')
        .execute();

/** Gives a layout its fetched picture, unless a curator has chosen another meanwhile. */
export const attachFetched = (db, { id, pictureSource }, pictureId) =>
    db
        .updateTable('layouts')
        .set((eb) => ({ pictureId, version: eb('version', '+', 1) }))
        .where('id', '=', id)
        .where('pictureSource', '=', pictureSource)
        .where('pictureId', 'is', null)
        .execute();
