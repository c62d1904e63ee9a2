import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';

const ANSWERS_KEPT = 300;
// How long another server's write on the same database can go unseen.
const FRESH_MS = 1000;

function prepare(json) {
    const plain = Buffer.from(json);
    return { plain, etag: `W/"${hash('sha1', plain, 'base64url')}"`, gzipped: null };
}

function sendPrepared(request, reply, answer) {
    reply
        .header('etag', answer.etag)
        .header('cache-control', 'no-cache')
        .header('vary', 'accept-encoding');
    if (request.headers['if-none-match'] === answer.etag) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(answer.plain);
    answer.gzipped ??= gzipSync(answer.plain);
    return reply.header('content-encoding', 'gzip').send(answer.gzipped);
}

/** Public answers by address, ready to send. Call `clear` after any write that they could show. */
export function createAnswerCache() {
    const entries = new LRUCache({ max: ANSWERS_KEPT, ttl: FRESH_MS });

    // An entry is kept from the start, so a read that began before a write is cleared with the rest.
    function entryFor(request, reply, produce) {
        let entry = entries.get(request.url);
        if (!entry) {
            const keep = (value) => (entry.ready = prepare(reply.serialize(value)));
            entry = { coming: produce(request).then(keep) };
            entries.set(request.url, entry);
        }
        return entry;
    }

    return {
        clear: () => entries.clear(),
        /** Route options for a handler whose answer depends on the address alone. */
        serve: (produce) => ({
            compress: false,
            // An address that has an answer has passed validation, so it can skip the rest.
            preParsing(request, reply, _payload, done) {
                const ready = entries.get(request.url)?.ready;
                if (ready) sendPrepared(request, reply, ready);
                else done();
            },
            handler(request, reply) {
                entryFor(request, reply, produce).coming.then(
                    (answer) => void sendPrepared(request, reply, answer),
                    (error) => void reply.send(error),
                );
            },
        }),
    };
}
