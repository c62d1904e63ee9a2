// Every address that is requested here is the test's own mock, and no database holds the starters.
import assert from 'node:assert/strict';
import dns from 'node:dns';
import { test } from 'node:test';

import { MB, PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { freshInstall, runCli } from '../testing/cli.js';
import { startPublisher } from '../testing/publisher.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm, plainPicture } from '../testing/uploads.js';
import { download } from './download.js';
import { isPublicAddress, publicOnly } from './publicHosts.js';

const PICTURE = await plainPicture(640, 360).png().toBuffer();
const picture = (response) => response.end(PICTURE);
const redirect = (location) => (response) => response.writeHead(302, { location }).end();

test('the command saves what it can, says why the rest failed, and resumes', async (t) => {
    const routes = {
        '/fine': picture,
        '/moved': redirect('/fine'),
        '/page': (response) => response.end('<html>'),
        '/huge': (response) => response.end(Buffer.alloc(PICTURE_LIMIT_MB * MB + 1)),
        '/loop': redirect('/loop'),
    };
    const { origin, asked } = await startPublisher(t, routes);
    const env = await freshInstall(t);
    const { curator, guest } = await startTestServer(t, { env });
    const rows = [...Object.keys(routes), '/late'].map((path) => ({
        name: path,
        link: madeUpLayoutLink(path),
        image: origin + path,
    }));
    await curator.post('/console/layouts/import', asForm(JSON.stringify(rows)));
    assert.deepEqual(asked, []);

    const first = await runCli(['pictures'], env);
    assert.equal(first.code, 1);
    for (const line of [
        /\[6\/6\]/,
        /\/page: failed. That file is not a picture/,
        /\/huge: failed. That file is too large/,
        /\/loop: failed. It redirects more than 5 times/,
        /\/late: failed. The server answered 404/,
        /2 saved, 4 failed/,
    ]) {
        assert.match(first.stdout, line);
    }

    Object.assign(routes, {
        '/page': picture,
        '/huge': picture,
        '/loop': picture,
        '/late': picture,
    });
    asked.length = 0;
    assert.equal((await runCli(['pictures'], env)).code, 0);
    assert.deepEqual(asked.sort(), ['/huge', '/late', '/loop', '/page']);

    const { items } = (await guest.get('/layouts')).body;
    const thumbs = await Promise.all(items.map(({ thumbUrl }) => guest.get(thumbUrl)));
    assert.deepEqual(
        thumbs.map(({ status }) => status),
        Array(6).fill(200),
    );
    assert.match((await runCli(['pictures'], env)).stdout, /no pictures to fetch/);
});

test("a curator's change during a download is kept", async (t) => {
    const env = await freshInstall(t);
    const { curator, addLayout } = await startTestServer(t, { env });
    const { origin } = await startPublisher(t, {
        '/slow': (response) =>
            curator.patch(`/layouts/${id}`, { imageUrl: null }).then(() => picture(response)),
    });
    const { id } = await addLayout({ imageUrl: `${origin}/slow` });

    assert.equal((await runCli(['pictures'], env)).code, 0);
    assert.equal((await curator.get(`/layouts/${id}`)).body.imageUrl, null);
});

test('a download that never ends is given up', async (t) => {
    const { origin } = await startPublisher(t, { '/drip': (response) => response.write('x') });
    await assert.rejects(download(`${origin}/drip`, { patienceMs: 200 }), /took over 0.2 seconds/);
});

test('a name that resolves to loopback is refused, also after a redirect', async (t) => {
    const routes = { '/fine': picture };
    const { origin, port, asked } = await startPublisher(t, routes);
    const named = `http://publisher.test:${port}/fine`;
    routes['/away'] = redirect(named);
    t.mock.method(dns, 'lookup', (_host, { all }, done) =>
        done(null, all ? [{ address: '127.0.0.1', family: 4 }] : '127.0.0.1', 4),
    );

    await assert.rejects(download(named), /publisher.test is not a public address/);
    await assert.rejects(download(`${origin}/away`), /not a public address/);
    assert.deepEqual(asked, ['/away']);
});

test('only public addresses pass, however they are spelt', () => {
    const inside = [
        '10.1.2.3',
        '172.31.0.1',
        '192.168.1.1',
        '169.254.0.7',
        '100.64.0.1',
        '0.0.0.0',
    ];
    const insideV6 = [
        '::1',
        '::',
        'fe80::1',
        'fd00::1',
        '::ffff:10.0.0.1',
        '64:ff9b::a00:1',
        '2002:a00:1::',
    ];
    assert.deepEqual([...inside, ...insideV6].filter(isPublicAddress), []);
    assert.ok(['172.32.0.1', '203.0.113.9', '2001:db8::1'].every(isPublicAddress));

    for (const host of ['127.0.0.1', '0x7f.1', '2130706433', '[::ffff:127.0.0.1]']) {
        assert.throws(() => publicOnly(new URL(`http://${host}/`)), /not a public address/);
    }
});
