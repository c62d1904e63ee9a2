import { RuleError } from '../RuleError.js';
import { foldForSearch, readPasted } from '../text.js';
import { readFreeLines } from './rosterLines.js';
import { readTable } from './rosterTable.js';
import { MOST_STARS } from '../war/rules.js';

// The game allows 50 members and names of 15 characters.
const ROSTER_LIMIT = 100;
export const MEMBER_NAME_LIMIT = 40;
export const ROSTER_TEXT_LIMIT = 30_000;
const LINES_LIMIT = 2 * ROSTER_LIMIT;

const EMPTY_ROW = /^[\s,;:|"=`_+-]*$/;
const TOTAL = /^(totals?|totale|sum|summe|gesamt|итого|всего|toplam)$/;

function checkSize(count, limit = ROSTER_LIMIT) {
    if (count > limit) throw new RuleError('rosterFull', { limit: ROSTER_LIMIT });
}

/** Lines keep their number, and the tabs at their ends, which stand for empty cells. */
const filledLines = (text) =>
    text
        .split(/\r\n|[\r\n\u2028]/)
        .map((line, index) => ({ line: index + 1, text: line }))
        .filter((line) => !EMPTY_ROW.test(line.text));

const readEntries = (lines) =>
    readTable(lines) ?? readFreeLines(lines.map(({ line, text }) => ({ line, text: text.trim() })));

function checkEntry({ line, name, stars }) {
    if (name === '' || name.length > MEMBER_NAME_LIMIT) {
        throw new RuleError('rosterNameInvalid', { line, limit: MEMBER_NAME_LIMIT });
    }
    if (!/^\d+(\.0+)?$/.test(stars) || Number(stars) > MOST_STARS) {
        throw new RuleError('rosterStarsInvalid', { line, limit: MOST_STARS });
    }
    return { name: name.replace(/\s+/g, ' '), stars: Number(stars) };
}

/** Members as `{name, stars}`, from a list or a table as people type or paste them. */
export function readRoster(text) {
    // Fenced, because trimming would move the line numbers and drop empty cells at either end.
    const fenced = readPasted(text, ROSTER_TEXT_LIMIT) && readPasted(`|${text}|`, Infinity);
    const lines = filledLines(fenced.slice(1, -1));
    checkSize(lines.length, LINES_LIMIT);

    const entries = readEntries(lines);
    if (entries.length > 1 && TOTAL.test(foldForSearch(entries.at(-1).name))) entries.pop();
    if (entries.length === 0) throw new RuleError('rosterEmpty');
    checkSize(entries.length);
    return entries.map(checkEntry);
}

/** `roster` with `members` added. One who is already listed by that name gets the new stars. */
export function mergeRoster(roster, members) {
    const merged = [...roster];
    const unmatched = roster.map(({ name }) => name.toLowerCase());
    let lastId = Math.max(0, ...roster.map(({ id }) => Number(id) || 0));

    for (const { name, stars } of members) {
        // Two players can share a name, so each listed one is matched once.
        const index = unmatched.indexOf(name.toLowerCase());
        if (index < 0) {
            lastId += 1;
            merged.push({ id: String(lastId), name, stars });
        } else {
            unmatched[index] = null;
            merged[index] = { ...merged[index], stars };
        }
    }
    checkSize(merged.length);
    return merged;
}

/** The roster and bonuses after changing one member, or with null removing them and their bonus. */
export const replaceMember = ({ roster, bonusIds }, id, member) => ({
    roster: roster.flatMap((listed) => (listed.id === id ? (member ?? []) : listed)),
    bonusIds: member || !bonusIds ? bonusIds : bonusIds.filter((other) => other !== id),
});
