import { addShelfRoutes } from '../library/shelfRoutes.js';
import { armyShelf } from './shelf.js';

export default async function armyRoutes(app) {
    addShelfRoutes(app, armyShelf);
}
