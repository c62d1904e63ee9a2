// A league group's table, and how far the wars still to be fought can move it.
import { countUnknownWars, sidesOf, warsOf } from './league.js';
import { STARS_PER_ATTACK, STARS_PER_WIN, sumOf } from './rules.js';
import { FULL_DESTRUCTION, beats, scoreRange } from './scores.js';

const NOTHING = { stars: 0, destruction: 0 };

function outcomeFor(clanTag, war) {
    const [own, other] = sidesOf(war, clanTag).map((side) => scoreRange(war, side));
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
