import { INVITATION_MINUTES } from '../../core/library/setup.js';
import { hasCurator } from '../accounts/users.js';
import { listPublishers } from '../pictures/downloader.js';
import { readSettings } from '../settings.js';
import { invite } from '../setup/invitations.js';
import { listen, prepareServer } from '../start.js';
import { mayOfferPictures, offerPictures } from './offerPictures.js';
import { figure, shellWord } from './terminal.js';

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

async function curatorHint({ db, now, settings }, address) {
    const token = await invite(db, now());
    return (
        `There is no curator yet. To become one, open this within ${INVITATION_MINUTES} minutes. It works once.\n` +
        `  ${settings.publicUrl ?? address}/app/setup/${token}\n` +
        `Or create an account in the app, and run:\n  ${ownCommand(settings)} curator <your email>`
    );
}

function picturesHint(settings, publishers) {
    const count = publishers.reduce((sum, publisher) => sum + publisher.count, 0);
    return (
        `Layouts without their picture: ${figure(count)}. To download the pictures from their publishers,\n` +
        `use Download pictures in the Curator Console, or run:\n  ${ownCommand(settings)} pictures`
    );
}

export default async function serve() {
    const app = await prepareServer(readSettings());
    const { db, settings } = app;
    const closing = new AbortController();
    app.addHook('preClose', async () => closing.abort());

    const publishers = await listPublishers(db);
    const isOffering = publishers.length > 0 && (await mayOfferPictures(db));
    const address = await listen(app);

    const hints = [];
    if (!(await hasCurator(db))) hints.push(await curatorHint(app, address));
    if (publishers.length > 0 && !isOffering) hints.push(picturesHint(settings, publishers));
    // The address is not printed, since it may hold a password.
    if (hints.length > 0 && settings.databaseUrl) {
        hints.push('Run commands with the same DATABASE_URL.');
    }
    console.log([`Clash Layout Companion is running at ${address}`, ...hints].join('\n\n'));

    if (isOffering) await offerPictures(app, publishers, closing.signal);
}
