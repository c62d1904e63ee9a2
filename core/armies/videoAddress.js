import { RuleError } from '../RuleError.js';
import { readPasted } from '../text.js';

export const VIDEO_ADDRESS_LIMIT = 500;

// No user name before the host: "youtu.be@example.org" would pass for another site.
const WEB_ADDRESS = /^(https?:\/\/)?((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)(?:[/?#]\S*)?$/i;

/** A pasted web address with its scheme, or null for a blank. */
export function readVideoAddress(pasted) {
    const text = readPasted(pasted, VIDEO_ADDRESS_LIMIT);
    if (text === '') return null;
    const match = WEB_ADDRESS.exec(text);
    const address = match?.[1] ? text : `https://${text}`;
    if (match && address.length <= VIDEO_ADDRESS_LIMIT) return address;
    throw new RuleError('armyVideoInvalid', { field: 'videoUrl' });
}

export const siteOf = (address) => WEB_ADDRESS.exec(address)?.[2].replace(/^www\./, '');
