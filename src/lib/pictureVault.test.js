// The phone's vault, on Expo's own in-memory file system.
import { File } from 'expo-file-system';

import { pictureVault } from './pictureVault';

const addressOf = (id) => `https://companion.example/pictures/${id}/large.webp`;

beforeEach(() => pictureVault.names());

test('a picture is kept, found by its address, and removed', async () => {
    const url = addressOf('kept');
    await pictureVault.add(url);
    expect(await pictureVault.names()).toEqual([pictureVault.nameOf(url)]);
    expect(new File(await pictureVault.find(url)).exists).toBe(true);

    await pictureVault.remove(pictureVault.nameOf(url));
    expect(await pictureVault.find(url)).toBeNull();
});

test('half a download is not taken for the picture', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
        file.write('half');
        throw new Error('connection lost');
    });
    await expect(pictureVault.add(addressOf('broken'))).rejects.toThrow('connection lost');
    expect(await pictureVault.names()).toEqual([]);
});
