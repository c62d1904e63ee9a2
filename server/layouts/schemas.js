// What the layouts' routes take and answer, beyond what every shelf does.
import { CONFIRMED_DAYS } from '../../core/library/freshness.js';
import {
    CATEGORIES,
    CREDIT_LIMIT,
    LACKS,
    NOTE_LIMIT,
    TITLE_LIMIT,
    TRAITS,
    LAYOUT_REALMS,
} from '../../core/library/vocabulary.js';
import { NUMBER, TEXT, TIME, byKey, many, maybe } from '../http/answers.js';
import { filledText, integer, listOf, oneOf, orNull, text } from '../http/schemas.js';

const ADDRESS_LIMIT = 2000;

const filters = {
    village: oneOf(LAYOUT_REALMS),
    level: integer(0, 99),
    category: oneOf(CATEGORIES),
};
const traits = listOf(oneOf(TRAITS), TRAITS.length);
const address = (description) => text(ADDRESS_LIMIT, { description });

export const layoutSchemas = {
    filters,
    moreFilters: {
        trait: { ...traits, description: 'Repeat it for layouts that have all of several.' },
        confirmed: {
            type: 'boolean',
            description: `Only those that opened in the game in the last ${CONFIRMED_DAYS} days.`,
        },
    },
    curatorFilters: {
        lacks: oneOf(LACKS),
        link: address('Text that holds a link which a layout has, or had until it was replaced.'),
    },

    fields: {
        ...filters,
        title: filledText(TITLE_LIMIT),
        traits,
        credit: orNull(text(CREDIT_LIMIT)),
        note: orNull(text(NOTE_LIMIT)),
        listedOn: orNull(text(10, { format: 'date', description: "Its publisher's date." })),
        imageUrl: orNull(address('An upload, or a web address kept for `pictures`.')),
        pictureSource: orNull(address('Stands in for a null `imageUrl`, as it does in answers.')),
    },
    requiredFields: ['title', 'category'],

    answerFields: {
        village: TEXT,
        hall: NUMBER,
        district: maybe(TEXT),
        category: TEXT,
        title: TEXT,
        traits: many(TEXT),
        credit: maybe(TEXT),
        note: TEXT,
        listedOn: maybe({ ...TEXT, description: 'Its real date, as 2026-04-27, if one is known.' }),
        lastOpenedAt: maybe(TIME),
        imageUrl: maybe(TEXT),
        thumbUrl: maybe(TEXT),
        pictureBy: maybe(TEXT),
    },
    curatorAnswerFields: { pictureSource: maybe(TEXT) },
    countFields: { traits: byKey(NUMBER), confirmed: NUMBER },
};
