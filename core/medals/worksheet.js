// The calculator's inputs, and how a clan read from the game fills them in.
import { bundledTables } from '../tables/index.js';
import { explainMedals } from './forecast.js';
import { isKnownLeague, leagueDoubt, leagueRow } from './leagues.js';
import { payClan } from './payout.js';
import { FULL_STARS } from './rules.js';

export const BLANK_WORKSHEET = {
    section: 'mine',
    league: 48000010,
    position: 1,
    stars: FULL_STARS,
    bonus: false,
    held: 0,
    goal: 0,
    warSize: 15,
    warsWon: 0,
    roster: [],
    bonusIds: null,
    // The clan last looked up, the season shown, and what the player has told us about it.
    clanTag: null,
    seasonId: null,
    playedLeague: null,
    ownTag: null,
    // Newer readings fill the inputs in until the player changes one that they would overwrite.
    followsGame: false,
    hasOwnRoster: false,
};

/** The change for an edit by hand. */
export function editByHand(part, { ownTag }) {
    const filledIn = ['league', 'position', 'warSize', 'warsWon', 'roster'];
    const overwrites = filledIn.some((name) => name in part) || (ownTag && 'stars' in part);
    return {
        ...part,
        ...(overwrites && { followsGame: false }),
        ...(part.roster && { hasOwnRoster: part.roster.length > 0 }),
    };
}

/** The change for looking a clan up. A roster that the player has edited is kept. */
export const lookUpClan = (clanTag, worksheet) => ({
    ...(clanTag !== worksheet.clanTag && { playedLeague: null }),
    clanTag,
    followsGame: !worksheet.hasOwnRoster,
});

/** Both calculators' answers. A war size that the league does not allow gives way to its first. */
export function workOut(worksheet, tables = bundledTables) {
    const row = leagueRow(worksheet.league, tables);
    const warSize = row.sizes.includes(worksheet.warSize) ? worksheet.warSize : row.sizes[0];
    return {
        row,
        warSize,
        own: explainMedals(worksheet, tables),
        payout: payClan({ ...worksheet, warSize }, tables),
    };
}

/**
 * What to show of the backend's `reading` of a clan: the running season, else the last one if it
 * was chosen, and its league. `doubt` says why the player should check that league: the clan is
 * 'unranked', the league is 'unknown' to the tables, or the clan may have 'moved' from `movedFrom`.
 */
export function viewReading(reading, worksheet, tables = bundledTables) {
    const { clan, lastSeason } = reading;
    const season = reading.season ?? (lastSeason?.id === worksheet.seasonId ? lastSeason : null);
    const reported = (season ?? clan).leagueId;
    const told = (season?.id ?? null) === worksheet.seasonId ? worksheet.playedLeague : null;

    if (!isKnownLeague(reported, tables)) {
        return {
            season,
            league: told ?? worksheet.league,
            doubt: reported ? 'unknown' : 'unranked',
        };
    }
    const movedFrom = season && leagueDoubt(season, tables)?.movedFrom[0];
    return movedFrom
        ? { season, league: told ?? reported, doubt: 'moved', movedFrom }
        : { season, league: reported };
}

/** The change that fills the inputs in from a reading. A leader's bonuses last for their season. */
export function fillFromReading(reading, worksheet, tables = bundledTables) {
    const { season, league } = viewReading(reading, worksheet, tables);
    const members = season?.members ?? reading.clan.members;
    const roster = members.map(({ tag, name, stars = FULL_STARS, attacks, missedAttacks }) => ({
        id: tag,
        name,
        stars,
        ...(season && { attacks, missedAttacks }),
    }));
    const own = season && roster.find(({ id }) => id === worksheet.ownTag);
    const seasonId = season?.id ?? null;
    const keepsChoices = seasonId === worksheet.seasonId;
    const isListed = (id) => roster.some((member) => member.id === id);
    const keepsBonuses = keepsChoices && worksheet.bonusIds?.every(isListed);

    return {
        league,
        position: season?.position ?? worksheet.position,
        stars: own ? Math.min(own.stars, FULL_STARS) : worksheet.stars,
        warSize: season?.warSize ?? worksheet.warSize,
        warsWon: season?.warsWon ?? 0,
        roster,
        bonusIds: keepsBonuses ? worksheet.bonusIds : null,
        seasonId,
        playedLeague: keepsChoices ? worksheet.playedLeague : null,
        followsGame: true,
        hasOwnRoster: false,
    };
}
