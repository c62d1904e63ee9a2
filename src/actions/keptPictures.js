// Which of the favourites' pictures the device keeps: every thumbnail, and full sizes within a budget.
import { serverAddress } from '../api/callServer';
import { pictureVault } from '../lib/pictureVault';
import { useFavourites } from '../store/favourites';
import { makeQueue } from './inTurn';

export const FULL_SIZE_BUDGET = 50_000_000;
// A picture's size is known only once it has arrived, so the last one needs this much room.
const LARGEST_PICTURE = 2_000_000;

const inTurn = makeQueue();

/** Newest favourite first. */
function addressesOf(field) {
    const paths = useFavourites.getState().entries.map(({ item }) => item?.[field]);
    return [...new Set(paths)].filter(Boolean).map(serverAddress);
}

async function fillVault() {
    const unwanted = new Set(await pictureVault.names());
    const isKept = (url) => unwanted.delete(pictureVault.nameOf(url));
    // One that fails must not keep back the rest.
    const add = (url) => pictureVault.add(url).catch(() => 0);

    for (const url of addressesOf('thumbUrl')) if (!isKept(url)) await add(url);

    let used = 0;
    for (const url of addressesOf('imageUrl')) {
        if (used + LARGEST_PICTURE > FULL_SIZE_BUDGET) break;
        used += isKept(url) ? await pictureVault.sizeOf(url) : await add(url);
    }
    for (const name of unwanted) await pictureVault.remove(name);
}

/** Makes the vault hold these pictures and no others. Any that it misses, the next sync gets. */
export const keepPictures = () => inTurn(fillVault).catch(console.warn);
