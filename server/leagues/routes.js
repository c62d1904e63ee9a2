import { TAG_TEXT_LIMIT, readTag } from '../../core/tags.js';
import { DAY_MS, isoAfter } from '../../core/time.js';
import { withinPatience } from '../game/patience.js';
import { object, text } from '../http/schemas.js';
import { dropSeasonsReadBefore } from './queries.js';
import { readClanLeague } from './reading.js';

const SEASON_KEPT_MS = 90 * DAY_MS;

const schema = {
    summary: "Reads a clan's war league: standings, members' stars, and its least and most medals",
    access: 'anonymous',
    params: object({ tag: text(TAG_TEXT_LIMIT) }, ['tag']),
};

export default async function leagueRoutes(app) {
    app.get('/clans/:tag/league', { schema }, async ({ params }) =>
        withinPatience(readClanLeague(app, readTag(params.tag))),
    );

    app.jobs.push({
        name: 'leagueSeasons',
        everyMs: DAY_MS,
        run: () => dropSeasonsReadBefore(app.db, isoAfter(app.now(), -SEASON_KEPT_MS)),
    });
}
