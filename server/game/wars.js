import { readGameTime } from './time.js';

const WAR_STATES = ['preparation', 'inWar', 'warEnded'];

const readMember = ({ tag, name, attacks = [] }) => ({
    tag,
    name,
    stars: attacks.reduce((sum, attack) => sum + attack.stars, 0),
    attacks: attacks.length,
});

const readSide = ({ tag, name, stars = 0, destructionPercentage = 0, members = [] }) => ({
    tag,
    name,
    stars,
    destruction: destructionPercentage,
    members: members.map(readMember),
});

/**
 * An ordinary or league war with ISO times and `clanTag`, if it takes part, as `clan`; null when
 * there is none. A side is `{tag, name, stars, destruction, members: [{tag, name, stars, attacks}]}`.
 */
export function readWar(war, clanTag) {
    if (!WAR_STATES.includes(war?.state)) return null;
    const [clan, opponent] =
        war.opponent.tag === clanTag ? [war.opponent, war.clan] : [war.clan, war.opponent];
    return {
        state: war.state,
        teamSize: war.teamSize,
        // League wars leave it out.
        attacksPerMember: war.attacksPerMember ?? 1,
        preparationStartTime: readGameTime(war.preparationStartTime),
        startTime: readGameTime(war.startTime),
        endTime: readGameTime(war.endTime),
        clan: readSide(clan),
        opponent: readSide(opponent),
    };
}
