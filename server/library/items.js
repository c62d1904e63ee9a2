// A row of a shelf as it goes out, and the response schemas that say so.
import { NUMBER, TEXT, TIME, maybe } from '../http/answers.js';

function newSince({ origin, listedOn, publishedAt }) {
    if (origin === 'starter') return null;
    if (listedOn) return `${listedOn}T00:00:00.000Z`;
    return origin === 'curator' ? publishedAt : null;
}

/** What players see of a row. */
export const toItem = (shelf, row) => ({
    id: row.id,
    level: row.level,
    ...shelf.describe(row),
    gameLink: row.gameLink,
    copyCount: row.copyCount,
    state: row.state,
    publishedAt: row.publishedAt,
    newSince: newSince(row),
    sentBy: row.sentBy,
    version: row.version,
});

export const itemFields = (shelf) => ({
    id: TEXT,
    level: NUMBER,
    ...shelf.answerFields,
    gameLink: TEXT,
    copyCount: NUMBER,
    state: TEXT,
    publishedAt: maybe(TIME),
    newSince: maybe({ ...TIME, description: 'Null for starters and undated imports.' }),
    sentBy: maybe(TEXT),
    version: NUMBER,
});

/** What curators see of it. */
export const toCuratorItem = (shelf, row) => ({
    ...toItem(shelf, row),
    ...shelf.describeForCurator?.(row),
    updatedAt: row.updatedAt,
    lastCopiedAt: row.lastCopiedAt,
});

export const curatorItemFields = (shelf) => ({
    ...itemFields(shelf),
    ...shelf.curatorAnswerFields,
    updatedAt: TIME,
    lastCopiedAt: maybe(TIME),
});
