/** Makes a queue in which async tasks run one after another, so a slow answer never undoes a newer one. */
export function makeQueue() {
    let last = Promise.resolve();
    return function inTurn(task) {
        const result = last.then(task);
        // The caller gets the failure; the queue only needs to move on.
        last = result.catch(() => {});
        return result;
    };
}
