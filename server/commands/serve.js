import { hasCurator } from '../accounts/users.js';
import { countRows } from '../db/helpers.js';
import { selectUnfetched } from '../pictures/queries.js';
import { readSettings } from '../settings.js';
import { listen, prepareServer } from '../start.js';
import { shellWord } from './terminal.js';

/**
 * This program on this data, in a form that works from any folder. It may not be on the PATH, and
 * outside its own folder `npx` would look for the name in the registry.
 */
function ownCommand({ dataDir, databaseUrl }) {
    const [, program] = process.argv;
    const words = [
        !databaseUrl && process.env.DATA_DIR && `DATA_DIR=${shellWord(dataDir)}`,
        program.endsWith('.js') && 'node',
        shellWord(program),
    ];
    return words.filter(Boolean).join(' ');
}

async function nextSteps({ db, settings }) {
    const command = ownCommand(settings);
    const steps = [];
    if (!(await hasCurator(db))) {
        steps.push(
            'There is no curator yet. To become one:\n' +
                '  1. In the app, open Settings > Sign in > Create account.\n' +
                `  2. Run: ${command} curator <your email>\n` +
                '  3. Open Settings > Curator Console.',
        );
    }
    const unfetched = await countRows(selectUnfetched(db));
    if (unfetched > 0) {
        steps.push(
            `Layouts without their picture: ${unfetched}. To download the pictures from their publishers:\n` +
                `  ${command} pictures`,
        );
    }
    // The address is not printed, since it may hold a password.
    if (steps.length > 0 && settings.databaseUrl)
        steps.push('Run commands with the same DATABASE_URL.');
    return steps;
}

export default async function serve() {
    const app = await prepareServer(readSettings());
    const steps = await nextSteps(app);
    const address = await listen(app);
    console.log([`Clash Layout Companion is running at ${address}`, ...steps].join('\n\n'));
}
