import { callServer } from './callServer';

const PATHS = { player: '/players', clan: '/clans' };
// A clan in a war league takes the server dozens of paced requests to read.
const PATIENTLY = { patienceMs: 20_000 };

export const statsCalls = {
    profile: (kind, tag) =>
        callServer('GET', `${PATHS[kind]}/${encodeURIComponent(tag)}`, PATIENTLY),
    snapshots: (query) => callServer('GET', '/snapshots', { query }),
    follows: () => callServer('GET', '/follows'),
    follow: ({ tag, kind }) =>
        callServer('POST', '/follows', { body: { tag, kind }, ...PATIENTLY }),
    unfollow: (id) => callServer('DELETE', `/follows/${id}`),
};
