import { listModes, runApertium } from './apertiumProcess.js';
import { Untranslatable } from './failures.js';
import { VERBATIM, wordsOf } from './words.js';

const MODE = /^[a-z]{2,3}-[a-z]{2,3}$/;
const UNKNOWN_WORD = /\*\p{L}/gu;
// The share of a text's words that a dictionary must know, to overrule the detector.
const CONVINCING_SHARE = 0.6;

// Apertium passes private-use characters through, so each can hold the place of a link or a tag.
const FIRST_HOLDER = 0xe000;
const HOLDER = /[\ue000-\uf8ff]/gu;
const HELD = new RegExp(`${VERBATIM.source}|${HOLDER.source}`, VERBATIM.flags);

/** Modes name a language by two letters or three: es-fr, eng-spa. */
function toDirection(mode) {
    const [from, to] = mode.split('-').map((code) => new Intl.Locale(code).language);
    return { mode, from, to };
}

/** The directions that lead from one language to another, directly or through a third. */
function findRoute(directions, source, target) {
    const outward = directions.filter(({ from }) => from === source);
    const routes = [
        ...outward.map((only) => [only]),
        ...outward.flatMap((first) =>
            directions.filter(({ from }) => from === first.to).map((second) => [first, second]),
        ),
    ];
    return routes.find((route) => route.at(-1).to === target);
}

async function knownShare(words, { mode }, signal) {
    const marked = await runApertium([mode], words.join(' '), signal);
    return 1 - (marked.match(UNKNOWN_WORD) ?? []).length / words.length;
}

/** Chat is often too short for the detector. Then the dictionary that knows most of it decides. */
async function findSource(directions, { text, guess: { likeliest, rival, isSure }, signal }) {
    const words = wordsOf(text);
    if (isSure || words.length === 0) return rival ?? likeliest[0];

    let best = { share: 0, language: likeliest[0] };
    for (const language of new Set([...likeliest, ...directions.map(({ from }) => from)])) {
        const direction = directions.find(({ from }) => from === language);
        const share = await knownShare(words, direction, signal);
        if (share === 1) return language;
        if (share > best.share) best = { language, share };
    }
    return best.share >= CONVINCING_SHARE ? best.language : (rival ?? best.language);
}

async function followRoute(route, { text, signal }) {
    const held = [];
    let passing = text.replace(HELD, (part) =>
        String.fromCharCode(FIRST_HOLDER + held.push(part) - 1),
    );
    for (const { mode } of route) passing = await runApertium(['-u', mode], passing, signal);

    // A dropped pronoun leaves its space behind.
    return passing
        .replace(/ {2,}/g, ' ')
        .replace(/^ /gm, '')
        .trim()
        .replace(HOLDER, (holder) => held[holder.charCodeAt(0) - FIRST_HOLDER]);
}

/** A pair can be installed and still not run: Debian's ita-spa needs cg3, but does not ask for it. */
async function findWorkingDirections({ log, signal }) {
    const directions = [];
    for (const mode of (await listModes(signal)).filter((name) => MODE.test(name))) {
        try {
            await runApertium([mode], '1', signal);
            directions.push(toDirection(mode));
        } catch (error) {
            signal.throwIfAborted();
            log.warn({ reason: error.message }, 'an Apertium direction is left out');
        }
    }
    return directions;
}

export async function openApertium(opening) {
    const directions = await findWorkingDirections(opening);

    async function translate(request) {
        const source = request.source ?? (await findSource(directions, request));
        if (source === request.target) return { result: request.text, source };

        const route = findRoute(directions, source, request.target);
        if (!route) throw new Untranslatable(source);
        return { result: await followRoute(route, request), source };
    }

    return {
        targets: [...new Set(directions.map(({ to }) => to))],
        reads: (language) => directions.some(({ from }) => from === language),
        translate,
    };
}
