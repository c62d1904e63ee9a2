// How the layouts are ordered, narrowed and counted, beyond their village, level and category.
import { sql } from 'kysely';

import { confirmedSince } from '../../core/library/freshness.js';
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { selectLayoutIdsByLink } from './links.js';

export const PICTURED_FIRST = {
    newest: { isPictured: Number, datedAt: String, id: String },
    copies: { isPictured: Number, copyCount: Number, datedAt: String, id: String },
};

const isConfirmed = (now) => (eb) => eb('lastOpenedAt', '>', confirmedSince(now));

/** By each of `LACKS`, a function of the time that gives a condition for `where`. */
const LACKING = {
    picture: () => (eb) => eb('pictureId', 'is', null),
    confirmation: (now) => (eb) =>
        eb('lastOpenedAt', 'is', null).or('lastOpenedAt', '<=', confirmedSince(now)),
};

export function narrowLayouts(all, { trait = [], confirmed, lacks, link }, now) {
    let query = all;
    for (const name of trait) query = query.where('traits', 'like', `%"${name}"%`);
    if (confirmed) query = query.where(isConfirmed(now));
    if (lacks) query = query.where(LACKING[lacks](now));
    if (link) {
        const { id } = readLayoutLink(link);
        query = query.where('id', 'in', (eb) => selectLayoutIdsByLink(eb, id));
    }
    return query;
}

const TALLIED = ['village', 'level', 'category', 'traits'];

/** A subquery that counts the published layouts which share `columns` with a row of the tallies. */
export function countInTally(eb, columns) {
    let query = eb.selectFrom('layouts').where('state', '=', 'published');
    for (const name of columns) {
        query = query.whereRef(`layouts.${name}`, '=', `layoutsTallies.${name}`);
    }
    return query.select(eb.fn.countAll().as('count'));
}

// A confirmation runs out with time, so no trigger could keep this count.
const countConfirmed = (now) => (eb) =>
    countInTally(eb, TALLIED).where(isConfirmed(now)).as('confirmed');

/** For each category at each level: its layouts, those with each trait, and the confirmed ones. */
export async function countLayouts(db, now) {
    const tallies = await db
        .selectFrom('layoutsTallies')
        .select([...TALLIED, 'count', countConfirmed(now)])
        .where('count', '>', 0)
        .orderBy(sql.join(TALLIED.map(sql.ref)))
        .execute();

    const cells = new Map();
    for (const { village, level, category, traits, count, confirmed } of tallies) {
        const key = `${village} ${level} ${category}`;
        if (!cells.has(key)) {
            cells.set(key, { village, level, category, count: 0, traits: {}, confirmed: 0 });
        }
        const cell = cells.get(key);
        cell.count += count;
        cell.confirmed += confirmed;
        for (const trait of JSON.parse(traits)) {
            cell.traits[trait] = (cell.traits[trait] ?? 0) + count;
        }
    }
    return [...cells.values()];
}
