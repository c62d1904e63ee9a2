import { SCREEN } from './screens';

/** What differs between the library's two shelves, by `itemType`. */
export const SHELF = {
    layout: { path: '/layouts', screen: SCREEN.layoutDetail, titleOf: (item) => item.title },
    army: { path: '/armies', screen: SCREEN.armyDetail, titleOf: (item) => item.name },
};

export const CATEGORY_LOOK = {
    farming: { tone: 'green', icon: 'leaf' },
    trophy: { tone: 'amber', icon: 'trophy' },
    war: { tone: 'red', icon: 'shield' },
    tournament: { tone: 'blue', icon: 'podium' },
    artistic: { tone: 'pink', icon: 'color-palette' },
    popular: { tone: 'teal', icon: 'flame' },
    topLeague: { tone: 'violet', icon: 'diamond' },
};

export const TRAIT_ICON = {
    'all-round': 'aperture',
    'anti-air': 'airplane',
    'anti-ground': 'footsteps',
    'anti-2-star': 'star-half',
    'anti-3-star': 'star',
    'star-denial': 'star-outline',
    hybrid: 'git-merge',
    'game-default': 'home',
};

// Screenshots are about this shape. The base is a diamond in the middle, with scenery to each side.
export const PICTURE_RATIO = 16 / 9;
export const BASE_RATIO = 4 / 3;

/** A layout's date as a time. It names a day, which must not shift with the player's time zone. */
export const listedTime = ({ listedOn }) => `${listedOn}T12:00`;
