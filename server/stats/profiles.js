// Players and clans as the app shows them, read live from the game.
import { latestGames, readClanGames } from '../../core/stats/clanGames.js';
import { tallyMembers } from '../../core/war/season.js';
import { readLeague } from '../game/league.js';
import { readLevels } from '../game/levels.js';
import { withinPatience } from '../game/patience.js';
import { findSeason } from '../leagues/queries.js';
import { loadTables } from '../tables/queries.js';
import { readCurrentWar } from './currentWar.js';
import { isFollowed } from './follows.js';
import { settled, toProblem } from './outcomes.js';
import { findGamesReadings } from './snapshots.js';

// The app waits 20 seconds for a profile.
const CLAN_PATIENCE_MS = 18_000;

const leagueOf = (league) => (league ? { id: league.id, name: league.name } : null);

async function readPlayer({ db, game }, tag, options) {
    const player = await game.player(tag, options);
    return {
        name: player.name,
        level: player.expLevel,
        townHallLevel: player.townHallLevel,
        league: leagueOf(player.leagueTier),
        clan: player.clan ? { tag: player.clan.tag, name: player.clan.name } : null,
        trophies: player.trophies,
        bestTrophies: player.bestTrophies,
        warStars: player.warStars,
        donations: player.donations,
        donationsReceived: player.donationsReceived,
        levels: readLevels(player, await loadTables(db)),
    };
}

/** The members' records in the running league, else in the last one kept; null if there is none. */
async function leagueRecords(db, clanTag, { league }) {
    if (league) return tallyMembers(league, clanTag);
    return (await findSeason(db, clanTag))?.members ?? null;
}

/** `newReadings` are snapshots that are being taken, and so are not stored yet. */
export async function withClanGames({ db, now }, clan, newReadings = []) {
    const stored = await findGamesReadings(db, clan.tag, latestGames(now()));
    const { startedAt, unknown, pointsOf } = readClanGames([...stored, ...newReadings], now());
    const isUnwatched = unknown && !(await isFollowed(db, clan));
    return {
        ...clan,
        games: { startedAt, unknown: isUnwatched ? 'notFollowed' : unknown },
        members: clan.members.map((member) => ({ ...member, gamesPoints: pointsOf(member.tag) })),
    };
}

/** A war or league that cannot be read leaves the rest of the profile standing. */
async function readClan(app, tag, options) {
    const deadline = performance.now() + CLAN_PATIENCE_MS;
    const inTime = (lookUp) =>
        settled(options.background ? lookUp : withinPatience(lookUp, deadline - performance.now()));

    const clan = await app.game.clan(tag, options);
    // The war goes first, so that on a busy server it does not queue behind the earlier rounds.
    const current = await inTime(readCurrentWar(app, tag, options));
    const league = await inTime(readLeague(app.game, tag, { ...options, ownOnly: true }));
    const records = league.value && (await leagueRecords(app.db, tag, league.value));
    const stars = new Map(records?.map((member) => [member.tag, member.stars]));
    const whyNoStars = league.error ? 'unreadable' : 'noLeague';

    return withClanGames(app, {
        tag,
        kind: 'clan',
        name: clan.name,
        level: clan.clanLevel,
        memberCount: clan.members,
        trophies: clan.clanPoints ?? null,
        warLeague: leagueOf(clan.warLeague),
        war: current.value?.war ?? null,
        warProblem: current.error ? toProblem(current.error) : null,
        isSearching: league.value?.isSearching ?? false,
        league: { unknown: records ? null : whyNoStars },
        members: (clan.memberList ?? []).map((member) => ({
            tag: member.tag,
            name: member.name,
            role: member.role,
            donations: member.donations,
            trophies: member.trophies,
            leagueStars: stars.get(member.tag) ?? null,
        })),
    });
}

const READERS = { player: readPlayer, clan: readClan };

export const readProfile = async (app, { tag, kind }, options = {}) => ({
    tag,
    kind,
    ...(await READERS[kind](app, tag, options)),
    takenAt: app.now().toISOString(),
    stale: null,
});
