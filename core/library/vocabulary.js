/** The values of a layout's field `village`. */
export const LAYOUT_REALMS = ['main', 'second', 'capital'];

export const CATEGORIES = [
    'farming',
    'trophy',
    'war',
    'tournament',
    'artistic',
    'popular',
    'topLeague',
];

export const TRAITS = [
    'all-round',
    'anti-air',
    'anti-ground',
    'anti-2-star',
    'anti-3-star',
    'star-denial',
    'hybrid',
    'game-default',
];

/** By level: the peak is 0. */
export const DISTRICTS = [
    'Capital Peak',
    'Barbarian Camp',
    'Wizard Valley',
    'Balloon Lagoon',
    "Builder's Workshop",
    'Dragon Cliffs',
    'Golem Quarry',
    'Skeleton Park',
    'Goblin Mines',
];

export const ITEM_TYPES = ['layout', 'army'];
export const ITEM_STATES = ['draft', 'published', 'retired'];
export const SORTS = ['newest', 'copies'];

/** What the console's list can ask a layout to be without. */
export const LACKS = ['picture', 'confirmation'];

export const CHECK_LIMIT = 1000;
export const TITLE_LIMIT = 80;
export const CREDIT_LIMIT = 120;
export const NOTE_LIMIT = 500;
export const SEARCH_LIMIT = 80;
export const FAVOURITES_LIMIT = 1000;
