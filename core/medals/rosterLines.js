// A roster written freely. What one line leaves open, the lines around it settle or it is refused.
import { RuleError } from '../RuleError.js';
import { MOST_STARS, MOST_WARS } from '../war/rules.js';
import { withoutHeading, withoutListMarks, withoutSummaries } from './rosterFrame.js';
import {
    LONGEST_LINE,
    QUOTED,
    hasFigure,
    readLine,
    readStarsFirst,
    unquoted,
} from './rosterLine.js';
import { withBareNames } from './rosterNames.js';
import { HALL_WORDS, OTHER_WORDS, STAR_WORDS } from './rosterWords.js';
import { FULL_STARS } from './rules.js';

const MOST_ACCOUNTS_OF_A_NAME = 4;
const LABELLED_FIGURE = new RegExp(
    `^(?:${OTHER_WORDS}|${HALL_WORDS}|${STAR_WORDS})[\\s:]*\\d`,
    'iu',
);
const NUMBERED_NAME = /^(?<stem>.*\S)\s+\d+$/;
const VERSIONED_NAME = /\p{L} \d\.\d$/u;
// A name that holds a tab, a cell of figures, two numbers in a row, or a count of something.
const NAME_WITH_COLUMN = new RegExp(
    `\\t|(?:[\\t,;:|(\\[]| [–—-])\\s*\\d[\\d.%]*\\s*(?:$|[\\t,;|)\\]–—-])|(?:^|\\s)\\d+\\s+(?:\\d+|${OTHER_WORDS})(?:$|[\\s:])`,
    'iu',
);

const refuse = (code, { line, text }) => {
    throw new RuleError(code, { line, text: text.slice(0, LONGEST_LINE) });
};

/** "Ada 12, Bo 7" is two members, and so is "Ada, Bo" when it is the only line. */
function splitLine({ line, text }, isOnlyLine) {
    const parts = text.split(/[,;]/).flatMap((part) => part.trim() || []);
    const isMember = (part) => /^\D/.test(part) && !LABELLED_FIGURE.test(part) && readLine(part);
    const isName = (part) => !hasFigure(part) || (parts.length > 2 && isMember(part));
    const isList = parts.every(isMember) || (isOnlyLine && parts.every(isName));
    const items = (isList ? parts : [text]).map((part) => ({ line, text: part }));
    return withoutSummaries(items);
}

/** "Ada 12 7" may be stars and attacks, and "Ada 12 16" stars and a hall. "Mini 2 8" is neither. */
function mayBeStarsFirst({ name, stars, isSetApart }) {
    const first = Number(/(?<!\S)\d+/.exec(name)?.[0]);
    const isSecondAccount = first <= MOST_ACCOUNTS_OF_A_NAME && stars > MOST_WARS;
    return !isSetApart && first <= MOST_STARS && !isSecondAccount;
}

/** A second number is a column, unless it is part of a name, as in "Mini 1 8" beside "Mini 2 3". */
function refuseSecondNumbers(entries) {
    const stemOf = ({ name }) => NUMBERED_NAME.exec(name)?.groups.stem ?? name;
    const hasSibling = (entry) =>
        entries.some((other) => other.name !== entry.name && stemOf(other) === stemOf(entry));
    const isDoubtful = (entry) => !entry.isQuoted && hasFigure(entry.name) && !hasSibling(entry);

    const doubtful = entries.filter((entry) => /\p{L}/u.test(entry.name) && isDoubtful(entry));
    const isLoneNumberedName = entries.length === 1 && NUMBERED_NAME.test(entries[0].name);
    const areMost = doubtful.length > entries.length / 2 && !isLoneNumberedName;
    const unclear = entries.find(
        (entry) =>
            entry.hasMoreStars ||
            (!entry.isQuoted && NAME_WITH_COLUMN.test(entry.name)) ||
            (doubtful.includes(entry) && (areMost || mayBeStarsFirst(entry))),
    );
    if (unclear) refuse('rosterStarsUnclear', unclear);
    return entries;
}

function asNamesAlone(items) {
    return items.map((item) => {
        // A number of stars by itself has lost its name.
        if (/^\d\d?$/.test(item.text)) return { ...item, name: '' };
        const isName = [/^\d+$/, QUOTED, VERSIONED_NAME].some((form) => form.test(item.text));
        if (!isName && hasFigure(item.text)) refuse('rosterStarsUnclear', item);
        return { ...item, name: unquoted(item.text), stars: String(FULL_STARS) };
    });
}

/** `lines` are `{line, text}`. Gives `{line, name, stars}`; names alone get full stars. */
export function readFreeLines(lines) {
    const members = withoutListMarks(withoutHeading(lines));
    const items = members.flatMap((member) => splitLine(member, members.length === 1));
    const readAll = (read) => items.map((item) => ({ ...item, ...read(item.text) }));
    const hasStars = ({ stars }) => stars !== undefined;

    const entries = readAll(readLine);
    if (entries.every(hasStars)) return refuseSecondNumbers(withBareNames(entries));
    const reversed = readAll(readStarsFirst);
    if (reversed.every(hasStars)) return refuseSecondNumbers(withBareNames(reversed));

    const starless = entries.filter((entry) => !hasStars(entry));
    if (starless.length <= entries.length / 2) {
        refuse(
            hasFigure(starless[0].text) ? 'rosterStarsUnclear' : 'rosterStarsMissing',
            starless[0],
        );
    }
    const stray = entries.find((entry) => hasStars(entry) && !VERSIONED_NAME.test(entry.text));
    return stray ? refuse('rosterStarsStray', stray) : asNamesAlone(items);
}
