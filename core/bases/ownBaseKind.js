import { TITLE_LIMIT } from '../library/vocabulary.js';
import { readLayoutLink } from '../links/layoutLink.js';
import { textField } from '../records/fields.js';

export const BASE_NOTE_LIMIT = 500;

/** A layout link that a player keeps. One without a title goes by its hall. */
export const OWN_BASES = {
    name: 'myBases',
    path: '/own-bases',
    limit: 200,
    fullCode: 'ownBasesFull',
    fields: {
        gameLink: textField(4000),
        title: textField(TITLE_LIMIT, ''),
        note: textField(BASE_NOTE_LIMIT, ''),
    },
    // The link is rebuilt, so Copy can open nothing but the game.
    check: (fields) => ({ ...fields, gameLink: readLayoutLink(fields.gameLink).url }),
};
