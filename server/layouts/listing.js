// How the layouts are ordered, narrowed and counted, beyond their village, level and category.
import { confirmedSince } from '../../core/library/freshness.js';
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { selectLayoutIdsByLink } from './links.js';

export const PICTURED_FIRST = {
    newest: { isPictured: Number, datedAt: String, id: String },
    copies: { isPictured: Number, copyCount: Number, datedAt: String, id: String },
};

const isConfirmed = (now) => (eb) => eb('lastOpenedAt', '>', confirmedSince(now));

/** By each of `LACKS`, a function of the time that gives a condition for `where`. */
export const LACKING = {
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

const CELL = ['village', 'level', 'category'];
const cellKey = (row) => CELL.map((name) => row[name]).join();

/** For each category at each level: its layouts, those with each trait, and the confirmed ones. */
export async function countLayouts(db, now) {
    const tallies = await db
        .selectFrom('layoutsTallies')
        .select([...CELL, 'traits', 'count'])
        .where('count', '>', 0)
        .orderBy('village')
        .orderBy('level')
        .orderBy('category')
        .execute();
    const confirmed = await db
        .selectFrom('layouts')
        .select([...CELL, 'state', (eb) => eb.fn.countAll().as('count')])
        .where(isConfirmed(now))
        .groupBy(['village', 'level', 'state', 'category'])
        .execute();

    const cells = new Map();
    for (const { traits, count, ...place } of tallies) {
        const key = cellKey(place);
        if (!cells.has(key)) cells.set(key, { ...place, count: 0, traits: {}, confirmed: 0 });
        const cell = cells.get(key);
        cell.count += count;
        for (const trait of JSON.parse(traits)) {
            cell.traits[trait] = (cell.traits[trait] ?? 0) + count;
        }
    }
    for (const row of confirmed) {
        const cell = cells.get(cellKey(row));
        if (cell && row.state === 'published') cell.confirmed = row.count;
    }
    return [...cells.values()];
}
