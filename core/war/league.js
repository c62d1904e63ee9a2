// A league is `{season, state, roundCount, clans, wars, unreadWars}`. Its wars are `readWar`'s, in
// order, each with its `round` from 1.
import { DAY_MS, isoAfter } from '../time.js';
import { isWarOn, numbersFrom } from './rules.js';

export const warsOf = ({ wars }, clanTag) =>
    wars.filter(({ clan, opponent }) => clan.tag === clanTag || opponent.tag === clanTag);

/** A war's two sides, the clan's first. */
export const sidesOf = ({ clan, opponent }, clanTag) =>
    clan.tag === clanTag ? [clan, opponent] : [opponent, clan];

/** The clan's wars that are not drawn or not read. Missing from a full round, it sits that one out. */
export function countUnknownWars(league, clanTag) {
    const warsInRound = Math.floor(league.clans.length / 2);
    const ownRounds = warsOf(league, clanTag).map(({ round }) => round);
    const isFull = (round) =>
        league.wars.filter((war) => war.round === round).length >= warsInRound;
    return numbersFrom(1, league.roundCount).filter(
        (round) => !ownRounds.includes(round) && !isFull(round),
    ).length;
}

/** The rounds that have yet to end. One that is not drawn is expected a day after the one before. */
export function remainingRounds(league, clanTag, now) {
    const wars = warsOf(league, clanTag);
    const last = wars.at(-1);
    if (!last) return [];

    const drawn = wars
        .filter((war) => isWarOn(war, now))
        .map(({ round, endTime }) => ({ round, endTime, isExpected: false }));
    const expected = numbersFrom(last.round + 1, league.roundCount).map((round) => ({
        round,
        endTime: isoAfter(last.endTime, (round - last.round) * DAY_MS),
        isExpected: true,
    }));
    return [...drawn, ...expected.filter(({ endTime }) => new Date(endTime) > now)];
}

/**
 * The war that a clan is in: its `ordinary` one, else the league round in battle, else the one
 * preparing, else the last that ended; null if it has none. Either argument may be null.
 */
export function chooseCurrentWar({ ordinary, league }, clanTag, now) {
    // Rounds come in order, so the first that is on is the one in battle if any is.
    const wars = [...(ordinary ? [ordinary] : []), ...(league ? warsOf(league, clanTag) : [])];
    const [latest] = [...wars].sort((a, b) => Date.parse(b.endTime) - Date.parse(a.endTime));
    const war = wars.find((candidate) => isWarOn(candidate, now)) ?? latest;
    if (!war) return null;
    return {
        round: null,
        ...war,
        remainingRounds: war.round ? remainingRounds(league, clanTag, now) : [],
    };
}
