import { callServer } from './callServer';

// It may hold screenshots that wait for a curator.
const DOWNLOAD_PATIENCE_MS = 120_000;

export const accountCalls = {
    register: (body) => callServer('POST', '/auth/register', { body }),
    signIn: (body) => callServer('POST', '/auth/login', { body }),
    signOut: () => callServer('POST', '/auth/logout'),
    read: () => callServer('GET', '/account'),
    change: (body) => callServer('PATCH', '/account', { body }),
    changePassword: (body) => callServer('PUT', '/account/password', { body }),
    data: () => callServer('GET', '/account/data', { patienceMs: DOWNLOAD_PATIENCE_MS }),
    remove: () => callServer('DELETE', '/account'),
};
