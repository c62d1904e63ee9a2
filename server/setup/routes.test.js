import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS, MINUTE_MS } from '../../core/time.js';
import { eventually } from '../../e2e/support/page.js';
import { updateUser } from '../accounts/users.js';
import { downloaderOf } from '../pictures/downloader.js';
import { gate, startPublisher } from '../testing/publisher.js';
import { startTestServer } from '../testing/testServer.js';
import { plainPicture } from '../testing/uploads.js';
import { invite } from './invitations.js';

const PICTURE = await plainPicture(160, 90).png().toBuffer();
const PICTURES = '/console/pictures';
const LOOPBACK = { hosts: ['127.0.0.1'] };

async function withoutCurator(t) {
    const server = await startTestServer(t);
    await updateUser(server.db, server.curator.id, { role: 'player' });
    const newAddress = async (at = server.now()) => `/invitations/${await invite(server.db, at)}`;
    const isOpen = async (address) => (await server.guest.get(address)).body.isOpen;
    return { ...server, newAddress, isOpen };
}

test('an invitation makes one curator, even if several race, and can be retried', async (t) => {
    const { db, guest, signUp, newAddress, isOpen } = await withoutCurator(t);
    const address = await newAddress();
    const players = [await signUp(), await signUp(), await signUp()];
    assert.equal((await guest.post(address)).status, 401);
    assert.equal((await players[0].post(address.slice(0, -1))).body.code, 'invitationEnded');
    assert.equal(await isOpen(address), true);

    const answers = await Promise.all(players.map((player) => player.post(address)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 404, 404]);
    const winner = players[answers.findIndex(({ status }) => status === 200)];
    assert.equal((await winner.post(address)).body.role, 'curator');

    await updateUser(db, winner.id, { role: 'player' });
    assert.equal(await isOpen(address), false);
});

test('an invitation ends with time, with the next start, and once there is a curator', async (t) => {
    const { now, skip, signUp, newAddress, isOpen } = await withoutCurator(t);
    const player = await signUp();
    async function assertEnded(address) {
        assert.equal(await isOpen(address), false);
        assert.equal((await player.post(address)).status, 404);
    }

    const [replaced, expired] = [await newAddress(), await newAddress()];
    await assertEnded(replaced);
    skip(31 * MINUTE_MS);
    await assertEnded(expired);
    await assertEnded(await newAddress(new Date(now().getTime() + 365 * DAY_MS)));

    const overtaken = await newAddress();
    await signUp({ role: 'curator' });
    await assertEnded(overtaken);
});

test('the download stops and resumes, takes an opened hall first, and names its failures', async (t) => {
    const { app, guest, curator, addLayout } = await startTestServer(t);
    const { handle, release } = gate((response) => response.end(PICTURE));
    const gone = { '/gone': (response) => response.writeHead(404).end() };
    const { origin, port, asked } = await startPublisher(t, gone, handle);
    const add = (hall, imageUrl) =>
        addLayout({ gameLink: madeUpLayoutLink(imageUrl, { hall }), title: 'Keep', imageUrl });
    for (const hall of [9, 10, 11]) {
        for (const index of [1, 2, 3, 4]) await add(hall, `${origin}/${hall}/${index}`);
    }
    await add(12, `http://localhost:${port}/not-agreed`);
    const read = async () => (await curator.get(PICTURES)).body;
    assert.deepEqual((await read()).publishers, [
        { host: '127.0.0.1', count: 12 },
        { host: 'localhost', count: 1 },
    ]);

    const hall = '/layouts?village=main&level=10';
    await guest.get(hall);
    assert.equal((await curator.post(PICTURES, LOOPBACK)).body.isRunning, true);
    await eventually(() => assert.equal(asked.length, 4));
    release(4);
    await eventually(async () => assert.equal((await read()).saved, 4));
    assert.ok((await guest.get(hall)).body.items.every(({ thumbUrl }) => thumbUrl));

    const { isRunning, waiting, total, failed } = (await curator.delete(PICTURES)).body;
    assert.deepEqual([isRunning, waiting, total, failed], [false, 9, 12, 0]);

    const lost = await add(9, `${origin}/gone`);
    await Promise.all([curator.post(PICTURES, LOOPBACK), curator.post(PICTURES, LOOPBACK)]);
    release(Infinity);
    await downloaderOf(app).whenEnded();
    const end = await read();
    assert.deepEqual([end.waiting, end.saved, end.failed], [2, 8, 1]);
    const reason = { code: 'pictureUnreachable', details: { host: '127.0.0.1' } };
    assert.deepEqual(end.failures, [{ id: lost.id, title: 'Keep', reason }]);
    assert.equal(asked.filter((path) => /^\/10\/|not-agreed/.test(path)).length, 4);
});
