// All that is kept of a player, by the server and by this device, as one file.
import { RuleError } from '../../core/RuleError.js';
import { RECORD_KINDS } from '../../core/records/kinds.js';
import { accountCalls } from '../api/account';
import { saveFile } from '../lib/saveFile';
import { useFavourites } from '../store/favourites';
import { storedRecords } from '../store/records';
import { storedReminders } from '../store/reminders';
import { isSignedIn } from '../store/session';
import { forThisPlayer } from './forThisPlayer';

/** All of a guest's data, or the changes that an account has yet to hear of. */
function onlyOnThisDevice() {
    const isUnsent = ({ isSynced }) => !isSynced;
    const records = RECORD_KINDS.map((kind) => [
        kind.name,
        storedRecords(kind).flatMap(({ pending, ...record }) =>
            pending || !isSignedIn() ? record : [],
        ),
    ]);
    const favourites = useFavourites.getState().entries.filter(isUnsent);
    return {
        ...Object.fromEntries(records),
        favourites: favourites.map(({ itemType, itemId }) => ({ itemType, itemId })),
        reminders: storedReminders().filter(isUnsent),
    };
}

async function gather(own) {
    // Read first, so that a change which is sent meanwhile is in one part or the other.
    const onThisDevice = onlyOnThisDevice();
    const account = isSignedIn() ? await own(accountCalls.data()) : {};
    return { madeAt: new Date().toISOString(), ...account, onThisDevice };
}

export async function downloadMyData() {
    const text = JSON.stringify(await forThisPlayer(gather)(), null, 2);
    await saveFile({ name: 'clash-companion-data.json', type: 'application/json', text }).catch(
        () => {
            throw new RuleError('fileNotSaved');
        },
    );
}
