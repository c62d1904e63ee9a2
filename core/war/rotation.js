// Line-ups for a clan read from the game or a typed roster, and what they gain.
import { forecastMedals } from '../medals/forecast.js';
import { FULL_STARS } from '../medals/rules.js';
import { openRounds, paidStars, planLineUps } from './lineUps.js';
import { MOST_WARS, STARS_PER_ATTACK, numbersFrom, sumOf } from './rules.js';

const tagsOf = (lineUp) => lineUp?.members.map(({ tag }) => tag) ?? [];

/** The game lists only the members of today, so a season's member who is not among them has left. */
export const hasLeft = ({ members }, tag) =>
    members.length > 0 && !members.some((member) => member.tag === tag);

/**
 * A squad is `{members, rounds, fieldedIds?, preparedIds?}`: the rounds whose line-up can still
 * change, today's line-up, and the one that the game holds for the first of those rounds.
 */
export function squadOfSeason(season, clan) {
    const inState = (state) => season.lineUps.find((lineUp) => lineUp.state === state);
    const [battle, prepared] = [inState('inWar'), inState('preparation')];
    const attacksLeftOf = (tag) => battle?.members.find((turn) => turn.tag === tag)?.attacksLeft;
    const today = battle ?? prepared ?? season.lineUps.at(-1);
    return {
        members: season.members.map(({ tag, name, hall, stars }) => ({
            id: tag,
            name,
            hall,
            stars,
            attacksLeft: attacksLeftOf(tag),
            hasLeft: hasLeft(clan, tag),
        })),
        rounds: numbersFrom(season.round + 1, season.roundCount),
        fieldedIds: today && tagsOf(today),
        preparedIds: prepared && tagsOf(prepared),
    };
}

/** The most rounds that can be left, going by the stars that the best member has. */
export function roundsLeftFor(roster) {
    const played = Math.ceil(Math.max(0, ...roster.map(({ stars }) => stars)) / STARS_PER_ATTACK);
    return Math.max(1, MOST_WARS - played);
}

/** Before the first round nobody has a star, whatever a list of names starts at. */
export const squadOfRoster = (roster, roundsLeft) => ({
    members: roundsLeft < MOST_WARS ? roster : roster.map((member) => ({ ...member, stars: 0 })),
    rounds: numbersFrom(MOST_WARS - roundsLeft + 1, MOST_WARS),
});

export const squadOfClan = ({ members }) =>
    squadOfRoster(
        members.map(({ tag, name, hall }) => ({ id: tag, name, hall })),
        MOST_WARS,
    );

/** Where no line-up is known, it is taken to be those with the most stars, then the highest halls. */
const likelyLineUp = (members, warSize) =>
    [...members]
        .sort((a, b) => b.stars - a.stars || (b.hall ?? 0) - (a.hall ?? 0))
        .slice(0, warSize)
        .map(({ id }) => id);

/**
 * The best line-ups, beside keeping today's. `choices` are the leader's: `always` and `away` by
 * member, and `starsPerAttack`.
 */
export function planRotation({ squad, choices, warSize, league, position }, tables) {
    const { rounds, fieldedIds = likelyLineUp(squad.members, warSize) } = squad;
    const { always, away, starsPerAttack } = choices;
    const entrants = squad.members.map((member) => ({
        ...member,
        hall: member.hall ?? 0,
        starsNow: member.stars,
        stars: member.stars + (member.attacksLeft ?? 0) * starsPerAttack,
        isAlways: Boolean(always[member.id]),
        isFielded: fieldedIds.includes(member.id),
        away: away[member.id] ?? (member.hasLeft ? rounds : []),
    }));
    const members = planLineUps({ members: entrants, rounds, warSize, starsPerAttack }).map(
        (member) => {
            const keptTurns = member.isFielded ? openRounds(member, rounds).length : 0;
            return {
                ...member,
                starsPlanned: paidStars(member, member.plays.length, starsPerAttack),
                starsIfKept: paidStars(member, keptTurns, starsPerAttack),
            };
        },
    );

    const medalsFor = (stars) => forecastMedals({ league, position, stars }, tables).medals;
    const gainOf = (member) => medalsFor(member.starsPlanned) - medalsFor(member.starsIfKept);
    const countFull = (field) => members.filter((member) => member[field] === FULL_STARS).length;
    return {
        members,
        lineUps: rounds.map((round) => ({
            round,
            members: members.filter(({ plays }) => plays.includes(round)),
        })),
        gain: sumOf(members, gainOf),
        paidInFull: { planned: countFull('starsPlanned'), ifKept: countFull('starsIfKept') },
    };
}

/** Whom to put in and take out of the line-up that the game holds, to get the planned one. */
export function changesFrom(preparedIds, { members, lineUps: [next] }) {
    const isPrepared = ({ id }) => preparedIds.includes(id);
    return {
        joining: next.members.filter((member) => !isPrepared(member)),
        leaving: members.filter((member) => isPrepared(member) && !next.members.includes(member)),
    };
}
