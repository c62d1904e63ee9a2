import { PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { DAY_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { TEXT, fileOf, shape } from '../http/answers.js';
import { object, oneOf, text } from '../http/schemas.js';
import { acceptUploads, withUpload } from '../http/uploads.js';
import { pictureAddress } from './addresses.js';
import { encodeAside } from './encodeAside.js';
import { forgetUnusedPictures, readPicture, storePicture } from './queries.js';

const schemas = {
    read: {
        summary:
            'Answers a picture as WebP. The address names its content, so it is cached for good',
        access: 'anonymous',
        params: object({ id: text(32), size: oneOf(['thumb', 'large']) }, ['id', 'size']),
        response: fileOf('image/webp'),
    },
    upload: {
        summary: `Stores a form's file of up to ${PICTURE_LIMIT_MB} MB, and answers its \`imageUrl\``,
        access: 'curator',
        consumes: ['multipart/form-data'],
        response: { 201: shape({ imageUrl: TEXT, thumbUrl: TEXT }) },
    },
};

export default async function pictureRoutes(app) {
    await acceptUploads(app);

    app.post('/pictures', { schema: schemas.upload }, async (request, reply) => {
        const picture = await withUpload(request, PICTURE_LIMIT_MB, encodeAside);
        await storePicture(app.db, picture, app.now());
        return reply.code(201).send({
            imageUrl: pictureAddress(picture.id, 'large'),
            thumbUrl: pictureAddress(picture.id, 'thumb'),
        });
    });

    // A page shows dozens of pictures, which must not use up the allowance for lists and sign-in.
    const config = { rateLimit: { max: 10 * app.settings.rateLimit } };
    app.get(
        '/pictures/:id/:size.webp',
        { schema: schemas.read, config },
        async ({ params }, reply) => {
            const bytes = await readPicture(app.db, params.id, params.size);
            if (!bytes) throw new HttpProblem(404, 'notFound');
            return reply
                .type('image/webp')
                .header('cache-control', 'public, max-age=31536000, immutable')
                .send(bytes);
        },
    );

    app.jobs.push({
        name: 'pictures',
        everyMs: DAY_MS,
        run: () => forgetUnusedPictures(app.db, app.settledNow()),
    });
}
