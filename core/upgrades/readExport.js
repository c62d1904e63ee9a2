// Reads the game's village export into a form small enough to keep with a village. It knows no
// tables, so a kept export gains from an item that a curator adds later.
import { RuleError, attempt } from '../RuleError.js';
import { DURATION_DAY_LIMIT } from '../durations.js';
import { readTag } from '../tags.js';
import { readPasted } from '../text.js';
import { DAY_SECONDS } from '../time.js';
import { HALL_ID, HELPER_ID, JOB_LIMIT } from './vocabulary.js';

export const EXPORT_TEXT_LIMIT = 500_000;

const LEVEL_LIMIT = 1000;
const RUNNING_LIMIT = 200;
const PIECE_LIMIT = 300;
const TIMER_LIMIT = DURATION_DAY_LIMIT * DAY_SECONDS;
const LAST_TIMESTAMP = Date.UTC(2200, 0) / 1000;

// The export's lists, and whose work a timer in each of them is.
const LISTS = {
    home: {
        buildings: 'builders',
        traps: 'builders',
        heroes: 'builders',
        guardians: 'builders',
        units: 'laboratory',
        spells: 'laboratory',
        siege_machines: 'laboratory',
        pets: 'pets',
    },
    builder: {
        buildings2: 'builders',
        traps2: 'builders',
        heroes2: 'builders',
        units2: 'laboratory',
    },
};

const BOOST_NAMES = {
    builder_boost: 'builderPotion',
    builder_consumable: 'builderSnack',
    lab_boost: 'researchPotion',
    lab_consumable: 'researchSnack',
    pet_boost: 'petPotion',
    clocktower_boost: 'clockTower',
};

const refusal = (code, details) => new RuleError(code, { ...details, field: 'export' });

function whole(value, limit) {
    if (!Number.isInteger(value) || value < 0 || value > limit) throw refusal('exportDamaged');
    return value;
}

function objectsIn(list) {
    const rows = list ?? [];
    if (!Array.isArray(rows) || rows.some((row) => row === null || typeof row !== 'object'))
        throw refusal('exportDamaged');
    return rows;
}

/** Notes and chat apps curl quotes, wrap lines and put words around the export. */
function parse(text) {
    const tight = readPasted(text, EXPORT_TEXT_LIMIT).replace(/\s/g, '').replace(/[“”„]/g, '"');
    if (!/"(timestamp|buildings|lvl)":/.test(tight)) throw refusal('exportMissing');
    try {
        return JSON.parse(tight.slice(tight.indexOf('{"'), tight.lastIndexOf('}') + 1));
    } catch {
        throw refusal('exportDamaged');
    }
}

function timerOf(row, queue, task) {
    const { timer, extra, helper_timer: helped, helper_recurrent: keepsHelper } = row;
    if (timer === undefined || timer === null) return undefined;
    return {
        seconds: whole(timer, TIMER_LIMIT),
        queue,
        ...(task && { task }),
        ...(extra && { isExtra: true }),
        ...(helped && { helperSeconds: whole(helped, TIMER_LIMIT) }),
        ...(keepsHelper && { keepsHelper: true }),
        ...('weapon' in row && { mayBeWeapon: true }),
    };
}

/** What a row's timer is for, when that is not its next level. */
function sideTaskOf(row) {
    if ('supercharge' in row) return 'supercharge';
    return row.gear_up === 0 ? 'gearUp' : undefined;
}

function readRow(row, queue) {
    const id = whole(row.data, Number.MAX_SAFE_INTEGER);
    const timer = timerOf(row, queue, sideTaskOf(row));
    const copies = {
        id,
        level: whole(row.lvl ?? 0, LEVEL_LIMIT),
        count: whole(row.cnt ?? 1, JOB_LIMIT),
        ...((row.gear_up > 0 || timer?.task === 'gearUp') && { isGeared: true }),
        ...(timer && { timer }),
    };
    // A crafted defence's module holds a builder, but is no copy of anything.
    const modules = objectsIn(row.types)
        .flatMap((type) => objectsIn(type.modules))
        .map((module) => ({ id, level: 0, count: 0, timer: timerOf(module, queue, 'crafting') }));
    return [copies, ...modules.filter((module) => module.timer)];
}

function readRealm(raw, realm) {
    const rows = Object.entries(LISTS[realm]).flatMap(([list, queue]) =>
        objectsIn(raw[list]).flatMap((row) => readRow(row, queue)),
    );
    if (rows.reduce((sum, { count }) => sum + count, 0) > JOB_LIMIT)
        throw refusal('tooManyUpgrades', { limit: JOB_LIMIT });
    if (
        rows.filter(({ timer }) => timer).reduce((sum, row) => sum + (row.count || 1), 0) >
        RUNNING_LIMIT
    )
        throw refusal('exportDamaged');
    return rows;
}

function readHelpers(raw) {
    const rows = objectsIn(raw.helpers);
    const helpers = {};
    for (const [name, id] of Object.entries(HELPER_ID)) {
        const row = rows.find(({ data }) => data === id);
        if (!row) continue;
        helpers[name] = {
            level: whole(row.lvl ?? 0, LEVEL_LIMIT),
            cooldown: whole(row.helper_cooldown ?? 0, TIMER_LIMIT),
        };
    }
    return helpers;
}

function readEquipment(raw) {
    const rows = objectsIn(raw.equipment);
    if (rows.length > PIECE_LIMIT) throw refusal('exportDamaged');
    const levels = {};
    for (const { data, lvl } of rows)
        levels[whole(data, Number.MAX_SAFE_INTEGER)] = whole(lvl ?? 0, LEVEL_LIMIT);
    return levels;
}

function readBoosts(raw) {
    const boosts = {};
    for (const [key, name] of Object.entries(BOOST_NAMES))
        if (raw.boosts?.[key]) boosts[name] = whole(raw.boosts[key], TIMER_LIMIT);
    return boosts;
}

/** The hall level of one realm of an export, or 0 if it has none. */
export const hallOf = (exported, realm) =>
    exported[realm].find(({ id, count }) => id === HALL_ID[realm] && count > 0)?.level ?? 0;

/**
 * Gives `{tag, takenAt, home, builder, helpers, equipment, boosts}`. `tag` is null if the export
 * has no readable one, `takenAt` is in milliseconds, each realm is a list of `{id, level, count,
 * isGeared?, timer?}`, `equipment` holds levels by game id, and `boosts` the seconds left of each.
 * An export that the first release stored has no `tag`, `equipment` or `boosts`.
 */
export function readExport(text) {
    const raw = parse(text);
    if (!raw?.buildings) throw refusal('exportMissing');
    const exported = {
        tag: attempt(() => readTag(raw.tag)).value ?? null,
        takenAt: whole(raw.timestamp, LAST_TIMESTAMP) * 1000,
        home: readRealm(raw, 'home'),
        builder: readRealm(raw, 'builder'),
        helpers: readHelpers(raw),
        equipment: readEquipment(raw),
        boosts: readBoosts(raw),
    };
    if (hallOf(exported, 'home') === 0) throw refusal('exportDamaged');
    return exported;
}
