import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from './settings.js';

test('values are read as they are pasted', () => {
    const { port, gameApiKey, translateUrl, databaseUrl } = readSettings({
        PORT: ' 8080\r',
        GAME_API_KEY: 'first.second\n  .third\n',
        TRANSLATE_URL: 'http://127.0.0.1:5000/ ',
        DATABASE_URL: ' ',
    });
    assert.deepEqual(
        [port, gameApiKey, translateUrl, databaseUrl],
        [8080, 'first.second.third', 'http://127.0.0.1:5000', undefined],
    );
});

test('a wrong address is refused by name, without repeating its password', () => {
    for (const name of ['DATABASE_URL', 'GAME_API_URL', 'TRANSLATE_URL']) {
        assert.throws(
            () => readSettings({ [name]: 'mysql://me:secret@127.0.0.1/db' }),
            ({ message }) => message.startsWith(name) && !message.includes('secret'),
        );
    }
});
