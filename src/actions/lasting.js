// A browser may erase a site's storage unless asked to keep it. Some ask the player in turn, so the
// app waits until there is something to lose.
import { RECORD_KINDS } from '../../core/records/kinds.js';
import { VILLAGES } from '../../core/villages/villageKind.js';
import { askToKeepStorage } from '../lib/shell';
import { useFavourites } from '../store/favourites';
import { storeOf, storedRecords } from '../store/records';

// A village that is only a hall takes one tap to make again.
const isWorthKeeping = (kind) => (record) => kind !== VILLAGES || record.tag || record.exported;

const hasSomethingToKeep = () =>
    useFavourites.getState().entries.length > 0 ||
    RECORD_KINDS.some((kind) => storedRecords(kind).some(isWorthKeeping(kind)));

/** Asks once, now or at the first thing kept. Gives the function that stops it. */
export function makeStorageLast() {
    const stops = [useFavourites, ...RECORD_KINDS.map(storeOf)].map((store) =>
        store.subscribe(check),
    );
    const stop = () => stops.forEach((unsubscribe) => unsubscribe());
    function check() {
        if (!hasSomethingToKeep()) return;
        stop();
        askToKeepStorage();
    }
    check();
    return stop;
}
