// A roster copied from a spreadsheet or a bot, whose header says which column is which.
import Papa from 'papaparse';

import { RuleError } from '../RuleError.js';
import { foldForSearch } from '../text.js';
import { STAR_WORDS } from './rosterLines.js';

const SEPARATORS = ['\t', '|', ';', ','];
const NAME_WORDS =
    'names?|nick(?:name)?|players?|members?|spieler|mitglied|nombre|jugador|miembro|nom|joueur|' +
    'membre|nome|giocatore|jogador|membro|имя|игрок|ник|isim|ad|oyuncu';

const NAME_HEADING = new RegExp(`^(?:${NAME_WORDS})(?: name)?$`);
const STARS_HEADING = new RegExp(`^(?:(?:total|league|cwl|war) )?(?:${STAR_WORDS}|⭐\uFE0F?|★)$`);
const OTHER_STARS = /^(?:stars? (?:earned|total)|total)$/;

function cellsOf({ line, text }, delimiter) {
    const { data, errors } = Papa.parse(text, { delimiter });
    if (errors.length === 0) return data[0].map((cell) => cell.trim());
    // Spreadsheets copy a name such as "Ace" Ada as it stands.
    if (delimiter === '\t' || delimiter === '|') return text.split(delimiter);
    throw new RuleError('rosterQuoteOpen', { line });
}

function columnsOf(headings) {
    const find = (pattern) => headings.findIndex((heading) => pattern.test(heading));
    const name = find(NAME_HEADING);
    const stars = [STARS_HEADING, OTHER_STARS].map(find).find((index) => index >= 0);
    return name >= 0 && stars !== undefined ? { name, stars } : null;
}

/** The first header among `lines`: its `index`, and its columns unless only spaces part them. */
export function findHeader(lines) {
    for (const [index, { text }] of lines.entries()) {
        for (const delimiter of SEPARATORS) {
            const headings = text.replaceAll('"', '').split(delimiter).map(foldForSearch);
            const columns = columnsOf(headings);
            if (columns) return { index, delimiter, columns };
        }
        const words = foldForSearch(text).split(/[ :]+/);
        if (!/\d/.test(text) && columnsOf(words)) return { index };
    }
    return null;
}

/** Gives `{line, name, stars}` for each line. An empty stars cell is a member who has none. */
export const readTableLines = (lines, { delimiter, columns }) =>
    lines.map(({ line, text }) => {
        const cells = cellsOf({ line, text }, delimiter);
        const stars = cells[columns.stars];
        if (stars === undefined) throw new RuleError('rosterStarsMissing', { line, text });
        return {
            line,
            name: cells[columns.name]?.trim() ?? '',
            stars: stars.replace(/[⭐★\uFE0F]|\/\s*\d+/g, '').trim() || '0',
        };
    });
