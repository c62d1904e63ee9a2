import { DAY_MS } from '../../core/time.js';
import { startLibreStandIn } from '../../server/translation/testing/libreStandIn.js';
import { startSite } from '../support/browser.js';
import { fill, pick, see, tap } from '../support/page.js';

async function tourEquipment(page, stop) {
    await see(page, 'What are you upgrading?');
    await stop(page, 'ore-empty');
    await tap(page, 'Add equipment');
    await stop(page, 'ore-picker');
    await tap(page, /^Giant Gauntlet/);
    await tap(page, 'Add equipment');
    await tap(page, /^Earthquake Boots/);
    await fill(page, 'Current level of Earthquake Boots', '18');
    await see(page, 'Target must be higher.');
    await stop(page, 'ore');

    await tap(page, 'Heroes', 'tab');
    await pick(page, 'Archer Queen');
    await fill(page, 'Current level', '68');
    await see(page, '7 levels to go');
    await stop(page, 'heroes');
}

async function tourPotions(page, stop) {
    await page.goto('/app/tools/potions');
    await see(page, 'What will potions save?');
    await stop(page, 'potions-empty');
    await fill(page, 'Time remaining', '20h');
    await page.getByRole('textbox', { name: 'Potions' }).fill('3');
    await see(page, 'In the game');
    await stop(page, 'potions');

    await fill(page, 'Time remaining', '6d 14h');
    await see(page, '5 d 11 h remaining');
    await page.clock.setSystemTime(Date.now() + DAY_MS);
    await page.reload();
    await see(page, 'Counted from');
    await stop(page, 'potions-later');
}

async function tourTranslate(page, stop) {
    await page.goto('/app/tools/translate');
    await fill(page, 'Text to translate', 'Viel Glück im Krieg');
    await tap(page, 'Translate');
    await see(page, 'Good luck in the war');
    await stop(page, 'translated');

    await fill(page, 'Text to translate', 'Сегодня вечером мы атакуем вместе. '.repeat(30));
    await tap(page, 'Translate');
    await see(page, 'Russian');
    await stop(page, 'translate-refused');

    await page.context().setOffline(true);
    await tap(page, 'Translate');
    await see(page, "You're offline.");
    await stop(page, 'translate-offline');
    await page.context().setOffline(false);
}

async function tourPlans(site, { open, stop }) {
    const player = await site.signUp();
    const page = await open(site, { path: '/app/plans', as: player });
    await see(page, 'No saved plans');
    await tap(page, 'Choose a calculator');
    await see(page, 'Ore costs and hero milestones');
    await stop(page, 'menu');

    async function save() {
        await tap(page, 'Save Plan');
        await see(page, 'Saved as');
        await page.goBack();
    }
    await tap(page, /^Hero & Equipment/);
    await tap(page, 'Add equipment');
    await tap(page, /^Giant Gauntlet/);
    await save();
    await tap(page, /^League Medals/);
    await save();
    await tap(page, /^Upgrade Time/);
    await tap(page, 'New hall', 'tab');
    await save();
    await tap(page, /^Saved plans/);
    await stop(page, 'plans');

    await tap(page, /^Hero Equipment/);
    await tap(page, 'Increase Current level of Giant Gauntlet');
    await stop(page, 'plan-edited');
    await page.context().setOffline(true);
    await tap(page, /^Save changes/);
    await see(page, 'Not in your account yet');
    await stop(page, 'save-offline');
}

async function tourPurchase(page, stop) {
    await page.goto('/app/settings');
    await tap(page, 'Restore');
    await see(page, 'Sign in to restore');
    await stop(page, 'restore');
    await tap(page, 'Remove Ads');
    await stop(page, 'purchase');
    await tap(page, 'Confirm');
    await see(page, 'This device is ad-free.');
    await stop(page, 'ad-free');
}

export default async function toolsTour({ t, open, stop }) {
    const site = await startSite(t, { env: (await startLibreStandIn(t)).env });
    const page = await open(site, { path: '/app/tools/equipment' });
    for (const part of [tourEquipment, tourPotions, tourTranslate, tourPurchase])
        await part(page, stop);
    await tourPlans(site, { open, stop });

    await page.route('**/translate/languages*', (route) => route.fulfill({ json: { items: [] } }));
    await page.goto('/app/tools/translate');
    await see(page, 'Translation is not set up');
    await stop(page, 'translate-not-set-up');
}
