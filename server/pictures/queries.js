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
