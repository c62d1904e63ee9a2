import { isDeepStrictEqual } from 'node:util';

import { medalRange } from '../../core/medals/forecast.js';
import { isKnownLeague } from '../../core/medals/leagues.js';
import { summariseSeason } from '../../core/medals/season.js';
import { MINUTE_MS } from '../../core/time.js';
import { readLeague } from '../game/league.js';
import { loadTables } from '../tables/queries.js';
import { findSeason, keepSeason } from './queries.js';

const UNRANKED = 48000000;

const readClan = ({ tag, name, warLeague, memberList = [] }) => ({
    tag,
    name,
    leagueId: warLeague && warLeague.id !== UNRANKED ? warLeague.id : null,
    members: memberList.map((member) => ({ tag: member.tag, name: member.name })),
});

/** A private log hides the wars, but the clan's league and members are still worth having. */
async function readLeagueIfPublic(game, clanTag, options) {
    try {
        return { league: await readLeague(game, clanTag, options), isWarLogPrivate: false };
    } catch (error) {
        if (error.code !== 'warLogPrivate') throw error;
        return { league: null, isWarLogPrivate: true };
    }
}

/** The game tells only a clan's present league, so the one first seen in a season is kept. */
function leaguePlayed({ season, state }, clan, kept) {
    return kept?.id === season && kept.leagueId
        ? { leagueId: kept.leagueId, isLeagueReadLate: kept.isLeagueReadLate }
        : { leagueId: clan.leagueId, isLeagueReadLate: state === 'ended' };
}

function isWorthKeeping(season, kept) {
    if (!kept) return true;
    if (kept.id === season.id && kept.isComplete && !season.isComplete) return false;
    const isRecent = Date.parse(season.readAt) - Date.parse(kept.readAt) < MINUTE_MS;
    return !isRecent || !isDeepStrictEqual({ ...season, readAt: kept.readAt }, kept);
}

function withMedals(season, tables) {
    if (!season) return null;
    const { leagueId } = season;
    const medals = isKnownLeague(leagueId, tables) && medalRange(season, leagueId, null, tables);
    return { ...season, medals: medals || null };
}

/** A clan with its running `season`, or outside a league its `lastSeason` if one was ever read. */
export async function readClanLeague({ db, game, now }, clanTag, options) {
    const [gameClan, { league, isWarLogPrivate }, kept, tables] = await Promise.all([
        game.clan(clanTag, options),
        readLeagueIfPublic(game, clanTag, options),
        findSeason(db, clanTag),
        loadTables(db),
    ]);
    const clan = readClan(gameClan);
    const summary = league && summariseSeason(league, clanTag);
    const season = summary && {
        ...summary,
        ...leaguePlayed(league, clan, kept),
        readAt: now().toISOString(),
    };
    if (season && isWorthKeeping(season, kept)) await keepSeason(db, clanTag, season);

    return {
        clan,
        isWarLogPrivate,
        season: withMedals(season, tables),
        lastSeason: season ? null : withMedals(kept, tables),
    };
}
