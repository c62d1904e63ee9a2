import { RuleError } from '../../core/RuleError.js';

export const BODY_LIMIT = 256 * 1024;
export const NESTING_LIMIT = 16;

// PostgreSQL cannot store a null character, and serialising deep JSON overflows the stack.
function checkValue(value, depth) {
    if (typeof value === 'string' && value.includes('\0')) throw new RuleError('nullCharacter');
    if (value === null || typeof value !== 'object') return;
    if (depth > NESTING_LIMIT) throw new RuleError('nestedTooDeep', { limit: NESTING_LIMIT });
    for (const child of Object.values(value)) checkValue(child, depth + 1);
}

/** Refuses input that no route could use, before any route sees it. */
export function guardInput(app) {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
        // Many clients send this content type on calls that have no body.
        text === '' ? done(null, undefined) : parseJson(request, text, done),
    );

    app.addHook('preValidation', (request, _reply, done) => {
        if (request.url.includes('%00')) throw new RuleError('nullCharacter');
        // A form or a template sends a blank for a filter that is not set.
        for (const name in request.query)
            if (request.query[name] === '') delete request.query[name];
        if (!Buffer.isBuffer(request.body)) checkValue(request.body, 1);
        done();
    });
}
