// Writes docs/api.md from the route schemas. With --check, fails if the file is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BODY_LIMIT, NESTING_LIMIT } from '../server/http/input.js';
import { listRoutes } from '../server/testing/routeList.js';
import { ROOT } from './shell.js';

const FILE = join(ROOT, 'docs/api.md');
const PLACES = { params: 'path', querystring: 'query', headers: 'header', body: 'body' };
const WHO = {
    anonymous: 'Anyone',
    guestOrPlayer: 'Anyone',
    player: 'Signed in',
    curator: 'Curators',
};

const INTRODUCTION = `# API reference

Generated from the route schemas by \`npm run docs\`.

- Sign in by sending the token as \`Authorization: Bearer <token>\`. A token that has expired or been revoked gets 401 \`sessionEnded\`.
- Lists answer \`{items, next}\`. Pass \`next\` as \`cursor\` for the following page; it is null on the last.
- Errors answer \`{code, message, details}\`. The message is English, and \`details.field\` names the input at fault.
- Times are ISO 8601. Write a tag's \`#\` as \`%23\`, or leave it out.
- A body is JSON of at most ${BODY_LIMIT / 1024} KB, unless its route says otherwise, nested at most ${NESTING_LIMIT} deep. Unknown fields are ignored.`;

function describeValue(schema) {
    if (schema.enum) return schema.enum.map((value) => `\`${value}\``).join(', ');
    if (schema.format) return schema.format;
    if (schema.type === 'string') return `text up to ${schema.maxLength}`;
    if (schema.type === 'array')
        return `up to ${schema.maxItems} of: ${describeValue(schema.items)}`;
    if (schema.properties) return `\`{${Object.keys(schema.properties).join(', ')}}\``;
    return schema.maximum === undefined ? schema.type : `${schema.minimum} to ${schema.maximum}`;
}

function describeField(place, required, [name, schema]) {
    const notes = [
        required.includes(name) && 'Required.',
        schema.nullable && 'May be null.',
        schema.default !== undefined && `Default \`${JSON.stringify(schema.default)}\`.`,
        schema.description,
    ];
    return `| \`${name}\` | ${place} | ${describeValue(schema)} | ${notes.filter(Boolean).join(' ')} |`;
}

function describeRoute({ method, url, schema, bodyLimit }) {
    const fields = Object.entries(PLACES).flatMap(([part, place]) =>
        Object.entries(schema[part]?.properties ?? {}).map((field) =>
            describeField(place, schema[part].required ?? [], field),
        ),
    );
    return [
        `## ${method} ${url}`,
        [
            `${WHO[schema.access]}. ${schema.summary}.`,
            schema.description,
            bodyLimit && `The body may be ${Math.round(bodyLimit / 1024)} KB.`,
        ]
            .filter(Boolean)
            .join(' '),
        fields.length > 0 &&
            ['| Field | In | Value | Notes |', '| --- | --- | --- | --- |', ...fields].join('\n'),
    ].filter(Boolean);
}

const text = `${[INTRODUCTION, ...(await listRoutes()).flatMap(describeRoute)].join('\n\n')}\n`;

if (!process.argv.includes('--check')) {
    writeFileSync(FILE, text);
} else if (readFileSync(FILE, 'utf8') !== text) {
    console.error('docs/api.md is out of date. Run: npm run docs');
    process.exitCode = 1;
}
