import { PATIENCE_MS, SERVER_URL } from '../config/server';
import { endLocalSession, useSession } from '../store/session';
import { showFailure } from '../store/toasts';
import { CallFailure } from './CallFailure';

export const serverAddress = (path) => `${SERVER_URL}${path}`;

function withQuery(path, query = {}) {
    const pairs = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
    return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

async function exchange(address, init, patienceMs) {
    const giveUp = new AbortController();
    const timer = setTimeout(() => giveUp.abort(), patienceMs);
    try {
        const response = await fetch(address, { ...init, signal: giveUp.signal });
        // On Android, Expo's text() never settles for a body that broke off or was aborted.
        const text = await new Promise((resolve, reject) => {
            giveUp.signal.addEventListener('abort', reject);
            response.text().then(resolve, reject);
        });
        return { status: response.status, text };
    } catch {
        throw new CallFailure(0);
    } finally {
        clearTimeout(timer);
    }
}

function parseAnswer({ status, text }) {
    try {
        return text ? JSON.parse(text) : null;
    } catch {
        // A proxy's error page or a Wi-Fi login page: our server was never reached.
        if (status === 413) throw new CallFailure(status, { code: 'tooLarge' });
        throw new CallFailure(status >= 500 ? status : 0);
    }
}

/** The app's one way to the backend. `body` is sent as JSON unless it is FormData. */
export async function callServer(method, path, { query, body, patienceMs = PATIENCE_MS } = {}) {
    const { token, installId } = useSession.getState();
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(installId && { 'X-Install-Id': installId }),
        ...(isJson && { 'Content-Type': 'application/json' }),
    };
    const init = { method, headers, body: isJson ? JSON.stringify(body) : body };

    const reply = await exchange(serverAddress(withQuery(path, query)), init, patienceMs);
    const answer = parseAnswer(reply);
    if (reply.status < 400) return answer;

    // Only the server's own word ends a session, never its silence.
    if (answer?.code === 'sessionEnded' && token === useSession.getState().token) {
        const isDeleted = answer.details?.reason === 'accountDeleted';
        endLocalSession({ isDeleted });
        showFailure(isDeleted ? { code: 'accountDeleted' } : answer);
    }
    throw new CallFailure(reply.status, answer ?? {});
}
