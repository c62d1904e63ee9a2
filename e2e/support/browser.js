// A real Chromium, at phone size, against the real server.
import { after } from 'node:test';
import { chromium } from 'playwright-core';

import { findChromium } from '../../server/testing/programs.js';
import { startTestServer } from '../../server/testing/testServer.js';

const PHONE = { width: 390, height: 844 };
const PATIENCE_MS = 30_000;

// Names resolve to nothing, so the browser can reach loopback only. The chart needs WebGL.
const FLAGS = [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--disable-quic',
    '--enable-unsafe-swiftshader',
];

export const launchChromium = () =>
    chromium.launch({ executablePath: findChromium(), args: FLAGS });

/** A test server that also listens, at `address`. */
export async function startSite(t, options) {
    const server = await startTestServer(t, options);
    return { ...server, address: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Runs in the page before the app: fills the device's stores once, and records opened links. */
function prepareDevice(stores) {
    if (location.protocol !== 'http:') return;
    for (const [name, store] of Object.entries(stores)) {
        const key = `companion.${name}`;
        const record = store.state ? store : { state: store, version: 1 };
        if (!localStorage.getItem(key)) localStorage.setItem(key, JSON.stringify(record));
    }
    window.openedLinks = [];
    window.open = (url) => void window.openedLinks.push(url);
}

/**
 * Opens the app on a new device. `as` is a signed-in test client, `stores` fills device stores by
 * name, each as `{state, version}` or as the state of version 1, and the rest are Playwright's
 * context options. A page error fails the test.
 */
export async function openDevice(
    t,
    browser,
    site,
    { path = '/', as, stores = {}, ...options } = {},
) {
    const context = await browser.newContext({
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: 'UTC',
        hasTouch: true,
        serviceWorkers: 'block',
        permissions: ['clipboard-read', 'clipboard-write'],
        baseURL: site.address,
        ...options,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    const session = as && { token: as.token, profile: (await as.get('/account')).body };
    await context.addInitScript(prepareDevice, { ...(session && { session }), ...stores });

    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    t.after(async () => {
        await context.close();
        if (crashes.length > 0) throw crashes[0];
    });
    await page.goto(path);
    return page;
}

/** Gives `openApp(t, site, options)`, on one browser that the test file shares. */
export async function sharedBrowser() {
    const browser = await launchChromium();
    after(() => browser.close());
    return (t, site, options) => openDevice(t, browser, site, options);
}
