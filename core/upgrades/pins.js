// The list of items to do first.
import { listContents, spaceOf } from '../armies/contents.js';
import { findUnit } from '../armies/units.js';
import { PIN_LIMIT } from './options.js';

/**
 * The ids to upgrade for an army, what takes most room first. A super troop has the level of its
 * ordinary one, and the castle's contents come at the donor's level.
 */
export function itemsOfArmy(army, tables) {
    const { troops, spells, sieges, heroes } = listContents(army, tables);
    const bySpace = (stacks) =>
        [...stacks].sort((a, b) => spaceOf(b) - spaceOf(a)).map(({ unit }) => unit);
    const units = [
        ...[troops, spells, sieges].flatMap(bySpace),
        ...heroes.flatMap(({ unit, pet }) => (pet ? [unit, pet] : [unit])),
    ];
    return units.map(
        (unit) => (unit.kind === 'super' ? findUnit('troop', unit.base, tables) : unit).gameId,
    );
}

/** The pins with those of `ids` that have work left added at the end. */
export const withPins = (pinned, ids, plannedIds) =>
    [...new Set([...pinned, ...ids.filter((id) => plannedIds.includes(id))])].slice(0, PIN_LIMIT);

/** The pins with `id` just before `otherId`. */
export const withPinBefore = (pinned, id, otherId) =>
    pinned.filter((one) => one !== id).flatMap((one) => (one === otherId ? [id, one] : [one]));
