/** Each group's official term, and its colour on the timeline and in the totals. */
export const GROUP_LOOKS = {
    defense: { term: 'defenses', tone: 'red' },
    trap: { term: 'traps', tone: 'pink' },
    army: { term: 'army', tone: 'amber' },
    resource: { term: 'resources', tone: 'green' },
    hero: { term: 'heroes', tone: 'violet' },
    troop: { term: 'troops', tone: 'blue' },
    spell: { term: 'spells', tone: 'teal' },
    siege: { term: 'siegeMachines', tone: 'slate' },
    pet: { term: 'pets', tone: 'green' },
    wall: { term: 'walls', tone: 'slate' },
    other: { tone: 'slate' },
};
