import { MINUTE_MS } from '../../core/time.js';

export async function saveFile({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Safari reads the address only after the player has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export function discardSavedFiles() {}
