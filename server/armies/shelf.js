import { readFile } from 'node:fs/promises';

import { contentsAsText } from '../../core/armies/armyText.js';
import { listContents, mainUnitsIn } from '../../core/armies/contents.js';
import { placeArmy } from '../../core/armies/placeArmy.js';
import {
    DEFAULT_PURPOSE,
    DIFFICULTIES,
    NOTES_LIMIT,
    PURPOSES,
} from '../../core/armies/vocabulary.js';
import { TITLE_LIMIT } from '../../core/library/vocabulary.js';
import { foldForSearch } from '../../core/text.js';
import { filledText, integer, oneOf, orNull, text } from '../http/schemas.js';

const filters = {
    level: integer(0, 99),
    difficulty: oneOf(DIFFICULTIES),
    purpose: oneOf(PURPOSES),
};

const curatorsWords = ({ name, difficulty, purpose, notes }) => ({
    name,
    difficulty,
    purpose,
    notes,
});

export const armyShelf = {
    table: 'armies',
    itemType: 'army',
    filters,
    // `units` is not among them: it is written from the link, so the two cannot disagree.
    fields: { ...filters, name: filledText(TITLE_LIMIT), notes: orNull(text(NOTES_LIMIT)) },
    requiredFields: ['level', 'name', 'difficulty'],

    toColumns({ name, difficulty, purpose = DEFAULT_PURPOSE, notes, level, ...link }, tables) {
        const { army, gameLink } = placeArmy({ ...link, level }, tables);
        const contents = listContents(army, tables);
        const unitNames = mainUnitsIn(contents).map((unit) => unit.name);
        return {
            level,
            gameLink,
            name: name.trim(),
            difficulty,
            purpose,
            notes: notes?.trim() ?? '',
            units: contentsAsText(contents),
            searchText: foldForSearch([name, ...unitNames].join(' ')),
        };
    },

    toFields: (row) => ({ ...curatorsWords(row), level: row.level, gameLink: row.gameLink }),

    describe: (row) => ({ ...curatorsWords(row), units: row.units }),

    starters: async () => JSON.parse(await readFile(new URL('./starters.json', import.meta.url))),
};
