// Every link in a file is added or reported, whatever the file's shape.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { readLayoutLink } from '../links/layoutLink.js';
import { madeUpLayoutLink } from '../testing/links.js';
import { forAll } from '../testing/property.js';
import { readImport } from './readImport.js';

const [A, B, C] = ['a', 'b', 'c'].map((seed) => madeUpLayoutLink(seed));
const idOf = (link) => readLayoutLink(link).id;
const LETTERS = { [A]: 'A', [B]: 'B', [C]: 'C' };

/** Such as "A Ring war retired", with "-" for a made-up title, or a refusal's code. */
const outline = (file) =>
    readImport(typeof file === 'string' ? file : JSON.stringify(file), { category: 'popular' }).map(
        ({ error, fields, isTitleSupplied, hiddenState = '' }) =>
            error?.code ??
            `${LETTERS[fields.gameLink]} ${isTitleSupplied ? '-' : fields.title} ${fields.category} ${hiddenState}`.trim(),
    );

const SHAPES = {
    'keyed by month and number': [
        { january: { 1: { url: A }, 2: { url: B } } },
        ['A - popular', 'B - popular'],
    ],
    'wrapped entries': [{ items: [{ Layout: { title: 'One', link: A } }] }, ['A One popular']],
    'links nested in their entry': [
        [{ name: 'Ring', links: { home: A, war: B } }],
        ['A Ring popular', 'B Ring war'],
    ],
    'details apart from the link': [
        [{ meta: { title: 'Ring' }, author: { name: 'Ann' }, share: { href: A } }],
        ['A Ring popular'],
    ],
    'a named collection': [
        { name: 'Our bases', type: 'Farm', bases: [A, { name: 'Box', link: B }, { name: 'Lost' }] },
        ['A - farming', 'B Box farming', 'layoutLinkMissing'],
    ],
    'grouped by category and state': [
        { trophy: [A], archived: { war: [B] } },
        ['A - trophy', 'B - war retired'],
    ],
    'filed under its link': [
        { [idOf(A)]: { name: 'Ring' }, [B]: 'Box' },
        ['A Ring popular', 'B Box popular'],
    ],
    'an id beside its link': [
        [{ id: idOf(A), link: A, image: `https://pictures.example/${idOf(A)}.png` }],
        ['A - popular'],
    ],
    'JSON inside a string': [
        [{ body: JSON.stringify({ a: A, b: idOf(B) }) }],
        ['A - popular', 'B - popular'],
    ],
    'a repeated key and a comment': [
        `// ${C}\n{"link": "${A}", "link": "${B}"}`,
        ['B - popular', 'importLinkPassedOver', 'importLinkPassedOver'],
    ],
    'two link columns': [
        `Name,Home link,War link,Old link\nRing,${A},${B},${C}`,
        ['A Ring popular', 'B Ring war', 'C Ring popular retired'],
    ],
    'several links in a cell': [
        `name,link\nRing,"${A}\n${B}${C}"`,
        ['A Ring popular', 'B Ring popular', 'C Ring popular'],
    ],
    'a damaged second link': [
        `name,link,spare\nRing,${A},${B.slice(0, -5)}`,
        ['A Ring popular', 'layoutLinkDamaged'],
    ],
    'a link above the header': [
        `Best: ${A}\nname,link\nBox,${B}`,
        ['A - popular', 'B Box popular'],
    ],
    'a link past the last column': [
        `name,link\nRing,${A},${B}`,
        ['A Ring popular', 'B Ring popular'],
    ],
    'dead links with no status column': [
        `Dead zone ${A}\n${B} (dead)\nExpired: ${C}`,
        ['A Dead zone popular', 'B - popular retired', 'C - popular retired'],
    ],
    'names as keys': [
        { 'Ring road': A, farming: { Box: { url: B } }, 'War link': C },
        ['A Ring road popular', 'C - war', 'B Box farming'],
    ],
    'names beside links, under headings': [
        `## War bases\n- [Ring](${A})\n## Others\n1. **Box** - <${B}>\nDead links:\n${C} Old`,
        ['A Ring war', 'layoutLinkMissing', 'B Box popular', 'C Old popular retired'],
    ],
    'names above links': [`Ring\n${A}\n\nFARMING\nBox\n${B}`, ['A Ring popular', 'B Box farming']],
    'names that may stand below links': [
        `Phoenix\n${A}\nRing`,
        ['layoutLinkMissing', 'A - popular', 'layoutLinkMissing'],
    ],
    'a chat, whose words are no titles': [`[12/01/26, 10:11] Kai: mine ${A}`, ['A - popular']],
    'a value on each line': [
        `- name: Ring\n  link: ${A}\n  status: dead\n- name: Box\n  type: Farm\n  link: ${B}`,
        ['A Ring popular retired', 'B Box farming'],
    ],
    'a table without a header': [
        `Ring,12,Farming,${A}\nOld,12,War,${B},,Expired`,
        ['A Ring farming', 'B Old war retired'],
    ],
    'a table in sections': [
        `Name,Link\nFARMING,\nRing,${A}\nDEAD,\nOld,${B}`,
        ['A Ring farming', 'B Old popular retired'],
    ],
    "a form's questions as the header": [
        `Your name,Name of base,Base style,Paste the link here\nKai,Ring,Farming,${A}`,
        ['A Ring farming'],
    ],
    'a status under any name': [
        `name,link,condition\nDead,${A},fine\nBox,${B},DEAD`,
        ['A Dead popular', 'B Box popular retired'],
    ],
    "a group's status, but not a wrapper's": [
        { status: 'success', groups: [{ bases: [A] }, { status: 'Expired', bases: [B] }] },
        ['A - popular', 'B - popular retired'],
    ],
    'a Markdown table': [`| Name | Link |\n|---|---|\n| Ring | [copy](${A}) |`, ['A Ring popular']],
    'a table stored by column': [
        { name: { 0: 'Ring', 1: 'Box' }, link: { 0: A, 1: B } },
        ['A Ring popular', 'B Box popular'],
    ],
    'a formula': [`name\tlink\nRing\t=HYPERLINK("${A}";"Copy")`, ['A Ring popular']],
    'quotation marks in titles': [
        `name,link\n"Big" box,${A}\n"Open,${B}\n12" wall,${C}`,
        ['A "Big" box popular', 'B "Open popular', 'C 12" wall popular'],
    ],
    'a separator in a title, hidden by an empty last cell': [
        `name,link,image\nRing, road,${A},`,
        ['importRowShifted'],
    ],
};
for (const [name, [file, expected]] of Object.entries(SHAPES)) {
    test(name, () => assert.deepEqual(outline(file), expected));
}

test("a row's level is that of its first link", () => {
    const second = madeUpLayoutLink('night', { hall: 9, slot: 'BB2' });
    const read = readImport(`TH,Home link,Builder link\n12,${A},${second}`);
    assert.deepEqual(
        read.map(({ fields }) => fields?.gameLink),
        [A, second],
    );
});

test('a link is found at any depth of any JSON, once', () => {
    const { tree } = fc.letrec((tie) => ({
        tree: fc.oneof(
            { maxDepth: 6 },
            fc.constantFrom('LINK', 'LINK', 'text', 7, null),
            fc.array(tie('tree'), { maxLength: 4 }),
            fc.dictionary(
                fc.constantFrom('link', 'name', 'image', 'tags', 'meta', 'url', '1'),
                tie('tree'),
            ),
        ),
    }));
    forAll(
        [tree],
        (value) => {
            const links = [];
            const newLink = () => links[links.push(madeUpLayoutLink(links.length)) - 1];
            const text = JSON.stringify({ value, last: 'LINK' }).replaceAll('LINK', newLink);
            const read = readImport(text).filter(
                ({ error }) => error?.code !== 'layoutLinkMissing',
            );
            assert.deepEqual(read.map(({ fields }) => fields?.gameLink).sort(), links.sort());
        },
        1000,
    );
});
