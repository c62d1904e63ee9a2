import { callServer } from './callServer';

export const recordCalls = {
    list: (kind) => callServer('GET', kind.path),
    save: (kind, body) => callServer('PUT', kind.path, { body }),
    remove: (kind, id, version) =>
        callServer('DELETE', `${kind.path}/${id}`, { query: { version } }),
};
