// Who to field in a league's remaining rounds.
import { FULL_STARS } from '../medals/rules.js';

/** The stars that count towards a member's share after `turns` more attacks. */
export const paidStars = ({ stars }, turns, starsPerAttack) =>
    Math.min(FULL_STARS, stars + turns * starsPerAttack);

export const openRounds = ({ away }, rounds) => rounds.filter((round) => !away.includes(round));

/** A member's first, second and later turns, each worth no more than the one before. */
const turnsOf = (member, { rounds, starsPerAttack }) =>
    openRounds(member, rounds).map((_, turn) => ({
        member,
        turn,
        gain: paidStars(member, turn + 1, starsPerAttack) - paidStars(member, turn, starsPerAttack),
    }));

// Past the hall, these only keep the changes to today's line-up few, and the best attackers in.
const byWorth = (a, b) =>
    b.member.isAlways - a.member.isAlways ||
    b.gain - a.gain ||
    b.member.hall - a.member.hall ||
    b.member.isFielded - a.member.isFielded ||
    b.member.stars - a.member.stars ||
    a.turn - b.turn;

/** Gives a member one more round, moving others to other rounds where that makes room. */
function seat(member, plan, tried = new Set()) {
    const { rounds, lineUps, warSize } = plan;
    const choices = openRounds(member, rounds)
        .filter((round) => !tried.has(round) && !lineUps.get(round).has(member))
        // The emptiest first, so that no one round gets all the members who lack stars.
        .sort((a, b) => lineUps.get(a).size - lineUps.get(b).size);

    for (const round of choices) {
        if (tried.has(round)) continue;
        tried.add(round);
        const lineUp = lineUps.get(round);
        if (lineUp.size === warSize) {
            const moved = [...lineUp].find((other) => seat(other, plan, tried));
            if (!moved) continue;
            lineUp.delete(moved);
        }
        lineUp.add(member);
        return true;
    }
    return false;
}

/**
 * Each of `members` with the rounds that they `play`. A member is `{stars, hall, isAlways, isFielded,
 * away}`, with the rounds that they are `away` for. The line-ups are as full as they can be; they
 * field those who always play, then earn the most stars that pay, then have the highest halls.
 *
 * Taking the turns in order of worth is exact, since the sets of turns that fit form a matroid.
 */
export function planLineUps({ members, rounds, warSize, starsPerAttack }) {
    const lineUps = new Map(rounds.map((round) => [round, new Set()]));
    const turns = members.flatMap((member) => turnsOf(member, { rounds, starsPerAttack }));
    let places = rounds.length * warSize;

    for (const { member } of turns.sort(byWorth)) {
        if (places === 0) break;
        if (seat(member, { rounds, lineUps, warSize })) places -= 1;
    }
    return members.map((member) => ({
        ...member,
        plays: rounds.filter((round) => lineUps.get(round).has(member)),
    }));
}
