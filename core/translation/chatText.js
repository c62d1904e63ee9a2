import { RuleError } from '../RuleError.js';
import { readPasted } from '../text.js';

/** In characters as a reader counts them: a flag or a family emoji is one. */
export const CHAT_TEXT_LIMIT = 1000;
/** In UTF-16 units, since one such character can be of any length. */
export const CHAT_SIZE_LIMIT = 20_000;

// Hermes has no Intl.Segmenter. A character is a line break, a flag or one code point, followed by
// any Indic conjuncts, joined emoji, accents, skin tones, flag tags and Thai, Lao or Korean endings.
const CHARACTER =
    /\r\n|(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d][\u0915-\u0d3a]|\u200d\p{Extended_Pictographic}?|[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}\u0e33\u0eb3\u1160-\u11ff\u200c])*/gu;

/** The start of a text that fits the limit, never ending inside a character, and its `length`. */
export function cutChatText(whole) {
    let end = 0;
    let length = 0;
    for (const character of whole.slice(0, CHAT_SIZE_LIMIT + 2).match(CHARACTER) ?? []) {
        if (length === CHAT_TEXT_LIMIT || end + character.length > CHAT_SIZE_LIMIT) break;
        end += character.length;
        length += 1;
    }
    return { text: whole.slice(0, end), length, isCut: end < whole.length };
}

/** What is sent to a translator: trimmed, cut to the limit, and not empty. */
export function readChatText(typed) {
    if (readPasted(typed, CHAT_SIZE_LIMIT) === '')
        throw new RuleError('translationEmpty', { field: 'text' });
    return cutChatText(typed.trim());
}
