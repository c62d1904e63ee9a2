import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestServer } from '../testing/testServer.js';

const LINK = 'https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0';
const DRAGONS = {
    level: 7,
    name: 'Zap Dragons',
    units: 'Whatever was typed',
    difficulty: 'easy',
    notes: 'Zap first.',
    gameLink: LINK,
    state: 'published',
};

const namesAt = async (client, url) => (await client.get(url)).body.items.map(({ name }) => name);

test('an army is published for war by default, with its units written from the link', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const pasted = `Try ${LINK.replace('/en?', '/fr/?')}.`;
    const { status, body } = await curator.post('/armies', { ...DRAGONS, gameLink: pasted });
    assert.equal(status, 201);

    const { id, publishedAt, ...army } = (await guest.get(`/armies/${body.id}`)).body;
    assert.deepEqual(army, {
        ...DRAGONS,
        units: 'Troops: 10× Dragon\nSpells: 6× Lightning Spell',
        purpose: 'war',
        videoUrl: null,
        isModelWritten: false,
        newSince: publishedAt,
        sentBy: null,
        copyCount: 0,
        version: 1,
    });

    const edited = await curator.patch(`/armies/${id}`, { gameLink: 'h0e0_1u40x5' });
    assert.equal(
        edited.body.units,
        'Troops: 40× Balloon\nHeroes: Barbarian King (Barbarian Puppet, Rage Vial)',
    );
    assert.equal(edited.body.notes, 'Zap first.');
});

test('players find published armies by level, difficulty, purpose, name or unit', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const add = (fields) => curator.post('/armies', { ...DRAGONS, ...fields });
    await add();
    await add({ name: 'Bacon', gameLink: 'u40x11', difficulty: 'hard', purpose: 'farming' });
    await add({ name: 'Higher', level: 8, gameLink: 'u8x9' });
    await add({ name: 'Unfinished', state: 'draft' });

    assert.deepEqual(await namesAt(guest, '/armies?level=7&difficulty=easy'), ['Zap Dragons']);
    assert.deepEqual(await namesAt(guest, '/armies?purpose=farming'), ['Bacon']);
    assert.deepEqual(await namesAt(guest, '/armies?q=HOG+rider'), ['Bacon']);
    assert.deepEqual(await namesAt(guest, '/armies?q=high'), ['Higher']);
});

test('a search matches within one name, without dots, in plurals and in every language', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const newcomer = { kind: 'troop', id: 107, name: 'Sand Worm', space: 4, hall: 14 };
    await curator.put('/tables/armyUnits/4000107', { version: 0, value: newcomer });
    const armies = { A: 'u2x95-5x8', B: 'u5x59-8x5', C: 'h1-2u4x9-1x107', D: 'u9x15-1x58-9x1s1x2' };
    for (const [name, gameLink] of Object.entries(armies)) {
        const purpose = name === 'C' ? 'farming' : 'war';
        await curator.post('/armies', { ...DRAGONS, level: 14, name, gameLink, purpose });
    }
    const searches = {
        A: ['electro titan', 'dragon titan'],
        B: [
            'Electro Dragon',
            'electro dragons',
            'dragon balloon',
            'elektrodrachen',
            'electro drag',
        ],
        AB: ['dragons', 'Drachen', 'dragões', 'draghi', 'драконы', 'ejderhalar'],
        C: ['pekka', 'P.E.K.K.A.', 'pekkas', 'warden', 'archer queen', 'farming', 'sand worms'],
        D: [
            'witches',
            'brujas',
            'Hexen',
            'streghe',
            'ведьмы',
            'CADILAR',
            'archers',
            'rage',
            'golem',
        ],
        ABD: ['war', 'Krieg'],
        '': ['4000008', '%', 'electro witch'],
    };
    for (const [expected, texts] of Object.entries(searches)) {
        for (const q of texts) {
            const names = await namesAt(guest, `/armies?q=${encodeURIComponent(q)}`);
            assert.equal(names.sort().join(''), expected, q);
        }
    }
});

test('a video address is a web address, and can be taken off again', async (t) => {
    const { curator } = await startTestServer(t);
    const { id } = (await curator.post('/armies', DRAGONS)).body;
    const save = async (videoUrl) => (await curator.patch(`/armies/${id}`, { videoUrl })).body;

    assert.equal((await save(' youtu.be/abc?t=5\n')).videoUrl, 'https://youtu.be/abc?t=5');
    for (const bad of ['javascript:alert(1)', 'see my channel', 'https://youtu.be@example.org/']) {
        const { code, details } = await save(bad);
        assert.deepEqual([code, details.field], ['armyVideoInvalid', 'videoUrl'], bad);
    }
    assert.equal((await save(null)).videoUrl, null);
});

test('an army that its level cannot train is refused with the reason', async (t) => {
    const { curator } = await startTestServer(t);
    const refusals = [
        [{ gameLink: 'u11x8' }, 'The troops take 220 space, and Town Hall 7 has 200.', 'gameLink'],
        [{ gameLink: 'u1x9' }, 'P.E.K.K.A is locked until Town Hall 8.', 'gameLink'],
        [{ level: 20 }, 'Choose a Town Hall from 4 to 19.', 'level'],
        [{ gameLink: 'u1x' }, /cut off or damaged/, 'gameLink'],
    ];
    for (const [fields, message, field] of refusals) {
        const { status, body } = await curator.post('/armies', { ...DRAGONS, ...fields });
        assert.deepEqual([status, body.details.field], [400, field]);
        assert.match(body.message, new RegExp(message));
    }

    const { id } = (await curator.post('/armies', DRAGONS)).body;
    assert.equal((await curator.patch(`/armies/${id}`, { level: 6 })).body.code, 'armyOverTroops');
});

test('a unit newer than the tables does not stop an army being published', async (t) => {
    const { curator } = await startTestServer(t);
    const { body } = await curator.post('/armies', { ...DRAGONS, gameLink: 'u4x107' });
    assert.equal(body.units, 'Troops: 4× Unknown unit 107');
});

test('armies are copied, kept as favourites and retired as layouts are', async (t) => {
    const { curator, signUp } = await startTestServer(t);
    const player = await signUp();
    assert.equal((await player.post('/armies', DRAGONS)).status, 403);
    const { id } = (await curator.post('/armies', DRAGONS)).body;

    await player.post(`/armies/${id}/copy`);
    await player.post(`/armies/${id}/copy`);
    const kept = await player.put('/favourites', { add: [{ itemType: 'army', itemId: id }] });
    assert.equal(kept.body.items[0].item.copyCount, 1);

    await curator.patch(`/armies/${id}`, { state: 'retired' });
    assert.deepEqual(await namesAt(player, '/armies'), []);
    assert.equal((await player.get('/favourites')).body.items[0].item, null);
});
