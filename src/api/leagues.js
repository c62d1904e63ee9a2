import { callServer } from './callServer';

/** While the server reads the league from the game, `onProgress` is given `{read, total}`. */
export async function fetchClanLeague(tag, { signal, onProgress }) {
    const path = `/clans/${encodeURIComponent(tag)}/league`;
    // Each call waits a second for the reading, so the loop needs no pause of its own.
    while (!signal.aborted) {
        const answer = await callServer('GET', path, { query: { progress: true } });
        if (answer.clan) return answer;
        onProgress(answer);
    }
    throw new Error('Nobody is waiting for this league any more.');
}
