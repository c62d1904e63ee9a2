import { attempt } from '../RuleError.js';
import { readArmyLink, writeArmyLink } from '../links/armyLink.js';

/** For a live form: `{army, gameLink}` with the link rebuilt, `{error}`, or `{}` while it is blank. */
export function readPastedArmy(text) {
    if (!/\S/.test(text)) return {};
    const { value, error } = attempt(() => {
        const army = readArmyLink(text);
        return { army, gameLink: writeArmyLink(army) };
    });
    return value ?? { error };
}
