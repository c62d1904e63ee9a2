import { readFile } from 'node:fs/promises';

import { RuleError } from '../../core/RuleError.js';
import { placeLayout } from '../../core/library/placeLayout.js';
import {
    CATEGORIES,
    CREDIT_LIMIT,
    DISTRICTS,
    TITLE_LIMIT,
    TRAITS,
    VILLAGES,
} from '../../core/library/vocabulary.js';
import { foldForSearch } from '../../core/text.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { filledText, integer, listOf, oneOf, orNull, text } from '../http/schemas.js';
import { pictureAddress, readPictureAddress } from '../pictures/addresses.js';
import { pictureExists } from '../pictures/queries.js';
import { markChecked } from './linkChecks.js';

const filters = { village: oneOf(VILLAGES), level: integer(0, 99), category: oneOf(CATEGORIES) };

export const layoutShelf = {
    table: 'layouts',
    itemType: 'layout',
    filters,
    fields: {
        ...filters,
        title: filledText(TITLE_LIMIT),
        traits: listOf(oneOf(TRAITS), TRAITS.length),
        credit: orNull(text(CREDIT_LIMIT)),
        imageUrl: orNull(
            text(2000, { description: 'An upload, or a web address kept for `pictures`.' }),
        ),
        pictureSource: orNull(
            text(2000, { description: 'Stands in for a null `imageUrl`, as it does in answers.' }),
        ),
    },
    requiredFields: ['title', 'category'],

    toColumns({ title, category, traits = [], credit, imageUrl, pictureSource, ...link }, tables) {
        return {
            ...placeLayout(link, tables),
            ...readPictureAddress(imageUrl ?? pictureSource),
            title: title.trim(),
            category,
            traits: JSON.stringify(TRAITS.filter((trait) => traits.includes(trait))),
            credit: credit?.trim() || null,
            searchText: foldForSearch([title, ...traits].join(' ')),
        };
    },

    toFields: (row) => ({
        gameLink: row.gameLink,
        title: row.title,
        category: row.category,
        traits: JSON.parse(row.traits),
        credit: row.credit,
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
        imageUrl: pictureAddress(row.pictureId, 'large'),
        thumbUrl: pictureAddress(row.pictureId, 'thumb'),
    }),

    describeForCurator: ({ pictureSource }) => ({ pictureSource }),

    async checkColumns(db, { pictureId }) {
        if (pictureId && !(await pictureExists(db, pictureId))) {
            throw new RuleError('pictureAddressInvalid', { field: 'imageUrl' });
        }
    },

    async explainDuplicate(db, { linkId }) {
        const holder = await db
            .selectFrom('layouts')
            .select(['id', 'title', 'state'])
            .where('linkId', '=', linkId)
            .executeTakeFirst();
        return new HttpProblem(409, 'layoutDuplicate', { ...holder, field: 'gameLink' });
    },

    // Reports and idle days were about the old link.
    async afterChange(db, before, after) {
        if (after.linkId !== before.linkId) await markChecked(db, [after.id], after.updatedAt);
    },

    async starters() {
        const rows = JSON.parse(await readFile(new URL('./starters.json', import.meta.url)));
        return rows.map(({ id, pictureUrl, ...row }) => ({
            ...row,
            gameLink: id,
            imageUrl: pictureUrl,
        }));
    },
};
