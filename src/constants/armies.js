export const DIFFICULTY_TONE = { easy: 'green', medium: 'amber', hard: 'red' };

/** Each part of an army is told by its tone and icon, the same everywhere. */
export const PART_LOOK = {
    troops: { tone: 'blue', icon: 'people' },
    spells: { tone: 'pink', icon: 'flask' },
    sieges: { tone: 'amber', icon: 'construct' },
    heroes: { tone: 'violet', icon: 'star' },
    castle: { tone: 'teal', icon: 'business' },
};

/** The part that each of a hall's capacities measures. */
export const PART_MEASURED = {
    troops: 'troops',
    spells: 'spells',
    sieges: 'sieges',
    heroSlots: 'heroes',
    castleTroops: 'troops',
    castleSpells: 'spells',
    castleSieges: 'sieges',
};

/** The colour of a glyph's tile. Buildings, and units that the tables lack, are slate. */
export const KIND_TONE = {
    troop: 'blue',
    super: 'red',
    squad: 'teal',
    siege: 'amber',
    spell: 'pink',
    hero: 'violet',
    guardian: 'violet',
    pet: 'green',
    equipment: 'teal',
};
