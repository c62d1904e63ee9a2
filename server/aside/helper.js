// The process that runAside.js starts. It ends when its channel closes, so never outlives the server.
import { constants, getPriority, setPriority } from 'node:os';

import { RuleError } from '../../core/RuleError.js';

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const loading = import(process.argv[2]);

// An error loses its class between processes, so it travels as data.
async function perform({ name, args }) {
    try {
        return { value: await (await loading)[name](...args) };
    } catch (error) {
        if (error instanceof RuleError) return { refusal: [error.code, error.details] };
        return { fault: error.stack };
    }
}

process.on('message', async (task) => process.send(await perform(task), () => {}));
// A signal to the whole group must not end a task that the closing server is waiting for.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());
