import { checkPlan } from '../../core/plans/planRules.js';
import { withUserLock } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';

const toPlan = (row) => ({
    ...row,
    inputs: JSON.parse(row.inputs),
    result: JSON.parse(row.result),
});

const plansOf = (db, userId) => db.selectFrom('plans').where('userId', '=', userId);

export async function listPlans(db, userId) {
    const rows = await plansOf(db, userId).selectAll().orderBy('updatedAt', 'desc').execute();
    return { items: rows.map(toPlan), next: null };
}

/** Ids are made on devices, so a plan's key includes its owner: no id can reach another's plan. */
export const savePlan = (db, userId, plan, now) =>
    withUserLock(db, userId, async (trx) => {
        checkPlan(plan, await countRows(plansOf(trx, userId).where('id', '!=', plan.id)));
        const columns = {
            tool: plan.tool,
            name: plan.name.trim(),
            inputs: JSON.stringify(plan.inputs),
            result: JSON.stringify(plan.result),
            updatedAt: now.toISOString(),
        };
        const row = await trx
            .insertInto('plans')
            .values({ ...columns, userId, id: plan.id })
            .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(columns))
            .returningAll()
            .executeTakeFirst();
        return toPlan(row);
    });

export const deletePlan = (db, userId, id) =>
    db.deleteFrom('plans').where('userId', '=', userId).where('id', '=', id).execute();
