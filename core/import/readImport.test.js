import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';

import { attempt } from '../RuleError.js';
import { IMPORT_ROW_LIMIT } from '../curation/limits.js';
import { madeUpLayoutLink } from '../testing/links.js';
import { forAll } from '../testing/property.js';
import { readImport } from './readImport.js';

const RING = madeUpLayoutLink('ring');
const LOOT = madeUpLayoutLink('loot', { hall: 9, slot: 'HV' });
const CLEAN = `name,type,town_hall,link\nRing road,War,12,${RING}\n"Loot, kept",Farm,9,${LOOT}\n`;

const fieldsOf = (text, options) => readImport(text, options).map(({ fields }) => fields);
const outline = (text) => readImport(text).map(({ row, error }) => [row, error?.code ?? 'ok']);
const readOne = (entry) => readImport(JSON.stringify([{ link: RING, ...entry }]))[0];

test('a clean table gives its layouts', () => {
    const blank = { traits: [], credit: '', imageUrl: '', note: '', listedOn: null };
    assert.deepEqual(fieldsOf(CLEAN), [
        { ...blank, gameLink: RING, title: 'Ring road', category: 'war' },
        { ...blank, gameLink: LOOT, title: 'Loot, kept', category: 'farming' },
    ]);
});

const ENTRIES = [
    { Title: 'Ring road', Category: 'war', gameLink: RING },
    { Title: 'Loot, kept', Category: 'farming', gameLink: LOOT, level: null },
];
const SAME_AS_CLEAN = {
    'a byte order mark and Windows lines': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'old Mac lines': CLEAN.replaceAll('\n', '\r'),
    'semicolons under a sep line': `sep=;\nName;Type;TH;Link\nRing road;War;12,0;${RING}\nLoot, kept;Farm;9;${LOOT}`,
    'tabs in another order': `LINK\t Base Name \tCategory\n${RING}\tRing road\tWAR\n${LOOT}\tLoot, kept\tfarm`,
    'a title and empty rows': `Our bases, 2027,,\n,,,\n${CLEAN.replaceAll('\n', '\n,,,\n\n')}`,
    'spaces after commas': `name, type, link\nRing road, War, ${RING}\n"Loot, kept", "Farm", ${LOOT}`,
    'a repeated header': CLEAN.replace('"Loot', 'name,type,town_hall,link\n"Loot'),
    'a link column of another name': CLEAN.replace(',link', ',Enlace'),
    'levels in words': CLEAN.replace(',12,', ',Town Hall 12,').replace(',9,', ',TH9,'),
    'a JSON list': JSON.stringify(ENTRIES),
    'a JSON wrapper': JSON.stringify({ version: 2, tags: ['x'], bases: ENTRIES }, null, 2),
    'JSON with NaN and a last comma': JSON.stringify(ENTRIES).replace('null}]', 'NaN,},]'),
    'JSON Lines': ENTRIES.map((entry) => JSON.stringify(entry)).join('\n'),
    'a sheet as JSON rows': JSON.stringify({ values: Papa.parse(CLEAN).data }),
    'a second table under its own header': `name,type,link\nRing road,War,${RING}\n\nlink,name,type\n${LOOT},"Loot, kept",Farm`,
    'a German header': CLEAN.replace('name,type', 'Titel,Kategorie'),
    'terminal colours': CLEAN.replace('Ring road', '\x1b[1;32mRing road\x1b[0m'),
    'JSON from a chat': `\`\`\`json\n// our bases\n${JSON.stringify(ENTRIES)}\n\`\`\``,
};
for (const [name, text] of Object.entries(SAME_AS_CLEAN)) {
    test(`${name} reads as the clean table`, () =>
        assert.deepEqual(fieldsOf(text), fieldsOf(CLEAN)));
}

test('bare links take the chosen category and a title that stays the same', () => {
    const lists = [
        `${RING}\n\n${LOOT}\n`,
        `Links\n1. ${RING}\n2. <${LOOT}>`,
        `[Copy](${RING})\n[Open link](${LOOT})`,
        `${RING}, ${LOOT}`,
        JSON.stringify([RING, LOOT]),
    ].map((text) => fieldsOf(text, { category: 'trophy' }));

    assert.deepEqual(
        lists[0].map(({ gameLink, category }) => [gameLink, category]),
        [RING, LOOT].map((link) => [link, 'trophy']),
    );
    assert.match(lists[0][0].title, /^[A-Z][a-z]+ [A-Z][a-z]+$/);
    assert.notEqual(lists[0][0].title, lists[0][1].title);
    for (const list of lists) assert.deepEqual(list, lists[0]);
});

test("other people's categories and tags become ours", () => {
    const expected = {
        Farm: 'farming',
        'Farming base': 'farming',
        'Trophy pushing': 'trophy',
        Trophies: 'trophy',
        'Hybrid / CWL': 'war',
        Hybrid: 'farming',
        'Home Village': 'trophy',
        Fun: 'artistic',
        Progress: 'artistic',
        'top league': 'topLeague',
    };
    for (const [type, category] of Object.entries(expected)) {
        assert.equal(readOne({ type }).fields.category, category, type);
    }
    assert.equal(readOne({ type: 'constructor' }).isCategoryChosen, true);

    const tags = ['th12', 'anti', 'air', 'Anti-3-Star'];
    assert.deepEqual(readOne({ tags, type: 'Hybrid' }).fields.traits, [
        'anti-air',
        'anti-3-star',
        'hybrid',
    ]);
});

test('a title becomes one line, and keeps its emoji whole', () => {
    assert.equal(readOne({ name: ' Ring\n\u200broad 👨‍💻\0' }).fields.title, 'Ring road 👨‍💻');
});

test('what looks like a slip of JSON stays as it is inside a title', () => {
    assert.equal(readOne({ name: 'NaN \\" ,] Infinity' }).fields.title, 'NaN \\" ,] Infinity');
});

test('a bad row is refused by its number in the file, and the rest are read', () => {
    const text = [
        'Our bases',
        'name,level,link,image',
        `Fine,12,${RING},n/a`,
        '',
        `Wrong level,11,${RING},`,
        `Cut,12,${RING.slice(0, -4)},`,
        'No link,12,,',
        `Unquoted, comma,12,${RING},https://pictures.example/a.png`,
        `${'x'.repeat(81)},12,${RING},`,
        `Local picture,12,${RING},file:///a.png`,
        `Chinese game,12,${RING}&platform=tencent,`,
    ].join('\n');
    assert.deepEqual(outline(text), [
        [3, 'ok'],
        [5, 'layoutLevelMismatch'],
        [6, 'layoutLinkDamaged'],
        [7, 'layoutLinkMissing'],
        [8, 'importRowShifted'],
        [9, 'titleTooLong'],
        [10, 'ok'],
        [11, 'layoutLinkChinese'],
    ]);
});

test('a capital row may state its district or its hall', () => {
    const link = madeUpLayoutLink('camp', { hall: 5, slot: 'CC:1' });
    const text = `link,level\n${link},1\n${link},5\n${link},3`;
    assert.deepEqual(
        outline(text).map(([, outcome]) => outcome),
        ['ok', 'ok', 'layoutLevelMismatch'],
    );
});

test('a file that cannot be read is refused whole, with the cause', () => {
    const refusals = [
        ['', { code: 'importEmpty' }],
        ['name,link\n', { code: 'importEmpty' }],
        ['{"bases": []}', { code: 'importEmpty' }],
        [`[{"link": "${RING}"`, { code: 'importJsonBroken' }],
        [`${'['.repeat(5000)}"${RING}"${']'.repeat(5000)}`, { code: 'nestedTooDeep' }],
        ['x\n'.repeat(IMPORT_ROW_LIMIT + 1), { code: 'importTooManyRows' }],
    ];
    for (const [text, refusal] of refusals) assert.throws(() => readImport(text), refusal);
});

test('any titles survive any separator that a spreadsheet writes', () => {
    const title = fc
        .stringMatching(/^[a-zé][a-z,;|"'é ]{0,30}[a-z"]!$/)
        .filter((text) => !text.includes('  '));
    forAll(
        [fc.array(title, { minLength: 1 }), fc.constantFrom(',', ';', '\t', '|')],
        (titles, delimiter) => {
            const text = Papa.unparse(
                titles.map((name) => ({ name, link: RING })),
                { delimiter },
            );
            assert.deepEqual(
                fieldsOf(text).map((fields) => fields.title),
                titles,
            );
        },
        1000,
    );
});

test('noise gives rows or a refusal, never a crash', () => {
    const piece = fc.oneof(
        fc.string(),
        fc.json(),
        fc.constantFrom(RING, 'name,link\n', '"', '\n', ',', '[', '{'),
    );
    forAll(
        [fc.array(piece)],
        (pieces) => {
            const { value, error } = attempt(() => readImport(pieces.join('')));
            assert.ok(
                error || value.every((entry) => entry.error ?? entry.fields.gameLink === RING),
            );
        },
        1000,
    );
});
