// What stops a hall from training an army. A problem is `{code, details}`, as a RuleError has.
import { bundledTables } from '../tables/index.js';
import {
    GROUPS,
    GROUP_NAMES,
    allUnitsIn,
    listContents,
    mayShrinkAt,
    measureContents,
    totalSpace,
} from './contents.js';
import { capacityOf, hallsOf } from './units.js';

const OVER_CAPACITY = {
    troops: 'armyOverTroops',
    spells: 'armyOverSpells',
    sieges: 'armyOverSieges',
    heroSlots: 'armyOverHeroes',
    superTroops: 'armyOverSuperTroops',
    castleTroops: 'armyOverCastleTroops',
    castleSpells: 'armyOverCastleSpells',
    castleSieges: 'armyOverCastleSieges',
};

const problemWith = (unit, code, more) => ({
    code,
    details: { termId: unit.gameId, name: unit.name ?? `#${unit.id}`, ...more },
});

function lockOn(unit, hall) {
    if (unit.isUnknown) return null;
    if (!unit.hall) return problemWith(unit, 'armyUnitEvent');
    return unit.hall > hall ? problemWith(unit, 'armyUnitLocked', { hall: unit.hall }) : null;
}

/** Why a unit cannot be in a group at a hall, if it cannot. Clan mates may send what is locked. */
export function problemInGroup(group, unit, hall) {
    if (!GROUPS[group].isDonated) return lockOn(unit, hall);
    return unit.kind === 'squad' ? problemWith(unit, 'armySquadInCastle') : null;
}

/**
 * Gives `problemOf(unit, wearer?)` for heroes, pets and equipment. It remembers those that passed,
 * since each can be used once.
 */
export function makeHeroInspector(hall) {
    const taken = new Set();
    return (unit, wearer) => {
        if (unit.kind === 'equipment' && unit.hero !== wearer.id) {
            return problemWith(unit, 'armyEquipmentWrongHero');
        }
        if (taken.has(unit.gameId)) {
            const codes = { pet: 'armyPetTwice', equipment: 'armyEquipmentTwice' };
            return problemWith(unit, codes[unit.kind] ?? 'armyHeroTwice');
        }
        taken.add(unit.gameId);
        return lockOn(unit, hall);
    };
}

function heroProblems(heroes, hall) {
    const problemOf = makeHeroInspector(hall);
    return heroes.flatMap(({ unit, pet, equipment }) => [
        problemOf(unit),
        pet && problemOf(pet),
        ...equipment.map((piece) => problemOf(piece, unit)),
    ]);
}

function problemsAt(contents, hall, tables) {
    const capacity = capacityOf(hall, tables);
    const meters = measureContents(contents, hall);
    const overflows = Object.entries(OVER_CAPACITY).map(([name, code]) => {
        const details = { used: meters[name].used, room: capacity[name], hall };
        return details.used > details.room && { code, details };
    });
    const misplaced = GROUP_NAMES.flatMap((group) =>
        contents[group].map(({ unit }) => problemInGroup(group, unit, hall)),
    );
    return [...overflows, ...misplaced, ...heroProblems(contents.heroes, hall)].filter(Boolean);
}

const distinct = (problems) => [
    ...new Map(problems.map((problem) => [JSON.stringify(problem), problem])).values(),
];

/** The `problems` at a hall, and the `unknowns`: units too new to check, which refuse nothing. */
export function checkArmy(army, hall, tables = bundledTables) {
    const contents = listContents(army, tables);
    const unknowns = allUnitsIn(contents)
        .filter((unit) => unit.isUnknown)
        .map(({ id }) => ({ code: 'armyUnitUnknown', details: { id } }));
    return { problems: distinct(problemsAt(contents, hall, tables)), unknowns: distinct(unknowns) };
}

/** Known units whose size leaves it open whether the army fits a hall, as `{code, details}`. */
export function doubtsAboutSize(army, hall, tables = bundledTables) {
    const contents = listContents(army, tables);
    const capacity = capacityOf(hall, tables);
    const doubts = [];
    for (const group of GROUP_NAMES) {
        const isOverAtFullSize = totalSpace(contents[group]) > capacity[group];
        for (const { unit } of contents[group].filter((stack) => !stack.unit.isUnknown)) {
            if (!unit.space) doubts.push(problemWith(unit, 'armySpaceUnknown'));
            else if (isOverAtFullSize && mayShrinkAt(hall, unit)) {
                doubts.push(problemWith(unit, 'armySpaceMayFall'));
            }
        }
    }
    return distinct(doubts);
}

/** The lowest hall that can train an army, or null if none can. */
export function lowestHall(army, tables = bundledTables) {
    const contents = listContents(army, tables);
    return hallsOf(tables).find((hall) => problemsAt(contents, hall, tables).length === 0) ?? null;
}
