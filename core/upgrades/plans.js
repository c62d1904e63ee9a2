// The three ways in. Each gives the same schedule: `builders`, `laboratory` and `pets`, each with
// `workSeconds`, `finishSeconds`, its `limit` and its `lanes`, then `cost` and `groups`.
import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { holdGearUps } from './gearUps.js';
import { listWork } from './listWork.js';
import { rowsOfNewHall } from './newHall.js';
import { readOptions } from './options.js';
import { planWork } from './planWork.js';
import { hallOf, readExport } from './readExport.js';
import { villageWork } from './villageWork.js';

function optionsWithBuilders(given) {
    const options = readOptions(given);
    if (!options.builders) throw new RuleError('upgradeOptionInvalid', { field: 'builders' });
    return options;
}

const originOf = ({ takenAt, helpers, boosts }) => ({ originAt: takenAt, helpers, boosts });

// Each of these gives the `{work, options}` that planWork takes.

export function exportTask(exported, given, tables) {
    const options = readOptions(given);
    const { base: realm } = options;
    const hall = hallOf(exported, realm);
    if (hall === 0) throw new RuleError('exportNoBuilderBase');

    const rows = exported[realm];
    const work = villageWork(rows, { realm, hall }, tables);
    holdGearUps(work.jobs, exported.builder, tables);
    return { work: { ...work, ...originOf(exported), rows }, options };
}

/** `progress` is shaped like an export, and tells how far a saved plan had come when last changed. */
export function newHallTask(hall, given, tables, progress) {
    const options = optionsWithBuilders(given);
    const { base: realm } = options;
    const rows = progress?.[realm] ?? rowsOfNewHall(hall, options, tables);
    const work = villageWork(rows, { realm, hall }, tables);
    const origin = originOf(progress ?? { takenAt: options.startAt ?? 0 });
    return { work: { ...work, ...origin, rows }, options };
}

export function listTask(entries, given, tables, progress) {
    const options = { ...optionsWithBuilders(given), leftOutGroups: [], leftOutItems: [] };
    const origin = originOf(progress ?? { takenAt: options.startAt ?? 0 });
    return { work: { ...listWork(entries, tables), ...origin, keepsToRule: true }, options };
}

export const planTask = ({ work, options }, tables) => planWork(work, options, tables);

/** Plans all that is left to max the hall in the game's export. Seconds count from its timestamp. */
export const planVillage = (exportText, options, tables = bundledTables) =>
    planTask(exportTask(readExport(exportText), options, tables), tables);

/** Plans a hall that has just been reached, with the one below it maxed. */
export const planNewHall = (hall, options, tables = bundledTables) =>
    planTask(newHallTask(hall, options, tables), tables);

/** Plans a player's own list, of which nothing is left out. */
export const planList = (entries, options, tables = bundledTables) =>
    planTask(listTask(entries, options, tables), tables);
