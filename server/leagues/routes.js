import { TAG_TEXT_LIMIT, readTag } from '../../core/tags.js';
import { DAY_MS, MINUTE_MS, isoAfter } from '../../core/time.js';
import { askedBy } from '../game/errands.js';
import { answerWithin } from '../game/patience.js';
import { object, text } from '../http/schemas.js';
import { PROGRESS, READING } from './answers.js';
import { dropSeasonsReadBefore } from './queries.js';
import { readClanLeague } from './reading.js';

const SEASON_KEPT_MS = 90 * DAY_MS;
// A season is some 30 requests to the game, which take their turns with everyone else's.
const READING_PATIENCE_MS = 2 * MINUTE_MS;
const PROGRESS_EVERY_MS = 1000;

const schema = {
    summary: "Reads a clan's war league: its war, standings, members' stars, and medals",
    access: 'anonymous',
    params: object({ tag: text(TAG_TEXT_LIMIT) }, ['tag']),
    querystring: object({
        progress: {
            type: 'boolean',
            default: false,
            description:
                'True answers 202 with the wars read so far, in place of waiting. Ask again.',
        },
    }),
    response: { 200: READING, 202: PROGRESS },
};

export default async function leagueRoutes(app) {
    const underWay = new Map();

    /** Asking again joins the caller's own reading, which keeps its place in the queue. */
    function readingFor(request) {
        const tag = readTag(request.params.tag);
        const options = askedBy(request, { patienceMs: READING_PATIENCE_MS });
        const key = `${options.errand.address} ${tag}`;
        if (underWay.has(key)) return underWay.get(key);

        const reading = { progress: { read: 0, total: null } };
        const onProgress = (progress) => void (reading.progress = progress);
        reading.answer = readClanLeague(app, tag, { ...options, onProgress }).finally(() =>
            underWay.delete(key),
        );
        underWay.set(key, reading);
        return reading;
    }

    app.get('/clans/:tag/league', { schema }, async (request, reply) => {
        const reading = readingFor(request);
        if (!request.query.progress) return reading.answer;
        const answer = await answerWithin(reading.answer, PROGRESS_EVERY_MS);
        return answer ?? reply.code(202).send(reading.progress);
    });

    app.jobs.push({
        name: 'leagueSeasons',
        everyMs: DAY_MS,
        run: () => dropSeasonsReadBefore(app.db, isoAfter(app.settledNow(), -SEASON_KEPT_MS)),
    });
}
