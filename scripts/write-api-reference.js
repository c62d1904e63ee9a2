// Writes docs/api.md from the route schemas. With --check, fails if the file is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BODY_LIMIT, NESTING_LIMIT } from '../server/http/input.js';
import { listRoutes } from '../server/testing/routeList.js';
import { createAnswerWriter } from './api/answers.js';
import { describeInputs } from './api/inputs.js';
import { ROOT } from './shell.js';

const FILE = join(ROOT, 'docs/api.md');
const WHO = {
    anonymous: 'Anyone',
    guestOrPlayer: 'Anyone',
    player: 'Signed in',
    curator: 'Curators',
};

const INTRODUCTION = `# API reference

This page lists every route for a program that calls the server. \`npm run docs\` writes it from the route schemas.

- Sign in by sending the token as \`Authorization: Bearer <token>\`. A token that has expired or been revoked gets 401 \`sessionEnded\`.
- Lists answer \`{items, next}\`. Pass \`next\` as \`cursor\` for the following page; it is null on the last.
- Errors answer \`{code, message, details}\`. The message is English, and \`details.field\` names the input at fault.
- Times are ISO 8601. Write a tag's \`#\` as \`%23\`, or leave it out.
- A body is JSON of at most ${BODY_LIMIT / 1024} KB, unless its route says otherwise, nested at most ${NESTING_LIMIT} deep. Unknown fields are ignored.
- An answer holds only the fields that are shown for it. \`?\` marks a value that may be null, and \`json\` one that is sent as it was stored.`;

function describeRoute({ method, url, schema, bodyLimit }, describeAnswers) {
    const lead = [
        `${WHO[schema.access]}. ${schema.summary}.`,
        schema.description,
        bodyLimit && `The body may be ${Math.round(bodyLimit / 1024)} KB.`,
    ];
    return [
        `## ${method} ${url}`,
        lead.filter(Boolean).join(' '),
        describeInputs(schema),
        ...describeAnswers(`${method} ${url}`, schema.response),
    ].filter(Boolean);
}

const describeAnswers = createAnswerWriter();
const sections = (await listRoutes()).flatMap((route) => describeRoute(route, describeAnswers));
const text = `${[INTRODUCTION, ...sections].join('\n\n')}\n`;

if (!process.argv.includes('--check')) {
    writeFileSync(FILE, text);
} else if (readFileSync(FILE, 'utf8') !== text) {
    console.error('docs/api.md is out of date. Run: npm run docs');
    process.exitCode = 1;
}
