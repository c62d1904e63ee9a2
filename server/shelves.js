import { armyShelf } from './armies/shelf.js';
import { layoutShelf } from './layouts/shelf.js';

/** The library's shelves, by the `itemType` that a favourite names. */
export const SHELVES = { layout: layoutShelf, army: armyShelf };
