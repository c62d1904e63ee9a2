import { bundledTables } from '../../core/tables/index.js';
import { startSite } from '../support/browser.js';
import { fill, pick, see, tap } from '../support/page.js';
import { visitTroubles } from '../support/troubles.js';

const FAULTY =
    'Try https://link.clashofclans.com/en?action=CopyArmy&army=h0p4e17-1p4u4x107-16x110s5x2';

// It has what Town Hall 14 unlocks, at level 5.
const VILLAGE = {
    id: 'rushed',
    hall: 17,
    levelsAt: 1,
    levels: Object.fromEntries(
        Object.entries(bundledTables.armyUnits)
            .filter(([, { hall }]) => hall <= 14)
            .map(([gameId]) => [gameId, 5]),
    ),
};

export default async function armiesTour({ t, open, stop }) {
    const site = await startSite(t, { starters: true });
    await site.curator.put('/villages', VILLAGE);
    const page = await open(site, { path: '/app/settings', as: site.curator });
    await visitTroubles(page, stop, { name: 'list', path: '/app/armies', calls: '/armies' });
    const [{ id }] = (await site.guest.get('/armies?level=5')).body.items;
    const calls = `/armies/${id}`;
    await visitTroubles(page, stop, { name: 'detail', path: `/app/armies/${id}`, calls });
    await visitTroubles(page, stop, { name: 'editor', path: `/app/console/army/${id}`, calls });
    await page.goto('/app/armies');
    await tap(page, 'My armies');
    await see(page, 'Build an army');
    await stop(page, 'mine-empty');
    await page.goBack();
    await pick(page, 'Town Hall 17');
    await see(page, 'Mass Hydra');
    await stop(page, 'list');

    await tap(page, /Mass Hydra/, 'link');
    await see(page, 'Against my village');
    await stop(page, 'detail');

    await tap(page, 'Open in builder');
    await tap(page, 'Level: Town Hall 17');
    await tap(page, 'Town Hall 14');
    await tap(page, 'Fit to my hall');
    await see(page, 'What changed');
    await stop(page, 'builder-fitted');

    await tap(page, /^Troops:/, 'tab');
    await tap(page, 'Add Dragon');
    await stop(page, 'builder-troops');
    await tap(page, /^Heroes:/, 'tab');
    await stop(page, 'builder-heroes');
    await tap(page, /^Pet:/);
    await stop(page, 'builder-pets');
    await tap(page, 'Close');
    await tap(page, /Clan Castle/, 'tab');
    await stop(page, 'builder-castle');
    await tap(page, 'Save');
    await stop(page, 'builder-save');
    await tap(page, 'Keep in My armies');
    await see(page, 'Saved under My armies.');

    await page.goto('/app/armies/mine');
    await see(page, 'Mass Hydra');
    await stop(page, 'mine');

    await page.goto('/app/armies/check');
    await see(page, 'What is in that link?');
    await stop(page, 'check-empty');
    await fill(page, 'Army link', FAULTY);
    await see(page, 'Unknown unit 107');
    await stop(page, 'check-faulty');

    await page.goto('/app/console/army');
    await tap(page, 'Publish');
    await see(page, 'Give the army a name.');
    await stop(page, 'editor');
}
