// Fit for the heroes, their pets and their equipment.
import { makeHeroInspector } from './checkArmy.js';
import { starterPieces, unlockedUnits } from './editArmy.js';
import { nearestUnit } from './roles.js';

/** Gives the army's new `heroes` and their `changes`. */
export function fitHeroes(heroes, { capacity, owns, levels, tables }) {
    const problemOf = makeHeroInspector(capacity.hall);
    const changes = [];
    const taken = new Set();

    /** A place for a hero, pet or piece, with the `reason` if its unit cannot stay there. */
    function placeOf(unit, wearer) {
        const reason = problemOf(unit, wearer)?.code ?? (owns(unit) ? undefined : 'notOwned');
        if (!reason) taken.add(unit.gameId);
        return { unit, reason };
    }

    function tell({ unit, reason }, replacement) {
        const swap = replacement && { replacement };
        changes.push({ group: 'heroes', unit, from: 1, to: 0, reason, ...swap });
    }

    // Not knowing the village, a common piece is the safer choice: an epic one has to be bought.
    function merit({ gameId, epic }) {
        if (levels) return levels[gameId] ?? 1;
        return epic ? 0 : 1;
    }

    /** The unit that ends up in a place: its own, a stand-in that is still free, or none. */
    function settle(place, family, suits = () => true) {
        if (!place.reason) return place.unit;
        const free = unlockedUnits(family, capacity.hall, tables).filter(
            (unit) => suits(unit) && owns(unit) && !taken.has(unit.gameId),
        );
        // The right role is no use at a fraction of the level that the village has elsewhere.
        const best = Math.max(...free.map(merit));
        const worthy = levels ? free.filter((unit) => 2 * merit(unit) >= best) : free;
        const standIn = nearestUnit(place.unit, worthy, merit);
        if (standIn) taken.add(standIn.gameId);
        tell(place, standIn);
        return standIn;
    }

    // The heroes that can stay get the slots first, and stand-ins only those that are left.
    const places = heroes.map((hero) => ({ hero, ...placeOf(hero.unit) }));
    const staying = places.filter(({ reason }) => !reason).slice(0, capacity.heroSlots);
    let freeSlots = capacity.heroSlots - staying.length;
    const fielded = [];
    for (const place of places) {
        if (staying.includes(place)) {
            fielded.push(place.hero);
        } else if (place.reason && freeSlots > 0) {
            freeSlots -= 1;
            const unit = settle(place, 'hero');
            const equipment = unit && starterPieces(unit.id, tables);
            if (unit) fielded.push({ unit, mode: null, pet: place.hero.pet, equipment });
        } else {
            tell({ unit: place.unit, reason: place.reason ?? 'noRoom' });
        }
    }

    // Every hero claims its own gear before any stand-in is chosen, so none is taken from it.
    const claims = fielded.map(({ unit, mode, pet, equipment }) => ({
        unit,
        mode,
        pet: pet && placeOf(pet),
        pieces: equipment.map((piece) => placeOf(piece, unit)),
    }));
    const fitted = claims.map(({ unit, mode, pet, pieces }) => ({
        id: unit.id,
        mode,
        pet: (pet && settle(pet, 'pet'))?.id ?? null,
        equipment: pieces
            .map((place) => settle(place, 'equipment', ({ hero }) => hero === unit.id))
            .filter(Boolean)
            .map(({ id }) => id),
    }));
    return { heroes: fitted, changes };
}
