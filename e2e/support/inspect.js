// What the tour checks at each stop: access for all, and text that fits.
import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Serious and critical findings of axe-core, one line each. */
export async function accessFaults(page) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
    );
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(-160)}`);
}

/** Runs in the page. Finds text that is cut off, runs off the screen, or breaks inside a word. */
function findMisfits() {
    const scrollsSideways = (element) =>
        element &&
        (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
            scrollsSideways(element.parentElement));

    function breaksAWord(node) {
        const range = document.createRange();
        // Addresses and codes may break anywhere.
        if (/[@/=]|\d{6}/.test(node.data)) return false;
        return [...node.data.matchAll(/\p{L}{2,30}/gu)].some(({ 0: word, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
        });
    }

    const misfits = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const node = walker.currentNode;
        const element = node.parentElement;
        // A browser shows text that stands straight in a View, and a phone refuses it.
        if (getComputedStyle(element).display === 'flex')
            misfits.push(`is in no Text: "${node.data}"`);
        const isShown =
            element.checkVisibility() && !element.closest('[aria-hidden=true], textarea');
        if (!isShown || !/\p{L}/u.test(node.data)) continue;

        const { left, right } = element.getBoundingClientRect();
        const isOffScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
        const isCutOff = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
        if (isOffScreen || isCutOff || breaksAWord(node))
            misfits.push(`does not fit: ${node.data}`);
    }
    return misfits;
}

export const fitFaults = (page) => page.evaluate(findMisfits);

/** Changes the language as another tab would, which leaves the screen as it is. */
export async function switchLanguage(page, language) {
    await page.evaluate((chosen) => {
        const key = 'companion.preferences';
        const { state } = JSON.parse(localStorage.getItem(key)) ?? {};
        localStorage.setItem(
            key,
            JSON.stringify({ state: { ...state, language: chosen }, version: 1 }),
        );
        dispatchEvent(new StorageEvent('storage', { key }));
    }, language);
    await page.waitForFunction((chosen) => document.documentElement.lang === chosen, language);
}
