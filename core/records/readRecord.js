import { RuleError } from '../RuleError.js';
import { fitsField } from './fields.js';

export const RECORD_ID_LIMIT = 64;

/** A record's own fields, without its id or what sync adds. One that it lacks has its default. */
export const fieldsOf = (kind, record) =>
    Object.fromEntries(
        Object.entries(kind.fields).map(([name, field]) => [name, record[name] ?? field.default]),
    );

const sizeOf = (kind, fields) =>
    JSON.stringify(
        Object.keys(fields)
            .filter((name) => ['object', 'array'].includes(kind.fields[name].type))
            .map((name) => fields[name]),
    ).length;

/** The fields as they are stored, on a device and on the server alike, or a refusal. */
export function readRecord(kind, given) {
    const fields = fieldsOf(kind, given);
    for (const [name, field] of Object.entries(kind.fields)) {
        if (!fitsField(fields[name], field)) throw new RuleError('recordInvalid', { field: name });
        if (typeof fields[name] === 'string') fields[name] = fields[name].trim();
    }
    if (sizeOf(kind, fields) > kind.sizeLimit) {
        throw new RuleError(kind.tooLargeCode ?? 'recordTooLarge', { limit: kind.sizeLimit });
    }
    return kind.check?.(fields) ?? fields;
}

/** Refuses a new record when `count` of its kind are kept already. */
export function checkRoom(kind, count) {
    if (count >= kind.limit) throw new RuleError(kind.fullCode, { limit: kind.limit });
}
