import armyUnits from './data/armyUnits.json' with { type: 'json' };
import equipment from './data/equipment.json' with { type: 'json' };
import hallCapacities from './data/hallCapacities.json' with { type: 'json' };
import helperLevels from './data/helperLevels.json' with { type: 'json' };
import heroLevels from './data/heroLevels.json' with { type: 'json' };
import medalRewards from './data/medalRewards.json' with { type: 'json' };
import oreCosts from './data/oreCosts.json' with { type: 'json' };
import upgradeDurations from './data/upgradeDurations.json' with { type: 'json' };

/** The game's figures as shipped: for each table, its rows by key. */
export const bundledTables = {
    upgradeDurations,
    helperLevels,
    medalRewards,
    oreCosts,
    equipment,
    heroLevels,
    armyUnits,
    hallCapacities,
};

export const TABLE_NAMES = Object.keys(bundledTables);

/** Lays curators' rows, each `{table, key, value}`, over the bundled tables. */
export function overlayTables(edits) {
    const tables = { ...bundledTables };
    for (const { table, key, value } of edits) tables[table] = { ...tables[table], [key]: value };
    return tables;
}
