import { startSite } from '../support/browser.js';
import { openTab, pick, see, tap } from '../support/page.js';
import { addPicture } from '../support/pictures.js';

const LISTS = /\/layouts\?/;

async function visitLayouts(page, site, stop) {
    const { id } = await site.addLayout({ title: 'Ring road', imageUrl: await addPicture(site) });
    await page.reload();
    await tap(page, 'Favourites');
    await see(page, 'No favourites yet');
    await stop(page, 'favourites-empty');
    await tap(page, 'Browse');
    await see(page, 'Dusky Lynx');
    await stop(page, 'grid');

    await tap(page, 'Favourite Dusky Lynx', 'checkbox');
    await tap(page, 'Favourite Ring road', 'checkbox');
    await tap(page, /Ring road/, 'link');
    await tap(page, 'Zoom into the picture');
    await page.getByTestId('zoomed-picture').waitFor();
    await stop(page, 'zoom');

    await site.curator.patch(`/layouts/${id}`, { state: 'retired' });
    await page.reload();
    await see(page, 'No longer available');
    await stop(page, 'gone');
    await page.goto('/app/favourites');
    await see(page, 'No longer available');
    await stop(page, 'favourites');

    await tap(page, /Dusky Lynx/, 'link');
    await see(page, 'Published by');
    await stop(page, 'detail');
}

async function visitListStates(page, stop) {
    await page.goto('/');
    await tap(page, 'Capital', 'tab');
    await see(page, 'Capital Hall 7');
    await stop(page, 'capital');
    await pick(page, 'Popular');
    await see(page, 'No layouts yet for this level.');
    await stop(page, 'empty');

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
    await pick(page, 'All');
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
