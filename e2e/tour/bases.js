import { writeSetPath } from '../../core/bases/sets.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { sendersFor } from '../../server/testing/submissions.js';
import { startSite } from '../support/browser.js';
import { fill, see, tap } from '../support/page.js';
import { addPicture, seePicture } from '../support/pictures.js';

const LINK = madeUpLayoutLink('tour', { hall: 15 });
const TITLE = 'Ring base for the third day of the war league';

export default async function basesTour({ t, open, stop }) {
    const site = await startSite(t);
    const player = sendersFor(site.curator);
    const layout = await site.addLayout({ imageUrl: await addPicture(site) });
    await player.put('/favourites', { add: [{ itemType: 'layout', itemId: layout.id }] });

    const page = await open(site, { path: '/app/bases/add', as: player });
    await fill(page, 'Game link', LINK);
    await fill(page, 'Title', TITLE);
    await fill(page, 'Private note', 'Move the seeking air mines to the south before the war.');
    await stop(page, 'add');
    await tap(page, 'Keep');
    await see(page, 'What I have sent');
    await stop(page, 'mine');

    await tap(page, 'Share a set');
    await tap(page, /^Test layout/, 'checkbox');
    await stop(page, 'pick');
    await page.goBack();
    await tap(page, /^Ring base/, 'link');
    await stop(page, 'base');
    await tap(page, 'Send to the library');
    await tap(page, 'Send');
    await see(page, 'Choose a screenshot of the base.');
    await stop(page, 'send');

    const gone = await site.addLayout({ state: 'retired' });
    const entries = [
        { layoutId: layout.id },
        { gameLink: LINK, title: TITLE },
        { layoutId: gone.id },
    ];
    await page.goto(writeSetPath({ name: 'League week', entries }));
    await see(page, 'No longer available');
    await stop(page, 'set');

    const { body: declined } = await player.sendLayout();
    await player.post(`/console/submissions/${declined.id}/decline`, { reason: 'deadLink' });
    await player.sendLayout({ title: TITLE, gameLink: gone.gameLink });
    await player.sendArmy({ notes: 'Zap one air defence, then send everything in a line.' });
    await page.goto('/app/sent');
    await see(page, 'The link did not open.');
    await stop(page, 'sent');

    await page.goto('/app/console/queue');
    await seePicture(page, 320);
    await stop(page, 'queue');
    await tap(page, 'Zoom into the picture');
    await page.getByTestId('zoomed-picture').getByRole('img').waitFor();
    await stop(page, 'queue-zoom');
    await tap(page, 'Close');
    await tap(page, 'Skip');
    await tap(page, 'Edit');
    await stop(page, 'queue-army');
}
