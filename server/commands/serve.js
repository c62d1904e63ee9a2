import { hasCurator } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';
import { selectUnfetched } from '../pictures/queries.js';
import { readSettings } from '../settings.js';
import { listen, prepareServer } from '../start.js';

// In a checkout the command is not on the PATH, but npx finds it.
const COMMAND = process.env.npm_command ? 'npx clash-companion' : 'clash-companion';

async function nextSteps(db) {
    const steps = [];
    if (!(await hasCurator(db))) {
        steps.push(
            'There is no curator yet. To become one:\n' +
                '  1. In the app, open Settings > Sign in > Create account.\n' +
                `  2. Run: ${COMMAND} curator <your email>\n` +
                '  3. Open Settings > Curator Console.',
        );
    }
    const unfetched = await countRows(selectUnfetched(db));
    if (unfetched > 0) {
        steps.push(
            `Layouts without their picture: ${unfetched}. To download the pictures from their publishers:\n` +
                `  ${COMMAND} pictures`,
        );
    }
    return steps;
}

export default async function serve() {
    const app = await prepareServer(readSettings());
    const steps = await nextSteps(app.db);
    const address = await listen(app);
    console.log([`Clash Layout Companion is running at ${address}`, ...steps].join('\n\n'));
}
