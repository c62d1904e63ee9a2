import { attempt } from '../RuleError.js';
import { findArmy, writeArmyLink } from '../links/armyLink.js';

/**
 * For a live form: `{army, gameLink, mayBeCut}` with the link rebuilt, `{error}`, or `{}` while it
 * is blank. The form shows an army that `mayBeCut` with a warning, so that the player can judge.
 */
export function readPastedArmy(text) {
    if (!/\S/.test(text)) return {};
    const { value, error } = attempt(() => {
        const { army, doubt } = findArmy(text);
        return { army, gameLink: writeArmyLink(army), mayBeCut: doubt !== null };
    });
    return value ?? { error };
}
