import { medalRange } from '../../core/medals/forecast.js';
import { leagueDoubt } from '../../core/medals/leagues.js';
import { MINUTE_MS } from '../../core/time.js';
import { summariseSeason } from '../../core/war/season.js';
import { readLeague } from '../game/league.js';
import { readCurrentWar } from '../stats/currentWar.js';
import { settled, toProblem } from '../stats/outcomes.js';
import { loadTables } from '../tables/queries.js';
import { findSeason, keepSeason } from './queries.js';

const UNRANKED = 48000000;

const readClan = ({ tag, name, warLeague, memberList = [] }) => ({
    tag,
    name,
    leagueId: warLeague && warLeague.id !== UNRANKED ? warLeague.id : null,
    members: memberList.map((member) => ({
        tag: member.tag,
        name: member.name,
        hall: member.townHallLevel,
        donations: member.donations,
    })),
});

/** A private log hides the wars, but the clan's league and members are still worth having. */
async function readLeagueIfPublic(game, clanTag, options) {
    try {
        return { ...(await readLeague(game, clanTag, options)), isWarLogPrivate: false };
    } catch (error) {
        if (error.code !== 'warLogPrivate') throw error;
        return { league: null, isSearching: false, isWarLogPrivate: true };
    }
}

/** The game tells only a clan's present league, so the one first seen in a season is kept. */
function leaguePlayed({ id, isComplete }, { state }, clan, kept) {
    return kept?.id === id && kept.leagueId
        ? { leagueId: kept.leagueId, isLeagueReadLate: kept.isLeagueReadLate }
        : { leagueId: clan.leagueId, isLeagueReadLate: isComplete || state === 'ended' };
}

function isWorthKeeping(season, kept) {
    if (!kept) return true;
    if (kept.id === season.id && kept.isComplete && !season.isComplete) return false;
    const isRecent = Date.parse(season.readAt) - Date.parse(kept.readAt) < MINUTE_MS;
    return !isRecent || JSON.stringify({ ...season, readAt: kept.readAt }) !== JSON.stringify(kept);
}

/** No figure is given for a season whose league is in doubt. */
function withMedals(season, tables) {
    if (!season) return null;
    const isInDoubt = Boolean(leagueDoubt(season, tables));
    return {
        ...season,
        medals: isInDoubt ? null : medalRange(season, season.leagueId, null, tables),
    };
}

/** A clan with its war and running `season`, or outside a league its `lastSeason` if one was read. */
export async function readClanLeague(app, clanTag, options) {
    const { db, game, now } = app;
    const leagueRead = readLeagueIfPublic(game, clanTag, options);
    const [gameClan, current, { league, isSearching, isWarLogPrivate }] = await Promise.all([
        game.clan(clanTag, options),
        settled(readCurrentWar(app, clanTag, options, leagueRead)),
        leagueRead,
    ]);
    const [kept, tables] = await Promise.all([findSeason(db, clanTag), loadTables(db)]);
    const clan = readClan(gameClan);
    const summary = league && summariseSeason(league, clanTag);
    const season = summary && {
        ...summary,
        ...leaguePlayed(summary, league, clan, kept),
        readAt: now().toISOString(),
    };
    if (season && isWorthKeeping(season, kept)) await keepSeason(db, clanTag, season);

    return {
        clan,
        isWarLogPrivate,
        isSearching,
        war: current.value?.war ?? null,
        warProblem: current.error ? toProblem(current.error) : null,
        season: withMedals(season, tables),
        lastSeason: season ? null : withMedals(kept, tables),
    };
}
