import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { test } from 'node:test';
import sharp from 'sharp';

import { MB, PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { DAY_MS } from '../../core/time.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm, noisyPicture, plainPicture } from '../testing/uploads.js';

const upload = (client, content) => client.post('/pictures', asForm(content));
const small = (colour) => plainPicture(64, 36, colour).png().toBuffer();

test('an upload is turned upright, loses its metadata and is cached for good', async (t) => {
    const { curator, guest, addLayout } = await startTestServer(t);
    const sideways = await plainPicture(1080, 1920)
        .withExif({ IFD0: { Artist: 'A real name' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    assert.ok(sideways.includes('A real name'));

    const { imageUrl, thumbUrl } = await addLayout((await upload(curator, sideways)).body);
    for (const [address, size] of [
        [imageUrl, [1600, 900]],
        [thumbUrl, [480, 270]],
    ]) {
        const { body, headers } = await guest.get(address);
        const { format, width, height, exif, icc, xmp } = await sharp(body).metadata();
        assert.deepEqual([format, [width, height], exif ?? icc ?? xmp], ['webp', size, undefined]);
        assert.match(headers['cache-control'], /immutable/);
    }
});

test('noise of any size still gives a thumbnail within 35 KB', async (t) => {
    const { curator, guest } = await startTestServer(t);
    for (const picture of [noisyPicture(), noisyPicture(480, 270), noisyPicture(300, 1500)]) {
        const { thumbUrl } = (await upload(curator, await picture.png().toBuffer())).body;
        assert.ok((await guest.get(thumbUrl)).body.length <= 35_000);
    }
});

test('grey, see-through, 16-bit, CMYK and tiny pictures are taken', async (t) => {
    const { curator } = await startTestServer(t);
    const kinds = [
        plainPicture(64, 36).toColourspace('b-w').png(),
        plainPicture(64, 36).ensureAlpha(0.5).webp(),
        plainPicture(64, 36).toColourspace('rgb16').png(),
        plainPicture(64, 36).toColourspace('cmyk').jpeg(),
        plainPicture(64, 36).avif(),
        plainPicture(1, 1).gif(),
    ];
    for (const kind of kinds)
        assert.equal((await upload(curator, await kind.toBuffer())).status, 201);
});

test('what is no picture, or is past a limit, is refused with the cause', async (t) => {
    const { curator, guest, signUp } = await startTestServer(t);
    const whole = await noisyPicture(400, 300).jpeg().toBuffer();
    const refusals = [
        ['', 'pictureUnreadable'],
        ['just words', 'pictureUnreadable'],
        ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'pictureUnreadable'],
        [whole.subarray(0, whole.length / 2), 'pictureUnreadable'],
        [await plainPicture(8000, 6500).png().toBuffer(), 'pictureTooManyPixels'],
        [Buffer.alloc(PICTURE_LIMIT_MB * MB + 1), 'fileTooLarge'],
    ];
    for (const [content, code] of refusals)
        assert.equal((await upload(curator, content)).body.code, code);

    assert.equal((await curator.post('/pictures')).body.code, 'uploadMissing');
    assert.equal((await upload(guest, whole)).status, 403);
    assert.equal((await upload(await signUp(), whole)).status, 403);
});

test('a picture that no layout uses is dropped a week after its last upload', async (t) => {
    const { curator, guest, addLayout, skip, runJob } = await startTestServer(t);
    const store = async (colour) => (await upload(curator, await small(colour))).body.imageUrl;
    const addresses = [await store('red'), await store('green'), await store('blue')];
    await addLayout({ imageUrl: addresses[0], state: 'retired' });

    skip(6 * DAY_MS);
    assert.equal(await store('green'), addresses[1]);
    skip(2 * DAY_MS);
    await runJob('pictures');

    const answers = await Promise.all(addresses.map((address) => guest.get(address)));
    assert.deepEqual(
        answers.map(({ status }) => status),
        [200, 200, 404],
    );
});

test('a connection is still of use after an oversized upload', async (t) => {
    const { app, curator } = await startTestServer(t);
    const address = await app.listen({ host: '127.0.0.1', port: 0 });
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    t.after(() => agent.destroy());
    async function statusOf(path, options, body) {
        const sent = request(address + path, { agent, ...options }).end(body);
        const [response] = await once(sent, 'response');
        return response.resume().statusCode;
    }

    const form = new Response(asForm(Buffer.alloc(2 * PICTURE_LIMIT_MB * MB)));
    const headers = {
        ...Object.fromEntries(form.headers),
        authorization: `Bearer ${curator.token}`,
    };
    const body = Buffer.from(await form.arrayBuffer());
    assert.equal(await statusOf('/pictures', { method: 'POST', headers }, body), 413);
    assert.equal(await statusOf('/health', { signal: AbortSignal.timeout(20_000) }), 200);
});
