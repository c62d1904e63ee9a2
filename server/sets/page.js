// What a set's address shows to a chat's preview, and to a reader before any script has loaded.
import { placeOfBase } from '../../core/bases/placeOfBase.js';
import { readSet } from '../../core/bases/sets.js';
import { layoutShelf } from '../layouts/shelf.js';
import { LANGUAGES, readTexts } from '../library/appTexts.js';
import { findPublished } from '../library/queries.js';

const TITLES_OF_UNNAMED = new Map(
    LANGUAGES.map((language) => [language, readTexts(language, 'bases').screens.SharedSet]),
);

/** Gives `{title, imagePath, links}`, or null if nothing in the set can be copied. */
export async function describeSetPage(db, query, words) {
    const { name, entries } = readSet(query);
    const ids = entries.flatMap(({ layoutId }) => layoutId ?? []);
    const layouts = await findPublished(db, layoutShelf, ids);
    const bases = entries.flatMap((entry) =>
        entry.layoutId ? layouts.filter(({ id }) => id === entry.layoutId) : entry,
    );
    if (bases.length === 0) return null;

    function toLink(base) {
        const { village, level } = placeOfBase(base);
        const { title, gameLink, thumbUrl = null } = base;
        return { title: title || words.level(village, level), gameLink, thumbUrl };
    }
    return {
        title: name || TITLES_OF_UNNAMED.get(words.language),
        imagePath: bases.find(({ imageUrl }) => imageUrl)?.imageUrl ?? null,
        links: bases.map(toLink),
    };
}
