import { callServer } from './callServer';

// Longer than the server waits for its translator, so that a slow one is not taken for offline.
const patienceMs = 20_000;

export const translationCalls = {
    languages: (locale) =>
        callServer('GET', '/translate/languages', { query: { locale }, patienceMs }),
    translate: (body) => callServer('POST', '/translate', { body, patienceMs }),
};
