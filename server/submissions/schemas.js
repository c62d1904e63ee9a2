import { DEFAULT_PURPOSE, NOTES_LIMIT } from '../../core/armies/vocabulary.js';
import { PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { LINK_TEXT_LIMIT } from '../../core/links/gameLinks.js';
import { DECLINE_REASONS, SENDABLE_CATEGORIES } from '../../core/submissions/vocabulary.js';
import { armyShelf } from '../armies/shelf.js';
import {
    FLAG,
    NO_CONTENT,
    NUMBER,
    TEXT,
    TIME,
    fileOf,
    maybe,
    pageOf,
    shape,
} from '../http/answers.js';
import { idParams, object, oneOf, paging, text, uuid } from '../http/schemas.js';
import { layoutShelf } from '../layouts/shelf.js';
import { KINDS } from './kinds.js';

const FACTS = {
    id: TEXT,
    kind: { ...TEXT, description: 'layout, screenshot or army' },
    state: { ...TEXT, description: 'waiting, published, declined or withdrawn' },
    reason: maybe(TEXT),
    itemId: maybe(TEXT),
    creditName: maybe(TEXT),
    sentAt: TIME,
    decidedAt: maybe(TIME),
    gameLink: TEXT,
    level: NUMBER,
    // Of a layout or a screenshot
    title: TEXT,
    category: TEXT,
    village: TEXT,
    hall: NUMBER,
    // Of an army
    name: TEXT,
    difficulty: TEXT,
    purpose: TEXT,
    notes: TEXT,
};
const SUBMISSION = shape(FACTS);
const QUEUE_ENTRY = shape({
    ...FACTS,
    imageUrl: maybe(TEXT),
    holder: maybe(shape({ id: TEXT, title: TEXT, state: TEXT })),
    isNeedless: FLAG,
    replacedIn: maybe({
        ...TEXT,
        description: 'The layout in which a curator replaced this link.',
    }),
});

const gameLink = text(LINK_TEXT_LIMIT);
const sent = (fields, required) =>
    object(
        {
            ...fields,
            sendId: { ...uuid, description: 'Made by the sender. A repeat adds nothing.' },
            agrees: { type: 'boolean', enum: [true], description: 'It may be shown to everyone.' },
            isCredited: { type: 'boolean', default: false },
        },
        [...required, 'sendId', 'agrees'],
    );
const sending = { access: 'player', response: { 200: SUBMISSION, 201: SUBMISSION } };
const withPicture = (what, querystring) => ({
    ...sending,
    summary: `Sends ${what} to the curators, as a form's file of up to ${PICTURE_LIMIT_MB} MB`,
    consumes: ['multipart/form-data'],
    querystring,
});

const deciding = { access: 'curator', params: idParams, response: { 200: SUBMISSION } };
const edits = Object.fromEntries(
    Object.values(KINDS).flatMap(({ shelf, editable }) =>
        Object.entries(shelf.fields).filter(([name]) => editable.includes(name)),
    ),
);
const { name, level, difficulty, purpose } = armyShelf.fields;

export const schemas = {
    layout: withPicture(
        'a layout and its screenshot',
        sent({ gameLink, title: layoutShelf.fields.title, category: oneOf(SENDABLE_CATEGORIES) }, [
            'gameLink',
            'title',
            'category',
        ]),
    ),
    screenshot: withPicture(
        'a screenshot for a layout that has none',
        sent({ layoutId: text(64) }, ['layoutId']),
    ),
    army: {
        ...sending,
        summary: 'Sends an army to the curators',
        body: sent(
            {
                gameLink,
                name,
                level,
                difficulty,
                purpose: { ...purpose, default: DEFAULT_PURPOSE },
                notes: text(NOTES_LIMIT),
            },
            ['gameLink', 'name', 'level', 'difficulty'],
        ),
    },
    list: {
        summary: 'Lists what the player has sent, newest first',
        access: 'player',
        querystring: object(paging),
        response: { 200: pageOf(SUBMISSION) },
    },
    withdraw: {
        summary: "Erases one of the player's submissions that is waiting or declined",
        access: 'player',
        params: idParams,
        response: NO_CONTENT,
    },
    queue: {
        summary: 'Answers the submissions that have waited longest, and how many wait in all',
        access: 'curator',
        querystring: object({ limit: paging.limit }),
        response: { 200: pageOf(QUEUE_ENTRY, { count: NUMBER }) },
    },
    count: {
        summary: 'Counts the waiting submissions',
        access: 'curator',
        response: { 200: shape({ count: NUMBER }) },
    },
    picture: {
        summary: "Answers a waiting submission's picture as WebP",
        access: 'curator',
        params: idParams,
        response: fileOf('image/webp'),
    },
    approve: {
        ...deciding,
        summary: 'Publishes a waiting submission, with any edits; one that is decided gets 409',
        body: object({
            ...edits,
            keepsCredit: { type: 'boolean', default: true },
            replaces: text(64, { description: 'The draft or retired layout with the same link.' }),
        }),
    },
    decline: {
        ...deciding,
        summary: 'Declines a waiting submission; one that is decided gets 409',
        body: object({ reason: oneOf(DECLINE_REASONS) }, ['reason']),
    },
    reopen: { ...deciding, summary: 'Puts a declined submission back in the queue' },
};
