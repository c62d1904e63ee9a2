import { RuleError } from '../RuleError.js';

export const PLAN_TOOLS = ['upgrade', 'medals', 'heroEquip', 'potion'];
export const PLAN_NAME_LIMIT = 60;
// Together these keep all plans inside the 2 MB that Android stores under one key.
export const PLANS_LIMIT = 50;
export const PLAN_SIZE_LIMIT = 32_000;

/** Checks a plan that is about to join `otherPlans` saved ones. */
export function checkPlan({ inputs, result }, otherPlans) {
    if (JSON.stringify([inputs, result]).length > PLAN_SIZE_LIMIT) {
        throw new RuleError('planTooLarge', { limit: PLAN_SIZE_LIMIT });
    }
    if (otherPlans >= PLANS_LIMIT) throw new RuleError('plansFull', { limit: PLANS_LIMIT });
}
