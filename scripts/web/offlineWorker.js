// The service worker that opens the app with no server, and keeps the pictures that were seen.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { DAY_SECONDS } from '../../core/time.js';

// The functions here are copied into the worker as text, so they can use nothing from this file.
const pictureRoute = (cacheName, maxEntries, urlPattern) => ({
    urlPattern,
    handler: 'CacheFirst',
    options: {
        cacheName,
        expiration: { maxEntries, maxAgeSeconds: 30 * DAY_SECONDS },
        // A favourite's picture is stored once, by the app, in a cache that nothing expires.
        plugins: [
            {
                cachedResponseWillBeUsed: async ({ request, cachedResponse }) =>
                    cachedResponse ?? caches.match(request, { cacheName: 'favourite-pictures' }),
            },
        ],
    },
});

export const addOfflineWorker = (folder) =>
    generateSW({
        swDest: join(folder, 'offline-worker.js'),
        globDirectory: folder,
        globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.{ttf,png}'],
        globIgnores: [],
        // These are named by their content, so the worker may take what the page has downloaded.
        dontCacheBustURLsMatching: /^(_expo|assets)\//,
        maximumFileSizeToCacheInBytes: 10_000_000,
        navigateFallback: '/index.html',
        navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        runtimeCaching: [
            pictureRoute(
                'seen-pictures',
                2000,
                ({ request, url }) =>
                    request.destination === 'image' && /^\/pictures\/\w+\/thumb/.test(url.pathname),
            ),
            pictureRoute(
                'seen-large-pictures',
                100,
                ({ request, url }) =>
                    request.destination === 'image' && /^\/pictures\/\w+\/large/.test(url.pathname),
            ),
        ],
    });
