import { LINK_TEXT_LIMIT } from '../../core/links/gameLinks.js';
import { CHECK_LIMIT, ITEM_STATES, SEARCH_LIMIT, SORTS } from '../../core/library/vocabulary.js';
import { FLAG, NUMBER, TEXT, many, pageOf, shape } from '../http/answers.js';
import {
    idParams,
    isoTime,
    listOf,
    object,
    oneOf,
    paging,
    text,
    uuid,
    version,
} from '../http/schemas.js';
import { curatorItemFields, itemFields } from './items.js';

export const visitorHeaders = {
    type: 'object',
    properties: { 'x-install-id': text(128, { description: 'Required of guests.' }) },
};

const searchOf = (shelf) => ({ ...shelf.filters, ...shelf.moreFilters, q: text(SEARCH_LIMIT) });

/** The schemas of all that `selectMatching` takes from a curator. */
export const curatorSearchOf = (shelf) => ({
    ...searchOf(shelf),
    ...shelf.curatorFilters,
    state: oneOf(ITEM_STATES),
});

export function shelfSchemas(shelf) {
    const { table, itemType, filters, fields, requiredFields } = shelf;
    const editable = {
        ...fields,
        gameLink: text(LINK_TEXT_LIMIT, { description: 'The link, or any text that holds it.' }),
        state: oneOf(ITEM_STATES),
    };
    const newId = { ...uuid, description: 'The id to give it, so that a retry adds no twin.' };
    const held = { ...listOf(object({ id: text(64), version }, ['id']), CHECK_LIMIT), minItems: 1 };
    const item = shape(itemFields(shelf));
    const curatorItem = shape(curatorItemFields(shelf));
    return {
        list: {
            summary: `Lists published ${table}`,
            access: 'anonymous',
            querystring: object({
                ...searchOf(shelf),
                ...paging,
                sort: oneOf(SORTS, { default: 'newest' }),
            }),
            response: { 200: pageOf(item) },
        },
        counts: {
            summary: `Counts published ${table} under each filter`,
            access: 'anonymous',
            response: { 200: pageOf(shape({ ...filters, count: NUMBER, ...shelf.countFields })) },
        },
        read: {
            summary: `Answers one ${itemType}; a draft or retired one only to curators`,
            access: 'guestOrPlayer',
            params: idParams,
            response: { 200: curatorItem },
        },
        check: {
            summary: `Tells which of the ${table} that a device holds have changed or gone`,
            access: 'anonymous',
            body: object({ items: held }, ['items']),
            response: { 200: shape({ changed: many(item), gone: many(TEXT) }) },
        },
        copy: {
            summary: 'Counts a copy, once for each person and UTC day',
            access: 'guestOrPlayer',
            params: idParams,
            headers: visitorHeaders,
            querystring: object({
                copiedAt: { ...isoTime, description: 'When a copy that is sent late was made.' },
            }),
            response: { 200: shape({ counted: FLAG, copyCount: NUMBER }) },
        },
        listAll: {
            summary: `Lists ${table} in any state, last edited first`,
            access: 'curator',
            querystring: object({ ...curatorSearchOf(shelf), ...paging }),
            response: { 200: pageOf(curatorItem) },
        },
        create: {
            summary: `Adds one ${itemType}, as a draft unless \`state\` says otherwise`,
            access: 'curator',
            body: object({ ...editable, newId }, ['gameLink', ...requiredFields]),
            response: { 201: curatorItem },
        },
        change: {
            summary: `Edits, publishes or retires one ${itemType}; a stale \`version\` gets 409`,
            access: 'curator',
            params: idParams,
            body: object({ ...editable, version }),
            response: { 200: curatorItem },
        },
    };
}
