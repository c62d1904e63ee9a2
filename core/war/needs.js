// What a clan needs from the round in battle: to win its war, and to end the round in the place
// that it has or in the next one up.
import { sidesOf, warsOf } from './league.js';
import { STARS_PER_WIN } from './rules.js';
import { beats, scoreRange } from './scores.js';
import { leagueStandings } from './standings.js';

/** Each clan's total from the rounds before, with its own and its opponent's range in this one. */
function contendersIn(league, round) {
    const earlier = league.wars.filter((war) => war.round < round);
    const wars = league.wars.filter((war) => war.round === round);
    return leagueStandings({ ...league, wars: earlier, roundCount: 0 }).map((before) => {
        const [war] = warsOf({ wars }, before.tag);
        if (!war) return { before };
        const [own, other] = sidesOf(war, before.tag);
        return {
            before,
            range: scoreRange(war, own),
            opponentTag: other.tag,
            opponentRange: scoreRange(war, other),
        };
    });
}

const totalAfter = (before, score, against) => ({
    stars: before.stars + score.stars + (beats(score, against) ? STARS_PER_WIN : 0),
    destruction: before.destruction + score.destruction,
});

/** How the round ends if the clan takes `more` stars, and each rival ends on its `now` or `best`. */
function endOfRound(own, rivals, more, rivalsEnd) {
    const score = { ...own.range.now, stars: own.range.now.stars + more };
    const against = own.opponentRange[rivalsEnd];
    const total = totalAfter(own.before, score, against);

    function totalOf({ before, range, opponentTag, opponentRange }) {
        if (!range) return before;
        const theirOpponent = opponentTag === own.before.tag ? score : opponentRange.now;
        return totalAfter(before, range[rivalsEnd], theirOpponent);
    }
    const ahead = rivals.filter((rival) => beats(totalOf(rival), total));
    return { wins: beats(score, against), position: ahead.length + 1 };
}

/**
 * `{win, hold, gain}`, each with the further stars that it takes `asThingsStand`, if no other clan
 * scores again, and `toBeSure`, however they attack. Either is null where the clan's attacks are too
 * few. `gain` is null for the leader, and `hold` for the last. All is null outside a battle, or with
 * a war unread.
 */
export function roundNeeds(league, clanTag, position) {
    const war = warsOf(league, clanTag).find(({ state }) => state === 'inWar');
    if (!war || league.unreadWars > 0) return null;

    const contenders = contendersIn(league, war.round);
    const own = contenders.find(({ before }) => before.tag === clanTag);
    const rivals = contenders.filter((contender) => contender !== own);
    const starsLeft = own.range.best.stars - own.range.now.stars;

    function fewestStars(isEnough, rivalsEnd) {
        for (let more = 0; more <= starsLeft; more += 1) {
            if (isEnough(endOfRound(own, rivals, more, rivalsEnd))) return more;
        }
        return null;
    }
    const needFor = (isEnough) => ({
        asThingsStand: fewestStars(isEnough, 'now'),
        toBeSure: fewestStars(isEnough, 'best'),
    });
    const needForPlace = (place) => ({
        position: place,
        ...needFor((end) => end.position <= place),
    });

    return {
        starsLeft,
        win: needFor(({ wins }) => wins),
        hold: position < contenders.length ? needForPlace(position) : null,
        gain: position > 1 ? needForPlace(position - 1) : null,
    };
}
