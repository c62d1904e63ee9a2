// What a set's address shows to a chat's preview, and to a reader before any script has loaded.
import { placeOfBase } from '../../core/bases/placeOfBase.js';
import { readSet } from '../../core/bases/sets.js';
import { DISTRICTS } from '../../core/library/vocabulary.js';
import { layoutShelf } from '../layouts/shelf.js';
import { findPublished } from '../library/queries.js';

const HALL_NAMES = { main: 'Town Hall', second: 'Builder Hall' };

function nameByPlace(base) {
    const { village, level } = placeOfBase(base);
    return village === 'capital' ? DISTRICTS[level] : `${HALL_NAMES[village]} ${level}`;
}

/** Gives `{title, description, imagePath, links}`, or null if nothing in the set can be copied. */
export async function describeSetPage(db, query) {
    const { name, entries } = readSet(query);
    const ids = entries.flatMap(({ layoutId }) => layoutId ?? []);
    const layouts = await findPublished(db, layoutShelf, ids);
    const bases = entries.flatMap((entry) =>
        entry.layoutId ? layouts.filter(({ id }) => id === entry.layoutId) : entry,
    );
    if (bases.length === 0) return null;

    const links = bases.map((base) => ({
        title: base.title || nameByPlace(base),
        gameLink: base.gameLink,
    }));
    return {
        title: name || 'A set of bases',
        description: links.map(({ title }) => title).join(' · '),
        imagePath: bases.find(({ imageUrl }) => imageUrl)?.imageUrl ?? null,
        links,
    };
}
