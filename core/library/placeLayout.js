import { RuleError } from '../RuleError.js';
import { readLayoutLink } from '../links/layoutLink.js';
import { libraryLevels } from './levels.js';

/**
 * Where a link belongs in the library. The link decides; a stated `village` or `level` that
 * contradicts it is refused.
 */
export function placeLayout({ gameLink, village, level }, tables) {
    const link = readLayoutLink(gameLink);
    if (link.platform) throw new RuleError('layoutLinkChinese', { field: 'gameLink' });

    const actual = link.district ?? link.hall;
    const levels = libraryLevels(link.village, tables);
    if (!levels.includes(actual)) {
        const details = { level: actual, lowest: levels[0], highest: levels.at(-1) };
        throw new RuleError('layoutLevelUnsupported', { ...details, field: 'gameLink' });
    }
    if (village !== undefined && village !== link.village) {
        throw new RuleError('layoutVillageMismatch', { field: 'village' });
    }
    if (level !== undefined && level !== actual) {
        throw new RuleError('layoutLevelMismatch', { actual, stated: level, field: 'level' });
    }
    return {
        linkId: link.id,
        gameLink: link.url,
        village: link.village,
        level: actual,
        hall: link.hall,
    };
}
