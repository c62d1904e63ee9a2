// What a new server needs from its operator: a curator, and a yes to the publishers' pictures.
import { PROFILE, toProfile } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';
import { ANY_JSON, FLAG, NUMBER, TEXT, many, shape } from '../http/answers.js';
import { listOf, object, text } from '../http/schemas.js';
import { downloaderOf, listPublishers } from '../pictures/downloader.js';
import { selectUnfetched } from '../pictures/queries.js';
import { acceptInvitation, isInvitationOpen } from './invitations.js';

const PUBLISHERS_LIMIT = 500;

const invitation = object({ token: text(100) }, ['token']);
const progress = {
    200: shape({
        isRunning: FLAG,
        waiting: { ...NUMBER, description: 'Layouts whose picture is still at its publisher.' },
        publishers: { ...many(shape({ host: TEXT, count: NUMBER })), description: 'Between runs.' },
        total: { ...NUMBER, description: 'This and the rest are of the present or last run.' },
        saved: NUMBER,
        failed: NUMBER,
        failures: many(
            shape({ id: TEXT, title: TEXT, reason: shape({ code: TEXT, details: ANY_JSON }) }),
        ),
    }),
};

const schemas = {
    check: {
        summary: 'Tells whether the address that `serve` printed can still make the first curator',
        access: 'anonymous',
        params: invitation,
        response: { 200: shape({ isOpen: FLAG }) },
    },
    accept: {
        summary: 'Makes the caller the first curator, once',
        access: 'player',
        params: invitation,
        response: { 200: PROFILE },
    },
    progress: {
        summary: "Tells how far the download of publishers' pictures is",
        access: 'curator',
        response: progress,
    },
    start: {
        summary: 'Starts or resumes downloading the waiting pictures, from the named hosts only',
        access: 'curator',
        body: object({ hosts: listOf(text(2000), PUBLISHERS_LIMIT) }, ['hosts']),
        response: progress,
    },
    stop: {
        summary: 'Stops the download; what is saved stays',
        access: 'curator',
        response: progress,
    },
};

export default async function setupRoutes(app) {
    const { db, now } = app;
    const downloader = downloaderOf(app);
    app.addHook('preClose', async () => downloader.stop());

    app.get('/invitations/:token', { schema: schemas.check }, async ({ params }) => ({
        isOpen: await isInvitationOpen(db, params.token, now()),
    }));

    app.post('/invitations/:token', { schema: schemas.accept }, async ({ user, params }) =>
        toProfile(await acceptInvitation(db, user, params.token, now())),
    );

    async function readProgress() {
        const run = { ...downloader.progress() };
        const publishers = run.isRunning ? [] : await listPublishers(db);
        return {
            ...run,
            waiting: await countRows(selectUnfetched(db)),
            publishers: publishers.slice(0, PUBLISHERS_LIMIT),
        };
    }

    app.get('/console/pictures', { schema: schemas.progress }, readProgress);

    app.post('/console/pictures', { schema: schemas.start }, async ({ body }) => {
        await downloader.start(body.hosts);
        return readProgress();
    });

    app.delete('/console/pictures', { schema: schemas.stop }, async () => {
        await downloader.stop();
        return readProgress();
    });
}
