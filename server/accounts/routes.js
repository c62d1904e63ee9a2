import { setTimeout as sleep } from 'node:timers/promises';

import {
    DISPLAY_NAME_LIMIT,
    EMAIL_LIMIT,
    checkNewPassword,
    readEmail,
} from '../../core/accounts/credentials.js';
import { LANGUAGE_CHOICES, THEMES } from '../../core/accounts/preferences.js';
import { DAY_MS, MINUTE_MS } from '../../core/time.js';
import { createEraser } from '../db/erase.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { bearerToken } from '../http/access.js';
import { NO_CONTENT, TEXT, shape } from '../http/answers.js';
import { networkOf } from '../http/network.js';
import { filledText, object, oneOf, text } from '../http/schemas.js';
import { NEW_ACCOUNTS_AN_HOUR, createDoorkeeper } from './doorkeeper.js';
import { rememberPlace } from './places.js';
import { deleteExpiredSessions, endSession, extendSession, startSession } from './sessions.js';
import { TAKEOUT, takeOut } from './takeout.js';
import {
    PROFILE,
    createUser,
    deleteUser,
    findUserByEmail,
    replacePassword,
    toProfile,
    updateUser,
} from './users.js';

const ERASING_WAIT_MS = 5000;

const password = text(200);
const credentials = { email: text(EMAIL_LIMIT), password };
const preferences = { language: oneOf(LANGUAGE_CHOICES), theme: oneOf(THEMES) };
const SESSION = shape({ token: TEXT, profile: PROFILE });

const schemas = {
    register: {
        summary: 'Creates an account and signs in',
        description: `One address may create ${NEW_ACCOUNTS_AN_HOUR} an hour.`,
        access: 'anonymous',
        body: object({ ...credentials, ...preferences, displayName: text(DISPLAY_NAME_LIMIT) }, [
            'email',
            'password',
        ]),
        response: { 201: SESSION },
    },
    login: {
        summary: 'Signs in',
        access: 'anonymous',
        body: object(credentials, ['email', 'password']),
        response: { 200: SESSION },
    },
    logout: { summary: 'Revokes the token', access: 'player', response: NO_CONTENT },
    read: {
        summary: 'Answers the profile, and keeps the session alive',
        access: 'player',
        response: { 200: PROFILE },
    },
    change: {
        summary: 'Changes the name, language or theme',
        access: 'player',
        body: object({ ...preferences, displayName: filledText(DISPLAY_NAME_LIMIT) }),
        response: { 200: PROFILE },
    },
    password: {
        summary: "Changes the password, and ends the account's other sessions",
        description: 'Sent again after a lost answer, it succeeds again.',
        access: 'player',
        body: object({ password, newPassword: password }, ['password', 'newPassword']),
        response: NO_CONTENT,
    },
    takeout: {
        summary: 'Answers all that the server holds of the account, as one file',
        access: 'player',
        response: { 200: TAKEOUT },
    },
    remove: {
        summary: 'Deletes the account and all that belongs to it',
        access: 'player',
        response: NO_CONTENT,
    },
};

const wrongPassword = (code) => new HttpProblem(401, code, { field: 'password' });

export default async function accountRoutes(app) {
    const { db, now } = app;
    const doorkeeper = createDoorkeeper(app);
    const erase = createEraser(db);

    async function signIn(user, network) {
        await rememberPlace(db, user.id, network, now());
        return { token: await startSession(db, user.id, now()), profile: toProfile(user) };
    }

    app.post('/auth/register', { schema: schemas.register }, async (request, reply) => {
        const network = networkOf(request);
        const user = await doorkeeper.admitNewAccount(network, () =>
            createUser(db, request.body, now()),
        );
        reply.code(201);
        return signIn(user, network);
    });

    app.post('/auth/login', { schema: schemas.login }, async (request) => {
        const [email, network] = [readEmail(request.body.email), networkOf(request)];
        const user = await findUserByEmail(db, email);
        const guess = { email, user, network, password: request.body.password };
        if (!(await doorkeeper.checkPassword(guess))) throw wrongPassword('wrongPassword');
        return signIn(user, network);
    });

    app.post('/auth/logout', { schema: schemas.logout }, async (request, reply) => {
        await endSession(db, bearerToken(request));
        return reply.code(204).send();
    });

    app.get('/account', { schema: schemas.read }, async (request) => {
        await extendSession(db, bearerToken(request), now());
        return toProfile(request.user);
    });

    app.patch('/account', { schema: schemas.change }, async ({ user, body }) =>
        toProfile(await updateUser(db, user.id, body)),
    );

    app.put('/account/password', { schema: schemas.password }, async (request, reply) => {
        const { user, body } = request;
        checkNewPassword(body.newPassword, 'newPassword');
        const isCurrent = (typed) =>
            doorkeeper.checkPassword({
                email: user.email,
                user,
                network: networkOf(request),
                password: typed,
            });
        // On a retry after a lost answer, the new password is the current one.
        if (!(await isCurrent(body.password)) && !(await isCurrent(body.newPassword))) {
            throw wrongPassword('wrongCurrentPassword');
        }
        await replacePassword(db, user.id, body.newPassword, bearerToken(request));
        return reply.code(204).send();
    });

    app.get('/account/data', { schema: schemas.takeout }, ({ user }, reply) => {
        reply.header('content-disposition', 'attachment; filename="clash-companion-data.json"');
        return takeOut(db, user, now());
    });

    app.delete('/account', { schema: schemas.remove }, async ({ user }, reply) => {
        await deleteUser(db, user.id);
        // Cached lists may credit the player by name.
        app.answers.clear();
        // The account is gone whatever comes of this, and the timer tries again.
        await Promise.race([erase().catch(() => {}), sleep(ERASING_WAIT_MS, null, { ref: false })]);
        return reply.code(204).send();
    });

    app.jobs.push(
        {
            name: 'sessions',
            everyMs: DAY_MS,
            run: () => deleteExpiredSessions(db, app.settledNow()),
        },
        { name: 'erasing', everyMs: MINUTE_MS, run: erase },
    );
}
