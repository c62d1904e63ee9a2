import { DAY_MS } from '../../core/time.js';
import { forgetOldCopies } from '../library/copies.js';
import { addShelfRoutes } from '../library/routes.js';
import { layoutShelf } from './shelf.js';

export async function layoutRoutes(app) {
    addShelfRoutes(app, layoutShelf);
    app.jobs.push({
        name: 'copies',
        everyMs: DAY_MS,
        run: () => forgetOldCopies(app.db, app.now()),
    });
}
