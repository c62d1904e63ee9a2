import fc from 'fast-check';

import { bundledTables } from '../tables/index.js';

const idOf = (...kinds) =>
    fc.constantFrom(
        ...Object.values(bundledTables.armyUnits)
            .filter(({ kind }) => kinds.includes(kind))
            .map(({ id }) => id),
    );

/** Any army that a link can hold, legal or not. `widen` can mix other ids in with the known ones. */
export function anyArmy(widen = (knownId) => knownId) {
    const count = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 999 }));
    const stacks = (...kinds) => fc.array(fc.record({ id: widen(idOf(...kinds)), count }));
    const troops = stacks('troop', 'super', 'squad', 'siege');
    const hero = fc.record({
        id: widen(idOf('hero')),
        mode: fc.constantFrom(null, 0, 1),
        pet: fc.option(widen(idOf('pet'))),
        equipment: fc.array(widen(idOf('equipment')), { maxLength: 2 }),
    });
    const sections = {
        heroes: fc.array(hero, { maxLength: 6 }),
        castleTroops: troops,
        castleSpells: stacks('spell'),
        troops,
        spells: stacks('spell'),
    };
    // The round trip through JSON gives plain objects, which strict comparison needs.
    return fc.record(sections).map((army) => JSON.parse(JSON.stringify(army)));
}

export const anyArmyWithUnknowns = anyArmy((knownId) => fc.oneof(knownId, fc.nat(999_999)));
