import { callServer } from './callServer';

export const fetchClanLeague = (tag) =>
    callServer('GET', `/clans/${encodeURIComponent(tag)}/league`);
