// Shorthands for response schemas. Only the fields that a route's schema names go out, so a new
// column cannot leak.

export const TEXT = { type: 'string' };
export const TIME = { type: 'string', description: 'ISO 8601' };
export const NUMBER = { type: 'number' };
export const FLAG = { type: 'boolean' };
/** JSON that a player or a table owns, sent as it was stored. */
export const ANY_JSON = {};

export const maybe = (schema) => ({ ...schema, nullable: true });
export const shape = (properties) => ({ type: 'object', properties });
export const many = (items) => ({ type: 'array', items });
export const byKey = (values) => ({ type: 'object', additionalProperties: values });
export const pageOf = (item, more) => shape({ items: many(item), next: maybe(TEXT), ...more });

export const NO_CONTENT = { 204: { type: 'null' } };
/** An answer that is not JSON, such as a picture. */
export const fileOf = (contentType) => ({
    200: { content: { [contentType]: { schema: { type: 'string', format: 'binary' } } } },
});
