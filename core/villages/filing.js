// Which village an export or a profile belongs to, and what it changes there.
import { RuleError } from '../RuleError.js';
import { isSame } from '../records/merge.js';
import { isBare, seenAt } from './villageKind.js';

/**
 * The village with this tag. Failing that, one that is still only a hall and is plainly the same:
 * it stands at this hall, or it is the player's only one and has no name. Undefined for a new one.
 */
export function villageFor({ tag, hall }, villages, active) {
    const tagged = tag && villages.find((village) => village.tag === tag);
    if (tagged) return tagged;

    const untagged = [active, ...villages].filter((village) => village && !village.tag);
    // With no tag to tell them apart, an export replaces the last one at its hall.
    const open = tag ? untagged.filter(({ exported }) => !exported) : untagged;
    const atHall = open.find((village) => village.hall === hall);
    return atHall ?? (villages.length === 1 ? open.find(isBare) : undefined);
}

/** The fields that an export changes. `halls` is `{hall, builderHall}`, as the export has them. */
export function withExport(village, exported, halls, { evenIfOlder } = {}) {
    const keptAt = village?.exported?.takenAt ?? 0;
    if (exported.takenAt < keptAt && !evenIfOlder) {
        throw new RuleError('exportOlder', { takenAt: exported.takenAt, keptAt, field: 'export' });
    }
    const isBehindLookUp = exported.takenAt < village?.levelsAt;
    return {
        ...halls,
        ...(isBehindLookUp && { hall: Math.max(halls.hall, village.hall) }),
        tag: exported.tag,
        exported,
    };
}

/** The fields that a player's profile changes, as it was read `at` a time. A chosen name stays. */
export function withProfile(village, { tag, name, hall, clanTag, levels, at }) {
    if (at < village?.levelsAt) return {};
    const isNewest = !village || at >= seenAt(village);
    const hasNewLevels = levels && !isSame(levels, village?.levels);
    return {
        tag,
        name: village?.name || name,
        hall: isNewest ? hall : village.hall,
        clanTag,
        ...(hasNewLevels && { levels, levelsAt: at }),
    };
}
