// Every copy that a maxed hall needs: those that stand, those still to build, and which of them
// go into which merge. A copy is `{item, level, target, timer?, isGeared?, inputs?}`.
import { copiesGranted, itemsOf, levelAtHall } from './items.js';
import { BUILDERS_HUT_ID, HALL_ID } from './vocabulary.js';

// Bought or earned, never built: Builder's Huts, B.O.B's Hut and B.O.T.O's Shack.
const NEVER_BUILT = [BUILDERS_HUT_ID, 1000064, 1000047];

function standingCopies(rows, items, hall) {
    const byId = new Map(items.map((item) => [item.id, { item, copies: [] }]));
    for (const { id, level, count, timer, isGeared } of rows) {
        if (!byId.has(id)) continue;
        const { item, copies } = byId.get(id);
        const target = item.kind === 'hall' ? 0 : levelAtHall(item, hall);
        for (let made = 0; made < count; made += 1)
            copies.push({ item, level, target, timer, isGeared });
    }
    for (const { copies } of byId.values()) copies.sort((a, b) => b.level - a.level);
    return byId;
}

/** How many copies of each item earlier merges, and the hall itself, have used up. */
function countConsumed(byId, realm, hall) {
    const consumed = new Map();
    const add = (id, count) => consumed.set(id, (consumed.get(id) ?? 0) + count);
    for (const { item, copies } of byId.values())
        for (const { id, count } of item.mergeOf ?? []) add(id, count * copies.length);

    // A hall takes its input when its upgrade starts.
    for (const { item, timer } of byId.get(HALL_ID[realm])?.copies ?? [])
        if (hall + (timer ? 1 : 0) >= item.consumes?.atLevel) add(item.consumes.id, 1);
    return consumed;
}

function addUnbuilt(byId, realm, hall) {
    const consumed = countConsumed(byId, realm, hall);
    for (const { item, copies } of byId.values()) {
        if (NEVER_BUILT.includes(item.id)) continue;
        const wanted = copiesGranted(item, hall) - (consumed.get(item.id) ?? 0);
        const target = levelAtHall(item, hall);
        while (copies.length < wanted)
            copies.push({ item, level: 0, target, number: copies.length + 1, isUnbuilt: true });
    }
}

/** Takes the most advanced copy that suits, or gives null if the merge cannot be supplied. */
function takeInput({ id, level, gearedUp = false }, byId) {
    const free = (byId.get(id)?.copies ?? []).filter((copy) => !copy.isInput);
    const copy = free.find(({ isGeared = false }) => isGeared === gearedUp) ?? free[0];
    if (!copy || Math.max(copy.level, copy.target) < level) return null;

    const needsGearUp = gearedUp && !copy.isGeared;
    if (needsGearUp && !copy.item.gearUp) return null;
    return Object.assign(copy, { isInput: true, target: level, needsGearUp });
}

function assignMerges(byId) {
    const wantsGear = ({ item }) => Number(item.mergeOf.some((input) => input.gearedUp));
    const merges = [...byId.values()]
        .flatMap(({ copies }) => copies)
        .filter(({ item, isUnbuilt }) => isUnbuilt && item.mergeOf?.length > 0)
        .sort((a, b) => wantsGear(b) - wantsGear(a));
    for (const merge of merges) {
        merge.inputs = merge.item.mergeOf.flatMap((input) =>
            Array.from({ length: input.count }, () => takeInput(input, byId)),
        );
    }
}

/** Each item's copies come together, the most advanced first. */
export function copiesToMax(rows, { realm, hall }, tables) {
    const byId = standingCopies(rows, itemsOf(realm, tables), hall);
    addUnbuilt(byId, realm, hall);
    assignMerges(byId);
    return [...byId.values()].flatMap(({ copies }) => copies);
}
