// Heavy work runs in processes of its own, at low priority. Threads would keep the event loop free
// too, but their memory stays with the server after they end, and a crash in one takes it down.
import { fork } from 'node:child_process';
import PQueue from 'p-queue';

import { RuleError } from '../../core/RuleError.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { inRoom, restInRoom } from './room.js';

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
 * Gives `run(name, ...args)`, which calls that export of `module` in another process, one call at a
 * time. At most `waitingLimit` wait. The process ends after `idleMs` without work, or when another
 * needs its place in the room, which one that `isSmall` does without.
 */
export function runAside(module, { waitingLimit = Infinity, idleMs, isSmall = false }) {
    const queue = new PQueue({ concurrency: 1 });
    let idle;

    function takeHelper() {
        const helper = idle?.wake();
        idle = undefined;
        return helper?.connected ? helper : startHelper(module);
    }

    function letRest(helper) {
        function dismiss() {
            wake();
            if (helper.connected) helper.disconnect();
        }
        function wake() {
            clearTimeout(timer);
            leaveRoom?.();
            return helper;
        }
        const timer = setTimeout(dismiss, idleMs).unref();
        const leaveRoom = isSmall ? undefined : restInRoom(dismiss);
        idle = { wake };
    }

    async function perform(helper, task) {
        const { value, refusal, fault } = await ask(helper, task);
        letRest(helper);

        if (refusal) throw new RuleError(...refusal);
        if (fault) throw new Error(fault);
        return value;
    }

    return async function run(name, ...args) {
        if (queue.size >= waitingLimit) throw new HttpProblem(429, 'serverBusy');
        const work = (helper) => perform(helper, { name, args });
        return queue.add(() => (isSmall ? work(takeHelper()) : inRoom(work, takeHelper)));
    };
}
