// The phone's calendar. An entry of ours ends its notes with a mark that names the install that wrote
// it and its reminder. So the calendar itself says what has been written, and no list can go astray.
import * as Calendar from 'expo-calendar/legacy';

import { DAY_MS, MINUTE_MS } from '../../core/time.js';
import { allCalendars, calendarToWriteTo, readCalendarPermission } from './calendarAccess';

// Past the furthest reminder and its longest lead.
const SEARCHED_MS = 32 * DAY_MS;
const MARK = /clash-companion:(\w*):([\w-]+)/;
// Android rings only for an "alert", and not for its default method.
const AT_ITS_START = { relativeOffset: 0, method: Calendar.AlarmMethod.ALERT };

async function markedEvents() {
    const events = await Calendar.getEventsAsync(
        (await allCalendars()).map(({ id }) => id),
        new Date(Date.now() - SEARCHED_MS),
        new Date(Date.now() + SEARCHED_MS),
    );
    return events.flatMap(({ id, notes, startDate }) => {
        const [, writer, entryId] = MARK.exec(notes ?? '') ?? [];
        return entryId ? { id, writer, entryId, start: new Date(startDate) } : [];
    });
}

/**
 * Makes the calendar hold each of `entries` once, and nothing else of ours. Devices may share a
 * calendar, so an event is ours only if this install wrote it or its reminder is among `heldIds`.
 */
export async function keepInCalendar(entries, { installId, heldIds }) {
    if ((await readCalendarPermission()) !== 'granted') return;
    const writer = installId.slice(0, 8);

    const missing = new Map(entries.map((entry) => [entry.id, entry]));
    for (const event of await markedEvents()) {
        const entry = missing.get(event.entryId);
        if (entry && Math.abs(entry.start - event.start) < MINUTE_MS) missing.delete(entry.id);
        else if (event.writer === writer || heldIds.has(event.entryId)) {
            await Calendar.deleteEventAsync(event.id);
        }
    }

    const calendar = await calendarToWriteTo();
    for (const { id, title, notes, start, end } of missing.values()) {
        if (start <= Date.now()) continue;
        await Calendar.createEventAsync(calendar.id, {
            title,
            notes: `${notes}\nclash-companion:${writer}:${id}`,
            startDate: start,
            endDate: end,
            availability: Calendar.Availability.FREE,
            alarms: [AT_ITS_START],
        });
    }
}

/** A phone writes to its calendar itself. */
export const saveCalendarFile = null;
