import { RuleError, attempt } from '../RuleError.js';
import { libraryLevels } from '../library/levels.js';
import { readArmyLink, writeArmyLink } from '../links/armyLink.js';
import { checkArmy } from './checkArmy.js';

const aboutTheLink = ({ code, details }) => new RuleError(code, { ...details, field: 'gameLink' });

/** An army for the library with its rebuilt link, or the reason why `level` cannot train it. */
export function placeArmy({ gameLink, level }, tables) {
    const levels = libraryLevels('main', tables);
    if (!levels.includes(level)) {
        const range = { lowest: levels[0], highest: levels.at(-1) };
        throw new RuleError('armyLevelUnsupported', { ...range, field: 'level' });
    }
    const { value: army, error } = attempt(() => readArmyLink(gameLink));
    const problem = error ?? checkArmy(army, level, tables).problems[0];
    if (problem) throw aboutTheLink(problem);
    return { army, gameLink: writeArmyLink(army) };
}
