// A stand-in for the sites that hold layouts' pictures, on loopback.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';

const notFound = (response) => response.writeHead(404).end();

/** `routes` map paths to handlers, and `otherwise` takes the rest. `asked` lists what was asked. */
export async function startPublisher(t, routes, otherwise = notFound) {
    const asked = [];
    const server = createServer(({ url }, response) => {
        asked.push(url);
        (routes[url] ?? otherwise)(response, url);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    const { port } = server.address();
    return { asked, port, origin: `http://127.0.0.1:${port}` };
}

/** Replaces every picture address in the library with `<origin>/<village>/<level>/<id>`. */
export const pointPicturesAt = (db, origin) =>
    db
        .updateTable('layouts')
        .set({ pictureSource: sql`${origin} || '/' || village || '/' || level || '/' || id` })
        .where('pictureSource', 'is not', null)
        .execute();

/** A handler that holds each answer until `release(count)` lets that many through. */
export function gate(answer) {
    const held = [];
    let passes = 0;
    function release(count) {
        passes += count;
        for (; passes > 0 && held.length > 0; passes -= 1) answer(...held.shift());
    }
    function handle(...request) {
        held.push(request);
        release(0);
    }
    return { handle, release };
}
