import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from './RuleError.js';
import { readTag } from './tags.js';
import { forAll } from './testing/property.js';

test('a tag reads the same however it was typed or pasted', () => {
    const typings = [
        '#2PP0',
        '2pp0',
        ' # 2pp o ',
        '#2PPO\n',
        '%232PP0',
        '＃2PP0',
        '\u202a#2P\u200bP0\u202c',
        '2\u00a0PP0',
    ];
    for (const typed of typings) assert.equal(readTag(typed), '#2PP0', typed);
});

test('anything else is refused in one sentence', () => {
    const wrong = [
        '#abc!',
        '',
        '#',
        '#2P',
        `#${'2'.repeat(13)}`,
        '##2PP',
        '#2PP1',
        '#2PP/..',
        '2'.repeat(1e6),
        222,
        null,
    ];
    for (const typed of wrong)
        assert.throws(() => readTag(typed), { message: "That tag isn't valid" });
});

test('every tag of 3 to 12 allowed characters survives lower case and O for 0', () => {
    forAll([fc.stringMatching(/^[0289PYLQGRJCUV]{3,12}$/)], (characters) => {
        assert.equal(readTag(characters.toLowerCase().replaceAll('0', 'o')), `#${characters}`);
    });
});

test('fuzz: any text is refused, or gives a tag that reads as itself', () => {
    const nearTags = fc.string({ unit: fc.constantFrom(...'#2pPoO0y %/\u200b'), maxLength: 16 });
    forAll(
        [fc.oneof(fc.string({ unit: 'binary' }), nearTags)],
        (text) => {
            const { value, error } = attempt(() => readTag(text));
            if (error) return assert.equal(error.code, 'tagInvalid');
            assert.match(value, /^#[0289PYLQGRJCUV]{3,12}$/);
            assert.equal(readTag(value), value);
        },
        2000,
    );
});
