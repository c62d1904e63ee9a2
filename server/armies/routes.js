import { addShelfRoutes } from '../library/routes.js';
import { armyShelf } from './shelf.js';

export async function armyRoutes(app) {
    addShelfRoutes(app, armyShelf);
}
