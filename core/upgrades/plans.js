// The three ways in. Each gives the same plan: `builders`, `laboratory` and `pets`, each with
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

/** Plans a village that readExport has read. Seconds count from the time of the export. */
export function planReadVillage(village, given, tables = bundledTables) {
    const options = readOptions(given);
    const { base } = options;
    const hall = hallOf(village, base);
    if (hall === 0) throw new RuleError('exportNoBuilderBase');

    const work = villageWork(village[base], { base, hall }, tables);
    holdGearUps(work.jobs, village.builder, tables);
    const { takenAt: originAt, helpers } = village;
    return planWork({ ...work, originAt, helpers }, options, tables);
}

/** Plans all that is left to max the hall in the game's village export. */
export const planVillage = (exportText, options, tables) =>
    planReadVillage(readExport(exportText), options, tables);

/** Plans a hall that has just been reached, with the one below it maxed. */
export function planNewHall(hall, given, tables = bundledTables) {
    const options = optionsWithBuilders(given);
    const rows = rowsOfNewHall(hall, options, tables);
    const work = villageWork(rows, { base: options.base, hall }, tables);
    return planWork({ ...work, originAt: options.startAt ?? 0 }, options, tables);
}

/** Plans a player's own list, of which nothing is left out. */
export function planList(entries, given, tables = bundledTables) {
    const options = { ...optionsWithBuilders(given), leftOutGroups: [], leftOutItems: [] };
    const work = { ...listWork(entries, tables), originAt: options.startAt ?? 0 };
    return planWork({ ...work, keepsToRule: true }, options, tables);
}
