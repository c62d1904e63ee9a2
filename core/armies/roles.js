// What a unit is for in an attack, and so what can stand in for it. The roles are model-labelled.

/** Each role, with the roles that come nearest to it, in order. */
const NEAR_ROLES = {
    swarm: ['ranged', 'airSwarm'],
    tank: ['brawler', 'healer', 'raider'],
    brawler: ['raider', 'tank'],
    ranged: ['swarm', 'damage', 'tank'],
    summoner: ['ranged', 'stall', 'tank', 'boost', 'swarm'],
    raider: ['tank', 'brawler'],
    airTank: ['airAttack', 'bomber'],
    airAttack: ['bomber', 'airSwarm'],
    bomber: ['airAttack', 'airSwarm'],
    airSwarm: ['swarm'],
    healer: ['boost', 'ranged', 'swarm', 'tank'],
    breaker: ['boost', 'tank', 'swarm'],
    hunter: ['ranged', 'damage', 'swarm'],
    damage: ['boost', 'stall', 'summoner'],
    boost: ['healer', 'damage', 'ranged'],
    stall: ['boost', 'healer', 'damage'],
};

export const ROLES = Object.keys(NEAR_ROLES);

const AIR_ROLES = ['airTank', 'airAttack', 'bomber', 'airSwarm'];
export const flies = (unit) => AIR_ROLES.includes(unit.role);

/** More of these make an attack no stronger. Healing Spells are different: some armies live on them. */
export function isSupport({ kind, role }) {
    if (['siege', 'pet', 'equipment'].includes(kind)) return false;
    return role === 'breaker' || role === 'hunter' || (role === 'healer' && kind !== 'spell');
}

/** A new unit that has no role yet is taken for a fighter. Support is the last resort. */
function roleDistance({ role = 'brawler' }, to) {
    const roles = [role, ...NEAR_ROLES[role]];
    return roles.includes(to.role) ? roles.indexOf(to.role) : ROLES.length + Number(isSupport(to));
}

const sizeDistance = (from, to) => Math.abs(Math.log((from.space ?? 1) / (to.space ?? 1)));

/**
 * The best stand-in for `unit` among `candidates`: the troop that a Super Troop boosts, else the
 * nearest in role, then in size, then the one that `merit` rates highest, then the first.
 */
export function nearestUnit(unit, candidates, merit = () => 0) {
    const base = unit.kind === 'super' && candidates.find(({ id }) => id === unit.base);
    if (base) return base;
    const byNearness = (a, b) =>
        roleDistance(unit, a) - roleDistance(unit, b) ||
        sizeDistance(unit, a) - sizeDistance(unit, b) ||
        merit(b) - merit(a);
    return [...candidates].sort(byNearness)[0];
}
