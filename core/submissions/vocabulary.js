import { CATEGORIES } from '../library/vocabulary.js';

/** The shelf that each kind of submission goes to. */
export const ITEM_TYPE_OF_KIND = { layout: 'layout', screenshot: 'layout', army: 'army' };

/** What a curator can say in declining each kind. */
export const REASONS_OF_KIND = {
    layout: ['deadLink', 'poorPicture', 'duplicate', 'unsuitable'],
    screenshot: ['poorPicture', 'wrongPicture', 'duplicate', 'unsuitable'],
    army: ['duplicate', 'unsuitable'],
};
export const DECLINE_REASONS = [...new Set(Object.values(REASONS_OF_KIND).flat())];

// These two say who uses a layout, which is for a curator to vouch for.
const CURATORS_CATEGORIES = ['popular', 'topLeague'];
export const SENDABLE_CATEGORIES = CATEGORIES.filter((name) => !CURATORS_CATEGORIES.includes(name));

export const WAITING_LIMIT = 10;
export const DAILY_LIMIT = 20;
/** Pictures a day, unreadable ones included. */
export const UPLOAD_LIMIT = 40;
/** Of all players together. Accounts cost nothing, so this is what bounds the waiting pictures. */
export const QUEUE_LIMIT = 1000;
export const DECLINED_KEPT_DAYS = 30;
