import { readFile } from 'node:fs/promises';

import { findReplaced } from './links.js';

export async function readStarters() {
    const rows = JSON.parse(await readFile(new URL('./starters.json', import.meta.url)));
    return rows.map(({ id, pictureUrl, ...row }) => ({
        ...row,
        gameLink: id,
        imageUrl: pictureUrl,
    }));
}

/** Dates the starters that an older library holds, and gives the `rows` that it may gain. */
export async function beforeSeeding(db, rows, starters) {
    const undated = await db
        .selectFrom('layouts')
        .select('linkId')
        .where('origin', '=', 'import')
        .where('listedOn', 'is', null)
        .execute();
    const undatedLinks = new Set(undated.map(({ linkId }) => linkId));
    for (const { gameLink: linkId, listedOn } of starters) {
        if (!undatedLinks.has(linkId)) continue;
        await db
            .updateTable('layouts')
            .set({ origin: 'starter', listedOn })
            .where('linkId', '=', linkId)
            .execute();
    }

    const replaced = await findReplaced(
        db,
        rows.map(({ linkId }) => linkId),
    );
    return rows.filter((row) => !replaced.some(({ linkId }) => linkId === row.linkId));
}
