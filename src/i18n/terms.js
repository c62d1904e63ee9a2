// The game's official terms. One that a language lacks falls back to English, then to the tables.

const FIRST_DISTRICT_ID = 70000000;
// The game's terms give its top three tiers one name.
const LEGEND_TIERS = { 105000034: 'III', 105000035: 'II', 105000036: 'I' };

export function makeTerms(t) {
    const byId = (group) => (id, fallback) =>
        t(`terms.${group}.${id}`, { defaultValue: fallback ?? String(id) });
    const word = (key) => t(`terms.words.${key}`);
    const district = (level) => byId('districts')(FIRST_DISTRICT_ID + level);

    return {
        word,
        district,
        item: byId('items'),
        warLeague: byId('warLeagues'),
        rankedLeague: (id, fallback) =>
            [byId('rankedLeagues')(id, fallback), LEGEND_TIERS[id]].filter(Boolean).join(' '),
        resource: (key) => t(`terms.resources.${key}`),
        capitalHall: (level) => word(level === 0 ? 'capitalHall' : 'districtHall'),
        /** A library level as a heading: Town Hall 12, Builder Hall 5 or a district. */
        level: (realm, level) =>
            realm === 'capital'
                ? district(level)
                : `${word(realm === 'main' ? 'townHall' : 'builderHall')} ${level}`,
    };
}
