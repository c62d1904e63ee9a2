// What starting and finishing a job do to the rows of an export. Rows are never changed in place.
import { mostCopies } from './items.js';
import { HALL_ID } from './vocabulary.js';

const isHall = ({ id }) => Object.values(HALL_ID).includes(id);

/** The rows that a row becomes when its timer ends. */
export function finishedRows({ timer, ...row }) {
    if (row.count === 0) return [];
    if (timer.task) return [row];
    // Nothing tells whether this timer was for the hall or its weapon, so it stays as a sign.
    if (isHall(row) && timer.mayBeWeapon) return [{ ...row, timer: { ...timer, seconds: 0 } }];
    return [{ ...row, level: row.level + 1 }];
}

const withoutCopy = (rows, taken) =>
    rows.flatMap((row) => {
        if (row !== taken) return [row];
        return row.count > 1 ? [{ ...row, count: row.count - 1 }] : [];
    });

/** The highest idle copy that `suits`, and among equals one that is geared up as wanted. */
function idleCopy(rows, id, isGeared, suits) {
    const gearFit = (row) => Number(Boolean(row.isGeared) === Boolean(isGeared));
    return rows
        .filter((row) => row.id === id && row.count > 0 && !row.timer && suits(row))
        .sort((a, b) => b.level - a.level || gearFit(b) - gearFit(a))[0];
}

/** Null if an input is missing. Those that must be geared up are taken first. */
function withoutInputs(rows, inputs) {
    let left = rows;
    const gearedFirst = [...inputs].sort((a, b) => Boolean(b.gearedUp) - Boolean(a.gearedUp));
    for (const { id, level, count, gearedUp } of gearedFirst) {
        const suits = (row) => row.level >= level && (row.isGeared || !gearedUp);
        for (let taken = 0; taken < count; taken += 1) {
            const input = idleCopy(left, id, gearedUp, suits);
            if (!input) return null;
            left = withoutCopy(left, input);
        }
    }
    return left;
}

/** The rows without the copy that a level is started on, which is new if it had none or took no time. */
function takeCopy(rows, { id, task, level, isGeared }, item) {
    if (task === 'merge') return { rest: withoutInputs(rows, item.mergeOf) };
    const copy = task === 'level' && idleCopy(rows, id, isGeared, (row) => row.level < level);
    if (copy) return { copy, rest: withoutCopy(rows, copy) };
    const standing = rows.reduce((sum, row) => (row.id === id ? sum + row.count : sum), 0);
    return { rest: standing < mostCopies(item) ? rows : null };
}

/**
 * Starts `job`, `{id, task, level, isGeared}`, with `timer`. Gives the `row` that now holds the
 * timer and the `rest`, or null if the rows do not allow the job.
 */
export function startOnRows(rows, job, timer, tables) {
    const { id, task, level } = job;
    if (task === 'unlisted')
        return { rest: rows, row: { id: null, level: 0, count: 0, timer: { ...timer, task } } };
    const item = tables.upgradeDurations[id];
    if (!item) return null;

    if (task === 'gearUp') {
        const copy = idleCopy(rows, id, false, (row) => !row.isGeared);
        if (!copy) return null;
        const row = { ...copy, count: 1, isGeared: true, timer: { ...timer, task } };
        return { rest: withoutCopy(rows, copy), row };
    }

    const { copy, rest } = takeCopy(rows, job, item);
    if (!rest) return null;
    const absorbedId = level === item.consumes?.atLevel ? item.consumes.id : undefined;
    return {
        rest: rest.filter((row) => row.id !== absorbedId),
        row: { ...copy, id, level: level - 1, count: 1, timer },
    };
}
