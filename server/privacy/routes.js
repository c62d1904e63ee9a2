// The privacy policy, as a plain page: the stores ask for its address.
import { readFileSync } from 'node:fs';
import escape from 'escape-html';

import { LONGEST_HISTORY_DAYS } from '../../core/stats/history.js';
import { DECLINED_KEPT_DAYS } from '../../core/submissions/vocabulary.js';
import { DAY_MS } from '../../core/time.js';
import { PLACES_KEPT } from '../accounts/places.js';
import { SESSION_DAYS } from '../accounts/sessions.js';
import { fileOf } from '../http/answers.js';
import { object, oneOf } from '../http/schemas.js';
import { LANGUAGES } from '../library/appTexts.js';
import { LATE_MS } from '../library/visitors.js';
import { languageOf } from '../sharing/words.js';

// The page takes its figures from the code that does the deleting, so it cannot fall behind.
const FIGURES = {
    sessionDays: SESSION_DAYS,
    places: PLACES_KEPT,
    copyDays: LATE_MS / DAY_MS + 2,
    historyDays: LONGEST_HISTORY_DAYS,
    declinedDays: DECLINED_KEPT_DAYS,
};

const schema = {
    summary: 'Answers the privacy policy',
    access: 'anonymous',
    querystring: object({
        language: oneOf(LANGUAGES, { description: 'Otherwise by `Accept-Language`.' }),
    }),
    response: fileOf('text/html'),
};

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

function writePage(language, contact) {
    const { title, lead, sections, ...closing } = JSON.parse(read(`./texts/${language}.json`));
    const values = { ...FIGURES, contact };
    const fill = (text) => escape(text.replace(/{{(\w+)}}/g, (_, name) => values[name]));
    const writeSection = ([heading, text]) =>
        `<section><h2>${fill(heading)}</h2><p>${fill(text)}</p></section>`;

    return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>${fill(title)}</title>
<style>body { display: flex; min-height: 100vh; margin: 0 } ${read('../sharing/page.css')} .plain h2 { font-size: 18px }</style>
<div class="plain">
<header>Clash Layout Companion</header>
<main>
<section><h1>${fill(title)}</h1><p>${fill(lead)}</p></section>
${sections.map(writeSection).join('\n')}
${writeSection([closing.contactHeading, contact ? closing.contact : closing.noContact])}
</main>
</div>
</html>`;
}

export default async function privacyRoutes(app) {
    const pages = new Map();

    app.get('/privacy', { schema }, async (request, reply) => {
        const language = request.query.language ?? languageOf(request);
        if (!pages.has(language))
            pages.set(language, writePage(language, app.settings.operatorContact));
        reply.type('text/html; charset=utf-8').headers({
            'content-security-policy':
                "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'",
            vary: 'accept-language',
        });
        return pages.get(language);
    });
}
