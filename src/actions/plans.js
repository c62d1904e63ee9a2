import { RuleError } from '../../core/RuleError.js';
import { checkPlan } from '../../core/plans/planRules.js';
import { planCalls } from '../api/plans';
import { newId } from '../lib/ids';
import { changePlans, usePlans } from '../store/plans';
import { isSignedIn } from '../store/session';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();

const storedPlans = () => usePlans.getState().plans;
const without = (id) => (plans) => plans.filter((plan) => plan.id !== id);
const synced = (plan) => ({ ...plan, isSynced: true });
const deviceOnly = (plans) => plans.filter((plan) => !plan.isSynced);

async function save({ name, ...fields }, own) {
    if (!name.trim()) throw new RuleError('planNameMissing');
    const plan = { ...fields, name: name.trim() };
    // Plans that an account had no room for do not count against it.
    const others = without(plan.id)(storedPlans()).filter(
        ({ isSynced }) => isSynced === isSignedIn(),
    );
    checkPlan(plan, others.length);

    const saved = isSignedIn()
        ? synced(await own(planCalls.save(plan)))
        : { ...plan, updatedAt: new Date().toISOString(), isSynced: false };
    changePlans((plans) => [saved, ...without(plan.id)(plans)]);
    return saved;
}

/** Saves to the account, or for a guest to the device, and resolves to the saved plan. */
export const savePlan = ({ id = newId(), tool, name, inputs, result }) =>
    inTurn(forThisPlayer((own) => save({ id, tool, name, inputs, result }, own)));

export const deletePlan = ({ id }) =>
    inTurn(
        forThisPlayer(async () => {
            // Also one that seems to be on the device alone: the answer to its upload may be lost.
            if (isSignedIn()) await planCalls.remove(id);
            changePlans(without(id));
        }),
    );

async function exchangeWithAccount(own) {
    if (!isSignedIn()) return;
    for (const plan of deviceOnly(storedPlans()).reverse()) {
        try {
            const saved = synced(await own(planCalls.save(plan)));
            // At once, since sending it again later would undo an edit made on another device.
            changePlans((plans) => plans.map((kept) => (kept.id === plan.id ? saved : kept)));
        } catch (error) {
            if (error.isPassing) throw error;
        }
    }
    const { items } = await own(planCalls.list());
    changePlans((plans) => [...deviceOnly(plans), ...items.map(synced)]);
}

/** Joins a guest's plans to the account. One that the account has no room for stays on the device. */
export const syncPlans = () => inTurn(forThisPlayer(exchangeWithAccount));

export const forgetAccountPlans = () => changePlans(deviceOnly);
