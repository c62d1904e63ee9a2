import {
    areTwins,
    checkRoomForReminders,
    isScheduled,
    listReminders,
    readFireAt,
    startReminder,
} from '../../core/reminders/reminderRules.js';
import { withUserLock } from '../accounts/users.js';
import { HttpProblem } from '../http/HttpProblem.js';

const allOf = (db, userId) =>
    db.selectFrom('reminders').selectAll().where('userId', '=', userId).execute();

export const findReminders = async (db, userId) => ({
    items: listReminders(await allOf(db, userId)),
    next: null,
});

/** A reminder leaves `scheduled` once, so of two devices that would fire it, one is refused. */
async function changeReminder(trx, known, fields, now) {
    if (!isScheduled(known)) throw new HttpProblem(409, 'reminderSettled');
    const { state, fireAt, opponentName } = { ...known, ...fields };
    const moved = known.type === 'round' && { fireAt: readFireAt(fireAt, now), opponentName };
    return trx
        .updateTable('reminders')
        .set({ state, ...moved })
        .where('userId', '=', known.userId)
        .where('id', '=', known.id)
        .returningAll()
        .executeTakeFirst();
}

async function addReminder(trx, reminder, others) {
    const twin = others.find(
        (other) => areTwins(reminder, other) && other.leadMinutes === reminder.leadMinutes,
    );
    if (twin) return twin;

    checkRoomForReminders([reminder], others);
    const kept = listReminders(others);
    const oldIds = others.filter((other) => !kept.includes(other)).map(({ id }) => id);
    if (oldIds.length > 0) {
        await trx
            .deleteFrom('reminders')
            .where('userId', '=', reminder.userId)
            .where('id', 'in', oldIds)
            .execute();
    }
    return trx.insertInto('reminders').values(reminder).returningAll().executeTakeFirst();
}

/** Adds a reminder, or gives a known one its new state. Ids are made on devices. */
export const saveReminder = (db, userId, fields, now) =>
    withUserLock(db, userId, async (trx) => {
        const all = await allOf(trx, userId);
        const known = all.find(({ id }) => id === fields.id);
        return known
            ? changeReminder(trx, known, fields, now)
            : addReminder(trx, startReminder({ ...fields, userId }, now), all);
    });
