// Fit's arithmetic: how many of each unit a group's room holds.
import { distinctUnits, largestFirst, sizeOf, totalSpace } from './contents.js';
import { isSupport } from './roles.js';

/** Hands out room, and remembers to whom. */
function makeLedger(room) {
    const counts = new Map();
    let left = room;
    const countOf = (unit) => counts.get(unit.id) ?? 0;
    const roomFor = (unit) => Math.floor(left / sizeOf(unit));
    function give(unit, most) {
        const count = Math.min(most, roomFor(unit));
        counts.set(unit.id, countOf(unit) + count);
        left -= count * sizeOf(unit);
    }
    return { countOf, roomFor, give };
}

/**
 * Shares out what is left as seats are shared among parties (Sainte-Laguë): one of each unit first,
 * then always the one furthest below its old share, until nothing more fits.
 */
function shareOut(stacks, ledger) {
    const turnOf = ({ unit, count }) =>
        ledger.countOf(unit) === 0 ? 0 : (ledger.countOf(unit) + 0.5) / count;
    let fitting = largestFirst(stacks);
    for (;;) {
        fitting = fitting.filter(({ unit }) => ledger.roomFor(unit) > 0);
        if (fitting.length === 0) return;
        const next = fitting.reduce((best, stack) => (turnOf(stack) < turnOf(best) ? stack : best));
        ledger.give(next.unit, 1);
    }
}

/**
 * Brings `stacks` to `room`. Support units shrink with the army, never grow, and take at most the
 * share `mostSupport`. The others share the rest in proportion, and `fillers` take what they leave.
 * Stacks that fit and have no room for more stay as they are, unless a swap has `isReworked` them.
 */
export function resize(stacks, { room, fillers, mostSupport, isReworked }) {
    const unsized = stacks.filter(({ unit }) => !unit.space);
    const support = stacks.filter(({ unit }) => unit.space && isSupport(unit));
    const main = stacks.filter(({ unit }) => unit.space && !isSupport(unit));
    const wanted = totalSpace(stacks);
    // Room that looks free may belong to a unit of unknown size.
    const usable = unsized.length > 0 ? Math.min(room, Math.round(wanted)) : room;

    const growers = [...main.map(({ unit }) => unit), ...fillers];
    const isFull = wanted <= usable && growers.every((unit) => unit.space > usable - wanted);
    if (isFull && !isReworked) return stacks;

    const ledger = makeLedger(usable);
    const scale = Math.min(1, room / wanted);
    for (const { unit, count } of unsized) ledger.give(unit, Math.floor(count * scale) || 1);
    const supportScale = Math.min(scale, (mostSupport * room) / totalSpace(support));
    for (const { unit, count } of largestFirst(support)) {
        ledger.give(unit, Math.round(count * supportScale));
    }
    shareOut(main, ledger);
    for (const unit of fillers) ledger.give(unit, Infinity);

    return distinctUnits([...stacks.map(({ unit }) => unit), ...fillers])
        .map((unit) => ({ unit, count: ledger.countOf(unit) }))
        .filter(({ count }) => count > 0);
}
