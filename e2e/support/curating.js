// What a curator does with files.
import { tap } from './page.js';

/** Presses the button that opens a picker, and chooses a file of these bytes. */
export async function chooseFile(page, button, name, mimeType, content) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
