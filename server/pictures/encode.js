import { hash } from 'node:crypto';
import PQueue from 'p-queue';

import { RuleError } from '../../core/RuleError.js';
import { PICTURE_LIMIT_MEGAPIXELS } from '../../core/curation/limits.js';
import { HttpProblem } from '../http/HttpProblem.js';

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
const WAITING_LIMIT = 50;

// One picture at a time on one thread, so that a burst leaves the other cores to browsing.
const queue = new PQueue({ concurrency: 1 });

async function loadSharp() {
    const { default: sharp } = await import('sharp');
    sharp.concurrency(1);
    sharp.cache(false);
    return sharp;
}

function refuseAsUnreadable() {
    throw new RuleError('pictureUnreadable');
}

/** Upright, and without metadata, which sharp writes only when asked. */
async function makeLarge(sharp, bytes) {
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

async function makeThumb(sharp, large) {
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
    if (queue.size >= WAITING_LIMIT) throw new HttpProblem(429, 'serverBusy');
    return queue.add(async () => {
        const sharp = await loadSharp();
        const large = await makeLarge(sharp, bytes);
        const thumb = await makeThumb(sharp, large);
        return { id: hash('sha256', large).slice(0, 32), large, thumb };
    });
}
