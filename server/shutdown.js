import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

// Above the largest import, and under the 30 seconds that Kubernetes waits.
export const FINISH_LIMIT_MS = 20_000;
const EXIT_LIMIT_MS = FINISH_LIMIT_MS + 5000;

/** Closing waits for the requests in flight. Fastify answers 503 to those that come meanwhile. */
export function finishRequestsOnClose(app, limitMs = FINISH_LIMIT_MS) {
    const requests = new EventEmitter();
    let inFlight = 0;
    function ended() {
        inFlight -= 1;
        if (inFlight === 0) requests.emit('none');
    }
    app.server.on('request', (_request, response) => {
        inFlight += 1;
        response.once('close', ended);
    });
    app.addHook('preClose', async () => {
        if (inFlight === 0) return;
        await Promise.race([once(requests, 'none'), sleep(limitMs, null, { ref: false })]);
    });
}

/** Closes the app on SIGINT or SIGTERM, and ends the process even if something will not close. */
export function closeOnSignal(app) {
    function close() {
        setTimeout(() => process.exit(1), EXIT_LIMIT_MS).unref();
        app.close();
    }
    process.once('SIGINT', close).on('SIGTERM', close);
}
