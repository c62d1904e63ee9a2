import { DAY_MS, isoAfter } from '../time.js';

const NEW_DAYS = 7;
// The game drops a link after this long unopened, so an older confirmation proves nothing.
export const CONFIRMED_DAYS = 90;

/** Whether a layout or army wears the New mark. Starters and undated imports have no `newSince`. */
export const isNewItem = ({ newSince }, now) =>
    Boolean(newSince) && now - Date.parse(newSince) < NEW_DAYS * DAY_MS;

/** A layout is confirmed if its link opened in the game after this time. */
export const confirmedSince = (now) => isoAfter(now, -CONFIRMED_DAYS * DAY_MS);

export const isConfirmed = ({ lastOpenedAt }, now) => (lastOpenedAt ?? '') > confirmedSince(now);
