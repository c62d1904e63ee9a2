import { RuleError } from '../../core/RuleError.js';

/** A refusal with its own status. Any other RuleError is answered as 400. */
export class HttpProblem extends RuleError {
    constructor(statusCode, code, details) {
        super(code, details);
        this.statusCode = statusCode;
    }
}
