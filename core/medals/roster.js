import { RuleError } from '../RuleError.js';
import { readPasted } from '../text.js';
import { MOST_STARS } from '../war/rules.js';
import { withoutSummaries } from './rosterFrame.js';
import { readFreeLines } from './rosterLines.js';
import { readTable } from './rosterTable.js';

// The game allows 50 members and names of 15 characters.
const ROSTER_LIMIT = 100;
export const MEMBER_NAME_LIMIT = 40;
export const ROSTER_TEXT_LIMIT = 30_000;
const LINES_LIMIT = 2 * ROSTER_LIMIT;

export const HALL_LIMIT = 30;

const EMPTY_ROW = /^[\s,;:|"=_+\u2500-\u257f-]*$/;
const EMOJI_JOINER = /\u200d(?=\p{Extended_Pictographic})/u;
const WIDE_FORMS = /[０-９：，；（）％／＝｜\u3000\u00a0]/g;

function checkSize(count, limit = ROSTER_LIMIT) {
    if (count > limit) throw new RuleError('rosterFull', { limit: ROSTER_LIMIT });
}

// Fenced, because reading trims.
const visible = (text) => readPasted(`|${text}|`, Infinity).slice(1, -1);

/** A line without what chat apps and East Asian keyboards make of it. Tabs stand for cells. */
const plainLine = (text) =>
    text
        .split(EMOJI_JOINER)
        .map(visible)
        .join('\u200d')
        .replace(WIDE_FORMS, (wide) => wide.normalize('NFKC'))
        .replace(/^```\w*$|`/g, '')
        .replace(/\*\*(.+?)\*\*/g, '$1')
        .replace(/<a?(:\w+:)\d+>/g, '$1')
        .replace(/^> (?!.* <)/, '')
        .replace(/(?<!\S)[│┃║](?!\S)/g, '|')
        .replaceAll(':star:', '⭐');

const filledLines = (text) =>
    text
        .split(/\r\n|[\r\n\u2028]/)
        .map((line, index) => ({ line: index + 1, text: plainLine(line) }))
        .filter((line) => !EMPTY_ROW.test(line.text));

const readEntries = (lines) =>
    readTable(lines) ?? readFreeLines(lines.map(({ line, text }) => ({ line, text: text.trim() })));

function checkEntry({ line, name, stars, hall }) {
    if (name === '' || name.length > MEMBER_NAME_LIMIT) {
        throw new RuleError('rosterNameInvalid', { line, limit: MEMBER_NAME_LIMIT });
    }
    if (!/^\d+(\.0+)?$/.test(stars) || Number(stars) > MOST_STARS) {
        throw new RuleError('rosterStarsInvalid', { line, limit: MOST_STARS });
    }
    return {
        name: name.replace(/\s+/g, ' '),
        stars: Number(stars),
        ...(hall > 0 && hall <= HALL_LIMIT && { hall }),
    };
}

/** As `readRoster`, with each member's `hall` where a table has that column. */
export function readMembers(text) {
    readPasted(text, ROSTER_TEXT_LIMIT);
    const lines = filledLines(text);
    checkSize(lines.length, LINES_LIMIT);

    const entries = readEntries(withoutSummaries(lines));
    if (entries.length === 0) throw new RuleError('rosterEmpty');
    checkSize(entries.length);
    return entries.map(checkEntry);
}

/** Members as `{name, stars}`, from a list or a table as people type or paste them. */
export const readRoster = (text) => readMembers(text).map(({ name, stars }) => ({ name, stars }));

/** `roster` with `members` added. One who is already listed by that name gets the new stars. */
export function mergeRoster(roster, members) {
    const merged = [...roster];
    const unmatched = roster.map(({ name }) => name.toLowerCase());
    let lastId = Math.max(0, ...roster.map(({ id }) => Number(id) || 0));

    for (const { name, ...figures } of members) {
        // Two players can share a name, so each listed one is matched once.
        const index = unmatched.indexOf(name.toLowerCase());
        if (index < 0) {
            lastId += 1;
            merged.push({ id: String(lastId), name, ...figures });
        } else {
            unmatched[index] = null;
            merged[index] = { ...merged[index], ...figures };
        }
    }
    checkSize(merged.length);
    return merged;
}

const withoutKey = (byId, id) =>
    Object.fromEntries(Object.entries(byId).filter(([key]) => key !== id));

export const replaceMember = ({ roster }, member) => ({
    roster: roster.map((listed) => (listed.id === member.id ? member : listed)),
});

/** The change that removes a member with all that was chosen for them, since ids are used again. */
export const removeMember = ({ roster, bonusIds, always, away }, id) => ({
    roster: roster.filter((listed) => listed.id !== id),
    bonusIds: bonusIds && bonusIds.filter((other) => other !== id),
    always: withoutKey(always, id),
    away: withoutKey(away, id),
});
