// Fit for one group of an army: which units stay, and what stands in for those that cannot.
import { problemInGroup } from './checkArmy.js';
import { GROUPS, largestFirst, sizeOf, totalSpace } from './contents.js';
import { unitsOffered } from './editArmy.js';
import { flies, isSupport, nearestUnit } from './roles.js';
import { resize } from './shareRoom.js';

/** What players top an army up with, in order of preference, by the ids of a link. */
const FILLERS = {
    ground: [6, 1, 0], // Wizard, Archer, Barbarian
    air: [5, 10, 1, 0], // Balloon, Minion, Archer, Barbarian
    spell: [2, 1, 5, 0], // Rage, Healing, Freeze, Lightning
};
/** What leads a camp that has nothing but support. */
const PLAIN_ATTACKER = { role: 'brawler', space: 20 };

const countOf = (unit, stacks) => stacks.find((stack) => stack.unit.id === unit.id)?.count ?? 0;

/** By unit id, why it cannot stay. */
function findObstacles(group, stacks, { capacity, owns }) {
    const obstacles = new Map();
    let supers = 0;
    for (const { unit } of largestFirst(stacks)) {
        const problem = problemInGroup(group, unit, capacity.hall);
        const isOwnSuper = unit.kind === 'super' && !GROUPS[group].isDonated;
        if (problem) obstacles.set(unit.id, problem.code);
        else if (!GROUPS[group].isDonated && !owns(unit)) obstacles.set(unit.id, 'notOwned');
        else if (sizeOf(unit) > capacity[group]) obstacles.set(unit.id, 'noRoom');
        else if (isOwnSuper && supers >= capacity.superTroops) obstacles.set(unit.id, 'superLimit');
        else if (isOwnSuper) supers += 1;
    }
    return obstacles;
}

/** Fit brings in only plain units: a Super Troop has to be paid for, and few villages have squads. */
const standInsFor = (group, { capacity, owns, tables }) =>
    unitsOffered(group, capacity, tables).filter(
        (unit) =>
            unit.space &&
            unit.hall <= capacity.hall &&
            !['super', 'squad'].includes(unit.kind) &&
            (GROUPS[group].isDonated || owns(unit)),
    );

/** The stacks after the swaps. A stand-in takes over the space, so its count may be a fraction. */
function swapUnits(stacks, swaps) {
    const swapped = new Map();
    for (const stack of stacks) {
        const unit = swaps.has(stack.unit.id) ? swaps.get(stack.unit.id) : stack.unit;
        if (!unit) continue;
        const count = (stack.count * sizeOf(stack.unit)) / sizeOf(unit);
        swapped.set(unit.id, { unit, count: count + (swapped.get(unit.id)?.count ?? 0) });
    }
    return [...swapped.values()];
}

function fillersFor(group, stacks, standIns) {
    const { family, holdsSieges } = GROUPS[group];
    if (holdsSieges) return [];
    const isAir = 2 * totalSpace(stacks.filter(({ unit }) => flies(unit))) > totalSpace(stacks);
    const ids = FILLERS[family] ?? (isAir ? FILLERS.air : FILLERS.ground);
    return ids.flatMap((id) => standIns.filter((unit) => unit.id === id));
}

function listChanges(group, before, after, obstacles, swaps) {
    const added = after.filter(({ unit }) => countOf(unit, before) === 0);
    const changes = [];
    for (const { unit } of [...before, ...added]) {
        const [from, to] = [countOf(unit, before), countOf(unit, after)];
        if (from === to) continue;
        const reason = to === 0 ? (obstacles.get(unit.id) ?? 'noRoom') : undefined;
        const standIn = swaps.get(unit.id);
        const isSwap = standIn && countOf(standIn, after) > 0;
        changes.push({ group, unit, from, to, reason, ...(isSwap && { replacement: standIn }) });
    }
    return changes;
}

/** Gives the group's new `stacks` and its `changes`. Only the camp is filled when it is empty. */
export function fitGroup(group, stacks, target) {
    const isCamp = group === 'troops';
    if (stacks.length === 0 && !isCamp) return { stacks, changes: [] };

    const standIns = standInsFor(group, target);
    const obstacles = findObstacles(group, stacks, target);
    const swaps = new Map();
    for (const { unit } of stacks.filter((stack) => obstacles.has(stack.unit.id))) {
        const isInArmy = (other) => Number(countOf(other, stacks) > 0);
        swaps.set(unit.id, unit.isUnknown ? null : nearestUnit(unit, standIns, isInArmy));
    }

    const wanted = swapUnits(stacks, swaps);
    const needsLeader = isCamp && wanted.every(({ unit }) => isSupport(unit));
    const attackers = standIns.filter((unit) => !isSupport(unit));
    const leader = needsLeader && nearestUnit(PLAIN_ATTACKER, attackers);
    const fitted = resize(wanted, {
        room: target.capacity[group],
        fillers: [...(leader ? [leader] : []), ...fillersFor(group, wanted, standIns)],
        mostSupport: isCamp ? 0.5 : 1,
        isReworked: swaps.size > 0,
    });
    return { stacks: fitted, changes: listChanges(group, stacks, fitted, obstacles, swaps) };
}
