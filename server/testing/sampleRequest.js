import { randomUUID } from 'node:crypto';

/** Some value that fits a schema's type and limits. */
function sampleOf(schema) {
    if (schema.enum) return schema.enum[0];
    if (schema.format === 'uuid') return randomUUID();
    if (schema.format === 'date-time') return '2027-03-10T12:00:00.000Z';
    if (schema.type === 'object') return sampleFields(schema);
    if (schema.type === 'array') return [sampleOf(schema.items)];
    return { integer: schema.minimum, number: schema.minimum, boolean: true }[schema.type] ?? '2PP';
}

const sampleFields = ({ properties = {} } = {}) =>
    Object.fromEntries(
        Object.entries(properties).map(([name, schema]) => [name, sampleOf(schema)]),
    );

/** A request that fits a route's schemas. `changes` replaces values in its params, querystring or body. */
export function sampleRequest({ method, url, schema }, changes = {}) {
    const part = (name) => ({ ...sampleFields(schema[name]), ...changes[name] });
    const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(part('params')[name]));
    return {
        method: method.toLowerCase(),
        url: `${path}?${new URLSearchParams(part('querystring'))}`,
        body: schema.body && part('body'),
    };
}
