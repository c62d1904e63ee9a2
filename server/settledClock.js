// The time by which things expire. The machine's clock can be wrong by years for one start, and
// what is deleted by it does not come back.
import { DAY_MS, HOUR_MS } from '../core/time.js';

// A longer step is not believed at once. It may be true, after a long stop, so it is caught up with.
const BELIEVED_STEP_MS = 2 * DAY_MS;
const CATCH_UP_SPEED = 2;

async function readStored(db) {
    const row = await db
        .selectFrom('clocks')
        .select('time')
        .where('name', '=', 'settled')
        .executeTakeFirst();
    return row && Date.parse(row.time);
}

const store = (db, time) =>
    db
        .insertInto('clocks')
        .values({ name: 'settled', time })
        .onConflict((conflict) =>
            conflict.column('name').doUpdateSet({ time }).where('clocks.time', '<', time),
        )
        .execute();

/** Gives the app `settledNow()`: the same as `now()`, except that it lags behind a leap forward. */
export function addSettledClock(app, uptimeMs) {
    let last;

    function settledNow() {
        const [time, uptime] = [app.now().getTime(), uptimeMs()];
        const reachable = last.time + CATCH_UP_SPEED * (uptime - last.uptime);
        const settled = time <= reachable + BELIEVED_STEP_MS ? time : reachable;
        if (settled > last.time) last = { time: settled, uptime };
        return new Date(settled);
    }
    const save = () => store(app.db, settledNow().toISOString());

    app.decorate('settledNow', settledNow);
    app.addHook('onReady', async () => {
        last = { time: (await readStored(app.db)) ?? app.now().getTime(), uptime: uptimeMs() };
    });
    app.jobs.push({ name: 'clock', everyMs: HOUR_MS / 4, run: save });
}
