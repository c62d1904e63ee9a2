// The same three routes for every kind of record that a player keeps.
import { RECORD_KINDS } from '../../core/records/kinds.js';
import { deleteRecord, listRecords, saveRecord } from './queries.js';
import { schemasOf } from './schemas.js';

export default async function recordRoutes(app) {
    const { db, now } = app;

    for (const kind of RECORD_KINDS) {
        const { list, save, remove } = schemasOf(kind);

        app.get(kind.path, { schema: list }, ({ user, query }) =>
            listRecords(db, kind, user.id, query),
        );

        app.put(kind.path, { schema: save }, ({ user, body }) =>
            saveRecord(db, kind, user.id, body, now()),
        );

        app.delete(`${kind.path}/:id`, { schema: remove }, async (request, reply) => {
            const { user, params, query } = request;
            await deleteRecord(db, kind, user.id, { id: params.id, version: query.version });
            return reply.code(204).send();
        });
    }
}
