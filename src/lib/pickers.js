// The system's pickers. Each resolves to a file, or to null when it is closed without a choice.
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { RuleError } from '../../core/RuleError.js';
import { fileOfAsset } from './fileOfAsset';

const chosenFile = (picking, failureCode, toChoice = fileOfAsset) =>
    picking.then(
        ({ canceled, assets }) => (canceled ? null : toChoice(assets[0])),
        () => Promise.reject(new RuleError(failureCode)),
    );

// The server cannot read HEIC. "Compatible" makes an iPhone hand over JPEG for it. Android does so
// only below full quality, at which it copies the file as it is and names it .jpeg.
const PICTURES = {
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
    quality: 0.95,
};

export const pickPicture = () => chosenFile(launchImageLibraryAsync(PICTURES), 'pictureUnreadable');

/** Resolves to `{file, uri}`, for a picture that is shown before it is sent. */
export const pickPictureToShow = () =>
    chosenFile(launchImageLibraryAsync(PICTURES), 'pictureUnreadable', (asset) => ({
        file: fileOfAsset(asset),
        uri: asset.uri,
    }));

export const pickDocument = () => chosenFile(getDocumentAsync(), 'fileUnreadable');
