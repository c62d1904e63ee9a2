import { RuleError } from '../../core/RuleError.js';
import {
    layoutSearchTerms,
    layoutSearchText,
    learnLayoutWords,
} from '../../core/library/layoutSearch.js';
import { placeLayout } from '../../core/library/placeLayout.js';
import { DISTRICTS, TRAITS } from '../../core/library/vocabulary.js';
import { DAY_MS, isoAfter, utcDay } from '../../core/time.js';
import { LANGUAGES, readTexts } from '../library/appTexts.js';
import { pictureAddress, readPictureAddress } from '../pictures/addresses.js';
import { pictureExists } from '../pictures/queries.js';
import { endReports } from './linkChecks.js';
import { findDuplicate, recordReplacement } from './links.js';
import { PICTURED_FIRST, countLayouts, narrowLayouts } from './listing.js';
import { layoutSchemas } from './schemas.js';
import { beforeSeeding, readStarters } from './starters.js';

const SEARCH_WORDS = learnLayoutWords(
    LANGUAGES.map((language) => ({
        ...readTexts(language, 'layouts').layouts,
        words: readTexts(language, 'terms').words,
    })),
);

const searchTextOf = (row) => layoutSearchText({ ...row, traits: JSON.parse(row.traits) });

/** A curator's own layout dates from its publishing. Any other has only its publisher's date. */
const dateOf = ({ listedOn, origin, publishedAt }) =>
    listedOn ?? (origin === 'curator' && publishedAt ? utcDay(publishedAt) : null);

export const layoutShelf = {
    table: 'layouts',
    itemType: 'layout',
    ...layoutSchemas,

    orders: PICTURED_FIRST,
    narrow: narrowLayouts,
    count: countLayouts,
    searchTerms: (q) => layoutSearchTerms(q, SEARCH_WORDS),
    searchTextOf,
    searchEdition: 2,
    starters: readStarters,
    starterEditions: 2,
    beforeSeeding,

    toColumns(fields, tables) {
        const columns = {
            ...placeLayout(fields, tables),
            ...readPictureAddress(fields.imageUrl ?? fields.pictureSource),
            title: fields.title.trim(),
            category: fields.category,
            traits: JSON.stringify(TRAITS.filter((trait) => fields.traits?.includes(trait))),
            credit: fields.credit?.trim() || null,
            note: fields.note?.trim() ?? '',
            listedOn: fields.listedOn ?? null,
        };
        return { ...columns, searchText: searchTextOf(columns) };
    },

    toFields: (row) => ({
        gameLink: row.gameLink,
        title: row.title,
        category: row.category,
        traits: JSON.parse(row.traits),
        credit: row.credit,
        note: row.note,
        listedOn: row.listedOn,
        imageUrl: pictureAddress(row.pictureId, 'large') ?? row.pictureSource,
    }),

    describe: (row) => ({
        village: row.village,
        hall: row.hall,
        district: row.village === 'capital' ? DISTRICTS[row.level] : null,
        category: row.category,
        title: row.title,
        traits: JSON.parse(row.traits),
        credit: row.credit,
        note: row.note,
        listedOn: dateOf(row),
        lastOpenedAt: row.lastOpenedAt,
        imageUrl: pictureAddress(row.pictureId, 'large'),
        thumbUrl: pictureAddress(row.pictureId, 'thumb'),
        pictureBy: row.pictureBy,
    }),

    describeForCurator: ({ pictureSource }) => ({ pictureSource }),

    async checkColumns(db, { pictureId, listedOn }, now) {
        if (pictureId && !(await pictureExists(db, pictureId))) {
            throw new RuleError('pictureAddressInvalid', { field: 'imageUrl' });
        }
        // A day's grace, since it is already tomorrow somewhere.
        if (listedOn > utcDay(isoAfter(now, DAY_MS))) {
            throw new RuleError('listedInFuture', { field: 'listedOn' });
        }
    },

    explainDuplicate: (db, { linkId }) => findDuplicate(db, linkId, { forCurator: true }),

    /** Gives the row anew if it changed it further. */
    async afterChange(db, before, after) {
        const isNewLink = after.linkId !== before.linkId;
        if (isNewLink || after.state === 'retired') await endReports(db, [after.id]);
        if (!isNewLink) return after;

        await recordReplacement(db, before, after);
        // Confirmations and idle days were about the old link.
        return db
            .updateTable('layouts')
            .set({ checkedAt: after.updatedAt, lastOpenedAt: null })
            .where('id', '=', after.id)
            .returningAll()
            .executeTakeFirst();
    },
};
