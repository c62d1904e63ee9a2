import { TAG_KINDS } from '../../core/stats/follows.js';
import { HISTORY_DAYS, LONGEST_HISTORY_DAYS } from '../../core/stats/history.js';
import { TAG_TEXT_LIMIT, readTag } from '../../core/tags.js';
import { DAY_MS, MINUTE_MS } from '../../core/time.js';
import { askedBy } from '../game/errands.js';
import { withinPatience } from '../game/patience.js';
import { NO_CONTENT, pageOf } from '../http/answers.js';
import { idParams, integer, object, oneOf, text } from '../http/schemas.js';
import { CLAN, CURRENT_WAR, FOLLOW, PLAYER, SNAPSHOT } from './answers.js';
import { readCurrentWar } from './currentWar.js';
import { addFollow, keepName, listFollows, removeFollow } from './follows.js';
import { isMissing, settled, toProblem } from './outcomes.js';
import { readProfile } from './profiles.js';
import { deleteOldSnapshots, findLastProfile, listSnapshots } from './snapshots.js';
import { takeDueSnapshots, takeFirstSnapshot } from './tracking.js';

const tag = text(TAG_TEXT_LIMIT);
const kind = oneOf(TAG_KINDS);
const byTag = (summary, answer) => ({
    summary,
    access: 'anonymous',
    params: object({ tag }, ['tag']),
    response: { 200: answer },
});

const schemas = {
    player: byTag(
        'Answers a player, or if the game fails, the last snapshot marked `stale`',
        PLAYER,
    ),
    clan: byTag(
        'Answers a clan with its members and war, or the last snapshot marked `stale`',
        CLAN,
    ),
    war: byTag(
        'Answers `{war}`: the ordinary or league war that a clan is in, or null',
        CURRENT_WAR,
    ),
    snapshots: {
        summary: "Lists a tag's daily snapshots, oldest first",
        access: 'anonymous',
        querystring: object(
            {
                tag,
                kind,
                days: integer(1, LONGEST_HISTORY_DAYS, { default: HISTORY_DAYS[0] }),
                members: {
                    type: 'boolean',
                    default: true,
                    description: 'False leaves out the bulky `memberStats`.',
                },
            },
            ['tag'],
        ),
        response: { 200: pageOf(SNAPSHOT) },
    },
    follows: {
        summary: 'Lists followed tags, newest first',
        access: 'player',
        response: { 200: pageOf(FOLLOW) },
    },
    follow: {
        summary: 'Follows a player or a clan, and takes its first snapshot',
        access: 'player',
        body: object({ tag, kind }, ['tag', 'kind']),
        response: { 200: FOLLOW, 201: FOLLOW },
    },
    unfollow: {
        summary: 'Stops following',
        access: 'player',
        params: idParams,
        response: NO_CONTENT,
    },
};

const subjectOf = (given) => ({ tag: readTag(given.tag), kind: given.kind });

export default async function statsRoutes(app) {
    const { db, now } = app;

    async function liveOrLast(request, subjectKind) {
        const subject = subjectOf({ ...request.params, kind: subjectKind });
        const { value, error } = await settled(readProfile(app, subject, askedBy(request)));
        if (!error) {
            await keepName(db, value);
            return value;
        }
        const last = !isMissing(error) && (await findLastProfile(db, subject));
        if (!last) throw error;
        return { ...last, stale: toProblem(error) };
    }

    app.get('/players/:tag', { schema: schemas.player }, (request) =>
        liveOrLast(request, 'player'),
    );

    app.get('/clans/:tag', { schema: schemas.clan }, (request) => liveOrLast(request, 'clan'));

    app.get('/clans/:tag/war', { schema: schemas.war }, async (request) =>
        withinPatience(readCurrentWar(app, readTag(request.params.tag), askedBy(request))),
    );

    app.get('/snapshots', { schema: schemas.snapshots }, async ({ query }) =>
        listSnapshots(db, { ...query, ...subjectOf(query) }, now()),
    );

    app.get('/follows', { schema: schemas.follows }, ({ user }) => listFollows(db, user.id));

    app.post('/follows', { schema: schemas.follow }, async (request, reply) => {
        const { user, body } = request;
        const subject = subjectOf(body);
        const { follow, isNew } = await addFollow(db, user.id, subject, now());
        if (!isNew) return follow;

        // While the game is away the follow stands, and its first snapshot stays due.
        const { value: profile, error } = await settled(
            readProfile(app, subject, askedBy(request)),
        );
        if (isMissing(error)) {
            await removeFollow(db, user.id, follow.id);
            throw error;
        }
        if (profile) await takeFirstSnapshot(app, profile);
        return reply.code(201).send(follow);
    });

    app.delete('/follows/:id', { schema: schemas.unfollow }, async ({ user, params }, reply) => {
        await removeFollow(db, user.id, params.id);
        return reply.code(204).send();
    });

    app.jobs.push(
        {
            name: 'snapshots',
            everyMs: MINUTE_MS / 2,
            run: (signal) => takeDueSnapshots(app, signal),
        },
        {
            name: 'oldSnapshots',
            everyMs: DAY_MS,
            run: () => deleteOldSnapshots(db, app.settledNow()),
        },
    );
}
