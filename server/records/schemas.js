import { RECORD_ID_LIMIT } from '../../core/records/readRecord.js';
import {
    ANY_JSON,
    NO_CONTENT,
    NUMBER,
    TEXT,
    TIME,
    many,
    maybe,
    pageOf,
    shape,
} from '../http/answers.js';
import { idParams, object, orNull, text, uuid, version } from '../http/schemas.js';

const derivedId = text(RECORD_ID_LIMIT, { pattern: '^[\\w-]+$' });

const basedOn = {
    ...version,
    description: 'The version that was changed, 0 for a new record. A stale one gets 409.',
};

const mapFields = (kind, change) =>
    Object.fromEntries(Object.entries(kind.fields).map(([name, field]) => [name, change(field)]));

const isJson = ({ type }) => type === 'object' || type === 'array';

function answerField(field) {
    if (isJson(field)) return ANY_JSON;
    const schema = field.type === 'string' ? TEXT : NUMBER;
    return field.nullable ? maybe(schema) : schema;
}

export function schemasOf(kind) {
    const noun = kind.path.slice(1).replaceAll('-', ' ');
    const id = kind.idOf ? derivedId : uuid;
    const description = `Objects and lists share ${kind.sizeLimit} characters of JSON.`;
    const required = Object.keys(kind.fields).filter((name) => !('default' in kind.fields[name]));
    const record = shape({
        id: TEXT,
        userId: TEXT,
        ...mapFields(kind, answerField),
        version: NUMBER,
        edits: many(maybe(TEXT)),
        copyOf: maybe(TEXT),
        updatedAt: TIME,
    });

    return {
        list: {
            summary: `Lists the player's ${noun}, last changed first`,
            access: 'player',
            querystring: object({
                versionsOnly: { type: 'boolean', description: 'Gives only `id` and `version`.' },
            }),
            response: { 200: pageOf(record) },
        },
        save: {
            summary: `Saves one of up to ${kind.limit} ${noun}, under an id made on the device`,
            access: 'player',
            body: object(
                {
                    id,
                    ...mapFields(kind, (field) =>
                        isJson(field) ? { ...field, description } : field,
                    ),
                    version: basedOn,
                    editId: text(RECORD_ID_LIMIT, {
                        description: 'Comes back in `edits`, so a lost answer can be looked up.',
                    }),
                    copyOf: orNull({ ...id, description: 'The record that it is a version of.' }),
                },
                ['id', ...required],
            ),
            response: { 200: record },
        },
        remove: {
            summary: `Deletes one of the player's ${noun}`,
            access: 'player',
            params: idParams,
            querystring: object({ version: basedOn }),
            response: NO_CONTENT,
        },
    };
}
