import { RuleError } from './RuleError.js';
import { readPasted } from './text.js';

export const TAG_TEXT_LIMIT = 64;

/** A player's or clan's tag as the game writes it, however it was typed or pasted. */
export function readTag(text) {
    const typed = typeof text === 'string' && text.length <= TAG_TEXT_LIMIT ? text : '';
    const characters = readPasted(typed, TAG_TEXT_LIMIT)
        .replace(/\s/g, '')
        .replace(/^(#|＃|%23)/, '')
        .toUpperCase()
        .replaceAll('O', '0');
    if (!/^[0289PYLQGRJCUV]{3,12}$/.test(characters))
        throw new RuleError('tagInvalid', { field: 'tag' });
    return `#${characters}`;
}
