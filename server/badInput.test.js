// Every route that the app declares, given what no good client would send.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BODY_LIMIT } from './http/input.js';
import { listRoutes } from './testing/routeList.js';
import { sampleRequest } from './testing/sampleRequest.js';
import { startTestServer } from './testing/testServer.js';

const routes = await listRoutes();
const PARTS = ['params', 'querystring', 'body'];
const JSON_TYPE = { 'content-type': 'application/json' };

const ODD_VALUES = [
    null,
    '',
    ' ',
    -1,
    1.5,
    1e30,
    true,
    [],
    {},
    [[{}]],
    '\0',
    "';--",
    '__proto__',
    'constructor',
    '%',
    '9999-12-31T23:59:60-23:59',
    'x'.repeat(3000),
];

function* unlimited(schema, path) {
    const limit = { string: 'maxLength', integer: 'maximum', number: 'maximum', array: 'maxItems' }[
        schema.type
    ];
    if (limit && !schema.enum && schema[limit] === undefined) yield path;
    if (schema.items) yield* unlimited(schema.items, path);
    for (const [name, inner] of Object.entries(schema.properties ?? {}))
        yield* unlimited(inner, `${path}.${name}`);
}

test('every route has a summary, a schema for its parameters, and a limit on every value', () => {
    for (const { method, url, schema } of routes) {
        assert.ok(schema.summary, url);
        assert.equal(url.includes(':'), Boolean(schema.params), url);
        assert.deepEqual(
            [...PARTS, 'headers'].flatMap((part) => [
                ...unlimited(schema[part] ?? {}, `${method} ${url} ${part}`),
            ]),
            [],
        );
    }
});

test('an odd value in any field of any route is never a 500', async (t) => {
    const { signUp } = await startTestServer(t);
    for (const route of routes) {
        const curator = await signUp({ role: 'curator' });
        const fields = PARTS.flatMap((part) =>
            Object.keys(route.schema[part]?.properties ?? {}).map((name) => [part, name]),
        );
        for (const [part, name] of fields) {
            for (const value of ODD_VALUES) {
                const { method, url, body } = sampleRequest(route, { [part]: { [name]: value } });
                const { status } = await curator[method](url, body);
                assert.notEqual(
                    status,
                    500,
                    `${method} ${route.url} ${name}=${JSON.stringify(value).slice(0, 20)}`,
                );
            }
        }
    }
});

test('a malformed, oversized or deeply nested body gets a 4xx with a code and a message', async (t) => {
    const { curator } = await startTestServer(t);
    for (const route of routes.filter(({ schema }) => schema.body)) {
        const bodies = [
            '{"cut":',
            '[]',
            '{"__proto__":{"role":"curator"}}',
            `{"deep":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
            `"${'x'.repeat(route.bodyLimit ?? BODY_LIMIT)}"`,
        ];
        const { method, url } = sampleRequest(route);
        for (const text of bodies) {
            const { status, body } = await curator[method](url, text, JSON_TYPE);
            assert.ok(
                status >= 400 && status < 500,
                `${method} ${url} answered ${status} to ${text.slice(0, 20)}`,
            );
            assert.ok(body.code && body.message);
        }
    }
});

test('an unknown or broken address gets the same shape of error', async (t) => {
    const { guest } = await startTestServer(t);
    for (const url of [
        '/nothing',
        '/layouts/%E0%A4',
        `/layouts/${'x'.repeat(500)}`,
        '/a%00b',
        '/..%2f..%2fpackage.json',
    ]) {
        const { status, body } = await guest.get(url);
        assert.ok(status >= 400 && status < 500 && body.code, `${url} answered ${status}`);
    }
});
