import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../core/testing/links.js';
import { sendersFor } from '../server/testing/submissions.js';
import { plainPicture } from '../server/testing/uploads.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { chooseFile } from './support/curating.js';
import {
    clipboardText,
    control,
    eventually,
    fill,
    openedLinks,
    pick,
    see,
    tap,
} from './support/page.js';
import { seePicture } from './support/pictures.js';

const openApp = await sharedBrowser();
const LINK = madeUpLayoutLink('clan mate', { hall: 15 });
const TITLE = 'Day 1 <b>&</b> 100% Größe';

/** The taps are stamped 100 ms apart, however long a busy machine takes over `between`. */
async function doubleTapAround(target, between) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const session = await target.page().context().newCDPSession(target.page());
    const place = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
    async function tapAt(timestamp) {
        for (const type of ['mousePressed', 'mouseReleased']) {
            await session.send('Input.dispatchMouseEvent', { ...place, type, timestamp });
        }
    }
    const seconds = Date.now() / 1000;
    await tapAt(seconds);
    await between();
    await tapAt(seconds + 0.1);
}

test('a pasted base is kept, synced, and shared in a set that a stranger copies from', async (t) => {
    const site = await startSite(t);
    const player = await site.signUp();
    const [kept, retired] = [await site.addLayout({ title: 'Kept' }), await site.addLayout()];
    const add = [kept, retired].map(({ id }) => ({ itemType: 'layout', itemId: id }));
    await player.put('/favourites', { add });

    const page = await openApp(t, site, { path: '/app/bases/add', as: player });
    await fill(page, 'Game link', `Use this one: <${LINK}>.`);
    await fill(page, 'Title', TITLE);
    await fill(page, 'Private note', 'Traps moved');
    await tap(page, 'Keep');
    await tap(page, `Copy ${TITLE}`);
    assert.deepEqual(await openedLinks(page), [LINK]);
    await eventually(async () => {
        assert.equal((await player.get('/own-bases')).body.items[0].note, 'Traps moved');
    });

    await tap(page, 'Share a set');
    await fill(page, 'Name of the set (optional)', 'League week');
    for (const name of [/^Kept/, /^Day 1/, /^Test layout/]) await tap(page, name, 'checkbox');
    await tap(page, 'Share 3 bases');
    await see(page, 'Link copied.');
    const address = await clipboardText(page);
    assert.doesNotMatch(address, /Traps/);

    const newLink = madeUpLayoutLink('replaced');
    await site.curator.patch(`/layouts/${kept.id}`, { gameLink: newLink });
    await site.curator.patch(`/layouts/${retired.id}`, { state: 'retired' });
    const stranger = await openApp(t, site, { path: `${address}.` });
    await see(stranger, 'No longer available');
    await tap(stranger, 'Copy Kept');
    await tap(stranger, `Copy ${TITLE}`);
    assert.deepEqual(await openedLinks(stranger), [newLink, LINK]);
    assert.equal(await stranger.getByText('cut short').count(), 0);

    await stranger.goto(address.slice(0, -25));
    await see(stranger, 'cut short');
    await tap(stranger, `Keep ${TITLE} in My bases`);
    await control(stranger, 'button', `Already in My bases: ${TITLE}`).waitFor();
});

test('a layout is sent once despite a lost answer, and a double tap approves only it', async (t) => {
    const site = await startSite(t);
    const player = sendersFor(await site.signUp({ displayName: 'Mira' }));
    const viewport = { width: 320, height: 568 };
    const page = await openApp(t, site, { path: '/app/send', as: player, viewport });
    await fill(page, 'Layout link', LINK);
    const picture = await plainPicture(1280, 720).png().toBuffer();
    await chooseFile(page, 'Choose a screenshot', 'base.png', 'image/png', picture);
    await seePicture(page, 1280);
    await pick(page, 'War');
    await fill(page, 'Title', TITLE);
    await tap(page, 'Send');
    // On a small phone the refusal is below the fold, unless the form scrolls to it.
    await eventually(async () => {
        const { y } = await page.getByText('only if you agree').boundingBox();
        assert.ok(y < viewport.height - 100);
    });
    await tap(page, 'It may be shown to everyone', 'switch');
    await tap(page, 'Credit me as Mira', 'switch');

    // A browser does not hand a file's bytes to a route, so the answer is lost inside the page.
    await page.evaluate(() => {
        const { fetch } = window;
        window.fetch = async (address, init) => {
            const answer = await fetch(address, init);
            if (init?.method !== 'POST') return answer;
            window.fetch = fetch;
            throw new TypeError('Failed to fetch');
        };
    });
    await tap(page, 'Send');
    await see(page, "You're offline.");
    await tap(page, 'Send');
    await see(page, 'Credited to Mira');
    assert.equal((await player.listSent()).length, 1);
    await player.sendArmy();

    const queue = await openApp(t, site, { path: '/app/console/queue', as: site.curator });
    await seePicture(queue, 1280);
    await tap(queue, 'Open link');
    assert.deepEqual(await openedLinks(queue), [LINK]);
    await doubleTapAround(control(queue, 'button', 'Approve'), () => see(queue, 'Dragon rush'));
    await tap(queue, 'Decline: Unsuitable');
    await see(queue, 'Nothing is waiting');

    await page.reload();
    await see(page, 'does not suit the library');
    await tap(page, `View: ${TITLE}`);
    await seePicture(page, 1280);
    await see(page, 'Sent in by');
});
