/** Each group's official term, and its colour. There are more groups than tones, so some are pale. */
export const GROUP_LOOKS = {
    defense: { term: 'defenses', tone: 'red' },
    trap: { term: 'traps', tone: 'pink' },
    army: { term: 'army', tone: 'amber' },
    resource: { term: 'resources', tone: 'green' },
    hero: { term: 'heroes', tone: 'violet' },
    troop: { term: 'troops', tone: 'blue' },
    spell: { term: 'spells', tone: 'teal' },
    siege: { term: 'siegeMachines', tone: 'amber', isPale: true },
    pet: { term: 'pets', tone: 'pink', isPale: true },
    wall: { term: 'walls', tone: 'slate', isPale: true },
    other: { tone: 'slate' },
};
