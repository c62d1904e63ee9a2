import { RuleError } from '../../core/RuleError.js';
import { checkPlan } from '../../core/plans/planRules.js';
import { planCalls } from '../api/plans';
import { newId } from '../lib/ids';
import { changePlans, usePlans } from '../store/plans';
import { isSignedIn } from '../store/session';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();

const without = (id) => (plans) => plans.filter((plan) => plan.id !== id);
const synced = (plan) => ({ ...plan, isSynced: true });

/** Saves to the account, or for a guest to the device, and resolves to the saved plan. */
export const savePlan = ({ id = newId(), tool, name, inputs, result }) =>
    inTurn(async () => {
        if (!name.trim()) throw new RuleError('planNameMissing');
        const plan = { id, tool, name: name.trim(), inputs, result };
        checkPlan(plan, without(id)(usePlans.getState().plans).length);

        const saved = isSignedIn()
            ? synced(await planCalls.save(plan))
            : { ...plan, updatedAt: new Date().toISOString(), isSynced: false };
        changePlans((plans) => [saved, ...without(id)(plans)]);
        return saved;
    });

export const deletePlan = ({ id, isSynced }) =>
    inTurn(async () => {
        if (isSynced) await planCalls.remove(id);
        changePlans(without(id));
    });

/** Joins a guest's plans to the account. One that the account has no room for stays on the device. */
export const syncPlans = () =>
    inTurn(async () => {
        if (!isSignedIn()) return;
        const refused = [];
        for (const plan of usePlans
            .getState()
            .plans.filter(({ isSynced }) => !isSynced)
            .reverse()) {
            await planCalls.save(plan).catch((error) => {
                if (error.isPassing) throw error;
                refused.unshift(plan);
            });
        }
        const { items } = await planCalls.list();
        if (isSignedIn()) changePlans(() => [...refused, ...items.map(synced)]);
    });

export const forgetAccountPlans = () =>
    changePlans((plans) => plans.filter((plan) => !plan.isSynced));
