import { RuleError } from '../RuleError.js';
import { group, readField, refuseField } from './fields.js';
import { bundledTables } from './index.js';
import { ROW_SHAPES } from './rowShapes.js';

const requireField = (row, name) => row[name] ?? refuseField('rowMissing', [name]);

function checkLevelOrder({ levels = [] }) {
    const gap = levels.findIndex(([level], index) => level !== levels[0][0] + index);
    if (gap > 0)
        refuseField('rowLevelGap', ['levels', gap + 1, 'level'], { expected: levels[0][0] + gap });
}

function checkRising(values, pathOf) {
    const drop = values.findIndex((value, index) => value < values[index - 1]);
    if (drop > 0) refuseField('rowFalls', pathOf(drop + 1));
}

const checkCaps = ({ capByHall }) => checkRising(capByHall, (place) => ['capByHall', place]);

// What the fields cannot say one at a time.
const ROW_CHECKS = {
    upgradeDurations(row) {
        checkRising(
            row.levels.map(([, , , hall]) => hall),
            (place) => ['levels', place, 'hall'],
        );
        if (row.gate === row.id) refuseField('rowReference', ['gate']);
        if (row.mergeOf?.some(({ id }) => id === row.id)) refuseField('rowReference', ['mergeOf']);
        const ungated = row.gate ? row.levels.findIndex((level) => level[4] === undefined) : -1;
        if (ungated >= 0) refuseField('rowMissing', ['levels', ungated + 1, 'gateLevel']);
    },
    medalRewards({ medals, sizes, guaranteedBonuses, promoted, demoted }) {
        const rise = medals.findIndex((paid, index) => paid > medals[index - 1]);
        if (rise > 0) refuseField('rowRises', ['medals', rise + 1]);
        const unpriced = sizes.findIndex((size) => typeof guaranteedBonuses[size] !== 'number');
        if (unpriced >= 0) refuseField('rowSizeUnpriced', ['sizes', unpriced + 1]);
        if (promoted + demoted > medals.length) {
            refuseField('rowNumber', ['demoted'], { min: 0, max: medals.length - promoted });
        }
    },
    oreCosts(row) {
        checkCaps(row);
        if (row.levels[0][0] !== 2)
            refuseField('rowLevelGap', ['levels', 1, 'level'], { expected: 2 });
        const max = row.levels.at(-1)[0];
        if (row.capByHall.at(-1) > max)
            refuseField('rowNumber', ['capByHall', row.capByHall.length], { min: 0, max });
    },
    heroLevels: checkCaps,
    armyUnits(row) {
        if (row.kind === 'equipment') requireField(row, 'hero');
        if (row.kind === 'squad') requireField(row, 'members');
    },
    hallCapacities({ hall }, tables) {
        const max = Object.keys(tables.hallCapacities).length + 1;
        if (hall > max) refuseField('rowNumber', ['hall'], { min: 1, max });
    },
};

/**
 * Checks a curator's row, whose numbers may still be typed text, and gives `{key, value}` to store.
 * With `key`, the row must still belong under it.
 */
export function readRow(table, typed, { key, tables = bundledTables } = {}) {
    const { fields, keyOf } = ROW_SHAPES[table];
    const value = readField(group(fields), typed, [], tables);
    checkLevelOrder(value);
    ROW_CHECKS[table]?.(value, tables);

    const ownKey = String(keyOf(value));
    if (key !== undefined && key !== ownKey) throw new RuleError('rowKeyChanged', { key, ownKey });
    return { key: ownKey, value };
}
