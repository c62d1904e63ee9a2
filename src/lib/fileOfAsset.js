import { File } from 'expo-file-system';

/** What a picker chose, as something that FormData can send. */
export const fileOfAsset = (asset) => new File(asset.uri);
