import { RuleError } from '../RuleError.js';
import { findGameLinks, writeGameLink } from './gameLinks.js';

const LAYOUT_ID = /^TH([1-9]\d?):(HV|WB|BB2?|CC:([0-8])):([\w-]{32})(?![\w-])/i;
// Bytes 0-1 and 4-6 of every real id are zero. In base64 that is this shape, case-sensitive.
const ZERO_BYTES = /^AA[A-D]..[AQgw]AAA[A-P]/;
const VILLAGE_OF_SLOT = { HV: 'main', WB: 'main', BB: 'second', CC: 'capital' };

function readLayoutId(text = '', platform) {
    const [, hall, slotText, district, payload] = LAYOUT_ID.exec(text) ?? [];
    if (!payload || !ZERO_BYTES.test(payload)) throw new RuleError('layoutLinkDamaged');

    const slot = slotText.toUpperCase();
    const id = `TH${hall}:${slot}:${payload}`;
    return {
        id,
        village: VILLAGE_OF_SLOT[slot.slice(0, 2)],
        hall: Number(hall),
        ...(district && { district: Number(district) }),
        ...(platform && { platform }),
        url: writeGameLink({ action: 'OpenLayout', id, platform }),
    };
}

const platformOf = (parameters) =>
    /^tencent/i.test(parameters.get('platform') ?? '') ? 'tencent' : undefined;

/** Reads the one layout link, or bare layout id, in pasted text, and rebuilds its address. */
export function readLayoutLink(pasted) {
    const { text, links } = findGameLinks(pasted);
    if (links.length === 0 && /^TH\d+:\S+$/i.test(text)) return readLayoutId(text);

    const layouts = links
        .filter(({ action }) => action === 'openlayout')
        .map(({ parameters }) => readLayoutId(parameters.get('id'), platformOf(parameters)));

    if (layouts.length === 0) {
        const isArmy = links.some(({ action }) => action === 'copyarmy');
        throw new RuleError(isArmy ? 'layoutLinkIsArmy' : 'layoutLinkMissing');
    }
    if (layouts.some(({ id }) => id !== layouts[0].id)) throw new RuleError('layoutLinkSeveral');
    return layouts[0];
}
