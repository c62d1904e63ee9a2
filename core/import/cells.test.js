// What a row's other cells become.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOTE_LIMIT } from '../library/vocabulary.js';
import { madeUpLayoutLink } from '../testing/links.js';
import { readImport } from './readImport.js';

const link = madeUpLayoutLink('ring');
const readAll = (rows, options) =>
    readImport(JSON.stringify(rows.map((row) => ({ link, ...row }))), {
        today: '2027-01-06',
        ...options,
    });
const readOne = (row) => readAll([row])[0];
const codesOf = ({ notices }) => notices.map(({ code }) => code);
const daysOf = (dates, options) =>
    readAll(
        dates.map((date) => ({ date })),
        options,
    ).map((read) => read.fields.listedOn ?? codesOf(read)[0]);

test('a date reads the same however it is written', () => {
    const spellings = [
        ...['2026-04-26', '2026-04-26T23:30:00-05:00', '2026/4/26', 20260426, '26.04.2026'],
        ...['4/26/26 9:05 PM', '26-Apr-26', 'April 26th, 2026', 'Sun, 26 Apr 2026 10:00:00 GMT'],
        ...['26 de abril de 2026', '26 апреля 2026 г.', 46138, 1777197600, 1777197600000],
    ];
    for (const date of spellings) assert.deepEqual(daysOf([date]), ['2026-04-26'], date);
});

test('day and month are never guessed: the column shows their order, or the curator says it', () => {
    assert.deepEqual(daysOf(['01/02/2026', '03/03/2026']), ['importDateAmbiguous', '2026-03-03']);
    assert.deepEqual(daysOf(['01/02/2026', '25/02/2026']), ['2026-02-01', '2026-02-25']);
    assert.deepEqual(daysOf(['01/02/2026', '02/25/2026']), ['2026-01-02', '2026-02-25']);
    assert.equal(daysOf(['01/02/2026', '25/02/2026', '02/25/2026'])[0], 'importDateAmbiguous');
    assert.deepEqual(daysOf(['01/02/2026'], { dates: 'monthFirst' }), ['2026-01-02']);
});

test('what is no day up to today costs the row only its date', () => {
    for (const date of ['2026-02-30', '2028-01-01', '1999-01-01', 'April 2026', 'soon', 12]) {
        assert.deepEqual(daysOf([date]), ['importDateSkipped'], date);
    }
});

test('a picture cell gives its address, or a notice', () => {
    const address = 'https://pictures.example/ring_(1).png';
    for (const image of [address, { url: address }, [address, 'https://pictures.example/b.png']]) {
        assert.equal(readOne({ image }).fields.imageUrl, address);
    }
    assert.equal(
        readOne({ image: '=IMAGE("https://a.example/b.png")' }).fields.imageUrl,
        'https://a.example/b.png',
    );
    for (const image of ['IMG_2041.png', 'yes', 'file:///a.png', 'https://']) {
        const read = readOne({ image });
        assert.deepEqual([read.fields.imageUrl, codesOf(read)], ['', ['importPictureSkipped']]);
    }
});

test('a description becomes the note, and may name the stars that it denies', () => {
    const { fields } = readOne({
        description: 'Anti 2 star.\nWeak to anti air.',
        name: 'Anti3Star ring',
    });
    assert.equal(fields.note, 'Anti 2 star. Weak to anti air.');
    assert.deepEqual(fields.traits, ['anti-2-star', 'anti-3-star']);

    const long = readOne({ description: 'x'.repeat(NOTE_LIMIT + 1) });
    assert.deepEqual([long.fields.note.length, codesOf(long)], [NOTE_LIMIT, ['importNoteCut']]);
});

test('a row is published only if its status says that it works, or says nothing', () => {
    const expected = [
        [undefined, [{}, { status: 'Active' }, { status: 'OK' }, { active: true }, { dead: 'no' }]],
        [
            'retired',
            ['Dead', 'EXPIRED', 'Archived', 'link broken', 'Not working'].map((status) => ({
                status,
            })),
        ],
        ['retired', [{ active: false }, { expired: 'yes' }]],
        [
            'draft',
            [
                { status: 'Draft' },
                { status: 'not checked' },
                { status: 'hmm' },
                { published: false },
            ],
        ],
    ];
    for (const [state, rows] of expected) {
        for (const row of rows) assert.equal(readOne(row).hiddenState, state, JSON.stringify(row));
    }
    assert.deepEqual(codesOf(readOne({ status: 'hmm' })), ['importStateUnknown']);
});

test("the curator's map decides each of the file's categories", () => {
    const rows = [{ type: 'LEGEND' }, { type: 'Hybrid' }, { type: 'Odd' }, {}];
    const map = ['Legend=topLeague', 'hybrid = Trophy', '=artistic'];
    assert.deepEqual(
        readAll(rows, { map }).map(({ fields }) => fields.category),
        ['topLeague', 'trophy', 'war', 'artistic'],
    );
    assert.throws(() => readAll(rows, { map: ['Legend=best'] }), { code: 'importMapInvalid' });
});
