// What an army is made of, whether it came from a link, the builder or a caller's code.
import { RuleError } from '../RuleError.js';

export const COUNT_LIMIT = 999;
export const EQUIPMENT_SLOTS = 2;
const ID_LIMIT = 999_999;

export function checkCount(count) {
    if (Number.isInteger(count) && count >= 1 && count <= COUNT_LIMIT) return count;
    throw new RuleError('armyCountInvalid', { limit: COUNT_LIMIT });
}

function checkId(id) {
    if (Number.isInteger(id) && id >= 0 && id <= ID_LIMIT) return id;
    throw new RuleError('armyMalformed');
}

const idOrNull = (id) => (id === null || id === undefined ? null : checkId(id));

function listOf(given, limit = Infinity) {
    const list = given ?? [];
    if (Array.isArray(list) && list.length <= limit) return list;
    throw new RuleError('armyMalformed');
}

const wholeStack = (stack) => ({ id: checkId(stack?.id), count: checkCount(stack.count) });

const wholeHero = (hero) => ({
    id: checkId(hero?.id),
    mode: idOrNull(hero.mode),
    pet: idOrNull(hero.pet),
    equipment: listOf(hero.equipment, EQUIPMENT_SLOTS).map(checkId),
});

/** The army with every part checked and present. A missing list counts as empty. */
export function wholeArmy(army) {
    if (!army || typeof army !== 'object' || Array.isArray(army)) {
        throw new RuleError('armyMalformed');
    }
    return {
        heroes: listOf(army.heroes).map(wholeHero),
        castleTroops: listOf(army.castleTroops).map(wholeStack),
        castleSpells: listOf(army.castleSpells).map(wholeStack),
        troops: listOf(army.troops).map(wholeStack),
        spells: listOf(army.spells).map(wholeStack),
    };
}

export const emptyArmy = () => wholeArmy({});
