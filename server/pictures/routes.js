import { HttpProblem } from '../http/HttpProblem.js';
import { object, oneOf, text } from '../http/schemas.js';
import { readPicture } from './queries.js';

const schemas = {
    read: {
        summary:
            'Answers a picture as WebP. The address names its content, so it is cached for good',
        access: 'public',
        params: object({ id: text(32), size: oneOf(['thumb', 'large']) }, ['id', 'size']),
    },
};

export async function pictureRoutes(app) {
    app.get('/pictures/:id/:size.webp', { schema: schemas.read }, async ({ params }, reply) => {
        const bytes = await readPicture(app.db, params.id, params.size);
        if (!bytes) throw new HttpProblem(404, 'notFound');
        return reply
            .type('image/webp')
            .header('cache-control', 'public, max-age=31536000, immutable')
            .send(bytes);
    });
}
