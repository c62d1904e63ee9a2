import { exportOf, newHallLists } from '../../core/testing/villages.js';
import { readExport } from '../../core/upgrades/readExport.js';
import { see, tap } from '../support/page.js';
import { startStatsSite } from '../support/stats.js';

const equipment = [0, 1, 2, 4, 10, 22].map((id) => ({ data: 90000000 + id, lvl: 9 + (id % 7) }));

export default async function villagesTour({ t, open, stop }) {
    const site = await startStatsSite(t);
    const { user } = site;
    const exported = readExport(exportOf({ ...newHallLists(15), equipment }));
    const main = { name: 'Wolkenfestung des Nordens', hall: 15, tag: '#2PP', exported };
    await user.put('/villages', { ...main, id: 'tag-2PP' });
    await user.put('/villages', { ...main, id: 'other', copyOf: 'tag-2PP', name: 'Main' });
    await user.put('/villages', { id: 'mini', hall: 9 });

    const page = await open(site, { path: '/app/tools/equipment', as: user });
    await tap(page, /^Rage Vial/);
    await stop(page, 'ore');
    await tap(page, /Switch village/);
    await stop(page, 'switcher');
    await tap(page, 'Manage villages');
    await see(page, 'two versions');
    await stop(page, 'list');
    await tap(page, 'Edit Town Hall 9');
    await stop(page, 'form');

    await page.evaluate(() => localStorage.setItem('companion.plans', '{"state":{"rec'));
    await page.goto('/app/plans');
    await see(page, 'Copy the text');
    await stop(page, 'set-aside');
}
