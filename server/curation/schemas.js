import { ATTENTION_REASONS } from '../../core/curation/attention.js';
import {
    CATEGORY_MAP_LIMIT,
    IMPORT_LIMIT_MB,
    SELECTION_LIMIT,
} from '../../core/curation/limits.js';
import { DATE_ORDERS } from '../../core/import/dates.js';
import { DEFAULT_CATEGORY } from '../../core/import/labels.js';
import { CATEGORIES } from '../../core/library/vocabulary.js';
import { ANY_JSON, FLAG, NUMBER, TEXT, TIME, many, maybe, pageOf, shape } from '../http/answers.js';
import { idParams, listOf, object, oneOf, paging, text, version } from '../http/schemas.js';
import { layoutShelf } from '../layouts/shelf.js';
import { curatorItemFields } from '../library/items.js';
import { curatorSearchOf } from '../library/schemas.js';
import { IDS_PER_PAGE } from './selection.js';
import { UNDO_MINUTES } from './undo.js';

const forCurators = (summary, input, answer) => ({
    summary,
    access: 'curator',
    ...input,
    response: { 200: answer },
});

const ids = { ...listOf(text(64), SELECTION_LIMIT), minItems: 1 };
const selection = { body: object({ ids }, ['ids']) };
const reason = oneOf(ATTENTION_REASONS, { default: ATTENTION_REASONS[0] });
const { cursor } = paging;

const CHANGED = { count: NUMBER, undoId: TEXT };
const PROBLEM = shape({ code: TEXT, message: TEXT, details: ANY_JSON });
const IMPORT_REPORT = shape({
    added: NUMBER,
    duplicate: NUMBER,
    refused: NUMBER,
    titlesSupplied: NUMBER,
    picturesToDownload: NUMBER,
    ambiguousDate: maybe(TEXT),
    categories: many(shape({ name: TEXT, category: TEXT, isChosen: FLAG, count: NUMBER })),
    rows: many(
        shape({
            row: NUMBER,
            outcome: TEXT,
            title: TEXT,
            reason: PROBLEM,
            village: TEXT,
            level: NUMBER,
            hiddenState: TEXT,
            notices: many(PROBLEM),
        }),
    ),
});

export const selectionSchemas = (shelf) => ({
    ids: forCurators(
        `Lists the ids of all ${shelf.table} that match, ${IDS_PER_PAGE} to a page`,
        { querystring: object({ ...curatorSearchOf(shelf), cursor }) },
        pageOf(TEXT),
    ),
    state: forCurators(
        `Publishes or retires several ${shelf.table}; one that is unfit to publish is \`refused\``,
        {
            body: object(
                {
                    ids,
                    state: oneOf(['published', 'retired']),
                    version: { ...version, description: "A single item's; a stale one gets 409." },
                },
                ['ids', 'state'],
            ),
        },
        shape({ ...CHANGED, refused: NUMBER }),
    ),
});

export const schemas = {
    attention: forCurators(
        'Lists the published layouts that need a curator for one reason',
        { querystring: object({ reason, ...paging }) },
        pageOf(shape({ ...curatorItemFields(layoutShelf), reportCount: NUMBER, idleSince: TIME })),
    ),
    attentionIds: forCurators(
        `Lists the ids of all layouts under one reason, ${IDS_PER_PAGE} to a page`,
        { querystring: object({ reason, cursor }) },
        pageOf(TEXT),
    ),
    attentionCounts: forCurators(
        'Counts the layouts under each reason',
        {},
        shape(Object.fromEntries(ATTENTION_REASONS.map((name) => [name, NUMBER]))),
    ),
    coverage: forCurators(
        'Counts the published, unpictured and unconfirmed layouts of each level and category',
        {},
        pageOf(
            shape({
                village: TEXT,
                level: NUMBER,
                category: TEXT,
                count: NUMBER,
                unpictured: NUMBER,
                unconfirmed: NUMBER,
            }),
        ),
    ),
    checked: forCurators(
        "Clears layouts' reports and restarts their idle days",
        selection,
        shape(CHANGED),
    ),
    retire: forCurators(
        'Retires those of several layouts that are published',
        selection,
        shape(CHANGED),
    ),
    undo: forCurators(
        `Takes back the change that answered this \`undoId\`, within ${UNDO_MINUTES} minutes`,
        { params: idParams },
        shape({ count: NUMBER }),
    ),
    import: forCurators(
        `Imports a form's file of up to ${IMPORT_LIMIT_MB} MB: CSV, JSON or a list of links`,
        {
            consumes: ['multipart/form-data'],
            querystring: object({
                category: oneOf(CATEGORIES, {
                    default: DEFAULT_CATEGORY,
                    description: 'For rows that name none of ours.',
                }),
                map: text(CATEGORY_MAP_LIMIT * 100, {
                    description: "Ours for the file's categories, one a line, as `Legend=trophy`.",
                }),
                dates: oneOf(DATE_ORDERS, {
                    description: 'How to read a date such as 01/02/2026.',
                }),
                state: oneOf(['published', 'draft'], { default: 'published' }),
                preview: {
                    type: 'boolean',
                    default: false,
                    description: 'Reports and adds nothing.',
                },
            }),
        },
        IMPORT_REPORT,
    ),
};
