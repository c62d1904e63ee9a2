// All that the server holds of one player, as one file.
import { ANY_JSON, TIME, many, shape } from '../http/answers.js';
import { PROFILE, toProfile } from './users.js';

const asStored = (row) => row;

/** By table: the columns that go out, and how a row reads. */
export const TAKEN_OUT = {
    favourites: [['itemType', 'itemId', 'createdAt'], asStored],
    follows: [['tag', 'kind', 'createdAt'], asStored],
    reminders: [
        [
            'id',
            'type',
            'clanTag',
            'clanName',
            'opponentName',
            'round',
            'fireAt',
            'leadMinutes',
            'state',
        ],
        asStored,
    ],
    copies: [['itemId', 'day'], asStored],
    linkReports: [['layoutId'], asStored],
    sessions: [['expiresAt'], asStored],
    signInPlaces: [['usedAt'], asStored],
    records: [
        ['kind', 'id', 'fields', 'version', 'updatedAt'],
        ({ fields, ...row }) => ({ ...row, fields: JSON.parse(fields) }),
    ],
    submissions: [
        ['kind', 'fields', 'creditName', 'state', 'reason', 'sentAt', 'decidedAt', 'large'],
        ({ fields, large, ...row }) => ({
            ...row,
            fields: JSON.parse(fields),
            picture: large && `data:image/webp;base64,${large.toString('base64')}`,
        }),
    ],
};

export const TAKEOUT = shape({
    madeAt: TIME,
    profile: PROFILE,
    ...Object.fromEntries(Object.keys(TAKEN_OUT).map((table) => [table, many(ANY_JSON)])),
});

export async function takeOut(db, user, now) {
    const file = { madeAt: now.toISOString(), profile: toProfile(user) };
    for (const [table, [columns, read]] of Object.entries(TAKEN_OUT)) {
        const rows = await db
            .selectFrom(table)
            .select(columns)
            .where('userId', '=', user.id)
            .execute();
        file[table] = rows.map(read);
    }
    return file;
}
