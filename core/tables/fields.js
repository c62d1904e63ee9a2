// The kinds of field that a table row is made of. One description both checks a row and draws its form.
import { RuleError } from '../RuleError.js';

const WORDS_LIMIT = 60;

export const whole = (min, max) => ({ type: 'whole', min, max });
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

export function refuseField(code, path, details) {
    const field = path.join('.') || 'value';
    throw new RuleError(code, { ...details, field, name: field });
}

// Thousands may be set off by spaces, commas, dots or apostrophes, as in 1,500,000.
const WHOLE = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/;

const READERS = {
    whole({ min, max }, value, path) {
        const text = typeof value === 'object' ? '' : String(value).trim();
        const isWhole = typeof value === 'number' ? Number.isInteger(value) : WHOLE.test(text);
        const number = typeof value === 'number' ? value : Number(text.replace(/\D/g, ''));
        if (!isWhole || number < min || number > max) refuseField('rowNumber', path, { min, max });
        return number;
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
