import http from 'node:http';
import https from 'node:https';

import { RuleError } from '../../core/RuleError.js';
import { MB, PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { namesLoopback, publicOnly } from './publicHosts.js';

const PATIENCE_MS = 30_000;
const REDIRECT_LIMIT = 5;
const CLIENTS = { 'http:': http, 'https:': https };
const HEADERS = { 'user-agent': 'clash-companion', accept: 'image/*' };

// `fetch` has no way to vet the address that a name resolves to.
const get = (url, options) =>
    new Promise((resolve, reject) => {
        if (!CLIENTS[url.protocol])
            throw new Error('It redirects to something other than the web.');
        CLIENTS[url.protocol]
            .get(url, { headers: HEADERS, agent: false, ...options }, resolve)
            .on('error', reject);
    });

async function readBody(response) {
    const chunks = [];
    let size = 0;
    for await (const chunk of response) {
        size += chunk.length;
        if (size > PICTURE_LIMIT_MB * MB) {
            throw new RuleError('fileTooLarge', { limit: PICTURE_LIMIT_MB });
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

async function follow(address, signal) {
    let url = new URL(address);
    // An operator's own mirror may be on loopback, but no other host may send us there.
    let isOwnMirror = true;
    for (let redirects = 0; redirects <= REDIRECT_LIMIT; redirects += 1) {
        isOwnMirror &&= namesLoopback(url);
        const response = await get(url, { signal, ...(!isOwnMirror && publicOnly(url)) });
        const { statusCode, headers } = response;
        if (statusCode === 200) return readBody(response);

        response.destroy();
        const isRedirect = statusCode >= 300 && statusCode < 400 && headers.location;
        if (!isRedirect) throw new Error(`The server answered ${statusCode}.`);
        url = new URL(headers.location, url);
    }
    throw new Error(`It redirects more than ${REDIRECT_LIMIT} times.`);
}

/** The bytes at a picture's address, within the limits of size and time. */
export async function download(address, { patienceMs = PATIENCE_MS, signal } = {}) {
    const timeout = AbortSignal.timeout(patienceMs);
    try {
        return await follow(address, signal ? AbortSignal.any([signal, timeout]) : timeout);
    } catch (error) {
        throw timeout.aborted ? new Error(`It took over ${patienceMs / 1000} seconds.`) : error;
    }
}
