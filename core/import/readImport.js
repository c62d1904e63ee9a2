import { RuleError, attempt } from '../RuleError.js';
import { suggestTitle } from '../curation/suggestTitle.js';
import { placeLayout } from '../library/placeLayout.js';
import { CREDIT_LIMIT, NOTE_LIMIT, TITLE_LIMIT } from '../library/vocabulary.js';
import { bundledTables } from '../tables/index.js';
import { readDates } from './dates.js';
import {
    DEFAULT_CATEGORY,
    categoryKey,
    categoryNamed,
    readCategoryMap,
    stateFlagged,
    stateNamed,
    stateOfHeading,
    traitsNamed,
} from './labels.js';
import { readEntries } from './readEntries.js';

const ADDRESS_LIMIT = 2000;
// Alone, the first of several, or inside a formula such as =IMAGE("…") or Markdown.
const ADDRESS = /^https?:\/\/.*?(?=,? https?:|$)|https?:\/\/[^\s"')<>]+/i;
// What a decoder leaves of bytes that it cannot read, and half of a character.
const DAMAGED = /[\ufffd\p{Cs}]/u;
// Such as 12, 12.0, TH12 or Town Hall 12.
const STATED_LEVEL = /^[\p{L} .-]*(\d+)(?:[.,]0+)?$/u;

const cutTo = (limit, text = '') => text.slice(0, limit).replace(/\p{Cs}$/u, '');
const dateCellOf = ({ date, published = '' }) => date || (/\d\d/.test(published) ? published : '');

function checkLevel(cell, { level, hall }) {
    const [, stated] = STATED_LEVEL.exec(cell) ?? [];
    // A capital row may give its district or that district's hall.
    if (stated && ![level, hall].includes(Number(stated))) {
        throw new RuleError('layoutLevelMismatch', { actual: hall, stated: Number(stated) });
    }
}

/** Where the entry belongs, or the reason to refuse it. */
function placeEntry({ link, texts, isShifted, isPassedOver }, tables) {
    if (isPassedOver) throw new RuleError('importLinkPassedOver', { code: link });
    if (isShifted) throw new RuleError('importRowShifted');
    const place = placeLayout({ gameLink: link }, tables);

    const { title = '', credit = '', level = '' } = texts;
    if (Object.values(texts).some((text) => DAMAGED.test(text))) {
        throw new RuleError('importTextDamaged');
    }
    checkLevel(level, place);
    if (title.length > TITLE_LIMIT) throw new RuleError('titleTooLong', { limit: TITLE_LIMIT });
    if (credit.length > CREDIT_LIMIT) throw new RuleError('creditTooLong', { limit: CREDIT_LIMIT });
    return place;
}

// A fault in one of the next four cells costs the row only that cell. `notice(code, cell)` says so.

function readPicture({ picture }, notice) {
    if (!picture) return '';
    const [address = ''] = ADDRESS.exec(picture) ?? [];
    if (address.length <= ADDRESS_LIMIT && URL.canParse(address)) return address;
    notice('importPictureSkipped', picture);
    return '';
}

function readNote({ note = '' }, notice) {
    if (note.length <= NOTE_LIMIT) return note;
    notice('importNoteCut', note);
    return `${cutTo(NOTE_LIMIT - 1, note).trimEnd()}…`;
}

function readDay(texts, dates, notice) {
    const cell = dateCellOf(texts);
    if (!cell) return null;
    const { day, isAmbiguous } = dates.get(cell);
    if (!day) notice(isAmbiguous ? 'importDateAmbiguous' : 'importDateSkipped', cell);
    return day ?? null;
}

/** 'draft' or 'retired' if the file says so: it cannot publish what the curator did not. */
function readHiddenState({ texts, headings }, notice) {
    const hidden = stateFlagged(texts) ?? headings.map(stateOfHeading).find(Boolean);
    if (hidden || !texts.state) return hidden;

    const state = stateNamed(texts.state);
    if (!state) notice('importStateUnknown', texts.state);
    return state === 'published' ? undefined : (state ?? 'draft');
}

function readCategory({ texts, headings }, chosen, fallback) {
    const theirCategory = cutTo(
        TITLE_LIMIT,
        texts.category || headings.find(categoryNamed)?.trim(),
    );
    const ours = chosen.get(categoryKey(theirCategory)) ?? categoryNamed(theirCategory);
    return { category: ours ?? fallback, theirCategory, isCategoryChosen: !ours };
}

/**
 * Reads CSV, JSON or a list of links. Each link gives `{row, title, error}`, or `{row, fields,
 * notices, hiddenState?, isTitleSupplied, theirCategory, isCategoryChosen}`, where `fields` are a
 * layout's. `map` holds choices such as "Legend=trophy", and `category` is for what is left.
 * `dates` is the order of dates that could be read either way.
 */
export function readImport(text, options = {}, tables = bundledTables) {
    const { category: fallback = DEFAULT_CATEGORY, map = [], dates: order, today } = options;
    const chosen = readCategoryMap(map);
    const entries = readEntries(text);
    const dates = readDates(
        entries.map(({ texts }) => dateCellOf(texts)),
        { order, today },
    );

    return entries.map((entry) => {
        const { row, texts } = entry;
        const { title = '', credit = '', tags = '', note = '' } = texts;
        const { value: place, error } = attempt(() => placeEntry(entry, tables));
        if (error) return { row, title: cutTo(TITLE_LIMIT, title), error };

        const notices = [];
        const notice = (code, cell) => notices.push(new RuleError(code, { cell: cutTo(40, cell) }));
        const { category, theirCategory, isCategoryChosen } = readCategory(entry, chosen, fallback);
        const fields = {
            gameLink: place.gameLink,
            title: title || suggestTitle(place.linkId),
            category,
            traits: traitsNamed(`${title} ${tags} ${texts.category ?? ''}`, note),
            credit,
            imageUrl: readPicture(texts, notice),
            note: readNote(texts, notice),
            listedOn: readDay(texts, dates, notice),
        };
        const hiddenState = readHiddenState(entry, notice);
        const isTitleSupplied = title === '';
        return {
            row,
            fields,
            notices,
            hiddenState,
            isTitleSupplied,
            theirCategory,
            isCategoryChosen,
        };
    });
}
