import { LRUCache } from 'lru-cache';

import { DAY_MS } from '../../core/time.js';
import { createBudget } from './budget.js';
import { withinPatience } from './patience.js';
import { gameProblem } from './problems.js';
import { askGame } from './request.js';

const LIMITS = {
    timeoutMs: 5000,
    // The queue holds what can still be answered before the app gives up.
    live: { perSecond: 9, queueLimit: 64 },
    background: { perSecond: 4, queueLimit: 500 },
    cache: { max: 10_000, maxSize: 32_000_000 },
};

// Longer than a season stays on show, so a finished war is fetched once.
const FINISHED_WAR_MS = 21 * DAY_MS;

// `missing` is the code for a 404; without one, a 404 is an ordinary null.
const RESOURCES = {
    player: { path: (tag) => `/players/${tag}`, missing: 'playerNotFound' },
    clan: { path: (tag) => `/clans/${tag}`, missing: 'clanNotFound' },
    currentWar: { path: (tag) => `/clans/${tag}/currentwar`, missing: 'clanNotFound' },
    leagueGroup: { path: (tag) => `/clans/${tag}/currentwar/leaguegroup` },
    leagueWar: {
        path: (tag) => `/clanwarleagues/wars/${tag}`,
        isFinal: (war) => war.state === 'warEnded',
    },
};

/**
 * The one way to the game's API: `player`, `clan`, `currentWar`, `leagueGroup` and `leagueWar`, each
 * `(tag, {background})`. They give the game's own JSON, which is shared and must not be changed, or
 * throw one of `problems.js`. Background look-ups get under half of the request budget.
 */
export function createGameClient({ settings, now, limits: ownLimits }) {
    const { gameApiUrl, gameApiKey: key } = settings;
    const limits = { ...LIMITS, ...ownLimits };
    const inBudget = createBudget(limits.live);
    const inBackground = createBudget(limits.background);
    const kept = new LRUCache({ ...limits.cache, sizeCalculation: (answer) => answer.size });
    const underWay = new Map();

    async function fetchAndKeep(url, resource) {
        const answer = await inBudget(() => askGame({ url, key, timeoutMs: limits.timeoutMs }));
        const keepMs = resource.isFinal?.(answer.body) ? FINISHED_WAR_MS : answer.maxAgeMs;
        kept.set(url, { ...answer, freshUntil: now().getTime() + keepMs });
        return answer;
    }

    function knownAnswer(url) {
        const answer = kept.get(url);
        return answer?.freshUntil > now().getTime() ? answer : underWay.get(url);
    }

    function startRequest(url, resource) {
        const request = fetchAndKeep(url, resource).finally(() => underWay.delete(url));
        underWay.set(url, request);
        return request;
    }

    async function lookUp(resource, tag, background) {
        if (!key) throw gameProblem('gameKeyMissing');
        const url = gameApiUrl + resource.path(encodeURIComponent(tag));
        const ask = async () => knownAnswer(url) ?? startRequest(url, resource);

        // A background look-up is not under way until its turn, so no live one waits behind it.
        const { outcome, body } = await (background
            ? (knownAnswer(url) ?? inBackground(ask))
            : withinPatience(ask()));
        if (outcome === 'found') return body;
        if (outcome === 'private') throw gameProblem('warLogPrivate');
        if (resource.missing) throw gameProblem(resource.missing);
        return null;
    }

    const lookUps = Object.entries(RESOURCES).map(([name, resource]) => [
        name,
        (tag, { background = false } = {}) => lookUp(resource, tag, background),
    ]);
    return { hasKey: Boolean(key), ...Object.fromEntries(lookUps) };
}
