// The real Apertium, with Debian's English, French and Portuguese pairs.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { startTestServer } from '../testing/testServer.js';

const { guest } = await startTestServer({ after });
const translate = async (text, target) => (await guest.post('/translate', { text, target })).body;

test('Apertium translates English into Spanish', async (t) => {
    const text = 'We need more dragons for the war tomorrow.';
    const { result } = await translate(text, 'es');
    t.diagnostic(`${text} → ${result}`);
    assert.match(result, /Necesitamos más dragones para la guerra/);
});

test('every language in the picker works', async () => {
    const { items } = (await guest.get('/translate/languages')).body;
    assert.ok(items.length >= 4);

    const text = 'Necesitamos más jugadores para la guerra de mañana';
    for (const { code } of items.filter((language) => language.code !== 'es')) {
        const { result, source } = await translate(text, code);
        assert.equal(source, 'es');
        assert.doesNotMatch(result, /Necesitamos/);
    }
});

test('a word or two of chat is enough to tell the language', async () => {
    const sources = { Hello: 'en', 'hola amigos': 'es', 'preciso de tropas': 'pt', bonjour: 'fr' };
    for (const [text, source] of Object.entries(sources))
        assert.equal((await translate(text, source === 'es' ? 'en' : 'es')).source, source, text);
});

test('links, tags, emoji and lines survive two steps', async () => {
    const link = madeUpLayoutLink('kept');
    const { result } = await translate(
        `Look at this village ${link}\nOur friends are in #2PP 👍🏽`,
        'fr',
    );
    const [first, second] = result.split('\n');
    assert.ok(first.endsWith(link), first);
    assert.match(second, /amis .*#2PP 👍🏽$/u);
});

test('a language without a pair is named, long or short, and nonsense is refused', async () => {
    for (const text of ['Wir greifen heute Abend gemeinsam die Basis an', 'brauche Truppen'])
        assert.match((await translate(text, 'en')).message, /German/);
    assert.equal((await translate('xqzt vvkk', 'es')).code, 'translationSourceUnknown');
});

test('a line of Spanish chat is read as Spanish, though it looks like a language without a pair', async () => {
    for (const text of ['donen tropas porfa', 'tropas pa la guerra', 'grax x las tropas'])
        assert.equal((await translate(text, 'en')).source, 'es', text);
});

test('a source that the player sets is taken at their word', async () => {
    const from = async (source) =>
        (await guest.post('/translate', { text: 'merci', target: 'es', source })).body;
    assert.match((await from('fr')).result, /gracias/i);
    assert.match((await from('IT')).result, /mercanc/i);
    assert.equal((await from('de')).code, 'translationSourceInvalid');
});
