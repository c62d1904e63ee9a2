import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { madeUpLayoutLink } from '../testing/links.js';
import { forAll } from '../testing/property.js';
import { sortPastedLink } from './pastedLink.js';
import { placeOfBase } from './placeOfBase.js';
import { SET_LIMIT, findSetParameters, readSet, writeSetPath } from './sets.js';

const ARMY = 'https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0';
const LAYOUT = madeUpLayoutLink('one');

const words = fc
    .string({ unit: 'binary', maxLength: 40 })
    .map((text) => text.trim())
    .filter((text) => [...text].length <= 40);
const ownBase = fc.record({
    title: words,
    gameLink: fc
        .tuple(fc.nat(), fc.constantFrom('WB', 'HV', 'BB2', 'CC:3'), fc.boolean())
        .map(([seed, slot, isChinese]) =>
            [madeUpLayoutLink(seed, { slot }), isChinese ? '&platform=tencent' : ''].join(''),
        ),
});
const anySet = fc.record({
    name: words,
    entries: fc.array(fc.oneof(ownBase, fc.record({ layoutId: fc.uuid() })), {
        minLength: 1,
        maxLength: SET_LIMIT,
    }),
});

const reopen = (text) => readSet(findSetParameters(text));
const numbered = (entries) => entries.map((entry, index) => ({ number: index + 1, ...entry }));

test('a set comes back whole from its address, also out of a sentence or an HTML mail', () => {
    forAll([anySet], ({ name, entries }) => {
        const path = writeSetPath({ name, entries });
        const expected = { name, entries: numbered(entries), isWhole: true };
        for (const text of [
            path,
            `See (https://a.example${path}).`,
            path.replaceAll('&', '&amp;'),
        ]) {
            assert.deepEqual(reopen(text), expected);
        }
    });
});

test('an address that is cut short says so, and gives only links that were in it', () => {
    forAll([anySet, fc.nat()], (set, seed) => {
        const path = writeSetPath(set);
        const { entries, isWhole } = reopen(path.slice(0, seed % path.length));
        assert.equal(isWhole, false);
        for (const { number, gameLink, layoutId } of entries) {
            assert.equal(gameLink, set.entries[number - 1].gameLink);
            assert.equal(layoutId, set.entries[number - 1].layoutId);
        }
    });
});

test('an address holds no note, and ten long titles fit a chat message', () => {
    const base = { gameLink: LAYOUT, title: 'Größe '.repeat(13), note: 'secret', id: 'own-id' };
    const path = writeSetPath({ name: base.title, entries: Array(SET_LIMIT).fill(base) });
    assert.doesNotMatch(path, /secret|own-id/);
    assert.equal(reopen(path).entries[9].title, `${base.title.slice(0, 39)}…`);
    assert.ok(path.length < 1900, String(path.length));
});

test('a set holds one to ten bases', () => {
    for (const length of [0, SET_LIMIT + 1]) {
        const entries = Array(length).fill({ gameLink: LAYOUT });
        assert.throws(() => writeSetPath({ entries }), { code: 'setSize' });
    }
});

test('a made-up address leads only into the game', () => {
    const set = readSet({
        name: ['twice', 'given'],
        b1: 'https://example.com/',
        b2: 'javascript:alert(1)',
        b3: `https://example.com/?next=${encodeURIComponent(LAYOUT)}`,
        b11: LAYOUT,
        of: '3',
    });
    const entries = [{ number: 3, gameLink: LAYOUT, title: '' }];
    assert.deepEqual(set, { name: '', entries, isWhole: false });
});

test('any pasted link is sorted to where it belongs', () => {
    const path = writeSetPath({ entries: [{ gameLink: LAYOUT }] });
    assert.deepEqual(sortPastedLink(' \n'), {});
    assert.deepEqual(sortPastedLink(`Use <${LAYOUT}>!`), { gameLink: LAYOUT, hasArmy: false });
    assert.deepEqual(sortPastedLink(`${LAYOUT}\n${ARMY}`), { gameLink: LAYOUT, hasArmy: true });
    for (const text of [ARMY, 'u10x8s6x0', ARMY.slice(0, -1)]) {
        assert.deepEqual(sortPastedLink(text), { hasArmy: true });
    }
    assert.equal(readSet(sortPastedLink(`https://a.example${path}`).set).isWhole, true);
    assert.equal(sortPastedLink(LAYOUT.slice(0, -3)).error.code, 'layoutLinkDamaged');
    assert.equal(sortPastedLink('hello').error.code, 'layoutLinkMissing');
    assert.equal(sortPastedLink('x'.repeat(30_000)).error.code, 'textTooLong');
});

test('a base is filed by its link, at any hall', () => {
    const placeOf = (options) => placeOfBase({ gameLink: madeUpLayoutLink(1, options) });
    assert.deepEqual(placeOf({ hall: 25 }), { village: 'main', hall: 25, level: 25 });
    assert.deepEqual(placeOf({ hall: 9, slot: 'CC:0' }), { village: 'capital', hall: 9, level: 0 });
});
