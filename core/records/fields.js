// The fields of a kind of record. Each is a JSON Schema, so the routes take it as it is.
// A field without a default is required.

const withDefault = (schema, value) =>
    value === undefined ? schema : { ...schema, default: value };

export const textField = (maxLength, value) => withDefault({ type: 'string', maxLength }, value);
export const choiceField = (values, value) => withDefault({ type: 'string', enum: values }, value);
export const wholeField = (minimum, maximum, value) =>
    withDefault({ type: 'integer', minimum, maximum }, value);
export const objectField = (value) => withDefault({ type: 'object' }, value);
export const listField = (maxItems) => ({ type: 'array', maxItems, default: [] });
export const optional = (field) => ({ ...field, nullable: true, default: null });

export const isObject = (value) =>
    value !== null && typeof value === 'object' && !Array.isArray(value);

const FITS = {
    string: (value, { maxLength, enum: values }) =>
        typeof value === 'string' &&
        (values ? values.includes(value) : [...value].length <= maxLength),
    integer: (value, { minimum, maximum }) =>
        Number.isInteger(value) && value >= minimum && value <= maximum,
    object: isObject,
    array: (value, { maxItems }) => Array.isArray(value) && value.length <= maxItems,
};

export const fitsField = (value, field) =>
    value === null ? Boolean(field.nullable) : FITS[field.type](value, field);
