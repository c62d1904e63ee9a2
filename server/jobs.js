/** Runs each of `app.jobs`, `{name, everyMs, run}`, now and then on its timer, until the app closes. */
export function runJobs(app) {
    const closing = new AbortController();
    const timers = new Set();
    const running = new Set();

    function start(job) {
        const run = job
            .run(closing.signal)
            .catch((error) => app.log.error({ job: job.name, stack: error.stack }, 'job failed'))
            .finally(() => {
                running.delete(run);
                if (closing.signal.aborted) return;
                const timer = setTimeout(() => {
                    timers.delete(timer);
                    start(job);
                }, job.everyMs);
                timers.add(timer);
            });
        running.add(run);
    }

    app.addHook('onListen', async () => app.jobs.forEach(start));
    app.addHook('preClose', async () => {
        closing.abort();
        timers.forEach(clearTimeout);
        await Promise.all(running);
    });
}
