// Apart from villages.js, so that the export's reader is not in the first download.
import { hallOf, readExport } from '../../core/upgrades/readExport.js';
import { withExport } from '../../core/villages/filing.js';
import { fileUnderTag } from './villages';

/**
 * Keeps a pasted export with its village, which becomes the active one, and gives that village.
 * An export older than the kept one is refused as `exportOlder`, unless `evenIfOlder`.
 */
export function fileExport(text, { evenIfOlder } = {}) {
    const exported = readExport(text);
    const halls = {
        hall: hallOf(exported, 'home'),
        builderHall: hallOf(exported, 'builder') || null,
    };
    return fileUnderTag({ tag: exported.tag, hall: halls.hall }, (village) =>
        withExport(village, exported, halls, { evenIfOlder }),
    );
}
