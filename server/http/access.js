import { findSessionUser, isOrphaned } from '../accounts/sessions.js';
import { HttpProblem } from './HttpProblem.js';

export const bearerToken = (request) =>
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

async function identify(request) {
    const token = bearerToken(request);
    const { db, settledNow } = request.server;
    request.user = token ? await findSessionUser(db, token, settledNow()) : null;
}

async function refuseStranger(request, status, code) {
    const token = bearerToken(request);
    if (request.user || !token) throw new HttpProblem(status, code);
    // The app signs out on this code, so it is kept for a token that no longer works.
    const isDeleted = await isOrphaned(request.server.db, token);
    throw new HttpProblem(401, 'sessionEnded', isDeleted ? { reason: 'accountDeleted' } : {});
}

const GUARDS = {
    /** The same answer for everyone, so no session is looked up. */
    anonymous: null,
    /** Open to all; `request.user` is set for those signed in. */
    guestOrPlayer: identify,
    async player(request) {
        await identify(request);
        if (!request.user) await refuseStranger(request, 401, 'signInRequired');
    },
    async curator(request) {
        await identify(request);
        if (request.user?.role !== 'curator') await refuseStranger(request, 403, 'curatorsOnly');
    },
};

/** A route that states no `schema.access` or `schema.response` stops the server from starting. */
export function enforceAccess(app) {
    app.decorateRequest('user', null);
    app.addHook('onRoute', (route) => {
        const guard = GUARDS[route.schema?.access];
        if (guard === undefined) throw new Error(`${route.method} ${route.url} states no access.`);
        if (!route.schema.response)
            throw new Error(`${route.method} ${route.url} states no response.`);
        // Before parsing, so that a stranger's upload is never read.
        if (guard) route.preParsing = (request) => guard(request);
    });
}
