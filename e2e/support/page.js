// Ways to use the app as a player does. Screens under the top one stay in the page, hidden.
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

export const control = (page, role, name) =>
    page
        .getByRole(role, { name, exact: typeof name === 'string' })
        .filter({ visible: true })
        .first();

const DOUBLE_TAP_MS = 420;
const lastTaps = new WeakMap();

/** No player taps two controls in one place as fast as a test, and the app would ignore the second. */
export async function tapOn(target) {
    await target.click({ trial: true });
    const box = await target.boundingBox();
    const place = box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : {};
    const last = lastTaps.get(target.page());
    if (last && !(Math.hypot(place.x - last.x, place.y - last.y) > 25)) {
        await sleep(Math.max(0, last.at + DOUBLE_TAP_MS - performance.now()));
    }
    await target.click();
    lastTaps.set(target.page(), { ...place, at: performance.now() });
}

export const tap = (page, name, role = 'button') => tapOn(control(page, role, name));
export const pick = (page, name) => tap(page, name, 'radio');
export const openTab = (page, name) => tap(page, new RegExp(`${name}$`), 'tab');

export const field = (page, label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).first();
export const fill = (page, label, text) => field(page, label).fill(text);

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const see = (page, text) => shown(page, text).waitFor();
export const seeNo = (page, text) => shown(page, text).waitFor({ state: 'hidden' });

export const openedLinks = (page) => page.evaluate(() => window.openedLinks);
export const clipboardText = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Retries `check` until it stops throwing, for what the app does in the background. */
export async function eventually(check) {
    for (let tries = 150; ; tries -= 1) {
        try {
            return await check();
        } catch (error) {
            if (tries === 0) throw error;
            await sleep(100);
        }
    }
}

/** Taps a button that saves a file, and gives the file's `name` and `text`. */
export async function downloaded(page, button) {
    const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
