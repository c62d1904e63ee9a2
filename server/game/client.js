import { LRUCache } from 'lru-cache';

import { DAY_MS, HOUR_MS } from '../../core/time.js';
import { createBudget } from './budget.js';
import { answerWithin, withinPatience } from './patience.js';
import { gameProblem } from './problems.js';
import { askGame } from './request.js';

const LIMITS = {
    timeoutMs: 5000,
    // An address may have as many errands waiting as can be answered before the app gives up.
    budget: { perSecond: 9, backgroundPerSecond: 4, errandLimit: 24, addressLimit: 500 },
    cache: { max: 10_000, maxSize: 32_000_000 },
};

// Longer than a season stays on show, so a finished war is fetched once.
const FINISHED_WAR_MS = 21 * DAY_MS;

// A clan that was searching is asked about again, but nobody waits for the game to hang again.
const RECHECK_MS = 500;
const SEARCH_MS = 2 * HOUR_MS;
const SEARCHING = { state: 'searching' };

/** The game hangs while a clan searches, which one that was in a league within a day cannot do. */
function groupOnSilence(earlier, time) {
    const wasInLeague = ['preparation', 'inWar'].includes(earlier?.body?.state);
    return wasInLeague && time - earlier.freshUntil < DAY_MS ? undefined : SEARCHING;
}

// `missing` is the code for a 404; without one, a 404 is an ordinary null.
const RESOURCES = {
    player: { path: (tag) => `/players/${tag}`, missing: 'playerNotFound' },
    clan: { path: (tag) => `/clans/${tag}`, missing: 'clanNotFound' },
    currentWar: { path: (tag) => `/clans/${tag}/currentwar`, missing: 'clanNotFound' },
    leagueGroup: {
        path: (tag) => `/clans/${tag}/currentwar/leaguegroup`,
        onSilence: groupOnSilence,
    },
    leagueWar: {
        path: (tag) => `/clanwarleagues/wars/${tag}`,
        isFinal: (war) => war.state === 'warEnded',
    },
};

/**
 * The one way to the game's API: `player`, `clan`, `currentWar`, `leagueGroup` and `leagueWar`, each
 * `(tag, options)`. They give the game's own JSON, which is shared and must not be changed, or throw
 * one of `problems.js`. The options are `askedBy(request)`, or `{background: true}` for timed work.
 */
export function createGameClient({ settings, now, limits: ownLimits }) {
    const { gameApiUrl, gameApiKey: key } = settings;
    const limits = { ...LIMITS, ...ownLimits };
    const inBudget = createBudget({ ...LIMITS.budget, ...limits.budget });
    const kept = new LRUCache({ ...limits.cache, sizeCalculation: (answer) => answer.size });

    async function fetchAndKeep(url, resource) {
        let answer = await askGame({ url, key, timeoutMs: limits.timeoutMs });
        const time = now().getTime();
        if (answer.outcome === 'silence') {
            const body = resource.onSilence?.(kept.get(url), time);
            if (!body) throw gameProblem('gameUnreachable');
            answer = { ...answer, outcome: 'found', body };
        }
        const keepMs = resource.isFinal?.(answer.body) ? FINISHED_WAR_MS : answer.maxAgeMs;
        kept.set(url, { ...answer, freshUntil: time + keepMs });
        return answer;
    }

    async function answerFor(url, resource, { background, errand = { address: 'server' } }) {
        const earlier = kept.get(url);
        if (earlier?.freshUntil > now().getTime()) return earlier;

        const task = () => fetchAndKeep(url, resource);
        if (background) return inBudget(url, task);
        const request = inBudget(url, task, errand);
        const wasSearching = earlier?.body === SEARCHING && now() - earlier.freshUntil < SEARCH_MS;
        if (wasSearching) return (await answerWithin(request, RECHECK_MS)) ?? earlier;
        return withinPatience(request, errand.patienceMs);
    }

    async function lookUp(resource, tag, options) {
        if (!key) throw gameProblem('gameKeyMissing');
        const url = gameApiUrl + resource.path(encodeURIComponent(tag));
        const { outcome, body } = await answerFor(url, resource, options);
        if (outcome === 'found') return body;
        if (outcome === 'private') throw gameProblem('warLogPrivate');
        if (resource.missing) throw gameProblem(resource.missing);
        return null;
    }

    const lookUps = Object.entries(RESOURCES).map(([name, resource]) => [
        name,
        (tag, options = {}) => lookUp(resource, tag, options),
    ]);
    return { hasKey: Boolean(key), ...Object.fromEntries(lookUps) };
}
