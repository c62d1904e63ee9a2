import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { RuleError } from '../../core/RuleError.js';
import { PICTURE_LIMIT_MEGAPIXELS } from '../../core/curation/limits.js';

// sharp also draws SVG, which is a program more than a picture.
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const LARGE_SIDE = 1600;
const THUMB_LIMIT_BYTES = 35_000;
// Tried in turn until one is small enough. The last is so for pure noise.
const THUMB_STEPS = [
    { width: 480, quality: 70 },
    { width: 480, quality: 50 },
    { width: 400, quality: 40 },
    { width: 240, quality: 30 },
];

// One thread, so that a burst leaves the other cores to browsing.
sharp.concurrency(1);
sharp.cache(false);

function refuseAsUnreadable() {
    throw new RuleError('pictureUnreadable');
}

/** Upright, and without metadata, which sharp writes only when asked. */
async function makeLarge(bytes) {
    if (bytes.length === 0) refuseAsUnreadable();
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
    if (!FORMATS.includes(format)) refuseAsUnreadable();
    if (width * height > PICTURE_LIMIT_MEGAPIXELS * 1e6) {
        throw new RuleError('pictureTooManyPixels', { limit: PICTURE_LIMIT_MEGAPIXELS });
    }

    return image
        .autoOrient()
        .resize(LARGE_SIDE, LARGE_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten()
        .webp({ quality: 75, effort: 2 })
        .toBuffer()
        .catch(refuseAsUnreadable);
}

async function makeThumb(large) {
    let thumb;
    for (const { width, quality } of THUMB_STEPS) {
        thumb = await sharp(large)
            .resize(width, (width * 9) / 16, { withoutEnlargement: true })
            .webp({ quality })
            .toBuffer();
        if (thumb.length <= THUMB_LIMIT_BYTES) break;
    }
    return thumb;
}

/** A picture file as we store it: `{id, large, thumb}`, in WebP, with an id that names its content. */
export async function encodePicture(bytes) {
    const large = await makeLarge(bytes);
    return { id: hash('sha256', large).slice(0, 32), large, thumb: await makeThumb(large) };
}

export const encodeFile = async (file) => encodePicture(await readFile(file));
