// Words for tables' rows and fields.
import { DAY_SECONDS, HOUR_SECONDS } from '../../../core/time.js';

function rowTitle(table, key, row, { terms }) {
    if (table === 'hallCapacities') return terms.level('main', row.hall);
    if (table === 'oreCosts') return terms.word(row.rarity);
    return (table === 'medalRewards' ? terms.warLeague : terms.item)(key, row.name);
}

export const fieldTitle = (name, { t }) => t(`tables.fields.${name}`);

const TIME_UNITS = { d: DAY_SECONDS, h: HOUR_SECONDS, m: 60, s: 1 };

/** Seconds as a curator would type them, such as "1d 12h", with nothing rounded away. */
export function asTypedTime(seconds) {
    const parts = [];
    let left = seconds;
    for (const [unit, size] of Object.entries(TIME_UNITS)) {
        if (left >= size) parts.push(`${Math.floor(left / size)}${unit}`);
        left %= size;
    }
    return parts.join(' ') || '0';
}

export function choiceTitle(name, value, { t, terms }) {
    if (name === 'village') return terms.word(value === 'home' ? 'homeVillage' : 'builderBase');
    if (name === 'role') return t(`armies.roles.${value}`);
    if (name === 'resource') return terms.resource(value);
    return name === 'rarity' ? terms.word(value) : t(`tables.choices.${value}`);
}

/** A table's rows as a picker's options. The Builder Base reuses many names, so it is marked. */
export const rowOptions = (table, rows, words) =>
    Object.entries(rows).map(([key, row]) => ({
        key,
        value: Number(key),
        title: rowTitle(table, key, row, words),
        detail: [
            row.village === 'builder' && words.terms.word('builderBase'),
            row.kind && choiceTitle('kind', row.kind, words),
        ]
            .filter(Boolean)
            .join(' · '),
    }));

/** Where an error's field is, such as "Levels › 12 › Cost". */
export const placeOfField = (path, words) =>
    path
        .split('.')
        .map((step) => (/^\d+$/.test(step) ? step : fieldTitle(step, words)))
        .join(' › ');

/** The row's error if it is about this field, worded with the field's label in place of its path. */
export const errorAt = (error, path, label) =>
    error?.details.field === path.join('.')
        ? { code: error.code, details: { ...error.details, name: label } }
        : null;
