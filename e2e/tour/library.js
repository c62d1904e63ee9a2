import { startSite } from '../support/browser.js';
import { openTab, pick, see, tap } from '../support/page.js';

export default async function libraryTour({ t, open, stop }) {
    const page = await open(await startSite(t, { starters: true }));
    await see(page, 'Dusky Lynx');
    await stop(page, 'grid');

    await tap(page, 'Favourite Dusky Lynx', 'checkbox');
    await tap(page, 'Favourites');
    await see(page, 'War · Town Hall 12');
    await stop(page, 'favourites');

    await tap(page, /Dusky Lynx/, 'link');
    await see(page, 'Published by');
    await stop(page, 'detail');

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
}
