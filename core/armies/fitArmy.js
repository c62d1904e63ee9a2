import { bundledTables } from '../tables/index.js';
import { COUNT_LIMIT, emptyArmy } from './armyShape.js';
import { makeHeroInspector, problemInGroup } from './checkArmy.js';
import { GROUPS, GROUP_NAMES, listContents, measureStacks, spaceOf } from './contents.js';
import { capacityOf } from './units.js';

const largestFirst = (stacks) => [...stacks].sort((a, b) => spaceOf(b) - spaceOf(a));

/**
 * Shares out `room` as seats are shared among parties (Sainte-Laguë): one of each unit first, then
 * always the one furthest below its old share, until nothing more fits. Gives counts by unit.
 */
function shareOut(stacks, room) {
    const shares = largestFirst(stacks).map(({ unit, count }) => ({ unit, count, given: 0 }));
    const turnOf = ({ given, count }) => (given === 0 ? 0 : (given + 0.5) / count);
    for (let left = room; ;) {
        const fitting = shares.filter(
            ({ unit, given }) => unit.space <= left && given < COUNT_LIMIT,
        );
        if (fitting.length === 0) return new Map(shares.map(({ unit, given }) => [unit, given]));
        const next = fitting.reduce((best, share) => (turnOf(share) < turnOf(best) ? share : best));
        next.given += 1;
        left -= next.unit.space;
    }
}

function resize(stacks, room) {
    const { used, isUncertain } = measureStacks(stacks);
    const sized = stacks.filter(({ unit }) => unit.space);
    // Room that looks free may belong to a unit of unknown size.
    const counts = shareOut(sized, isUncertain ? Math.min(used, room) : room);
    return stacks.map(({ unit, count }) => ({
        unit,
        count: unit.space ? counts.get(unit) : Math.min(count, COUNT_LIMIT),
    }));
}

function fitGroup(group, stacks, capacity) {
    const reasons = new Map(
        stacks.map(({ unit }) => [unit, problemInGroup(group, unit, capacity.hall)?.code]),
    );
    const allowed = () => stacks.filter(({ unit }) => !reasons.get(unit));
    if (group === 'troops') {
        const supers = largestFirst(allowed().filter(({ unit }) => unit.kind === 'super'));
        for (const { unit } of supers.slice(capacity.superTroops)) reasons.set(unit, 'superLimit');
    }

    const kept = resize(allowed(), capacity[group]).filter(({ count }) => count > 0);
    const changes = stacks
        .map(({ unit, count: from }) => {
            const to = kept.find((stack) => stack.unit === unit)?.count ?? 0;
            const reason = to > 0 ? null : (reasons.get(unit) ?? 'noRoom');
            return { group, unit, from, to, reason };
        })
        .filter(({ from, to }) => from !== to);
    return { stacks: kept.map(({ unit, count }) => ({ id: unit.id, count })), changes };
}

function fitHeroes(listed, capacity) {
    const problemOf = makeHeroInspector(capacity.hall);
    const heroes = [];
    const changes = [];
    function stays(unit, reason) {
        if (reason) changes.push({ group: 'heroes', unit, from: 1, to: 0, reason });
        return !reason;
    }

    for (const { unit, mode, pet, equipment } of listed) {
        const isFull = heroes.length >= capacity.heroSlots;
        if (!stays(unit, problemOf(unit)?.code ?? (isFull && 'noRoom'))) continue;
        heroes.push({
            id: unit.id,
            mode,
            pet: pet && stays(pet, problemOf(pet)?.code) ? pet.id : null,
            equipment: equipment
                .filter((piece) => stays(piece, problemOf(piece, unit)?.code))
                .map(({ id }) => id),
        });
    }
    return { heroes, changes };
}

/**
 * Drops what a hall cannot use and brings the rest to its capacity in proportion. Gives the new
 * `army` and its `changes`, each `{group, unit, from, to, reason}`. A dropped unit's reason is a
 * problem's code, 'superLimit' or 'noRoom'.
 */
export function fitArmy(army, hall, tables = bundledTables) {
    const capacity = capacityOf(hall, tables);
    const contents = listContents(army, tables);
    const { heroes, changes: heroChanges } = fitHeroes(contents.heroes, capacity);

    const fitted = { ...emptyArmy(), heroes };
    const changes = [];
    for (const group of GROUP_NAMES) {
        const outcome = fitGroup(group, contents[group], capacity);
        fitted[GROUPS[group].section].push(...outcome.stacks);
        changes.push(...outcome.changes);
    }
    return { army: fitted, changes: [...changes, ...heroChanges] };
}
