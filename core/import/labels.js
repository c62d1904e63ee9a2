// Other people's categories, tags and states, in our vocabulary.
import { CATEGORIES } from '../library/vocabulary.js';
import { foldForSearch } from '../text.js';
import { plainName } from './columns.js';

/** For rows whose category is none of ours, unless the curator chooses another. */
export const DEFAULT_CATEGORY = 'war';

const CATEGORY_BY_NAME = new Map([
    ...CATEGORIES.map((category) => [plainName(category), category]),
    ['farm', 'farming'],
    ['hybrid', 'farming'],
    ['homevillage', 'trophy'],
    ['fun', 'artistic'],
    ['progress', 'artistic'],
]);

// Some sites split "anti air" into two tags, so tags are matched as one run of words.
const TRAIT_PATTERNS = {
    'all-round': /\b(all a?round|anti everything)\b/,
    'anti-air': /\banti air\b/,
    'anti-ground': /\banti ground\b/,
    'star-denial': /\b(star denial|anti (\d )?stars?)\b/,
    hybrid: /\bhybrid\b/,
    'game-default': /\bgame default\b/,
};

export const categoryNamed = (name) => CATEGORY_BY_NAME.get(plainName(name));

/** 'draft' or 'retired' if the name says so: a file cannot publish what the curator did not. */
export const hiddenStateNamed = (name) =>
    ['draft', 'retired'].find((state) => state === plainName(name));

export function traitsNamed(tags) {
    const words = foldForSearch(tags).replace(/[^a-z\d]+/g, ' ');
    return Object.keys(TRAIT_PATTERNS).filter((trait) => TRAIT_PATTERNS[trait].test(words));
}
