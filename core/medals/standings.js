// A league group's table, and how far the wars still to be fought can move it.
// A score is `{stars, destruction}`. Wars and leagues are as the server reads them from the game.
import { STARS_PER_ATTACK, STARS_PER_WIN, sumOf } from './rules.js';

const FULL_DESTRUCTION = 100;
const NOTHING = { stars: 0, destruction: 0 };

const compareScores = (a, b) => a.stars - b.stars || a.destruction - b.destruction;
const beats = (a, b) => compareScores(a, b) > 0;

/** A side's score as it stands, and the best that its unused attacks allow. */
function scoreRange({ state, teamSize, attacksPerMember }, side) {
    const used = sumOf(side.members, ({ attacks }) => attacks);
    const left = state === 'warEnded' ? 0 : Math.max(0, teamSize * attacksPerMember - used);
    // The game adds up each base's percentage, which also keeps sums free of rounding errors.
    const now = { stars: side.stars, destruction: Math.round(side.destruction * teamSize) };
    const atBest = (have, perBase) => have + Math.min(left * perBase, teamSize * perBase - have);
    return {
        now,
        best: {
            stars: atBest(now.stars, STARS_PER_ATTACK),
            destruction: atBest(now.destruction, FULL_DESTRUCTION),
        },
    };
}

function outcomeFor(clanTag, war) {
    const sides = [war.clan, war.opponent];
    const [own, other] = (war.clan.tag === clanTag ? sides : sides.reverse()).map((side) =>
        scoreRange(war, side),
    );
    return {
        now: { ...own.now, wins: war.state === 'warEnded' && beats(own.now, other.now) },
        least: { ...own.now, wins: beats(own.now, other.best) },
        most: { ...own.best, wins: beats(own.best, other.now) },
    };
}

const unknownOutcome = (teamSize) => ({
    now: { ...NOTHING, wins: false },
    least: { ...NOTHING, wins: false },
    most: {
        stars: teamSize * STARS_PER_ATTACK,
        destruction: teamSize * FULL_DESTRUCTION,
        wins: true,
    },
});

export const warsOf = ({ wars }, clanTag) =>
    wars.filter(({ clan, opponent }) => clan.tag === clanTag || opponent.tag === clanTag);

/** The clan's wars that are not drawn or not read. Missing from a full round, it sits that one out. */
export function countUnknownWars(league, clanTag) {
    const warsInRound = Math.floor(league.clans.length / 2);
    const ownRounds = warsOf(league, clanTag).map(({ round }) => round);
    const isFull = (round) =>
        league.wars.filter((war) => war.round === round).length >= warsInRound;
    return Array.from({ length: league.roundCount }, (_, index) => index + 1).filter(
        (round) => !ownRounds.includes(round) && !isFull(round),
    ).length;
}

function tally(league, { tag, name }) {
    // Before the first draw every clan is level, and any size leaves every position open.
    const unknown = unknownOutcome(league.wars[0]?.teamSize ?? 1);
    const outcomes = [
        ...warsOf(league, tag).map((war) => outcomeFor(tag, war)),
        ...Array(countUnknownWars(league, tag)).fill(unknown),
    ];
    function total(view) {
        const sum = (field) => sumOf(outcomes, (outcome) => Number(outcome[view][field]));
        return {
            stars: sum('stars') + STARS_PER_WIN * sum('wins'),
            destruction: sum('destruction'),
            warsWon: sum('wins'),
        };
    }
    return { tag, name, now: total('now'), least: total('least'), most: total('most') };
}

/**
 * The clans in order, by stars with 10 for each finished war won, then by destruction. Clans level
 * on both share a position. `bestPosition` and `worstPosition` take each clan at its own extreme,
 * so no results can break them, though not every position between them need be reachable.
 */
export function leagueStandings(league) {
    const tallies = league.clans.map((clan) => tally(league, clan));
    const standings = tallies.map((own) => {
        const rivals = tallies.filter((other) => other !== own);
        const placeAmong = (theirs, ours) =>
            1 + rivals.filter((rival) => beats(rival[theirs], own[ours])).length;
        const position = placeAmong('now', 'now');
        return {
            tag: own.tag,
            name: own.name,
            ...own.now,
            position,
            bestPosition: Math.min(position, placeAmong('least', 'most')),
            worstPosition: Math.max(position, placeAmong('most', 'least')),
        };
    });
    return standings.sort((a, b) => a.position - b.position);
}
