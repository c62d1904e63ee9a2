const ORES = ['shiny', 'glowy', 'starry'];

/** A saved plan's result in a few words. */
export function describePlanResult(result, { t, terms, format }) {
    if ('seconds' in result) return format.duration(result.seconds);
    if ('medals' in result) return t('plans.medals', { count: result.medals });
    return ORES.filter((ore) => result[ore] > 0)
        .map((ore) => `${format.number(result[ore])} ${terms.resource(`${ore}Ore`)}`)
        .join(' · ');
}
