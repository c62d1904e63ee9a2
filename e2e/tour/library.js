import { startSite } from '../support/browser.js';
import { fill, openTab, pick, see, seeNo, tap } from '../support/page.js';
import { addPicture } from '../support/pictures.js';

const LISTS = /\/layouts\?/;

async function visitLayouts(page, site, stop) {
    const { id } = await site.addLayout({
        title: 'Ring road',
        traits: ['anti-ground', 'anti-3-star'],
        note: 'Pulls the Queen away from the core.',
        imageUrl: await addPicture(site),
    });
    await site.guest.post(`/layouts/${id}/confirm`);
    await page.reload();
    await tap(page, 'Favourite Ring road', 'checkbox');
    await stop(page, 'grid');

    await pick(page, 'Town Hall 13');
    await seeNo(page, 'Ring road');
    await tap(page, /^Favourite /, 'checkbox');
    await tap(page, /No picture yet/, 'link');
    await tap(page, /^Copy /);
    await see(page, 'Did it open?');
    await stop(page, 'detail');

    await page.goto(`/app/layouts/${id}`);
    await tap(page, 'Zoom into the picture');
    await page.getByTestId('zoomed-picture').waitFor();
    await stop(page, 'zoom');

    await site.curator.patch(`/layouts/${id}`, { state: 'retired' });
    await page.reload();
    await see(page, 'No longer available');
    await stop(page, 'gone');
    await page.goto('/app/favourites');
    await see(page, 'No longer available');
    await tap(page, /^Copy /);
    await see(page, 'Did it open?');
    await stop(page, 'saved');
}

async function visitListStates(page, stop) {
    await page.goto('/');
    await tap(page, 'Capital', 'tab');
    await see(page, 'Capital Hall 7');
    await tap(page, 'Show large pictures');
    await stop(page, 'capital-large');
    await tap(page, 'Second', 'tab');
    await fill(page, 'Title or trait', 'no such base');
    await see(page, 'Nothing matches');
    await stop(page, 'empty');
    await tap(page, 'Capital', 'tab');

    await page.context().setOffline(true);
    await pick(page, 'Golem Quarry');
    await see(page, "You're offline.");
    await stop(page, 'offline');
    await page.context().setOffline(false);

    await page.route(LISTS, (route) =>
        route.fulfill({ status: 500, json: { code: 'serverFault' } }),
    );
    await pick(page, 'Dragon Cliffs');
    await see(page, 'This could not be loaded');
    await stop(page, 'failed');
    await pick(page, 'Capital Peak');
    await see(page, 'This is a saved copy.');
    await stop(page, 'saved-copy');
    await page.unroute(LISTS);

    await page.route(LISTS, () => {});
    await pick(page, 'Wizard Valley');
    await page.getByRole('progressbar').waitFor();
    await stop(page, 'loading');
}

async function visitSettings(page, stop) {
    await openTab(page, 'Tools');
    await see(page, 'Saved plans');
    await stop(page, 'tools');

    await openTab(page, 'Settings');
    await see(page, 'An unofficial fan product');
    await stop(page, 'settings');

    await tap(page, 'Sign in');
    await tap(page, 'Create account', 'tab');
    await tap(page, 'Create account');
    await see(page, 'Enter an email address');
    await stop(page, 'register');

    await page.goto('/app/console');
    await see(page, /curators/);
    await stop(page, 'console-refused');
}

export default async function libraryTour({ t, open, stop }) {
    const site = await startSite(t, { starters: true });
    const page = await open(site);
    await visitLayouts(page, site, stop);
    await visitListStates(page, stop);
    await visitSettings(page, stop);
}
