import { setTimeout as sleep } from 'node:timers/promises';

import { RuleError } from '../../core/RuleError.js';
import { HttpProblem } from './HttpProblem.js';

// Refused at once, a client that asks in a loop would keep the server as busy as before.
const REFUSAL_PAUSE_MS = 200;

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
export async function answerError(error, request, reply) {
    const { statusCode = 400, code, message, details } = asProblem(error, request);
    if (statusCode === 429) await sleep(REFUSAL_PAUSE_MS);
    return reply.code(statusCode).send({ code, message, details });
}
