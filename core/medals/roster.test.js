import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { forAll } from '../testing/property.js';
import { ROSTER_TEXT_LIMIT, mergeRoster, readMembers, readRoster, removeMember } from './roster.js';

const pairs = (text) => readRoster(text).map(({ name, stars }) => [name, stars]);

const SAME_ROSTER = {
    spaces: 'Ada Lee 12\nBo 7',
    'blank rows and Windows line ends':
        '\ufeff\r\n  Ada  Lee   12 \r\n,,\r\n\r\nBo\u00a07\u200b\r\n',
    commas: 'Ada Lee,12,\nBo, 7',
    'quoted cells': '"Ada Lee","12"\n"Bo","7"',
    tabs: 'Ada Lee\t12\t\nBo\t7\t',
    'colons and words': 'Ada Lee: 12 Stars\nBo = 7 stars',
    'dashes and signs': '- Ada Lee - 12⭐️\n• Bo — ⭐ 7',
    'a sign before the number': 'Ada Lee ⭐12\nBo: ★7',
    brackets: 'Ada Lee (12)\nBo [7★]',
    'out of 21': 'Ada Lee 12/21\nBo 7 / 21',
    numbering: '1. Ada Lee 12\n2) Bo 7',
    'a rank column': '1\tAda Lee\t12\n2\tBo\t7',
    'one line': 'Ada Lee 12, Bo 7',
    'stars first': '12 Ada Lee\n7⭐ Bo',
    'other figures after marked stars': 'Ada Lee: 12 stars, 274 medals\nBo 7★ 91% 3/7',
    'a title': 'CWL 2026-06\nAda Lee 12\nBo 7',
    'a title above a header': 'Night Lanterns, June\n\nNAME;STARS\nAda Lee;12\nBo;7\nTotal;19',
    'a header parted by spaces': 'Our clan\nName Stars\nAda Lee 12\nBo 7',
    "a bot's export":
        'Tag,Player Name,TH,Attacks,Total Stars,Avg Stars\n#2PP,Ada Lee,16,5,12,2.4\n#2PY,Bo,15,3,7.0,2.3',
    'columns the other way round': 'Stars\tName\n12\tAda Lee\n7\tBo',
    'an empty first heading': '\tName\tStars\n1\tAda Lee\t12\n2\tBo\t7',
    Markdown: '| Name | Stars |\n|---|--:|\n| Ada Lee | 12 |\n| Bo | 7 |',
    'columns lined up with spaces':
        ' Name     Stars  Attacks\n Ada Lee     12        5\n Bo           7        3',
    'a header that sorting moved down': 'Ada Lee,12\nName,Stars\nBo,7',
    'a header unlike its rows': 'Name, Stars\nAda Lee 12\nBo 7',
    'another word for stars': 'Name,Score\nAda Lee,12\nBo,7',
    'a leaderboard, with the name last':
        '\u200e # STR DEST HIT TH NAME\n\u200e 1  12 400% 5/7 16 Ada Lee\n\u200e 2   7 250% 3/7 15 Bo',
    'a leaderboard in a code block':
        '```css\n`# Player Name TH Total Stars`\n`1 Ada Lee 16 12`\n`2 Bo 15 7`\n```',
    'destruction and attacks after the stars': 'Ada Lee 12 400% 5/7\nBo 7 (3 attacks)',
    'other figures before the stars': 'Ada Lee (TH16) 5 attacks 12⭐\nBo 250% 7',
    'a hall after the stars': 'Ada Lee 12 TH16\nBo, 7, TH 15',
    labels: 'Ada Lee - Stars: 12, Attacks: 5\nBo 7, attacks: 3',
    'chat formatting': '**Ada Lee** 12 :star:\n`Bo` 7',
    'wide characters': 'Ada Lee：１２\nBo（7）',
    'shared ranks': '11 Ada Lee 12\n11 Bo 7',
    'totals above and below':
        'CWL Day 5\nAda Lee 12\nBo 7\nTotal stars: 19\nWars won: 4\nTotal: 19',
    'a header that each page repeats': 'Name,Stars\nAda Lee,12\nName,Stars\nBo,7',
    tags: 'Ada Lee (#2PP0LY) 12\n#8QU8J9LP\tBo\t7',
    roles: 'Ada Lee\tCo-leader\t12\nBo\tElder\t7',
    'halls as emoji': '<:TH16:1234567890> Ada Lee 12\n<:TH15:1234567891> Bo 7',
    'arrows in a quotation': '> 🥇 Ada Lee -> 12\n> 🥈 Bo → 7',
    'figures behind emoji': 'Ada Lee ⭐12 ⚔️5 💥 400%\nBo: ⚔️3 ⭐7',
    'stars drawn by round': 'Ada Lee ⭐⭐⭐ ⭐⭐⭐ ⭐⭐⭐ ⭐⭐⭐\nBo ⭐⭐⭐ ⭐⭐⭐ ⭐',
    'a drawn table': '│ Name │ Stars │\n├──────┼───┤\n│ Ada Lee │ 12 │\n│ Bo │ 7 │',
    'stars for each round': 'Name,Stars,Stars,Total\nAda Lee,3,2,12\nBo,1,0,7',
    'a total beside a round': 'Name,Stars,Total Stars\nAda Lee,3,12\nBo,1,7',
    'a total on the one line': 'Ada Lee 12, Bo 7, Total stars: 19',
    'a league and a footer': 'Crystal League 1\nAda Lee 12\nBo 7\nTotal: 19\nBonuses: 3\nPage 1/2',
    German: 'Spieler;Angriffe;Sterne\nAda Lee;5;12\nBo;3;7',
    Russian: 'Игрок\tЗвёзды\nAda Lee\t12\nBo\t7',
};

for (const [way, text] of Object.entries(SAME_ROSTER)) {
    test(`a roster reads the same with ${way}`, () => {
        assert.deepEqual(pairs(text), [
            ['Ada Lee', 12],
            ['Bo', 7],
        ]);
    });
}

test('names keep their digits, signs and script', () => {
    const names = [
        'Mini 2',
        'xX_9_Xx',
        '007',
        '★Star★',
        'Женя',
        '龍王',
        '🏴\u200d☠️Bo',
        'Ada ⚔️',
        '=SUM(A1)',
        'CWL King',
        'Bo-',
        'a, b',
    ];
    const text = names.map((name) => `${name} 9`).join('\n');
    assert.deepEqual(
        pairs(text),
        names.map((name) => [name, 9]),
    );
    assert.deepEqual(pairs('Mini 1 8\nMini 2 3'), [
        ['Mini 1', 8],
        ['Mini 2', 3],
    ]);
    assert.deepEqual(pairs('Name,Stars\n"Lee, Ada",3\nBo,'), [
        ['Lee, Ada', 3],
        ['Bo', 0],
    ]);
});

test('a name that looks like a heading, a title, a total or a bullet is kept', () => {
    const names = [
        'Nick',
        'Ad',
        'CWL King',
        'Total War',
        'Rock Star',
        '- Ada -',
        '★ Ace ★',
        'Bo TH9',
    ];
    for (const name of names) {
        for (const gap of [' ', '\t', ': ', ' - ']) {
            const text = `${name}${gap}19\nBo${gap}12`;
            assert.deepEqual(pairs(text)[0], [name, 19], text);
        }
        assert.deepEqual(pairs(`${name}\nBo`)[0], [name, 8]);
    }
    assert.deepEqual(pairs('Nick, Bo').length, 2);
    assert.deepEqual(pairs('Nick: ⭐⭐⭐\nBo: ⭐')[0], ['Nick', 3]);
    assert.deepEqual(pairs('- - Ada - 19\n- Bo 12')[0], ['- Ada -', 19]);
    assert.deepEqual(pairs('Ada\nBo\nCy Mini 2.0')[2], ['Cy Mini 2.0', 8]);
    assert.deepEqual(pairs('Ada\nBo\n"Mini 2"')[2], ['Mini 2', 8]);
    assert.deepEqual(pairs('Mini 2: 5'), [['Mini 2', 5]]);
});

test('a line with figures is read right or refused, whatever stands beside the stars', () => {
    const extra = fc.constantFrom(
        '150%',
        '(5 attacks)',
        '5/7',
        '7',
        '16',
        '2.4',
        'avg 2',
        '[3]',
        '4 wins',
    );
    const member = fc.record({
        stars: fc.integer({ min: 9, max: 21 }),
        mark: fc.constantFrom('', '⭐', ' stars'),
    });
    const gaps = fc.constantFrom(' ', '  ', '\t', ', ', ' | ', ' - ');
    const check = (members, extras, gap) => {
        const lines = members.map(({ stars, mark }, index) =>
            [`Ad${'aeiou'[index]}`, stars + mark, ...extras].join(gap),
        );
        const { value, error } = attempt(() => readRoster(lines.join('\n')));
        if (error) return assert.ok(error.details.line > 0);
        const expected = members.map(({ stars }, index) => ({
            name: `Ad${'aeiou'[index]}`,
            stars,
        }));
        assert.deepEqual(value, expected);
    };
    const members = fc.array(member, { minLength: 2, maxLength: 5 });
    forAll([members, fc.array(extra, { maxLength: 3 }), gaps], check, 3000);
});

test("a table's halls are read too", () => {
    assert.deepEqual(readMembers('Name,TH,Stars\nAda,16,12\nBo,,7'), [
        { name: 'Ada', stars: 12, hall: 16 },
        { name: 'Bo', stars: 7 },
    ]);
});

test('drawn stars are counted, and names alone start at 8', () => {
    assert.deepEqual(pairs('Ada ⭐⭐⭐\nBo ★★☆'), [
        ['Ada', 3],
        ['Bo', 2],
    ]);
    for (const text of ['Ada\nBo99', 'Name\nAda\nBo99', 'Ada, Bo99']) {
        assert.deepEqual(pairs(text), [
            ['Ada', 8],
            ['Bo99', 8],
        ]);
    }
});

test('what is wrong or unclear is named with its line', () => {
    const faults = [
        ['\n\nAda 12\nBo', 'rosterStarsMissing', 4],
        ['Name,Stars\nAda\nBo,7', 'rosterStarsMissing', 2],
        ['Ada 12\nPlayer Stars\nBo 7', 'rosterStarsMissing', 2],
        ['12\n7', 'rosterNameInvalid', 1],
        ['Ada 12\nBo 22', 'rosterStarsInvalid', 2],
        ['Ada 2.5', 'rosterStarsInvalid', 1],
        ['Ada 12\nBo -3', 'rosterStarsInvalid', 2],
        ['Name,Stars\nAda,many', 'rosterStarsInvalid', 2],
        ['Ada 12 7\nBo 7 3', 'rosterStarsUnclear', 1],
        ['Ada 12\nBo 7\nUpdated 12:05', 'rosterStarsUnclear', 3],
        ['小红 2颗星\nBo x3', 'rosterStarsUnclear', 1],
        ['Ada, Bo, Mini 2', 'rosterStarsStray', 1],
        ['Ada 12 7', 'rosterStarsUnclear', 1],
        ['Ada 12 Bo 7', 'rosterStarsUnclear', 1],
        ['Ada 3⭐ 2⭐ 3⭐', 'rosterStarsUnclear', 1],
        ['Ada\nBo 150%', 'rosterStarsUnclear', 2],
        ['Ada 5/7\nBo 3/7', 'rosterStarsUnclear', 1],
        ['1 21 700% 7/7 17 Ada\n2 14 560% 6/7 16 Bo', 'rosterStarsUnclear', 1],
        ['Name,TH,Stars\nLee, Ada,16,12', 'rosterStarsUnclear', 2],
        ['Ada\nBo\nCy 5', 'rosterStarsStray', 3],
        ['Ada,12,7', 'rosterStarsUnclear', 1],
        ['Name,Stars\n,4', 'rosterNameInvalid', 2],
        [`${'a'.repeat(41)} 4`, 'rosterNameInvalid', 1],
        ['Name,Stars\n"Ada,4', 'rosterQuoteOpen', 2],
        [' \n', 'rosterEmpty'],
        ['Name,Stars', 'rosterEmpty'],
        ['Total stars: 19', 'rosterEmpty'],
        ['Name,TH\nAda,16\nBo,15', 'rosterStarsMissing', 1],
        ['Name,Stars,Stars\nAda,3,2', 'rosterStarsUnclear', 2],
        ['Ada\tEurope\t12\nBo\tAsia\t7', 'rosterStarsUnclear', 1],
        ['Ada 1\n'.repeat(101), 'rosterFull'],
        ['a'.repeat(ROSTER_TEXT_LIMIT + 1), 'textTooLong'],
        [null, 'textExpected'],
    ];
    for (const [text, code, line] of faults) {
        const { error } = attempt(() => readRoster(text));
        assert.deepEqual([error?.code, error?.details.line], [code, line], text?.slice(0, 30));
    }
});

test('any text gives sound members or a named error', () => {
    const piece = fc.constantFrom(
        ...'Ada|Name|Stars|7|22|1.|⭐|"|,|;|\t|\n| |-|(|:|/|Total'.split('|'),
        '|',
    );
    const texts = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: piece, size: 'medium' }),
    );
    forAll(
        [texts],
        (text) => {
            for (const { name, stars } of attempt(() => readRoster(text)).value ?? []) {
                assert.ok(name.trim() !== '' && Number.isInteger(stars) && stars <= 21);
            }
        },
        3000,
    );
});

test('pasting again updates those listed, and keeps two players of one name apart', () => {
    const first = mergeRoster([], readRoster('Ada 3\nBo 4\nBo 5'));
    assert.deepEqual(mergeRoster(first, readRoster('bo 9\nCy 1')), [
        { id: '1', name: 'Ada', stars: 3 },
        { id: '2', name: 'Bo', stars: 9 },
        { id: '3', name: 'Bo', stars: 5 },
        { id: '4', name: 'Cy', stars: 1 },
    ]);
});

test("a removed member's bonus and rounds do not pass to the next one added", () => {
    const roster = mergeRoster([], readRoster('Ada 3\nBo 4'));
    const choices = { bonusIds: ['1', '2'], always: { 1: true, 2: true }, away: { 2: [7] } };
    assert.deepEqual(removeMember({ roster, ...choices }, '2'), {
        roster: [roster[0]],
        bonusIds: ['1'],
        always: { 1: true },
        away: {},
    });
});
