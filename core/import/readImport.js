import { RuleError, attempt } from '../RuleError.js';
import { IMPORT_ROW_LIMIT } from '../curation/limits.js';
import { suggestTitle } from '../curation/suggestTitle.js';
import { placeLayout } from '../library/placeLayout.js';
import { CREDIT_LIMIT, TITLE_LIMIT } from '../library/vocabulary.js';
import { bundledTables } from '../tables/index.js';
import { DEFAULT_CATEGORY, categoryNamed, hiddenStateNamed, traitsNamed } from './labels.js';
import { findJson, readJson } from './readJson.js';
import { readLines } from './readLines.js';

const ADDRESS_LIMIT = 2000;
// What people and spreadsheets write for "nothing here".
const BLANK = /^(|[-–—?]|#?n\/?a|null|none)$/i;
// Joiners stay, because emoji and some scripts are spelt with them.
const INVISIBLE = /(?![\u200c\u200d])\p{Cf}/gu;
// What a decoder leaves of bytes that it cannot read, and half of a character.
const DAMAGED = /[\ufffd\p{Cs}]/u;
const TERMINAL_COLOUR = /\x1b\[[\d;]*m/g;
const CODE_FENCE = /^```\w*/gm;
// Such as 12, 12.0, TH12 or Town Hall 12.
const STATED_LEVEL = /^[\p{L} .-]*(\d+)(?:[.,]0+)?$/u;

/** A cell as one line of plain text. */
function tidy(cell = '') {
    const text = cell
        .replace(TERMINAL_COLOUR, '')
        .replace(INVISIBLE, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize();
    return BLANK.test(text) ? '' : text;
}

function checkLevel(cell, { level, hall }) {
    const [, stated] = STATED_LEVEL.exec(tidy(cell)) ?? [];
    // A capital row may give its district or that district's hall.
    if (stated && ![level, hall].includes(Number(stated))) {
        throw new RuleError('layoutLevelMismatch', { actual: hall, stated: Number(stated) });
    }
}

function readFields(record, tables) {
    if (record.isShifted) throw new RuleError('importRowShifted');
    const place = placeLayout({ gameLink: record.link }, tables);
    // The link is rebuilt, so the text around it does not matter.
    if (Object.values({ ...record, link: '' }).some((cell) => DAMAGED.test(cell))) {
        throw new RuleError('importTextDamaged');
    }
    checkLevel(record.level, place);

    const [title, credit, imageUrl] = [record.title, record.credit, record.picture].map(tidy);
    if (title.length > TITLE_LIMIT) throw new RuleError('titleTooLong', { limit: TITLE_LIMIT });
    if (credit.length > CREDIT_LIMIT) throw new RuleError('creditTooLong', { limit: CREDIT_LIMIT });
    if (imageUrl && (!/^https?:\/\//i.test(imageUrl) || imageUrl.length > ADDRESS_LIMIT)) {
        throw new RuleError('pictureAddressInvalid');
    }
    return {
        gameLink: place.gameLink,
        title: title || suggestTitle(place.linkId),
        traits: traitsNamed(`${record.tags ?? ''} ${record.category ?? ''}`),
        credit,
        imageUrl,
    };
}

/**
 * Reads CSV, JSON or a list of links. Each row of the file gives `{row, title, error}`, or
 * `{row, fields, hiddenState?, isTitleSupplied, theirCategory, isCategoryChosen}`, where `fields`
 * are a layout's.
 */
export function readImport(text, { category = DEFAULT_CATEGORY } = {}, tables = bundledTables) {
    const content = text.replace(/^\ufeff/, '').replace(CODE_FENCE, '');
    const json = findJson(content);
    const records = json ? readJson(json) : readLines(content);
    if (records.length > IMPORT_ROW_LIMIT) {
        throw new RuleError('importTooManyRows', { limit: IMPORT_ROW_LIMIT });
    }
    if (!records.some(({ link }) => link)) throw new RuleError('importEmpty');

    return records.map((record) => {
        const title = tidy(record.title).slice(0, TITLE_LIMIT);
        const { value: fields, error } = attempt(() => readFields(record, tables));
        if (error) return { row: record.row, title, error };

        const theirCategory = tidy(record.category).slice(0, TITLE_LIMIT);
        const ours = categoryNamed(theirCategory);
        return {
            row: record.row,
            fields: { ...fields, category: ours ?? category },
            hiddenState: hiddenStateNamed(tidy(record.state)),
            isTitleSupplied: title === '',
            theirCategory,
            isCategoryChosen: !ours,
        };
    });
}
