import { readPasted } from '../text.js';

export const LINK_TEXT_LIMIT = 20_000;
export const GAME_SCHEME = 'clashofclans://';

const LINK =
    /(?:(?<![\w.@-])link\.clashofclans\.com(?:\/[\w-]*)?\/?\?|clashofclans:\/\/\??)([\w&=:.%+~-]*)/gi;
// A link inside a redirect inside a redirect is percent-encoded three times.
const ENCODING_LAYERS = 4;

// Chat apps mark emphasis with underscores, which an id may also end in.
const EMPHASISED = /(^|\s)(__?)(http\S+)\2(?=[.,!?]?(?:\s|$))/g;

const fromHex = (_, hex) => String.fromCharCode(parseInt(hex, 16));

/** Undoes one layer of what URLs, JSON, HTML and Markdown do to a link. */
const unescapeOnce = (text) =>
    text
        .replace(/%([2-7][0-9a-f])/gi, fromHex)
        .replace(/\\u00([2-7][0-9a-f])/gi, fromHex)
        .replace(/\\([/_&=-])/g, '$1')
        .replace(/&(?:amp|#0*38|#x26);/gi, '&');

function readParameters(query) {
    const parameters = new Map();
    for (const pair of query.split('&')) {
        const [name, ...value] = pair.split('=');
        // Later repeats belong to a redirect that wraps the link.
        if (!parameters.has(name.toLowerCase()))
            parameters.set(name.toLowerCase(), value.join('='));
    }
    return parameters;
}

/**
 * Finds the game's share links in pasted text. Gives the cleaned `text` and, for each link, its
 * lower-cased `action` and a Map of its `parameters`. Wrappers are unwrapped as text, never fetched.
 */
export function findGameLinks(pasted) {
    let text = readPasted(pasted, LINK_TEXT_LIMIT).replace(EMPHASISED, '$1$3');
    for (let layer = 0; layer < ENCODING_LAYERS; layer += 1) text = unescapeOnce(text);

    const links = Array.from(text.matchAll(LINK), ([, query]) => {
        const parameters = readParameters(query);
        return { action: parameters.get('action')?.toLowerCase(), parameters };
    });
    return { text, links };
}

export function writeGameLink(parameters) {
    const query = Object.entries(parameters)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return `https://link.clashofclans.com/en?${query.join('&')}`;
}
