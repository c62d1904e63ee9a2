// Walks every screen. Each file in tour/ leads the way and calls `stop` where there is something
// to see. TOUR=armies runs one of them; SHOTS=<folder> saves a picture of every stop and view.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { sharedBrowser } from './support/browser.js';
import { accessFaults, fitFaults, switchLanguage } from './support/inspect.js';
import { modulesIn } from './support/modules.js';

const TOUR = process.env.TOUR;
const SHOTS = process.env.SHOTS;

// Tall, so that the whole of a long screen is checked. The last view is the one the tour goes on in.
const VIEWS = [
    { name: 'german', width: 320, height: 1400, colorScheme: 'light', language: 'de' },
    { name: 'russian', width: 320, height: 1400, colorScheme: 'dark', language: 'ru' },
    { name: 'tablet', width: 1024, height: 1366, colorScheme: 'light', language: 'en' },
    { name: 'small', width: 320, height: 1400, colorScheme: 'dark', language: 'en', scan: true },
    { name: 'phone', width: 390, height: 1400, colorScheme: 'light', language: 'en', scan: true },
];

async function inspect(page, name) {
    const faults = [];
    for (const { width, height, colorScheme, language, ...view } of VIEWS) {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await switchLanguage(page, language);
        await page.waitForTimeout(350);
        if (SHOTS) await page.screenshot({ path: join(SHOTS, `${name}.${view.name}.png`) });

        const found = [...(await fitFaults(page)), ...(view.scan ? await accessFaults(page) : [])];
        faults.push(...new Set(found.map((fault) => `${name} (${view.name}) ${fault}`)));
    }
    return faults;
}

const tours = await modulesIn(new URL('./tour/', import.meta.url));
const openApp = await sharedBrowser();

// A tour mostly waits for each view to settle, so several run together.
describe('the tour', { concurrency: 3 }, () => {
    for (const [area, walk] of tours.filter(([name]) => !TOUR || name === TOUR)) {
        test(`the ${area} screens are accessible, fit, and ask no host but ours`, async (t) => {
            const faults = [];
            async function open(site, options) {
                const page = await openApp(t, site, { ...options, path: 'about:blank' });
                page.on('request', (request) => {
                    const url = request.url();
                    if (/^http/.test(url) && !url.startsWith(site.address))
                        faults.push(`asked ${url}`);
                });
                page.on('console', (message) => {
                    if (message.text().includes('Content Security Policy'))
                        faults.push(message.text());
                });
                await page.goto(options?.path ?? '/');
                return page;
            }
            const stop = async (page, name) =>
                faults.push(...(await inspect(page, `${area}-${name}`)));

            await walk({ t, open, stop });
            assert.deepEqual(faults, []);
        });
    }
});
