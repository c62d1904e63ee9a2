// A look-up's failure as an ordinary outcome, since a profile outlives most of them.
import { RuleError } from '../../core/RuleError.js';

/** `{value}`, or `{error}` if the game refuses or fails. */
export const settled = (lookUp) =>
    lookUp.then(
        (value) => ({ value }),
        (error) => {
            if (error instanceof RuleError) return { error };
            throw error;
        },
    );

export const isMissing = (error) => error?.statusCode === 404;

export const toProblem = ({ code, message }) => ({ code, message });
