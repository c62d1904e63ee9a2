import { callServer } from './callServer';

export const recordCalls = {
    list: (kind) => callServer('GET', kind.path),
    versions: (kind) => callServer('GET', kind.path, { query: { versionsOnly: true } }),
    save: (kind, body) => callServer('PUT', kind.path, { body }),
    remove: (kind, id, version) =>
        callServer('DELETE', `${kind.path}/${id}`, { query: { version } }),
};
