import { RuleError } from '../RuleError.js';
import { objectField, optional, textField, wholeField } from '../records/fields.js';
import { readTag } from '../tags.js';

export const VILLAGE_NAME_LIMIT = 40;

const hallField = wholeField(1, 99);
const tagField = optional(textField(16));

const exportedAt = ({ exported }) => exported?.takenAt ?? 0;
const lookedUpAt = ({ levelsAt }) => levelsAt ?? 0;
/** When the game last told us of this village, by an export or a look-up; 0 if it never has. */
export const seenAt = (village) => Math.max(exportedAt(village), lookedUpAt(village));

// Of what comes from the game, the later reading wins.
const READ_AT = {
    exported: exportedAt,
    levels: lookedUpAt,
    levelsAt: lookedUpAt,
    clanTag: lookedUpAt,
    hall: seenAt,
    builderHall: seenAt,
};

/** Whether a village is no more than a hall that was picked. */
export const isBare = ({ name, tag, exported, planning }) =>
    !name && !tag && !exported && Object.keys(planning).length === 0;

export const villageIdOf = (tag) => `tag-${tag.slice(1)}`;

export const VILLAGES = {
    name: 'villages',
    path: '/villages',
    limit: 20,
    fullCode: 'villagesFull',
    sizeLimit: 48_000,
    fields: {
        name: textField(VILLAGE_NAME_LIMIT, ''),
        hall: hallField,
        builderHall: optional(hallField),
        tag: tagField,
        clanTag: tagField,
        exported: optional(objectField()),
        /** From the player's profile: a level by game id, as of `levelsAt` in milliseconds. */
        levels: optional(objectField()),
        levelsAt: optional(wholeField(0, Number.MAX_SAFE_INTEGER)),
        /** The upgrade planner's options and recorded starts. */
        planning: objectField({}),
    },
    check(village) {
        const { tag, clanTag, exported } = village;
        const isWhole = ({ takenAt, home, builder }) =>
            Number.isFinite(takenAt) && Array.isArray(home) && Array.isArray(builder);
        if (exported && !isWhole(exported)) {
            throw new RuleError('recordInvalid', { field: 'exported' });
        }
        return { ...village, tag: tag && readTag(tag), clanTag: clanTag && readTag(clanTag) };
    },
    idOf: ({ tag }) => (tag ? villageIdOf(tag) : undefined),
    prefer(field, mine, theirs) {
        const readAt = READ_AT[field];
        if (!readAt || readAt(mine) + readAt(theirs) === 0) return undefined;
        return readAt(mine) > readAt(theirs) ? mine : theirs;
    },
    // Each new device asks for the hall before its player has signed in.
    isSpare: (village, others) =>
        isBare(village) && others.some(({ hall }) => hall === village.hall),
};
