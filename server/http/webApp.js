import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

import { SHARED_PAGES } from '../sharing/pages.js';
import { writeSharedPage } from '../sharing/writePage.js';

const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));
const SHELL = join(WEB_BUILD, 'index.html');
const NAMED_BY_CONTENT = /[/\\](_expo|assets)[/\\]/;

// The browser itself holds the app to our own host. Skia's chart needs WebAssembly.
const CONTENT_POLICY = [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "connect-src 'self' blob: data:",
    "frame-ancestors 'none'",
    "base-uri 'none'",
    "form-action 'self'",
].join('; ');

/** Serves the web build at `/`, and its page at every screen's address under `/app/`. */
export async function webApp(app) {
    app.addHook('onRequest', async (_request, reply) => {
        reply.headers({
            'content-security-policy': CONTENT_POLICY,
            'referrer-policy': 'no-referrer',
            'x-frame-options': 'DENY',
        });
    });

    await app.register(fastifyStatic, {
        root: WEB_BUILD,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
            const policy = NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
            response.setHeader('cache-control', policy);
        },
    });

    for (const address of ['/', '/app', '/app/*']) {
        app.get(address, (_, reply) => reply.sendFile('index.html'));
    }

    for (const [address, describe] of Object.entries(SHARED_PAGES)) {
        async function sendPage(request, reply) {
            const page = await writeSharedPage(request, describe, SHELL).catch((error) => {
                // The app can still open, and say for itself what is wrong.
                request.log.error({ route: address, stack: error.stack }, 'shared page failed');
            });
            if (!page) return reply.sendFile('index.html');
            return reply
                .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
                .type('text/html; charset=utf-8')
                .send(page);
        }
        app.get(address, sendPage).get(`${address}/`, sendPage);
    }
}
