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
    add: (url) =>
        File.downloadFileAsync(url, new File(vault(), fileName(url)), { idempotent: true }),
    remove: async (name) => new File(vault(), name).delete(),

    async find(url) {
        const file = new File(vault(), fileName(url));
        return file.exists ? file.uri : null;
    },
};
