// What a route answers, written as its JSON reads.
const LINE_WIDTH = 96;
const INDENT = '  ';
// An answer as long as this is written once, and later routes point to it.
const LONG = 200;

const WORDS = { string: 'text', number: 'number', integer: 'number', boolean: 'boolean' };

/** One line if the fields fit on it. Otherwise as many to a line as fit. */
function inBraces(fields, depth) {
    const oneLine = `{ ${fields.join(', ')} }`;
    if (!oneLine.includes('\n') && oneLine.length < LINE_WIDTH - 20) return oneLine;

    const lines = [];
    for (const field of fields) {
        const joined = `${lines.at(-1)}, ${field}`;
        const fits = lines.length > 0 && !joined.includes('\n') && joined.length < LINE_WIDTH;
        if (fits) lines[lines.length - 1] = joined;
        else lines.push(INDENT.repeat(depth + 1) + field);
    }
    return `{\n${lines.join(',\n')}\n${INDENT.repeat(depth)}}`;
}

function describeType(schema, depth) {
    if (schema.anyOf) return schema.anyOf.map((one) => describe(one, depth)).join(' or ');
    if (schema.type === 'array') return `[${describe(schema.items, depth)}]`;
    if (schema.description === 'ISO 8601') return 'time';
    if (schema.type !== 'object') return WORDS[schema.type] ?? 'json';

    const { properties = {}, additionalProperties: byKey } = schema;
    const fields = [...Object.entries(properties), ...(byKey ? [['<key>', byKey]] : [])];
    return inBraces(
        fields.map(([name, value]) => `${name}: ${describe(value, depth + 1)}`),
        depth,
    );
}

const describe = (schema, depth) => describeType(schema, depth) + (schema.nullable ? '?' : '');

/** Gives `describeAnswers(routeName, response)`, which gives a paragraph for each status. */
export function createAnswerWriter() {
    const firstRoutes = new Map();

    function describeAnswer(routeName, [status, schema]) {
        if (schema.type === 'null') return `Answers ${status}, with no body.`;
        if (schema.content) return `Answers ${status}, as \`${Object.keys(schema.content)}\`.`;

        const text = describe(schema, 0);
        if (firstRoutes.has(text))
            return `Answers ${status}, as \`${firstRoutes.get(text)}\` does.`;
        if (text.length >= LONG) firstRoutes.set(text, routeName);
        if (!text.includes('\n')) return `Answers ${status}: \`${text}\``;
        return `Answers ${status}:\n\n\`\`\`\n${text}\n\`\`\``;
    }
    return (routeName, response = {}) =>
        Object.entries(response).map((answer) => describeAnswer(routeName, answer));
}
