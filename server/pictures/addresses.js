import { RuleError } from '../../core/RuleError.js';

const OWN_PICTURE = /^\/pictures\/([0-9a-f]{32})\/(?:thumb|large)\.webp$/;

export const pictureAddress = (id, size) => (id ? `/pictures/${id}/${size}.webp` : null);

/** A layout's `imageUrl` as columns: one of our pictures, or a source for `pictures` to fetch. */
export function readPictureAddress(address) {
    const text = address?.trim();
    if (!text) return { pictureId: null, pictureSource: null };

    const [, pictureId] = OWN_PICTURE.exec(text) ?? [];
    if (pictureId) return { pictureId, pictureSource: null };
    if (/^https?:\/\//i.test(text) && URL.canParse(text)) {
        return { pictureId: null, pictureSource: text };
    }
    throw new RuleError('pictureAddressInvalid', { field: 'imageUrl' });
}
