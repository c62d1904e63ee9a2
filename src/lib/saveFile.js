// A phone has no downloads: its share sheet lets the player save a file or send it on.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared-files');

export async function saveFile({ name, type, text }) {
    folder().create({ idempotent: true });
    const file = new File(folder(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
}

/** The app that a file went to may read it after the sheet has closed, so it is removed later. */
export function discardSavedFiles() {
    if (folder().exists) folder().delete();
}
