import { buildApp } from '../app.js';
import { openDatabase } from '../db/open.js';
import { readSettings } from '../settings.js';

/** Every API route as `{method, url, schema, bodyLimit}`, read from the app itself. */
export async function listRoutes() {
    const db = await openDatabase();
    const app = buildApp({ db, settings: readSettings({}) });
    const routes = [];
    app.addHook('onRoute', (route) => void routes.push(route));
    await app.ready();
    await app.close();
    await db.destroy();
    return routes.filter(({ method, schema }) => schema?.access && method !== 'HEAD');
}
