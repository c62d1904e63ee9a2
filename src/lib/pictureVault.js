// Favourites' pictures, kept as files: the image cache drops what has not been shown lately.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// They stay out of the phone's backup, where they would crowd out plans. Android has a rule for this
// folder, in plugins/. On iOS only the caches are left out, which it empties when the phone is full.
const home = () => (Platform.OS === 'ios' ? Paths.cache : Paths.document);
const vault = () => new Directory(home(), 'favourite-pictures');
const fileName = (url) => url.split('/').slice(-2).join('-');
const fileOf = (url) => new File(vault(), fileName(url));

function keptAddress(url) {
    const file = fileOf(url);
    return file.exists ? file.uri : null;
}

/** The addresses' kept copies, by the names that this vault gives them. */
export const pictureVault = {
    nameOf: fileName,

    async names() {
        vault().create({ idempotent: true });
        return vault()
            .list()
            .map(({ name }) => name);
    },

    /** Gives its size. It is moved in only when whole: on Android, a broken download leaves half a file. */
    async add(url) {
        const arriving = new File(Paths.cache, fileName(url));
        await File.downloadFileAsync(url, arriving, { idempotent: true });
        await arriving.move(vault());
        return fileOf(url).size;
    },

    sizeOf: async (url) => fileOf(url).size,
    remove: async (name) => new File(vault(), name).delete(),

    /** The kept copy to show in place of `url`, so that the image cache does not store a second. */
    peek: keptAddress,
    find: async (url) => keptAddress(url),
};
