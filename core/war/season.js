import { countUnknownWars, warsOf } from './league.js';
import { roundNeeds } from './needs.js';
import { STARS_PER_ATTACK, byMerit, sumOf } from './rules.js';
import { leagueStandings } from './standings.js';

/** The record of everyone whom the clan signed up or fielded, best first. */
export function tallyMembers(league, clanTag) {
    const wars = warsOf(league, clanTag);
    const fought = wars.filter(({ state }) => state !== 'preparation');
    // A line-up can change until its battle day, so anyone may yet attack in these.
    const warsAhead = wars.length - fought.length + countUnknownWars(league, clanTag);

    const signedUp = league.clans.find(({ tag }) => tag === clanTag)?.members ?? [];
    const everyone = [...signedUp, ...wars.flatMap(({ clan }) => clan.members)];
    const lastSeen = new Map(everyone.map((member) => [member.tag, member]));

    const members = [...lastSeen.values()].map(({ tag, name, hall }) => {
        const turns = fought.flatMap(({ clan, state }) =>
            clan.members.filter((member) => member.tag === tag).map((turn) => ({ ...turn, state })),
        );
        const unusedIn = (state) =>
            sumOf(turns, (turn) => (turn.state === state ? turn.attacksLeft : 0));
        const stars = sumOf(turns, (turn) => turn.stars);
        return {
            tag,
            name,
            hall,
            stars,
            attacks: sumOf(turns, (turn) => turn.attacks),
            missedAttacks: unusedIn('warEnded'),
            mostStars: stars + STARS_PER_ATTACK * (unusedIn('inWar') + warsAhead),
        };
    });
    return members.sort(byMerit);
}

const lineUpOf = ({ round, state, clan }) => ({
    round,
    state,
    members: clan.members.map(({ tag, stars, attacksLeft }) => ({ tag, stars, attacksLeft })),
});

/**
 * One clan's season, from a league in which it stands as `clan` in each of its wars. `position` is
 * null until the first battle day. Gives null if the group does not list the clan.
 */
export function summariseSeason(league, clanTag) {
    const standings = leagueStandings(league);
    const own = standings.find(({ tag }) => tag === clanTag);
    if (!own) return null;

    const begun = league.wars.filter(({ state }) => state !== 'preparation');
    return {
        id: league.season,
        round: Math.max(0, ...begun.map(({ round }) => round)),
        roundCount: league.roundCount,
        isComplete:
            league.wars.every(({ state }) => state === 'warEnded') &&
            league.clans.every(({ tag }) => countUnknownWars(league, tag) === 0),
        unreadWars: league.unreadWars,
        warSize: league.wars[0]?.teamSize ?? null,
        position: begun.length > 0 ? own.position : null,
        bestPosition: own.bestPosition,
        worstPosition: own.worstPosition,
        warsWon: own.warsWon,
        needs: roundNeeds(league, clanTag, own.position),
        standings,
        members: tallyMembers(league, clanTag),
        lineUps: warsOf(league, clanTag).map(lineUpOf),
    };
}
