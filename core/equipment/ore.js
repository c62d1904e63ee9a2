import { RuleError, attempt } from '../RuleError.js';
import { wholeNumbers } from '../library/levels.js';
import { bundledTables } from '../tables/index.js';

/** In the order of a cost row, after its level. */
export const ORES = ['shiny', 'glowy', 'starry'];

const addUp = (items, amountOf) =>
    Object.fromEntries(
        ORES.map((ore, column) => [
            ore,
            items.reduce((sum, item) => sum + amountOf(item, ore, column), 0),
        ]),
    );

const costRows = (id, tables) => tables.oreCosts[tables.equipment[id]?.rarity]?.levels;

/** The highest level that the tables price for a piece; 1 for a piece that they do not know. */
export const topEquipmentLevel = (id, tables = bundledTables) =>
    Math.max(1, ...(costRows(id, tables) ?? []).map(([level]) => level));

/** The ore that takes one piece from its `current` level to its `target`. */
export function oreForPiece(piece, tables = bundledTables) {
    const { id, current, target } = piece ?? {};
    const rows = costRows(id, tables);
    if (!rows) throw new RuleError('equipmentUnknown');

    const highest = topEquipmentLevel(id, tables);
    for (const [field, level] of Object.entries({ current, target })) {
        if (!Number.isInteger(level) || level < 1 || level > highest)
            throw new RuleError('equipmentLevelInvalid', { highest, field });
    }
    if (target <= current) throw new RuleError('targetNotHigher', { field: 'target' });

    const steps = wholeNumbers(current + 1, target).map((level) => {
        const row = rows.find(([reached]) => reached === level);
        if (!row) throw new RuleError('oreCostMissing', { level });
        return row;
    });
    return addUp(steps, (row, _ore, column) => row[column + 1]);
}

/** Each piece's cost as `{value}` or `{error}`, and the `total` of those that have one. */
export function planOre(pieces, tables = bundledTables) {
    const costs = pieces.map((piece) => attempt(() => oreForPiece(piece, tables)));
    return { costs, total: addUp(costs, ({ value }, ore) => value?.[ore] ?? 0) };
}
