import { RuleError } from '../../core/RuleError.js';
import { HttpProblem } from './HttpProblem.js';

function asProblem(error, request) {
    if (error instanceof RuleError) return error;
    if (error.statusCode === 413) return new HttpProblem(413, 'tooLarge');
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new HttpProblem(error.statusCode, 'badRequest', { reason: error.message });
    }
    // The stack alone: a driver's error object can carry the values of the failed query.
    request.log.error({ route: request.routeOptions?.url, stack: error.stack }, 'request failed');
    return new HttpProblem(500, 'serverFault');
}

/** Answers every failure as `{code, message, details}`. */
export function answerError(error, request, reply) {
    const { statusCode = 400, code, message, details } = asProblem(error, request);
    return reply.code(statusCode).send({ code, message, details });
}
