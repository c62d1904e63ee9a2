import { sql } from 'kysely';

import { RuleError } from '../../core/RuleError.js';

const MAX_INTEGER = 2 ** 31 - 1;
const SEPARATOR = '~';

function readCursor(cursor, order) {
    const parts = cursor.split(SEPARATOR);
    const types = Object.values(order);
    const fits = (part, index) =>
        types[index] !== Number || (/^\d+$/.test(part) && Number(part) <= MAX_INTEGER);
    if (parts.length !== types.length || !parts.every(fits)) throw new RuleError('badCursor');
    return parts.map((part, index) => types[index](part));
}

/**
 * One page of a query, highest first, as `{rows, next}`. `order` maps each sort column to String
 * or Number and ends with a unique one. Paging by key costs the same at any depth.
 */
export async function fetchPage(query, order, { cursor, limit }) {
    const columns = Object.keys(order);
    let page = columns.reduce((sorted, column) => sorted.orderBy(column, 'desc'), query);
    if (cursor) {
        const after = sql.join(readCursor(cursor, order));
        page = page.where(sql`(${sql.join(columns.map((name) => sql.ref(name)))}) < (${after})`);
    }

    const rows = await page.limit(limit + 1).execute();
    const last = rows.length > limit && rows[limit - 1];
    return {
        rows: rows.slice(0, limit),
        next: last ? columns.map((column) => last[column]).join(SEPARATOR) : null,
    };
}
