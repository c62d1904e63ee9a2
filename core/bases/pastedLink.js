import { attempt } from '../RuleError.js';
import { readArmyLink } from '../links/armyLink.js';
import { readLayoutLink } from '../links/layoutLink.js';
import { findSetParameters } from './sets.js';

/**
 * Sorts whatever a player pastes: `{gameLink}` for a layout, `{set}` for a set's address, `{error}`,
 * or `{}` while it is blank. `hasArmy` says that it holds an army, alone or beside a layout.
 */
export function sortPastedLink(text) {
    if (!/\S/.test(text)) return {};

    const layout = attempt(() => readLayoutLink(text));
    const hasArmy = Boolean(attempt(() => readArmyLink(text)).value);
    if (layout.value) return { gameLink: layout.value.url, hasArmy };
    // A damaged army link goes on too, since the armies' screen can say what is wrong with it.
    if (layout.error.code === 'layoutLinkIsArmy') return { hasArmy: true };
    if (layout.error.code !== 'layoutLinkMissing') return { error: layout.error };
    if (hasArmy) return { hasArmy };

    const set = findSetParameters(text);
    return set ? { set } : { error: layout.error };
}
