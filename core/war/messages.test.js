import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { CHAT_LIMIT, DISCORD_LIMIT, forDiscord, forGameChat } from './messages.js';

const names = fc.array(
    fc.string({ unit: fc.constantFrom(...'aЖ龍🐉 '), minLength: 1, maxLength: 20 }),
    {
        minLength: 1,
        maxLength: 100,
        size: 'max',
    },
);

test("every part fits the game's chat, and together they hold every name whole and in order", () => {
    forAll([names], (items) => {
        const parts = forGameChat([{ title: 'Attack:', items }]);
        assert.ok(parts.every((part) => part.length <= CHAT_LIMIT && /[,.]$/.test(part)));
        const texts = parts.map((part) => part.replace(/^\d+\/\d+ /, ''));
        assert.equal(texts.join(' '), `Attack: ${items.join(', ')}.`);
    });
});

test('a title stays in the part that holds its first name', () => {
    const lists = [
        { title: 'Bonuses:', items: ['a'.repeat(100)] },
        { title: 'Missed:', items: ['Cinderhawk (1)'] },
    ];
    assert.equal(forGameChat(lists)[1], '2/2 Missed: Cinderhawk (1).');
});

test('a short message is not numbered, and an empty list is left out', () => {
    const lists = [
        { title: 'Bonuses:', items: ['Ada', 'Bo'] },
        { title: 'Missed:', items: [] },
    ];
    assert.deepEqual(forGameChat(lists), ['Bonuses: Ada, Bo.']);
});

test('on Discord a name stays a name, and only what cannot fit is parted', () => {
    assert.deepEqual(forDiscord(['- Ada -', '**Bo**_ @everyone <@1>']), [
        '\\- Ada -\n\\*\\*Bo\\*\\*\\_ @\u200beveryone \\<@\u200b1>',
    ]);
    const parts = forDiscord(Array(100).fill('x'.repeat(30)));
    assert.deepEqual(
        parts.map((part) => part.length <= DISCORD_LIMIT),
        [true, true],
    );
});
