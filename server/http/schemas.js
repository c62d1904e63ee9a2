// Shorthands for route schemas. Every string, number and list states its limit.

export const text = (maxLength, more) => ({ type: 'string', maxLength, ...more });
export const filledText = (maxLength) => text(maxLength, { pattern: '\\S' });
export const integer = (minimum, maximum, more) => ({ type: 'integer', minimum, maximum, ...more });
export const oneOf = (values, more) => ({ type: 'string', enum: values, ...more });
export const listOf = (items, maxItems) => ({ type: 'array', items, maxItems });
export const orNull = (schema) => ({ ...schema, nullable: true });

export const object = (properties, required = []) => ({
    type: 'object',
    properties,
    required,
    additionalProperties: false,
});

export const uuid = text(36, { format: 'uuid' });
export const isoTime = text(40, { format: 'date-time' });
export const version = integer(0, 1_000_000_000);
export const idParams = object({ id: text(64) }, ['id']);

export const paging = {
    cursor: text(200, { description: 'The `next` of the page before.' }),
    limit: integer(1, 100, { default: 30 }),
};
