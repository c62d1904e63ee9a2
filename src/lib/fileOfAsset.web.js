export const fileOfAsset = (asset) => asset.file;
