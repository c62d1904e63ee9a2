// The kinds of field that a table row is made of. One description both checks a row and draws its form.
import { RuleError, attempt } from '../RuleError.js';
import { readDuration } from '../durations.js';

const WORDS_LIMIT = 60;

export const whole = (min, max) => ({ type: 'whole', min, max });
/** Stored as seconds, and typed as seconds or as a time such as "1d 12h". */
export const duration = (max) => ({ type: 'duration', max });
export const words = () => ({ type: 'words' });
export const choice = (values) => ({ type: 'choice', values });
export const flag = () => ({ type: 'flag', blank: 'omit' });
/** The id of a row in another table, or in this one. */
export const reference = (table) => ({ type: 'reference', table });
export const group = (fields) => ({ type: 'group', fields });
/** A group that is stored as an array, in the order of its fields. */
export const tuple = (fields) => ({ type: 'group', fields, isTuple: true });
/** `numberedBy` names what each entry's place stands for, such as a hall. */
export const list = (of, { min = 1, max, numberedBy }) => ({
    type: 'list',
    of,
    min,
    max,
    numberedBy,
});

export const optional = (field) => ({ ...field, blank: 'omit' });
export const nullable = (field) => ({ ...field, blank: 'null' });

const isBlank = (value) =>
    value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

/** A group's fields as `[name, field, slot]`, where the slot is where its value is stored. */
export const slotsOf = ({ fields, isTuple }) =>
    Object.entries(fields).map(([name, field], index) => [name, field, isTuple ? index : name]);

/**
 * What Add puts at a list's end. A new level gets only its number: a time, cost or hall copied from
 * the one before would pass every check, and be wrong.
 */
export function nextEntry({ of }, entries) {
    if (of.type !== 'group') return entries.at(-1) ?? '';
    if (!of.isTuple) return {};
    return of.fields.level ? [Number(entries.at(-1)?.[0] ?? 0) + 1] : [];
}

export function refuseField(code, path, details) {
    const field = path.join('.') || 'value';
    throw new RuleError(code, { ...details, field, name: field });
}

// Thousands may be set off by spaces, commas, dots or apostrophes, as in 1,500,000.
const WHOLE = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/;

function wholeOf(value) {
    if (Number.isInteger(value)) return value;
    const isWhole = typeof value === 'string' && WHOLE.test(value.trim());
    return isWhole ? Number(value.replace(/\D/g, '')) : undefined;
}

/** The seconds in a duration field, if it can be read. A number without a unit is seconds. */
export function secondsOf(value) {
    const hasUnit = typeof value === 'string' && /[\p{L}:]/u.test(value);
    return hasUnit ? attempt(() => readDuration(value)).value : wholeOf(value);
}

const READERS = {
    whole({ min, max }, value, path) {
        const number = wholeOf(value);
        return number >= min && number <= max
            ? number
            : refuseField('rowNumber', path, { min, max });
    },
    duration({ max }, value, path) {
        const seconds = secondsOf(value);
        return seconds >= 0 && seconds <= max ? seconds : refuseField('rowDuration', path, { max });
    },
    words(_field, value, path) {
        const fits = typeof value === 'string' && value.length <= WORDS_LIMIT;
        return fits ? value.trim() : refuseField('rowWords', path, { limit: WORDS_LIMIT });
    },
    choice: ({ values }, value, path) =>
        values.includes(value) ? value : refuseField('rowChoice', path),
    flag: (_field, value, path) =>
        typeof value === 'boolean' ? value : refuseField('rowChoice', path),
    reference: ({ table }, value, path, tables) =>
        Number.isInteger(value) && Object.hasOwn(tables[table], value)
            ? value
            : refuseField('rowReference', path),
    group(field, value, path, tables) {
        if (typeof value !== 'object' || Array.isArray(value) !== Boolean(field.isTuple)) {
            refuseField('rowMissing', path);
        }
        const entries = slotsOf(field)
            .map(([name, inner, slot]) => [
                name,
                readField(inner, value[slot], [...path, name], tables),
            ])
            .filter(([, read]) => read !== undefined);
        return field.isTuple ? entries.map(([, read]) => read) : Object.fromEntries(entries);
    },
    list({ of, min, max }, value, path, tables) {
        if (!Array.isArray(value) || value.length < min || value.length > max) {
            refuseField(min === max ? 'rowCountExact' : 'rowCount', path, { min, max });
        }
        return value.map((entry, index) => readField(of, entry, [...path, index + 1], tables));
    },
};

/** The value as it is stored. `path` names the field in errors, and counts entries from 1. */
export function readField(field, value, path, tables) {
    if (!isBlank(value)) return READERS[field.type](field, value, path, tables);
    if (field.blank === 'null') return null;
    return field.blank === 'omit' ? undefined : refuseField('rowMissing', path);
}
