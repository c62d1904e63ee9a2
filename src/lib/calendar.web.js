// A page cannot write to a calendar, but it can hand one a file.

export async function keepInCalendar() {}

export const saveCalendarFile = async (entries) =>
    (await import('./calendarFile')).saveAsIcs(entries);
