import { PLAN_NAME_LIMIT, PLAN_SIZE_LIMIT, PLAN_TOOLS } from '../../core/plans/planRules.js';
import { idParams, object, oneOf, text, uuid } from '../http/schemas.js';
import { deletePlan, listPlans, savePlan } from './queries.js';

const contents = {
    type: 'object',
    description: `Inputs and result share ${PLAN_SIZE_LIMIT} characters of JSON.`,
};

const schemas = {
    list: { summary: 'Lists saved plans, last changed first', access: 'player' },
    save: {
        summary: 'Saves one plan under an id made on the device',
        access: 'player',
        body: object(
            {
                id: uuid,
                tool: oneOf(PLAN_TOOLS),
                name: text(PLAN_NAME_LIMIT, { default: '' }),
                inputs: contents,
                result: { ...contents, default: {} },
            },
            ['id', 'tool', 'inputs'],
        ),
    },
    remove: { summary: 'Deletes a plan', access: 'player', params: idParams },
};

export default async function planRoutes(app) {
    const { db, now } = app;

    app.get('/plans', { schema: schemas.list }, ({ user }) => listPlans(db, user.id));

    app.put('/plans', { schema: schemas.save }, ({ user, body }) =>
        savePlan(db, user.id, body, now()),
    );

    app.delete('/plans/:id', { schema: schemas.remove }, async ({ user, params }, reply) => {
        await deletePlan(db, user.id, params.id);
        return reply.code(204).send();
    });
}
