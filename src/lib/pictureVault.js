// Favourites' pictures, kept as files: the image cache drops what has not been shown lately.
import { Directory, File, Paths } from 'expo-file-system';

const vault = () => new Directory(Paths.document, 'favourite-pictures');
const fileName = (url) => url.split('/').slice(-2).join('-');

/** The addresses' kept copies, by the names that this vault gives them. */
export const pictureVault = {
    nameOf: fileName,

    async names() {
        vault().create({ idempotent: true });
        return vault()
            .list()
            .map(({ name }) => name);
    },

    /** Moved in only when whole: on Android, a download that breaks off leaves half a file. */
    async add(url) {
        const arriving = new File(Paths.cache, fileName(url));
        await File.downloadFileAsync(url, arriving, { idempotent: true });
        await arriving.move(vault());
    },

    remove: async (name) => new File(vault(), name).delete(),

    async find(url) {
        const file = new File(vault(), fileName(url));
        return file.exists ? file.uri : null;
    },
};
