// A leader's sheets, which are listed last changed first, and the clan as one of them sees it.
import { isKnownLeague, leagueDoubt } from '../medals/leagues.js';
import { DAY_MS } from '../time.js';
import { hasLeft } from './rotation.js';
import { USUAL_STARS_PER_ATTACK } from './sheetKind.js';

const AHEAD = 'after-';
// Leagues are a month apart, so an older plan was for another one.
const PLANNED_AHEAD_MS = 30 * DAY_MS;

const isAhead = ({ seasonId }) => seasonId.startsWith(AHEAD);

/** The sheet's `seasonId` for a league that has not begun, and so has no id of its own. */
export const seasonAfter = (season) => `${AHEAD}${season?.id ?? 'none'}`;

/** A sheet nobody has written on. It takes up the clan's habits, and what was planned ahead for it. */
export function startSheet(sheets, { clanTag, seasonId }, now) {
    const ofClan = sheets.filter((sheet) => sheet.clanTag === clanTag);
    const isPlannedAhead = (sheet) =>
        isAhead(sheet) &&
        now - new Date(sheet.updatedAt) < PLANNED_AHEAD_MS &&
        sheet.seasonId !== seasonAfter({ id: seasonId });
    const ahead = isAhead({ seasonId }) ? undefined : ofClan.find(isPlannedAhead);
    const [last] = ofClan;
    return {
        clanTag,
        seasonId,
        playedLeague: null,
        guaranteed: null,
        warSize: null,
        rule: last?.rule ?? 'stars',
        bonusIds: null,
        givenAt: null,
        always: (ahead ?? last)?.always ?? {},
        away: ahead?.away ?? {},
        starsPerAttack: last?.starsPerAttack ?? USUAL_STARS_PER_ATTACK,
    };
}

/** The sheet to give up for a new one: the oldest that holds no recipients, else the oldest. */
export function spareSheet(sheets) {
    const oldestFirst = [...sheets].reverse();
    return oldestFirst.find(({ givenAt }) => !givenAt) ?? oldestFirst[0];
}

/** `{league, doubt}` for a season or a clan. The league is null until the leader settles the doubt. */
export function leagueOnSheet(season, { playedLeague }, tables) {
    const doubt = leagueDoubt(season, tables);
    if (!doubt) return { league: season.leagueId, doubt };
    return { league: isKnownLeague(playedLeague, tables) ? playedLeague : null, doubt };
}

/** A season's members, with all that the bonus rules go by. */
export function rosterOfSeason(season, clan, sheets) {
    const earlier = sheets
        .filter(
            (sheet) => sheet.clanTag === clan.tag && sheet.seasonId !== season.id && sheet.givenAt,
        )
        .sort((a, b) => Date.parse(b.givenAt) - Date.parse(a.givenAt));

    return season.members.map(({ tag, name, hall, stars, attacks, missedAttacks }) => {
        const last = earlier.find(({ bonusIds }) => bonusIds?.includes(tag));
        return {
            id: tag,
            name,
            hall,
            stars,
            attacks,
            missedAttacks,
            donations: clan.members.find((member) => member.tag === tag)?.donations,
            hasLeft: hasLeft(clan, tag),
            lastBonus: last ? { seasonId: last.seasonId, givenAt: last.givenAt } : null,
        };
    });
}
