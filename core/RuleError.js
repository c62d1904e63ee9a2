import { PROBLEMS } from './problems/index.js';

const fillIn = (template, details) =>
    template.replace(/{{(\w+)[^}]*}}/g, (_, name) => String(details[name]));

/**
 * Bad input, named by a `code` from `problems/`. The message is English; the app shows the same
 * code and details in the player's language. `details.field` names the input at fault.
 */
export class RuleError extends Error {
    constructor(code, details = {}) {
        super(fillIn(PROBLEMS[code], details));
        this.name = 'RuleError';
        this.code = code;
        this.details = details;
    }
}

/** Runs a rule for a live form, where bad input is an ordinary outcome: `{value}` or `{error}`. */
export function attempt(rule) {
    try {
        return { value: rule() };
    } catch (error) {
        if (error instanceof RuleError) return { error };
        throw error;
    }
}
