import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../settings.js';
import { startTestServer } from '../testing/testServer.js';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

test("the association files name the operator's apps, and no app until they are set", async (t) => {
    const { guest: unset } = await startTestServer(t);
    assert.deepEqual(
        [(await unset.get(APPLE)).status, (await unset.get(ANDROID)).status],
        [404, 404],
    );

    const fingerprint = Array(32).fill('AB').join(':');
    const { guest } = await startTestServer(t, {
        env: {
            IOS_APP_ID: 'ABCDE12345.example.companion',
            ANDROID_PACKAGE: 'example.companion',
            ANDROID_CERT_SHA256: `${fingerprint}, ${'ab'.repeat(32)}`,
        },
    });
    assert.deepEqual((await guest.get(APPLE)).body.applinks.details, [
        { appIDs: ['ABCDE12345.example.companion'], components: [{ '/': '/app/*' }] },
    ]);
    assert.deepEqual((await guest.get(ANDROID)).body[0].target, {
        namespace: 'android_app',
        package_name: 'example.companion',
        sha256_cert_fingerprints: [fingerprint, fingerprint],
    });
});

test('an id that no phone would accept stops the start', () => {
    assert.throws(() => readSettings({ IOS_APP_ID: 'example.companion' }), /^Error: IOS_APP_ID/);
    assert.throws(
        () => readSettings({ ANDROID_CERT_SHA256: 'AB:CD' }),
        /^Error: ANDROID_CERT_SHA256/,
    );
});
