// An army link's code: h<heroes> i<castle troops> d<castle spells> u<troops> s<spells>.
import { RuleError, attempt } from '../RuleError.js';
import { checkCount, emptyArmy, wholeArmy } from '../armies/armyShape.js';
import { findGameLinks, writeGameLink } from './gameLinks.js';

export const KINDS_LIMIT = 200;

/** In the order that the game writes them. */
const SECTIONS = { h: 'heroes', i: 'castleTroops', d: 'castleSpells', u: 'troops', s: 'spells' };

const STACK = /^(\d+)x(\d{1,6})$/;
const HERO = /^(\d{1,6})(?:m(\d{1,6}))?(?:p(\d{1,6}))?(?:e(\d{1,6})(?:_(\d{1,6}))?)?$/;
const BARE_CODE = /^(?:army=)?([hidus]\d\S*)$/i;
// Where a sentence goes on without a space: "LINK...works", "LINK-I like it" and "LINK:D".
const SENTENCE_RESUMES = /…|\.{3}|[-.:]{1,3}(?=[a-z](?!\d))/;
// What a sentence or Markdown leaves on the end of a link.
const CLOSING_MARKS = /[.:~]{1,2}$|(?<=x\d{1,6})_{1,2}$|-{1,3}$/;
const ELLIPSIS = /^(?:…|\.{3})/;
// Lines that open with nothing but a code's characters, as the rest of a link wrapped by mail does.
const CODE_LINES = /^(?:\r?\n[-_\dhidusmpex]+(?![a-z]))+/;

function checkVariety({ heroes, ...stacked }) {
    const kinds = Object.values(stacked).reduce(
        (sum, stacks) => sum + new Set(stacks.map(({ id }) => id)).size,
        heroes.length,
    );
    if (kinds > KINDS_LIMIT) throw new RuleError('armyTooVaried', { limit: KINDS_LIMIT });
}

function readNumbers(pattern, entry) {
    const match = pattern.exec(entry);
    if (!match) throw new RuleError('armyLinkDamaged');
    return match.slice(1).map((digits) => (digits === undefined ? null : Number(digits)));
}

function readStack(entry) {
    const [count, id] = readNumbers(STACK, entry);
    return { id, count: checkCount(count) };
}

function readHero(entry) {
    const [id, mode, pet, ...equipment] = readNumbers(HERO, entry);
    return { id, mode, pet, equipment: equipment.filter((piece) => piece !== null) };
}

function readCode(code) {
    const army = emptyArmy();
    for (const section of code.split(/(?=[hidus])/)) {
        const name = SECTIONS[section[0]];
        if (!name || army[name].length > 0) throw new RuleError('armyLinkDamaged');
        army[name] = section
            .slice(1)
            .split('-')
            .map(name === 'heroes' ? readHero : readStack);
    }
    checkVariety(army);
    return army;
}

/** The one army `code` in pasted text, and the `rest` of the text after it. */
function findCode(pasted) {
    const { text, links } = findGameLinks(pasted);
    const found =
        links.length === 0
            ? (BARE_CODE.exec(text)?.slice(1) ?? [])
            : links
                  .filter(({ action }) => action === 'copyarmy')
                  .map(({ parameters }) => parameters.get('army') ?? '');
    if (found.length === 0) {
        const isLayout = links.some(({ action }) => action === 'openlayout');
        throw new RuleError(isLayout ? 'armyLinkIsLayout' : 'armyLinkMissing');
    }

    const [code, ...others] = found.map((value) =>
        value.toLowerCase().split(SENTENCE_RESUMES)[0].replace(CLOSING_MARKS, ''),
    );
    if (others.some((other) => other !== code)) throw new RuleError('armyLinkSeveral');
    return { code, rest: text.slice(text.lastIndexOf(found[0]) + code.length).toLowerCase() };
}

/** The code that carries on over a line break, or null. "15x15 war tonight" carries nothing on. */
function continuationOf(code, rest) {
    const [, dash, after] = /^(-?)(.*)/s.exec(rest);
    const lines = CODE_LINES.exec(after)?.[0].split(/\r?\n/).slice(1) ?? [];
    const more = dash + lines.join('');
    const isProse = /^\d+x\d+$/.test(more) && /x\d+$|^h[^idus]+$/.test(code);
    return /\dx\d/.test(more) && lines.length > 0 && !isProse ? more : null;
}

/**
 * Reads the one army link, or bare code, in pasted text. A link that a chat app shortened, or mail
 * wrapped, can read as a smaller army, so beside the `army` this gives a `doubt`: 'strong' where the
 * text ends in an ellipsis or a dash, or the code carries on over a line break; 'slight' where
 * words follow an ellipsis, but the spells, which come last, are missing.
 */
export function findArmy(pasted) {
    const { code, rest } = findCode(pasted);
    const more = continuationOf(code, rest);
    if (more) {
        const army = attempt(() => readCode(code + more)).value ?? readCode(code);
        return { army, doubt: 'strong' };
    }
    const army = readCode(code);
    const hasEllipsis = ELLIPSIS.test(rest);
    const wordsFollow = /^.*[\p{L}\p{N}]/u.test(rest);
    if ((hasEllipsis && !wordsFollow) || rest === '-') return { army, doubt: 'strong' };
    return { army, doubt: hasEllipsis && army.spells.length === 0 ? 'slight' : null };
}

/**
 * The army in pasted text, which is refused if it looks cut off. Units are `{id, count}` and heroes
 * `{id, mode, pet, equipment}`, in the link's order and with its repeats, so nothing is lost.
 */
export function readArmyLink(pasted) {
    const { army, doubt } = findArmy(pasted);
    if (doubt === 'strong') throw new RuleError('armyLinkDamaged');
    return army;
}

const marked = (letter, id) => (id === null ? '' : letter + id);

const writeStack = ({ id, count }) => `${count}x${id}`;

function writeHero({ id, mode, pet, equipment }) {
    const pieces = equipment.length > 0 ? `e${equipment.join('_')}` : '';
    return `${id}${marked('m', mode)}${marked('p', pet)}${pieces}`;
}

/** The `army=` value of an army's link: empty for an empty army. */
export function writeArmyCode(given) {
    const army = wholeArmy(given);
    return Object.entries(SECTIONS)
        .filter(([, name]) => army[name].length > 0)
        .map(
            ([letter, name]) =>
                letter + army[name].map(name === 'heroes' ? writeHero : writeStack).join('-'),
        )
        .join('');
}

export function writeArmyLink(army) {
    const code = writeArmyCode(army);
    if (!code) throw new RuleError('armyEmpty');
    const link = writeGameLink({ action: 'CopyArmy', army: code });
    // Links get stored, so one past the reader's limits is refused now rather than when shown.
    readArmyLink(link);
    return link;
}
