// A set lives in its address, so the server keeps nothing and the address never expires:
// /app/set?name=Week+3&b1=<a library layout's id>&b2=<a link's id>&t2=<its title>&of=2
// The count comes last, so an address that was cut short can be told from a whole one.
import { RuleError, attempt } from '../RuleError.js';
import { writeGameLink } from '../links/gameLinks.js';
import { readLayoutLink } from '../links/layoutLink.js';

export const SET_PATH = '/app/set';
export const SET_LIMIT = 10;
// Short enough that ten titles in Latin letters fit a chat message of 2,000 characters.
export const SET_TEXT_LIMIT = 40;

const LAYOUT_ID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function shortText(text) {
    const letters = typeof text === 'string' ? [...text.trim()] : [];
    if (letters.length > SET_TEXT_LIMIT) letters.splice(SET_TEXT_LIMIT - 1, Infinity, '…');
    return letters.join('');
}

/**
 * The path of a set of `{layoutId}` from the library and `{gameLink, title}` of a player's own.
 * Nothing else of an entry is read, so a private note cannot get in.
 */
export function writeSetPath({ name, entries }) {
    if (entries.length === 0 || entries.length > SET_LIMIT) {
        throw new RuleError('setSize', { limit: SET_LIMIT });
    }
    const pairs = [['name', shortText(name)]];
    for (const [index, { layoutId, gameLink, title }] of entries.entries()) {
        const number = index + 1;
        if (layoutId) {
            pairs.push([`b${number}`, layoutId]);
        } else {
            const { id, platform } = readLayoutLink(gameLink);
            pairs.push([`p${number}`, platform], [`b${number}`, id]);
            pairs.push([`t${number}`, shortText(title)]);
        }
    }
    pairs.push(['of', String(entries.length)]);
    return `${SET_PATH}?${new URLSearchParams(pairs.filter(([, value]) => value))}`;
}

function readEntry(parameters, number) {
    const id = parameters[`b${number}`];
    if (typeof id !== 'string') return null;
    if (LAYOUT_ID.test(id)) return { number, layoutId: id };

    // The link is rebuilt from its id, so an address can lead nowhere but into the game.
    const platform = parameters[`p${number}`] === 'tencent' ? 'tencent' : undefined;
    const { value: link } = attempt(() => readLayoutLink(id));
    if (!link) return null;
    const gameLink = writeGameLink({ action: 'OpenLayout', id: link.id, platform });
    return { number, gameLink, title: shortText(parameters[`t${number}`]) };
}

/** What can be read of a set from its address's parameters: `{name, entries, isWhole}`. */
export function readSet(parameters = {}) {
    const entries = [];
    for (let number = 1; number <= SET_LIMIT; number += 1) {
        const entry = readEntry(parameters, number);
        if (entry) entries.push(entry);
    }
    // A sentence's full stop or bracket may have come along after the count.
    const isWhole = Number.parseInt(parameters.of, 10) === entries.length;
    return { name: shortText(parameters.name), entries, isWhole };
}

/** The parameters of a set's address within pasted text, if it holds one. */
export function findSetParameters(text) {
    const [, query] = text.replaceAll('&amp;', '&').match(/\/app\/set\?(\S+)/) ?? [];
    return query && Object.fromEntries(new URLSearchParams(query));
}
