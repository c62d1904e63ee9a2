// Calendar entries as an .ics file. It is loaded on demand, with its library.
import { createEvents } from 'ics';

import { MINUTE_MS } from '../../core/time.js';
import { saveFile } from './saveFile';

// The library escapes every line break but a lone carriage return.
const asText = (text) => text.replaceAll('\r', ' ');

const eventOf = ({ id, title, notes, start, end }) => ({
    // A calendar that is given the file again knows the event by its id, and takes the later version.
    uid: `${id}@clash-companion`,
    sequence: Math.floor(Date.now() / MINUTE_MS),
    title: asText(title),
    description: asText(notes),
    start: start.getTime(),
    end: end.getTime(),
    transp: 'TRANSPARENT',
    // The library writes no time at all as "-PT", which is not a duration.
    alarms: [
        { action: 'display', description: asText(title), trigger: { minutes: 1, before: true } },
    ],
});

export async function saveAsIcs(entries) {
    const { value, error } = createEvents(entries.map(eventOf), { productId: 'clash-companion' });
    if (error) throw error;
    await saveFile({ name: 'clash-reminders.ics', type: 'text/calendar', text: value });
}
