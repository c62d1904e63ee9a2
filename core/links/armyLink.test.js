import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { anyArmyWithUnknowns } from '../testing/armies.js';
import { madeUpLayoutLink } from '../testing/links.js';
import { forAll } from '../testing/property.js';
import { KINDS_LIMIT, findArmy, readArmyLink, writeArmyCode, writeArmyLink } from './armyLink.js';
import { LINK_TEXT_LIMIT } from './gameLinks.js';

const linkTo = (code) => `https://link.clashofclans.com/en?action=CopyArmy&army=${code}`;
const CODE = 'h2m1p16e4_24-0i1x147-1x52d1x9u11x8-1x0-2x8-1x52-1x62s3x16';
const LINK = linkTo(CODE);

test('a link gives every section, with modes, repeats and all sieges, and is written back', () => {
    const army = readArmyLink(LINK);
    assert.deepEqual(army.heroes, [
        { id: 2, mode: 1, pet: 16, equipment: [4, 24] },
        { id: 0, mode: null, pet: null, equipment: [] },
    ]);
    assert.deepEqual(army.castleSpells, [{ id: 9, count: 1 }]);
    assert.deepEqual(
        army.troops.map(({ id }) => id),
        [8, 0, 8, 52, 62],
    );
    assert.equal(writeArmyLink(army), LINK);
});

test("sections are read in any order and written in the game's", () => {
    assert.equal(writeArmyCode(readArmyLink('s2x0u10x8h0p0e0')), 'h0p0e0u10x8s2x0');
});

test('a link reads the same however it was pasted', () => {
    const pastes = [
        CODE,
        ` army=${CODE}\n`,
        LINK.toUpperCase(),
        LINK.replace('/en?', '/fr/?'),
        LINK.replace('&', '&amp;'),
        LINK.replace('https://', ''),
        LINK.replace('u11', 'u\u200b11'),
        `clashofclans://action=CopyArmy&army=${CODE}`,
        `Try this: ${LINK}.`,
        `(${LINK}), 3x3 stars!\nGood luck`,
        `_${LINK}_`,
        `try ${LINK}... works great`,
        `try ${LINK}…works great`,
        `try ${LINK}...works great`,
        `${LINK}- my army`,
        `${LINK}-my army`,
        `${LINK}-I like it`,
        `${LINK}.A good one`,
        `${LINK}:D`,
        `${LINK}\n15x15 war tonight`,
        `${LINK}\r\n30x30`,
        `${LINK}\n2x Rage on the core`,
        `${LINK}\nuse 2x2 walls`,
        `[${LINK}](${LINK})`,
        `${LINK}&utm_source=chat`,
        `https://example.com/out?q=${encodeURIComponent(LINK)}`,
        `Base: ${madeUpLayoutLink(1)} Army: ${LINK}`,
    ];
    for (const paste of pastes) assert.equal(writeArmyLink(readArmyLink(paste)), LINK, paste);
});

test('bad text is refused with its cause', () => {
    const manyKinds = Array.from({ length: KINDS_LIMIT + 1 }, (_, id) => `1x${id}`).join('-');
    const refusals = {
        textExpected: [undefined, 7],
        textTooLong: [LINK.padEnd(LINK_TEXT_LIMIT + 1)],
        armyLinkMissing: ['', 'hello', 'use dragons', LINK.replace('.com', '.com.example.org')],
        armyLinkIsLayout: [madeUpLayoutLink(1)],
        armyLinkSeveral: [`${LINK} or ${linkTo('u1x1')}`],
        armyCountInvalid: ['u0x1', 'u1000x1'],
        armyTooVaried: [`u${manyKinds}`],
        armyLinkDamaged: [
            ...['', 'u', 'u1x1s', 'u1x1-', 'u1x1junk', 'u1x1u1x2', 'h0e', 'h0e1_2_3'].map(linkTo),
            ...['u10x8-2x1...', 'u10x8-2x1…', 'u10x8\ns6x0', 'u1x1000000'].map(linkTo),
        ],
    };
    for (const [code, texts] of Object.entries(refusals)) {
        for (const text of texts) assert.throws(() => readArmyLink(text), { code }, text);
    }
});

test('a link that may be cut is read with a doubt, and one wrapped by mail is joined', () => {
    const doubts = [
        ['u10x8-2x1…', 'u10x8-2x1', 'strong'],
        ['u10x8-', 'u10x8', 'strong'],
        ['u10x8-2x\n1s6x0 is good', 'u10x8-2x1s6x0', 'strong'],
        ['u10x8-\n2x1\ns6x0', 'u10x8-2x1s6x0', 'strong'],
        ['u10x8... works great', 'u10x8', 'slight'],
        ['u10x8s6x0... works great', 'u10x8s6x0', null],
    ];
    for (const [text, code, doubt] of doubts) {
        assert.deepEqual(findArmy(linkTo(text)), { army: readArmyLink(code), doubt }, text);
    }
});

test('only a sound army is written', () => {
    assert.equal(writeArmyLink({ troops: [{ id: 0, count: 5 }] }), linkTo('u5x0'));
    const refusals = [
        ['armyEmpty', {}],
        ['armyMalformed', null],
        ['textTooLong', { troops: Array(LINK_TEXT_LIMIT / 4).fill({ id: 0, count: 1 }) }],
        ['armyCountInvalid', { troops: [{ id: 1, count: 1.5 }] }],
        ['armyMalformed', { troops: [{ id: '1s2x2', count: 1 }] }],
        ['armyMalformed', { troops: [null] }],
        ['armyMalformed', { spells: 'many' }],
        ['armyMalformed', { heroes: [{ id: 0, equipment: [0, 1, 8] }] }],
    ];
    for (const [code, army] of refusals) assert.throws(() => writeArmyLink(army), { code });
});

test('any army survives a round trip', () => {
    forAll([anyArmyWithUnknowns], (army) => {
        fc.pre(writeArmyCode(army) !== '');
        assert.deepEqual(readArmyLink(writeArmyLink(army)), army);
    });
});

test('any text is read as an army that can be written, or refused by a rule', () => {
    const piece = fc.constantFrom(...'hidusmpex-_.', '1x2', '0', '17', 'u3x4', '%', ' ', '&');
    const code = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
    const text = fc.oneof(code, code.map(linkTo), fc.string({ unit: 'binary' }));
    const check = (pasted) => {
        const { value: army, error } = attempt(() => readArmyLink(pasted));
        if (error) assert.doesNotMatch(error.message, /undefined/);
        else assert.deepEqual(readArmyLink(writeArmyLink(army)), army);
    };
    forAll([text], check, 3000);
});
