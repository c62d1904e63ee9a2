// Heavy work runs in processes of its own, at low priority. Threads would keep the event loop free
// too, but their memory stays with the server after they end, and a crash in one takes it down.
import { fork } from 'node:child_process';
import PQueue from 'p-queue';

import { RuleError } from '../../core/RuleError.js';
import { HttpProblem } from '../http/HttpProblem.js';

const HELPER = new URL('./helper.js', import.meta.url);

function startHelper(module) {
    const helper = fork(HELPER, [module.href], {
        // V8's defaults let garbage take more memory than the work does.
        execArgv: ['--max-semi-space-size=8', '--heap-growing-percent=30'],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    // Only the channel keeps the server's process alive, and only during a task.
    helper.unref();
    // Unheard, an error outside a task would end the server.
    return helper.on('error', () => {});
}

const ask = (helper, task) =>
    new Promise((resolve, reject) => {
        const ended = () => reject(new Error(`The process for ${task.name} ended early.`));
        helper.once('error', reject).once('disconnect', ended);
        helper.once('message', (answer) => {
            helper.off('error', reject).off('disconnect', ended).channel.unref();
            resolve(answer);
        });
        helper.channel.ref();
        helper.send(task);
    });

/**
 * Gives `run(name, ...args)`, which calls that export of `module` in another process. At most
 * `atOnce` run and `waitingLimit` wait. A process ends after `idleMs` without work.
 */
export function runAside(module, { atOnce = 1, waitingLimit = Infinity, idleMs }) {
    const queue = new PQueue({ concurrency: atOnce });
    const idleTimers = new Map();

    function takeHelper() {
        for (const [helper, timer] of idleTimers) {
            idleTimers.delete(helper);
            clearTimeout(timer);
            if (helper.connected) return helper;
        }
        return startHelper(module);
    }

    async function perform(task) {
        const helper = takeHelper();
        const { value, refusal, fault } = await ask(helper, task);
        const dismiss = () => helper.connected && helper.disconnect();
        idleTimers.set(helper, setTimeout(dismiss, idleMs).unref());

        if (refusal) throw new RuleError(...refusal);
        if (fault) throw new Error(fault);
        return value;
    }

    return async function run(name, ...args) {
        if (queue.size >= waitingLimit) throw new HttpProblem(429, 'serverBusy');
        return queue.add(() => perform({ name, args }));
    };
}
