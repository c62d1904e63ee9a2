import { armySearchTerms, armySearchText, learnArmyWords } from '../../core/armies/armySearch.js';
import { contentsAsText } from '../../core/armies/armyText.js';
import { listContents } from '../../core/armies/contents.js';
import { placeArmy } from '../../core/armies/placeArmy.js';
import {
    DEFAULT_PURPOSE,
    DIFFICULTIES,
    NOTES_LIMIT,
    PURPOSES,
} from '../../core/armies/vocabulary.js';
import { VIDEO_ADDRESS_LIMIT, readVideoAddress } from '../../core/armies/videoAddress.js';
import { TITLE_LIMIT } from '../../core/library/vocabulary.js';
import { readArmyLink, writeArmyLink } from '../../core/links/armyLink.js';
import { LINK_TEXT_LIMIT } from '../../core/links/gameLinks.js';
import { bundledTables } from '../../core/tables/index.js';
import { FLAG, TEXT, maybe } from '../http/answers.js';
import { filledText, integer, oneOf, orNull, text } from '../http/schemas.js';
import { LANGUAGES, readTexts } from '../library/appTexts.js';
import starters from './starters.json' with { type: 'json' };

const SEARCH_WORDS = learnArmyWords(
    LANGUAGES.map((language) => ({
        items: readTexts(language, 'terms').items,
        categories: readTexts(language, 'layouts').layouts.categories,
    })),
    bundledTables,
);

const filters = {
    level: integer(0, 99),
    difficulty: oneOf(DIFFICULTIES),
    purpose: oneOf(PURPOSES),
};

const curatorsWords = ({ name, difficulty, purpose, notes, videoUrl = null }) => ({
    name,
    difficulty,
    purpose,
    notes,
    videoUrl,
});
const toFields = (row) => ({ ...curatorsWords(row), level: row.level, gameLink: row.gameLink });

// Comparing, unlike a flag, holds for older libraries, and is not fooled by Retire or an idle Save.
const SHIPPED = new Set(
    starters.map((starter) => {
        const gameLink = writeArmyLink(readArmyLink(starter.gameLink));
        return JSON.stringify(toFields({ ...starter, gameLink }));
    }),
);
const isUneditedStarter = (row) => SHIPPED.has(JSON.stringify(toFields(row)));

export const armyShelf = {
    table: 'armies',
    itemType: 'army',
    filters,
    curatorFilters: {
        link: text(LINK_TEXT_LIMIT, { description: "Text that holds an army's link." }),
    },
    narrow: (query, { link }) =>
        link ? query.where('gameLink', '=', writeArmyLink(readArmyLink(link))) : query,
    // `units` is not among them: it is written from the link, so the two cannot disagree.
    fields: {
        ...filters,
        name: filledText(TITLE_LIMIT),
        notes: orNull(text(NOTES_LIMIT)),
        videoUrl: orNull(text(VIDEO_ADDRESS_LIMIT)),
    },
    requiredFields: ['level', 'name', 'difficulty'],
    answerFields: {
        name: TEXT,
        difficulty: TEXT,
        purpose: TEXT,
        notes: TEXT,
        videoUrl: maybe(TEXT),
        units: TEXT,
        isModelWritten: { ...FLAG, description: 'A starter that no curator has edited.' },
    },

    toColumns({ name, difficulty, purpose = DEFAULT_PURPOSE, notes, level, ...fields }, tables) {
        const { army, gameLink } = placeArmy({ gameLink: fields.gameLink, level }, tables);
        const contents = listContents(army, tables);
        return {
            level,
            gameLink,
            name: name.trim(),
            difficulty,
            purpose,
            notes: notes?.trim() ?? '',
            videoUrl: readVideoAddress(fields.videoUrl ?? ''),
            units: contentsAsText(contents),
            searchText: armySearchText({ name, purpose }, contents, SEARCH_WORDS),
        };
    },

    toFields,

    describe: (row) => ({
        ...curatorsWords(row),
        units: row.units,
        isModelWritten: isUneditedStarter(row),
    }),

    searchTerms: (q) => armySearchTerms(q, SEARCH_WORDS),
    searchTextOf: (row, tables) =>
        armySearchText(row, listContents(readArmyLink(row.gameLink), tables), SEARCH_WORDS),
    searchEdition: 2,

    starters: async () => starters,
};
