// Puts Open Graph tags, and a plain page with Copy links, into the web app's own page. The app
// takes the plain page's place when its scripts have run.
import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import escape from 'escape-html';

import { languageOf, wordsIn } from './words.js';

const SITE_NAME = 'Clash Layout Companion';
const SITE_PICTURE = '/icon-512.png';
const STYLES = readFileSync(new URL('./page.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

const each = (items, write) => items.map(write).join('');

function writeHead({ title, facts = [], text, picture, links }, origin, path) {
    const names = [...facts, ...links.flatMap((link) => link.title ?? [])];
    const description = [names.join(' · '), text].filter(Boolean).join('\n');
    const tags = {
        'og:type': 'website',
        'og:site_name': SITE_NAME,
        'og:title': title,
        'og:description': description,
        'og:url': origin + path,
        'og:image': origin + (picture?.large ?? SITE_PICTURE),
    };
    const writeTag = ([name, content]) => `<meta property="${name}" content="${escape(content)}">`;
    return `${each(Object.entries(tags), writeTag)}
        <meta name="twitter:card" content="${picture ? 'summary_large_image' : 'summary'}">
        <meta name="description" content="${escape(description)}">
        <style>${STYLES}</style>`;
}

function writeBody({ title, facts, text = '', picture, links }, { library, unofficial }) {
    // In a tab of its own, so that the app goes on loading and is there on the way back.
    const writeCopy = ({ gameLink }) =>
        `<a href="${escape(gameLink)}" target="_blank" rel="noopener">${escape(library.copy)}</a>`;
    const writeRow = (link) =>
        `<section class="link"><p>${escape(link.title)}</p>${writeCopy(link)}</section>`;
    const isList = links.every((link) => link.title);

    return `<div class="plain">
        <header>${SITE_NAME}</header>
        <main>
            ${picture?.thumb ? `<img src="${escape(picture.thumb)}" alt="">` : ''}
            <section>
                <h1>${escape(title)}</h1>
                ${facts ? `<ul>${each(facts, (fact) => `<li>${escape(fact)}</li>`)}</ul>` : ''}
                ${each(text.split('\n').filter(Boolean), (line) => `<p>${escape(line)}</p>`)}
            </section>
            ${isList ? each(links, writeRow) : ''}
            <small>${escape(unofficial)}</small>
        </main>
        ${isList ? '' : `<footer>${each(links, writeCopy)}</footer>`}
    </div>`;
}

/** The HTML in `shellFile` with the page that `describe` gives, or nothing if it gives none. */
export async function writeSharedPage(request, describe, shellFile) {
    const words = wordsIn(languageOf(request));
    const page = await describe(request, words);
    if (!page) return null;

    const origin = request.server.settings.publicUrl ?? `${request.protocol}://${request.host}`;
    // Each replacement is a function, since "$&" in a title would otherwise be read as a pattern.
    return (await readFile(shellFile, 'utf8'))
        .replace(/<noscript>.*?<\/noscript>/s, '')
        .replace(/<html lang="\w+"/, () => `<html lang="${words.language}"`)
        .replace(/<title>.*?<\/title>/s, () => `<title>${escape(page.title)}</title>`)
        .replace('</head>', (end) => writeHead(page, origin, request.url) + end)
        .replace('<div id="root">', (start) => start + writeBody(page, words));
}
