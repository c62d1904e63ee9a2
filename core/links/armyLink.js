// An army link's code: h<heroes> i<castle troops> d<castle spells> u<troops> s<spells>.
import { RuleError } from '../RuleError.js';
import { checkCount, emptyArmy, wholeArmy } from '../armies/armyShape.js';
import { findGameLinks, writeGameLink } from './gameLinks.js';

export const KINDS_LIMIT = 200;

/** In the order that the game writes them. */
const SECTIONS = { h: 'heroes', i: 'castleTroops', d: 'castleSpells', u: 'troops', s: 'spells' };

const STACK = /^(\d+)x(\d{1,6})$/;
const HERO = /^(\d{1,6})(?:m(\d{1,6}))?(?:p(\d{1,6}))?(?:e(\d{1,6})(?:_(\d{1,6}))?)?$/;
const BARE_CODE = /^(?:army=)?([hidus]\d\S*)$/i;
// What a sentence or Markdown leaves on the end of a link. Three dots are not that, but a cut.
const CLOSING_MARKS = /[.:~]{1,2}$|(?<=x\d{1,6})_{1,2}$/;
// A link that a chat app shortened, or mail wrapped, would otherwise read as a smaller army.
const CUT_SHORT = /^(?:…|\r?\n[-_\dhidusmpex]{0,40}\dx\d)/;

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

    const codes = new Set(found.map((code) => code.toLowerCase().replace(CLOSING_MARKS, '')));
    if (codes.size > 1) throw new RuleError('armyLinkSeveral');
    const following = text.slice(text.lastIndexOf(found[0]) + found[0].length);
    if (CUT_SHORT.test(following)) throw new RuleError('armyLinkDamaged');
    return [...codes][0];
}

/**
 * Reads the one army link, or bare code, in pasted text. Units are `{id, count}` and heroes
 * `{id, mode, pet, equipment}`, in the link's order and with its repeats, so nothing is lost.
 */
export const readArmyLink = (pasted) => readCode(findCode(pasted));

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
