import { ATTENTION_REASONS } from '../../core/curation/attention.js';
import { IMPORT_LIMIT_MB, SELECTION_LIMIT } from '../../core/curation/limits.js';
import { DEFAULT_CATEGORY } from '../../core/import/labels.js';
import { CATEGORIES } from '../../core/library/vocabulary.js';
import { listOf, object, oneOf, paging, text } from '../http/schemas.js';
import { acceptUploads, withUpload } from '../http/uploads.js';
import { markChecked } from '../layouts/linkChecks.js';
import { countNeedingAttention, listNeedingAttention, retireLayouts } from './attention.js';
import { importAside } from './importAside.js';

const selection = object({ ids: { ...listOf(text(64), SELECTION_LIMIT), minItems: 1 } }, ['ids']);

const schemas = {
    attention: {
        summary: 'Lists the published layouts that need a curator for one reason',
        access: 'curator',
        querystring: object({
            reason: oneOf(ATTENTION_REASONS, { default: ATTENTION_REASONS[0] }),
            ...paging,
        }),
    },
    attentionCounts: { summary: 'Counts the layouts under each reason', access: 'curator' },
    checked: {
        summary: "Clears layouts' reports and restarts their idle days",
        access: 'curator',
        body: selection,
    },
    retire: { summary: 'Retires several layouts', access: 'curator', body: selection },
    import: {
        summary: `Imports a form's file of up to ${IMPORT_LIMIT_MB} MB: CSV, JSON or a list of links`,
        access: 'curator',
        consumes: ['multipart/form-data'],
        querystring: object({
            category: oneOf(CATEGORIES, {
                default: DEFAULT_CATEGORY,
                description: 'For rows that name none of ours.',
            }),
            state: oneOf(['published', 'draft'], { default: 'published' }),
            preview: { type: 'boolean', default: false, description: 'Reports and adds nothing.' },
        }),
    },
};

export default async function curationRoutes(app) {
    const { db, now, answers } = app;
    await acceptUploads(app);

    app.get('/console/attention', { schema: schemas.attention }, ({ query }) =>
        listNeedingAttention(db, query, now()),
    );

    app.get('/console/attention/counts', { schema: schemas.attentionCounts }, () =>
        countNeedingAttention(db, now()),
    );

    app.post('/console/layouts/checked', { schema: schemas.checked }, async ({ body }) => ({
        count: await markChecked(db, body.ids, now().toISOString()),
    }));

    app.post('/console/layouts/retire', { schema: schemas.retire }, async ({ body }) => {
        const count = await retireLayouts(db, body.ids, now().toISOString());
        answers.clear();
        return { count };
    });

    app.post('/console/layouts/import', { schema: schemas.import }, async (request, reply) => {
        const report = await withUpload(request, IMPORT_LIMIT_MB, (file) =>
            importAside(db, file, { ...request.query }, now()),
        );
        answers.clear();
        return reply.type('application/json; charset=utf-8').send(report);
    });
}
