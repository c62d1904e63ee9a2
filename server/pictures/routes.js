import { PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { DAY_MS } from '../../core/time.js';
import { acceptUploads, readUpload } from '../curation/uploads.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { object, oneOf, text } from '../http/schemas.js';
import { pictureAddress } from './addresses.js';
import { encodePicture } from './encode.js';
import { forgetUnusedPictures, readPicture, storePicture } from './queries.js';

const schemas = {
    read: {
        summary:
            'Answers a picture as WebP. The address names its content, so it is cached for good',
        access: 'public',
        params: object({ id: text(32), size: oneOf(['thumb', 'large']) }, ['id', 'size']),
    },
    upload: {
        summary: `Stores a form's file of up to ${PICTURE_LIMIT_MB} MB, and answers its \`imageUrl\``,
        access: 'curator',
        consumes: ['multipart/form-data'],
    },
};

export async function pictureRoutes(app) {
    await acceptUploads(app);

    app.post('/pictures', { schema: schemas.upload }, async (request, reply) => {
        const picture = await encodePicture(await readUpload(request, PICTURE_LIMIT_MB));
        await storePicture(app.db, picture, app.now());
        return reply.code(201).send({
            imageUrl: pictureAddress(picture.id, 'large'),
            thumbUrl: pictureAddress(picture.id, 'thumb'),
        });
    });

    app.get('/pictures/:id/:size.webp', { schema: schemas.read }, async ({ params }, reply) => {
        const bytes = await readPicture(app.db, params.id, params.size);
        if (!bytes) throw new HttpProblem(404, 'notFound');
        return reply
            .type('image/webp')
            .header('cache-control', 'public, max-age=31536000, immutable')
            .send(bytes);
    });

    app.jobs.push({
        name: 'pictures',
        everyMs: DAY_MS,
        run: () => forgetUnusedPictures(app.db, app.now()),
    });
}
