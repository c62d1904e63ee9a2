// Pictures made in code, and a way to send a file as a form does.
import sharp from 'sharp';

export const plainPicture = (width = 1920, height = 1080, background = '#3a7d44') =>
    sharp({ create: { width, height, channels: 3, background } });

/** Random pixels, which compress worse than any screenshot. */
export function noisyPicture(width = 1920, height = 1080) {
    const noise = { type: 'gaussian', mean: 128, sigma: 200 };
    return sharp({ create: { width, height, channels: 3, background: '#000', noise } });
}

export function asForm(content) {
    const form = new FormData();
    form.append('file', new Blob([content]), 'upload');
    return form;
}
