import { callServer } from './callServer';

export const accountCalls = {
    register: (body) => callServer('POST', '/auth/register', { body }),
    signIn: (body) => callServer('POST', '/auth/login', { body }),
    signOut: () => callServer('POST', '/auth/logout'),
    read: () => callServer('GET', '/account'),
    change: (body) => callServer('PATCH', '/account', { body }),
    remove: () => callServer('DELETE', '/account'),
};
