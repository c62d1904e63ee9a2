import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Stores a plain 16:9 picture, and gives the `imageUrl` for a layout. */
export async function addPicture({ db, now }) {
    const id = randomBytes(16).toString('hex');
    const draw = (width) =>
        sharp({ create: { width, height: (width * 9) / 16, channels: 3, background: '#5a8f3c' } })
            .webp()
            .toBuffer();
    await db
        .insertInto('pictures')
        .values({
            id,
            createdAt: now().toISOString(),
            thumb: await draw(480),
            large: await draw(1600),
        })
        .execute();
    return `/pictures/${id}/large.webp`;
}

/** Waits until the page shows a picture that is `width` pixels wide. */
export const seePicture = (page, width) =>
    page.waitForFunction(
        (wanted) =>
            [...document.images].some(
                (image) => image.checkVisibility() && image.naturalWidth === wanted,
            ),
        width,
    );
