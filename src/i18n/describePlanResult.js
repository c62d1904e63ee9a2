import { ORES } from '../../core/equipment/ore.js';

/** A saved plan's result in a few words. */
export function describePlanResult(result, { t, terms, format }, separator = ' · ') {
    if ('seconds' in result) return format.duration(result.seconds);
    if ('medals' in result) return t('plans.medals', { count: result.medals });
    // Saved by some other client of the API.
    if (!ORES.every((ore) => ore in result)) return '';
    const needed = ORES.filter((ore) => result[ore] > 0);
    if (needed.length === 0) return terms.word('heroes');
    return needed
        .map((ore) => `${format.number(result[ore])} ${terms.resource(`${ore}Ore`)}`)
        .join(separator);
}
