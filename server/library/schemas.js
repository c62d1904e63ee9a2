import { LINK_TEXT_LIMIT } from '../../core/links/gameLinks.js';
import { ITEM_STATES, SEARCH_LIMIT, SORTS } from '../../core/library/vocabulary.js';
import { idParams, isoTime, object, oneOf, paging, text, version } from '../http/schemas.js';

export const visitorHeaders = {
    type: 'object',
    properties: { 'x-install-id': text(128, { description: 'Required of guests.' }) },
};

export function shelfSchemas({ table, itemType, filters, fields, requiredFields }) {
    const search = { ...filters, q: text(SEARCH_LIMIT), ...paging };
    const editable = {
        ...fields,
        gameLink: text(LINK_TEXT_LIMIT, { description: 'The link, or any text that holds it.' }),
        state: oneOf(ITEM_STATES),
    };
    return {
        list: {
            summary: `Lists published ${table}`,
            access: 'anonymous',
            querystring: object({ ...search, sort: oneOf(SORTS, { default: 'newest' }) }),
        },
        counts: { summary: `Counts published ${table} under each filter`, access: 'anonymous' },
        read: {
            summary: `Answers one ${itemType}; a draft or retired one only to curators`,
            access: 'guestOrPlayer',
            params: idParams,
        },
        copy: {
            summary: 'Counts a copy, once for each user and UTC day',
            access: 'guestOrPlayer',
            params: idParams,
            headers: visitorHeaders,
            querystring: object({
                copiedAt: { ...isoTime, description: 'When a copy that is sent late was made.' },
            }),
        },
        listAll: {
            summary: `Lists ${table} in any state, last edited first`,
            access: 'curator',
            querystring: object({ ...search, state: oneOf(ITEM_STATES) }),
        },
        create: {
            summary: `Adds one ${itemType}, as a draft unless \`state\` says otherwise`,
            access: 'curator',
            body: object(editable, ['gameLink', ...requiredFields]),
        },
        change: {
            summary: `Edits, publishes or retires one ${itemType}; a stale \`version\` gets 409`,
            access: 'curator',
            params: idParams,
            body: object({ ...editable, version }),
        },
    };
}
