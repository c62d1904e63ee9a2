import { callServer } from './callServer';

export const tableCalls = {
    versions: () => callServer('GET', '/tables'),
    edits: (table) => callServer('GET', `/tables/${table}`, { query: { edited: true } }),
    publish: (table, key, body) => callServer('PUT', `/tables/${table}/${key}`, { body }),
    retire: (table, key, version) =>
        callServer('DELETE', `/tables/${table}/${key}`, { query: { version } }),
};
