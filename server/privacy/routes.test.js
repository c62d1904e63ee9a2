import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '../library/appTexts.js';
import { startTestServer } from '../testing/testServer.js';

const textOf = ({ body }) => String(body).replace(/<style>.*<\/style>|<[^>]*>/gs, ' ');
const figuresIn = (text) => text.match(/(?<= )\d+/g).sort();

test("every language gives the same periods, and the operator's contact as text", async (t) => {
    const { guest } = await startTestServer(t, {
        env: { OPERATOR_CONTACT: 'Ada <ada@example.com>' },
    });
    const english = textOf(await guest.get('/privacy'));
    assert.match(english, /90 days after it was last used/);

    for (const language of LANGUAGES.filter((code) => code !== 'en')) {
        const text = textOf(await guest.get(`/privacy?language=${language}`));
        assert.deepEqual(figuresIn(text), figuresIn(english), language);
        assert.match(text, /Ada &lt;ada@example\.com&gt;/);
        assert.doesNotMatch(text, /undefined|Privacy policy/);
    }
});

test("it follows the browser's language, and says when there is no contact", async (t) => {
    const { guest } = await startTestServer(t);
    const page = await guest.get('/privacy', undefined, { 'accept-language': 'de-AT,en;q=0.5' });
    assert.match(textOf(page), /Datenschutz[^]*keinen Kontakt/);
});
