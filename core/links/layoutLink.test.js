import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { placeLayout } from '../library/placeLayout.js';
import { madeUpLayoutLink } from '../testing/links.js';
import { forAll } from '../testing/property.js';
import { LINK_TEXT_LIMIT } from './gameLinks.js';
import { readLayoutLink } from './layoutLink.js';

const ID = 'TH18:WB:AAAAMwAAAAJ8_jtp6RRc8U3ZCZTYot51';
const LINK = `https://link.clashofclans.com/en?action=OpenLayout&id=${encodeURIComponent(ID)}`;

const anyLink = fc
    .tuple(
        fc.nat(),
        fc.integer({ min: 1, max: 25 }),
        fc.constantFrom('HV', 'WB', 'BB', 'BB2', 'CC:0', 'CC:8'),
    )
    .map(([seed, hall, slot]) => madeUpLayoutLink(seed, { hall, slot }));

const WAYS_TO_PASTE = [
    (link) => link.replace('/en?', '/pt-br/?utm_source=x&'),
    (link) => link.replace('https://', ''),
    (link) => link.replace(/https:.*\?/, 'clashofclans://'),
    (link) => link.replaceAll('%3A', '%3a'),
    (link) => link.replace('&', '&amp;amp;'),
    (link) => link.replaceAll('_', '\\_'),
    (link) => `_${link}_`,
    (link) => `try __${link}__!`,
    (link) => JSON.stringify({ link }).replaceAll('/', '\\/').replace('&', '\\u0026'),
    (link) => `https://l.example.com/?u=${encodeURIComponent(link)}&id=7&action=go`,
    (link) => `100% anti 3★ [base](${link}), again: ${link}.`,
    (link) => `\ufeff\u200e ${link}\u200b\r\n`,
];

test('a link gives its village, hall and rebuilt address', () => {
    assert.deepEqual(readLayoutLink(LINK.replace('/en', '/de/')), {
        id: ID,
        village: 'main',
        hall: 18,
        url: LINK,
    });
    const { village, hall, district } = readLayoutLink(
        madeUpLayoutLink(1, { hall: 7, slot: 'CC:0' }),
    );
    assert.deepEqual([village, hall, district], ['capital', 7, 0]);
});

test('however a link is pasted, it is rebuilt the same', () => {
    forAll([anyLink, fc.constantFrom(...WAYS_TO_PASTE)], (link, paste) => {
        assert.equal(readLayoutLink(paste(link)).url, link);
    });
});

test('what is not one whole layout link is refused by its cause', () => {
    const cases = {
        layoutLinkMissing: [
            '',
            'hello',
            LINK.replace('.com', '.com.example.org'),
            LINK.replace('link.', 'mylink.'),
        ],
        layoutLinkDamaged: [LINK.slice(0, -1), `${LINK}A`, LINK.toLowerCase(), LINK.split('&')[0]],
        layoutLinkIsArmy: ['https://link.clashofclans.com/en?action=CopyArmy&army=u10x8'],
        layoutLinkSeveral: [`${LINK}\n${madeUpLayoutLink(2)}`],
        textTooLong: [LINK.padEnd(LINK_TEXT_LIMIT + 1)],
        textExpected: [undefined, 7],
    };
    for (const [code, texts] of Object.entries(cases)) {
        for (const text of texts) assert.throws(() => readLayoutLink(text), { code }, String(text));
    }
});

test("a mangled link is refused or rebuilt on the game's own host, and never crashes the reader", () => {
    forAll(
        [anyLink, fc.nat(110), fc.nat(4), fc.string({ unit: 'binary', maxLength: 4 })],
        (link, at, cut, junk) => {
            const { value } = attempt(() =>
                readLayoutLink(link.slice(0, at) + junk + link.slice(at + cut)),
            );
            if (value)
                assert.match(
                    value.url,
                    /^https:\/\/link\.clashofclans\.com\/en\?action=OpenLayout&id=[\w%-]+$/,
                );
        },
        1000,
    );
});

test('the library files a capital link under its district, and refuses what does not belong', () => {
    assert.equal(
        placeLayout({ gameLink: madeUpLayoutLink(1, { hall: 5, slot: 'CC:3' }) }).level,
        3,
    );
    assert.throws(() => placeLayout({ gameLink: `${LINK}&platform=tencent` }), {
        code: 'layoutLinkChinese',
    });
    assert.throws(() => placeLayout({ gameLink: LINK, level: 12 }), /level 18, not 12/);
    assert.throws(() => placeLayout({ gameLink: LINK, village: 'second' }), {
        code: 'layoutVillageMismatch',
    });
    assert.throws(
        () => placeLayout({ gameLink: madeUpLayoutLink(1, { slot: 'BB2' }) }),
        /levels 4 to 10/,
    );
});
