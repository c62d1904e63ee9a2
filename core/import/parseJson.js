// JSON as people and their scripts write it.
import { RuleError } from '../RuleError.js';

/** The text without its comment lines, if that starts as JSON does. */
export function findJson(text) {
    const json = text.replace(/^[ \t]*(\/\/|#).*/gm, '').trim();
    // A Markdown list of links starts with a bracket too.
    return /^(\{|\[\s*(["{[\]]|null\b|$))/.test(json) ? json : null;
}

// Strings are matched too, so that nothing inside one is touched.
const SLIP = /("[^"\\]*(?:\\.[^"\\]*)*"?)|(NaN|-?Infinity)|([\]}])(?=\s*[[{])|,(?=\s*(?:[\]}]|$))/g;

/**
 * Python writes NaN for an empty cell, people leave a comma after the last entry, and JSON Lines
 * has none between entries.
 */
function mend(_slip, string, gap, entryEnd) {
    if (gap) return 'null';
    if (entryEnd) return `${entryEnd},`;
    return string ?? '';
}

function parseMended(text) {
    try {
        const values = JSON.parse(`[${text.replace(SLIP, mend)}]`);
        return values.length === 1 ? values[0] : values;
    } catch {
        throw new RuleError('importJsonBroken');
    }
}

export function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        // Only now, since mending takes several times a large file's size in memory.
        return parseMended(text);
    }
}
