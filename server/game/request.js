import { gameProblem } from './problems.js';

const USUAL_MAX_AGE_SECONDS = 60;
const SILENCE = { outcome: 'silence', size: 1, maxAgeMs: USUAL_MAX_AGE_SECONDS * 1000 };

function maxAgeMs(response) {
    const stated = /max-age=(\d+)/.exec(response.headers.get('cache-control'))?.[1];
    return Number(stated ?? USUAL_MAX_AGE_SECONDS) * 1000;
}

/** Gives null if the game does not answer in time. */
async function send({ url, key, timeoutMs }) {
    try {
        const response = await fetch(url, {
            headers: { accept: 'application/json', authorization: `Bearer ${key}` },
            redirect: 'error',
            signal: AbortSignal.timeout(timeoutMs),
        });
        return { response, text: await response.text() };
    } catch (error) {
        if (error.name === 'TimeoutError') return null;
        // The cause is dropped: fetch quotes a header that it dislikes, key included.
        throw gameProblem('gameUnreachable');
    }
}

function parseBody(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

function outcomeOf(status, body) {
    if (status === 429) throw gameProblem('gameRateLimited');
    if (status === 200 && (body?.tag || body?.state)) return 'found';

    // Without a reason, the answer is from something that stands between us and the game.
    const { reason, message } = body ?? {};
    if (status === 404 && reason) return 'missing';
    if (status === 403 && reason === 'accessDenied' && !message) return 'private';
    if (status === 403 && reason) throw gameProblem('gameKeyRefused');
    throw gameProblem(reason === 'inMaintenance' ? 'gameMaintenance' : 'gameUnreachable');
}

/** One request. It resolves as `found`, `missing`, `private` or `silence`; any other failure throws. */
export async function askGame(request) {
    const reply = await send(request);
    if (!reply || reply.response.status === 504) return SILENCE;

    const { response, text } = reply;
    const body = parseBody(text);
    return {
        outcome: outcomeOf(response.status, body),
        body,
        size: text.length,
        maxAgeMs: maxAgeMs(response),
    };
}
