// What a row of Army units holds. `hall` and `level` are the fields that every table uses for those.
import { ROLES } from '../armies/roles.js';
import { choice, flag, group, list, nullable, optional, tuple, whole, words } from './fields.js';

const ID_OFFSETS = { spell: 26000000, hero: 28000000, pet: 73000000, equipment: 90000000 };
const TROOP_OFFSET = 4000000;

const linkId = whole(0, 9999);
const space = whole(1, 999);

export const armyUnitShape = ({ hall, level }) => ({
    keyOf: (row) => (ID_OFFSETS[row.kind] ?? TROOP_OFFSET) + row.id,
    fields: {
        kind: choice(['troop', 'super', 'squad', 'siege', 'spell', 'hero', 'pet', 'equipment']),
        id: linkId,
        name: words(),
        role: optional(choice(ROLES)),
        space: nullable(space),
        hall: nullable(hall),
        shrinks: optional(group({ hall, space })),
        base: optional(linkId),
        baseLevel: optional(level),
        hero: optional(linkId),
        members: optional(list(tuple({ count: whole(1, 99), id: linkId }), { max: 9 })),
        epic: flag(),
        starter: flag(),
        event: flag(),
    },
});
