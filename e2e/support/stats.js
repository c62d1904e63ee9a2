import { startStatsWorld } from '../../server/testing/statsWorld.js';
import { startSite } from './browser.js';
import { fill, tap } from './page.js';

export const startStatsSite = (t, options) => startStatsWorld(t, { ...options, start: startSite });

export async function searchFor(page, typed) {
    await fill(page, 'Player or clan tag', typed);
    await tap(page, 'Search');
}

/** Runs in the page: lists the notifications that the app raises in `window.notified`. */
export function recordNotifications() {
    window.notified = [];
    window.Notification = class extends window.Notification {
        constructor(title, options) {
            super(title, options);
            window.notified.push(title);
        }
    };
}
