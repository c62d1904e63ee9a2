import { DISPLAY_NAME_LIMIT, EMAIL_LIMIT, readEmail } from '../../core/accounts/credentials.js';
import { LANGUAGE_CHOICES, THEMES } from '../../core/accounts/preferences.js';
import { DAY_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { bearerToken } from '../http/access.js';
import { filledText, object, oneOf, text } from '../http/schemas.js';
import { passwordMatches } from './passwords.js';
import { deleteExpiredSessions, endSession, extendSession, startSession } from './sessions.js';
import { createSignInLimiter } from './signInLimiter.js';
import { createUser, deleteUser, findUserByEmail, toProfile, updateUser } from './users.js';

const credentials = { email: text(EMAIL_LIMIT), password: text(200) };
const preferences = { language: oneOf(LANGUAGE_CHOICES), theme: oneOf(THEMES) };

const schemas = {
    register: {
        summary: 'Creates an account and answers `{token, profile}`',
        access: 'anonymous',
        body: object({ ...credentials, ...preferences, displayName: text(DISPLAY_NAME_LIMIT) }, [
            'email',
            'password',
        ]),
    },
    login: {
        summary: 'Signs in and answers `{token, profile}`',
        access: 'anonymous',
        body: object(credentials, ['email', 'password']),
    },
    logout: { summary: 'Revokes the token', access: 'player' },
    read: { summary: 'Answers the profile, and keeps the session alive', access: 'player' },
    change: {
        summary: 'Changes the name, language or theme',
        access: 'player',
        body: object({ ...preferences, displayName: filledText(DISPLAY_NAME_LIMIT) }),
    },
    remove: { summary: 'Deletes the account and all that belongs to it', access: 'player' },
};

export default async function accountRoutes(app) {
    const { db, now } = app;
    const admit = createSignInLimiter(now);
    const signIn = async (user) => ({
        token: await startSession(db, user.id, now()),
        profile: toProfile(user),
    });

    app.post('/auth/register', { schema: schemas.register }, async ({ body }, reply) => {
        reply.code(201);
        return signIn(await createUser(db, body, now()));
    });

    app.post('/auth/login', { schema: schemas.login }, async ({ body, ip }) => {
        const email = readEmail(body.email);
        const succeeded = admit(email, ip);
        const user = await findUserByEmail(db, email);
        if (!(await passwordMatches(body.password, user?.passwordHash))) {
            throw new HttpProblem(401, 'wrongPassword', { field: 'password' });
        }
        succeeded();
        return signIn(user);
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

    app.delete('/account', { schema: schemas.remove }, async ({ user }, reply) => {
        await deleteUser(db, user.id);
        return reply.code(204).send();
    });

    app.jobs.push({
        name: 'sessions',
        everyMs: DAY_MS,
        run: () => deleteExpiredSessions(db, now()),
    });
}
