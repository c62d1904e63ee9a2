import { readGameTime } from './gameTime.js';
import { sumOf } from './rules.js';

const WAR_STATES = ['preparation', 'inWar', 'warEnded'];

/** The game lists members in any order, and in a league its map positions have gaps. */
const readLineUp = (members, attacksPerMember) =>
    [...members]
        .sort((a, b) => a.mapPosition - b.mapPosition)
        .map(({ tag, name, townhallLevel, attacks = [] }, index) => ({
            tag,
            name,
            position: index + 1,
            hall: townhallLevel,
            stars: sumOf(attacks, ({ stars }) => stars),
            attacks: attacks.length,
            attacksLeft: attacksPerMember - attacks.length,
        }));

/**
 * The game's ordinary or league war, with ISO times and `clanTag`, if it takes part, as `clan`; null
 * when there is none. A side is `{tag, name, stars, destruction, members}`, in map order.
 */
export function readWar(war, clanTag) {
    if (!WAR_STATES.includes(war?.state)) return null;
    // League wars leave it out.
    const { attacksPerMember = 1 } = war;
    const readSide = ({ tag, name, stars = 0, destructionPercentage = 0, members = [] }) => ({
        tag,
        name,
        stars,
        destruction: destructionPercentage,
        members: readLineUp(members, attacksPerMember),
    });
    const [clan, opponent] =
        war.opponent.tag === clanTag ? [war.opponent, war.clan] : [war.clan, war.opponent];
    return {
        state: war.state,
        teamSize: war.teamSize,
        attacksPerMember,
        startTime: readGameTime(war.startTime),
        endTime: readGameTime(war.endTime),
        clan: readSide(clan),
        opponent: readSide(opponent),
    };
}
