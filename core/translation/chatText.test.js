import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { CHAT_SIZE_LIMIT, cutChatText, readChatText } from './chatText.js';

const CHARACTERS = [
    'a',
    ' ',
    '語',
    'e\u0301',
    '😀',
    '👍🏽',
    '👨‍👩‍👧‍👦',
    '🇧🇷',
    '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
    '1️⃣',
    '\r\n',
    'क्षि',
    'น้ำ',
    '한'.normalize('NFD'),
];

test('1,000 characters pass whole, and the next is cut off whole', () => {
    for (const character of CHARACTERS) {
        const text = character.repeat(1000);
        assert.deepEqual(cutChatText(text), { text, length: 1000, isCut: false });
        assert.deepEqual(cutChatText(text + character), { text, length: 1000, isCut: true });
    }
});

test("the cut falls where Unicode's own segmenter puts it", () => {
    const segmenter = new Intl.Segmenter('en');
    forAll(
        [fc.array(fc.constantFrom(...CHARACTERS), { minLength: 12 })],
        (tail) => {
            const whole = 'x'.repeat(995) + tail.join('');
            assert.equal(cutChatText(whole).text.length, [...segmenter.segment(whole)][1000].index);
        },
        50,
    );
});

test('any text is cut to a start of itself that is still well formed', () => {
    forAll([fc.string({ unit: 'binary', minLength: 1 })], (part) => {
        const whole = part.repeat(1100);
        const { text } = cutChatText(whole);
        assert.ok(whole.startsWith(text) && text.isWellFormed() && text.length <= CHAT_SIZE_LIMIT);
    });
});

test('a character with endless accents cannot get past the size limit', () => {
    assert.deepEqual(cutChatText(`hi${'\u0301'.repeat(50_000)}`), {
        text: 'h',
        length: 1,
        isCut: true,
    });
});

test('empty, blank and invisible text is refused', () => {
    for (const text of ['', ' \n\t', '\u200b\ufeff'])
        assert.throws(() => readChatText(text), { code: 'translationEmpty' });
});
