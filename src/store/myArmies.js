import { RuleError } from '../../core/RuleError.js';
import { MY_ARMIES_LIMIT } from '../../core/armies/vocabulary.js';
import { newId } from '../lib/ids';
import { createDeviceStore } from './createDeviceStore';

/** The player's own armies, last saved first, each `{id, name, level, gameLink}`. */
export const useMyArmies = createDeviceStore('myArmies', { armies: [] });

const allBut = (id) => useMyArmies.getState().armies.filter((army) => army.id !== id);

/** Keeps a new army, or replaces the one with this `id`, and gives it back. */
export function keepMyArmy({ id = newId(), name, level, gameLink }) {
    const others = allBut(id);
    if (!name.trim()) throw new RuleError('armyNameMissing');
    if (others.length >= MY_ARMIES_LIMIT) {
        throw new RuleError('myArmiesFull', { limit: MY_ARMIES_LIMIT });
    }
    const army = { id, name: name.trim(), level, gameLink };
    useMyArmies.setState({ armies: [army, ...others] });
    return army;
}

export const deleteMyArmy = (id) => useMyArmies.setState({ armies: allBut(id) });
