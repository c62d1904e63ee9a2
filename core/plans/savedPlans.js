import { RuleError } from '../RuleError.js';
import { PLAN_NAME_LIMIT } from './planKind.js';

/** The API takes a plan without a name, but a player must give one. */
export function readPlanName(typed) {
    if (!typed.trim()) throw new RuleError('planNameMissing');
    return typed.trim();
}

/** `wanted`, with a number after it if a plan has that name already. */
export function unusedName(wanted, plans) {
    const taken = new Set(plans.map(({ name }) => name));
    let name = wanted.trim().slice(0, PLAN_NAME_LIMIT);
    for (let number = 2; name && taken.has(name); number += 1) {
        const suffix = ` (${number})`;
        name = wanted.trim().slice(0, PLAN_NAME_LIMIT - suffix.length) + suffix;
    }
    return name;
}

/** Whether a plan still gives the figures that were saved with it. A later release may add others. */
export const isSameResult = (saved, result) =>
    !result ||
    Object.keys(saved).every((name) => !(name in result) || saved[name] === result[name]);

/** When a timed plan finishes, in milliseconds; undefined for any other. */
export function finishOf({ inputs, result }) {
    const start = inputs.options?.startAt ?? Date.parse(inputs.startedAt);
    const finish = result.endsAt ?? start + result.seconds * 1000;
    return Number.isFinite(finish) ? finish : undefined;
}
