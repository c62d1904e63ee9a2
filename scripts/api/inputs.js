// The table of what a route takes.
const PLACES = { params: 'path', querystring: 'query', headers: 'header', body: 'body' };

function describeValue(schema) {
    if (schema.enum) return schema.enum.map((value) => `\`${value}\``).join(', ');
    if (schema.format) return schema.format;
    if (schema.type === 'string') return `text up to ${schema.maxLength}`;
    if (schema.type === 'array')
        return `up to ${schema.maxItems} of: ${describeValue(schema.items)}`;
    if (schema.properties) return `\`{${Object.keys(schema.properties).join(', ')}}\``;
    return schema.maximum === undefined ? schema.type : `${schema.minimum} to ${schema.maximum}`;
}

function describeField(place, required, [name, schema]) {
    const notes = [
        required.includes(name) && 'Required.',
        schema.nullable && 'May be null.',
        schema.default !== undefined && `Default \`${JSON.stringify(schema.default)}\`.`,
        schema.description,
    ];
    return `| \`${name}\` | ${place} | ${describeValue(schema)} | ${notes.filter(Boolean).join(' ')} |`;
}

export function describeInputs(schema) {
    const rows = Object.entries(PLACES).flatMap(([part, place]) =>
        Object.entries(schema[part]?.properties ?? {}).map((field) =>
            describeField(place, schema[part].required ?? [], field),
        ),
    );
    if (rows.length === 0) return undefined;
    return ['| Field | In | Value | Notes |', '| --- | --- | --- | --- |', ...rows].join('\n');
}
