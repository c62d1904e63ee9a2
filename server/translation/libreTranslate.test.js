import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../settings.js';
import { startTestServer } from '../testing/testServer.js';
import { startLibreStandIn } from './testing/libreStandIn.js';
import { WAITING_LIMIT, createTranslator } from './translator.js';

const GREETING = 'Good luck in the war';

async function start(t, env) {
    const libre = await startLibreStandIn(t);
    const logged = [];
    const logger = { level: 'trace', stream: { write: (line) => logged.push(line) } };
    const { guest } = await startTestServer(t, { env: { ...libre.env, ...env }, logger });
    const translate = (text, target = 'es', more) =>
        guest.post('/translate', { text, target, ...more });
    return { libre, logged, guest, translate };
}

test('a guest gets a translation, asked for as LibreTranslate documents', async (t) => {
    const { libre, translate } = await start(t, { TRANSLATE_KEY: 'key' });
    const { body } = await translate(` ${GREETING}\n`, 'ES');

    assert.deepEqual(body, { result: 'Buena suerte en la guerra', source: 'en', isCut: false });
    assert.deepEqual(libre.requests, [
        { q: GREETING, source: 'auto', target: 'es', format: 'text', api_key: 'key' },
    ]);
});

test("the languages are the engine's, named and ordered for the player", async (t) => {
    const { guest } = await start(t);
    const { items } = (await guest.get('/translate/languages?locale=es')).body;

    assert.deepEqual(
        items.map(({ code }) => code),
        ['de', 'zh-Hans', 'es', 'en'],
    );
    assert.deepEqual(items[0], { code: 'de', name: 'Alemán', ownName: 'Deutsch' });
});

test('empty text and a target that is not offered never reach the engine', async (t) => {
    const { libre, translate } = await start(t);
    assert.equal((await translate(' \n')).body.code, 'translationEmpty');
    assert.equal((await translate(GREETING, 'tr')).body.code, 'translationTargetUnsupported');
    assert.equal((await translate('a'.repeat(20_001))).status, 400);
    assert.deepEqual(libre.requests, []);
});

test('long text is cut between characters, and the answer says so', async (t) => {
    const { libre, translate } = await start(t);
    libre.answer = () => ({ translatedText: 'Hecho' });
    const kept = `${'1'.repeat(999)}🇧🇷`;

    assert.equal((await translate(`${kept}🇧🇷`)).body.isCut, true);
    assert.equal(libre.requests[0].q, kept);
});

test("a language that the engine lacks is named in the player's language", async (t) => {
    const { libre, translate } = await start(t);
    const long = await translate('Сегодня вечером мы вместе атакуем их главную базу');
    assert.equal(long.status, 422);
    assert.match(long.body.message, /Russian/);
    assert.deepEqual(libre.requests, []);

    const short = await translate('привет', 'en', { locale: 'de' });
    assert.equal(short.body.details.language, 'Russisch');
});

test('text that comes back unrecognised is not passed off as translated', async (t) => {
    const { translate } = await start(t);
    assert.equal((await translate('👍 123')).body.code, 'translationSourceUnknown');
});

test("the engine's failures are reported, and the text is never logged", async (t) => {
    const { libre, logged, translate } = await start(t);
    await translate(GREETING);
    const failures = [
        [502, ({ q }, reply) => reply.code(500).send({ error: `Cannot translate text: ${q}` })],
        [502, (_body, reply) => reply.code(403).send({ error: 'Invalid API key' })],
        [502, ({ q }) => q],
        [502, () => ({})],
        [429, (_body, reply) => reply.code(429).send({ error: 'Slowdown' })],
    ];
    for (const [status, answer] of failures) {
        libre.answer = answer;
        assert.equal((await translate(GREETING)).status, status);
    }
    assert.match(logged.join(), /LibreTranslate answered 403/);
    assert.doesNotMatch(logged.join(), /Good luck|Buena/);
});

test('one client cannot use up the translator', async (t) => {
    const { guest, translate } = await start(t, { RATE_LIMIT: '3000' });
    for (let count = 0; count < 120; count += 1) assert.equal((await translate('')).status, 400);
    assert.equal((await translate('')).body.code, 'rateLimited');
    assert.equal((await guest.get('/health')).status, 200);
});

test('a silent engine is given up on, and a burst is refused past the waiting limit', async (t) => {
    const libre = await startLibreStandIn(t);
    libre.answer = () => new Promise(() => {});
    const translator = createTranslator({
        settings: readSettings(libre.env),
        log: { warn() {} },
        patienceMs: 3000,
    });
    await translator.listTargets();

    const codes = await Promise.all(
        Array.from({ length: WAITING_LIMIT + 5 }, () =>
            translator.translate({ text: GREETING, target: 'es' }).catch(({ code }) => code),
        ),
    );
    assert.deepEqual(codes, [
        ...Array(WAITING_LIMIT + 2).fill('translationFailed'),
        ...Array(3).fill('serverBusy'),
    ]);
});
