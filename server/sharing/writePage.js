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

function writeHead({ title, facts, paragraphs = [], links, imagePath }, origin, path) {
    const names = facts ?? links.map((link) => link.title);
    const description = [names.join(' · '), ...paragraphs.map(({ text }) => text)].join('\n');
    const tags = {
        'og:type': 'website',
        'og:site_name': SITE_NAME,
        'og:title': title,
        'og:description': description,
        'og:url': origin + path,
        'og:image': origin + (imagePath ?? SITE_PICTURE),
    };
    const writeTag = ([name, content]) => `<meta property="${name}" content="${escape(content)}">`;
    return `${each(Object.entries(tags), writeTag)}
        <meta name="twitter:card" content="${imagePath ? 'summary_large_image' : 'summary'}">
        <meta name="description" content="${escape(description)}">
        <style>${STYLES}</style>`;
}

const writePicture = (address) => (address ? `<img src="${escape(address)}" alt="">` : '');

const writeParagraph = ({ heading, text }) =>
    `${heading ? `<h2>${escape(heading)}</h2>` : ''}<p>${escape(text)}</p>`;

// In a tab of its own, so that the app goes on loading and is there on the way back.
const writeCopy = (gameLink, { library }) =>
    `<a href="${escape(gameLink)}" target="_blank" rel="noopener">${escape(library.copy)}</a>`;

const writeItem = ({ title, facts, paragraphs, thumbUrl }) =>
    `${writePicture(thumbUrl)}
    <section>
        <h1>${escape(title)}</h1>
        <ul>${each(facts, (fact) => `<li>${escape(fact)}</li>`)}</ul>
        ${each(paragraphs, writeParagraph)}
    </section>`;

function writeList({ title, links }, words) {
    const writeRow = (link) =>
        `<section class="link">
            ${writePicture(link.thumbUrl)}<b>${escape(link.title)}</b>${writeCopy(link.gameLink, words)}
        </section>`;
    return `<h1>${escape(title)}</h1>${each(links, writeRow)}`;
}

const writeBody = (page, words) =>
    `<div class="plain">
        <header>${SITE_NAME}</header>
        <main>
            ${page.links ? writeList(page, words) : writeItem(page)}
            <small>${escape(words.unofficial)}</small>
        </main>
        ${page.links ? '' : `<footer>${writeCopy(page.gameLink, words)}</footer>`}
    </div>`;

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
