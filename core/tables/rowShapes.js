// What a row of each table holds, and the key that it is filed under.
import { armyUnitShape } from './armyRowShapes.js';
import {
    choice,
    duration,
    flag,
    group,
    list,
    nullable,
    optional,
    reference,
    tuple,
    whole,
    words,
} from './fields.js';

const MOST_HALLS = 40;

const gameId = whole(1, 2_000_000_000);
const hall = whole(1, MOST_HALLS);
const level = whole(1, 300);
const seconds = duration(100_000_000);
const amount = whole(0, 2_000_000_000);
const few = whole(0, 9999);
const item = reference('upgradeDurations');
const resource = choice(['gold', 'elixir', 'darkElixir', 'builderGold', 'builderElixir', 'gems']);
const rarity = choice(['common', 'epic', 'legendary']);

const byHall = list(whole(0, 999), { max: MOST_HALLS, numberedBy: 'hall' });
const levelsOf = (fields) => list(tuple({ level, ...fields }), { max: 300 });

const byId = (row) => row.id;

export const ROW_SHAPES = {
    upgradeDurations: {
        keyOf: byId,
        fields: {
            id: gameId,
            name: words(),
            village: choice(['home', 'builder']),
            kind: choice([
                'hall',
                'defense',
                'trap',
                'wall',
                'resource',
                'army',
                'other',
                'hero',
                'guardian',
                'pet',
                'troop',
                'siege',
                'squad',
                'spell',
            ]),
            worker: choice([
                'builder',
                'laboratory',
                'petHouse',
                'masterBuilder',
                'starLaboratory',
                'none',
            ]),
            resource,
            levels: levelsOf({ seconds, cost: amount, hall, gateLevel: optional(few) }),
            counts: optional(byHall),
            gate: optional(item),
            unlock: optional(tuple({ building: item, level })),
            countsBeforeMerges: optional(byHall),
            mergeOf: optional(
                list(group({ id: item, level, count: whole(1, 9), gearedUp: flag() }), { max: 9 }),
            ),
            consumes: optional(group({ atLevel: level, id: item, level })),
            gearUp: optional(
                group({
                    seconds,
                    cost: amount,
                    level,
                    builderBuilding: item,
                    builderBuildingLevel: level,
                }),
            ),
            copies: optional(
                list(tuple({ count: whole(1, 99), seconds, cost: amount, hall }), { max: 99 }),
            ),
            altResource: optional(group({ resource, fromLevel: level })),
            addsWorker: flag(),
            unconfirmed: flag(),
        },
    },
    helperLevels: {
        keyOf: byId,
        fields: {
            id: gameId,
            name: words(),
            levels: levelsOf({ hall, cost: amount, savedSeconds: seconds }),
        },
    },
    medalRewards: {
        keyOf: byId,
        fields: {
            id: gameId,
            name: words(),
            medals: list(few, { min: 8, max: 8, numberedBy: 'position' }),
            bonusSize: few,
            sizes: list(whole(5, 50), { max: 3 }),
            guaranteedBonuses: group({
                5: nullable(whole(0, 50)),
                15: whole(0, 50),
                30: nullable(whole(0, 50)),
            }),
            promoted: whole(0, 8),
            demoted: whole(0, 8),
        },
    },
    oreCosts: {
        keyOf: (row) => row.rarity,
        fields: {
            rarity,
            levels: levelsOf({ shiny: amount, glowy: amount, starry: amount }),
            capByHall: byHall,
        },
    },
    equipment: {
        keyOf: byId,
        fields: {
            id: gameId,
            name: words(),
            hero: reference('heroLevels'),
            rarity,
            unconfirmed: flag(),
        },
    },
    heroLevels: { keyOf: byId, fields: { id: gameId, name: words(), capByHall: byHall } },
    armyUnits: armyUnitShape({ hall, level }),
    hallCapacities: {
        keyOf: (row) => row.hall,
        fields: {
            hall,
            troops: whole(1, 999),
            spells: few,
            sieges: few,
            castleTroops: few,
            castleSpells: few,
            castleSieges: few,
            heroSlots: few,
            superTroops: few,
        },
    },
};
