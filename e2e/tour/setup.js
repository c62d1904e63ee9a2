import assert from 'node:assert/strict';

import { updateUser } from '../../server/accounts/users.js';
import { invite } from '../../server/setup/invitations.js';
import { gate, startPublisher } from '../../server/testing/publisher.js';
import { plainPicture } from '../../server/testing/uploads.js';
import { startSite } from '../support/browser.js';
import { fill, see, tap } from '../support/page.js';

const PICTURE = await plainPicture(160, 90).png().toBuffer();

// The library has no starters here, so the mock's are its only picture addresses.
export default async function setupTour({ t, open, stop }) {
    const site = await startSite(t);
    const { handle, release } = gate((response) => response.end(PICTURE));
    const gone = { '/0': (response) => response.writeHead(404).end() };
    const { origin, asked } = await startPublisher(t, gone, handle);
    for (let index = 0; index < 9; index += 1) {
        await site.addLayout({ title: `Ring ${index}`, imageUrl: `${origin}/${index}` });
    }
    await updateUser(site.db, site.curator.id, { role: 'player' });

    const path = `/app/setup/${await invite(site.db, site.now())}`;
    const page = await open(site, { path });
    await tap(page, 'Continue');
    await fill(page, 'Email', 'first.curator.of.this.library@example.com');
    await fill(page, 'Password', 'correct horse');
    await tap(page, 'Create account');
    await see(page, 'One step left');
    await stop(page, 'become-curator');
    await tap(page, 'Become the curator');
    await tap(page, 'Open the console');

    await page.goto('/app/console/pictures');
    await see(page, 'Pictures to download: 9');
    assert.deepEqual(asked, []);
    await tap(page, 'Download pictures');
    release(3);
    await see(page, /^[34] of 9$/);
    await stop(page, 'downloading');

    await tap(page, 'Stop');
    await see(page, 'Pictures saved: 3');
    release(Infinity);
    await tap(page, 'Resume');
    await see(page, 'Pictures saved: 5');
    await see(page, '127.0.0.1 did not send the picture.');
    await stop(page, 'failed');

    await see(await open(site, { path }), 'This address no longer works');
}
