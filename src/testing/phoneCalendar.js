// A phone's calendar behind expo-calendar's own JavaScript. The library's mock keeps nothing, so this
// one does, and refuses what its Swift and Kotlin sources refuse.
const calendarOf = (id, changes) => ({
    id,
    allowsModifications: true,
    isVisible: true,
    isSynced: true,
    ...changes,
});

/** `answer` is what the player says when asked, and `timesAsked` how often they were. */
export const phoneCalendar = {};

export const resetPhoneCalendar = () =>
    Object.assign(phoneCalendar, {
        status: 'undetermined',
        answer: 'granted',
        timesAsked: 0,
        losesAnswers: false,
        events: [],
        calendars: [
            calendarOf('holidays', { allowsModifications: false }),
            calendarOf('hidden', { isVisible: false, isPrimary: true }),
            calendarOf('personal'),
        ],
    });

const ifAllowed =
    (call) =>
    async (...given) => {
        if (phoneCalendar.status !== 'granted') throw new Error('Calendar permission is required');
        return call(...given);
    };

let lastId = 0;

export const nativeCalendar = {
    getCalendarPermissionsAsync: async () => ({ status: phoneCalendar.status }),
    async requestCalendarPermissionsAsync() {
        phoneCalendar.timesAsked += 1;
        phoneCalendar.status = phoneCalendar.answer;
        return { status: phoneCalendar.status };
    },
    getCalendarsAsync: ifAllowed((type) => {
        if (!type) throw new Error('Reminders permission is required');
        return phoneCalendar.calendars;
    }),
    getDefaultCalendarAsync: ifAllowed(() => {
        const personal = phoneCalendar.calendars.find(({ id }) => id === 'personal');
        if (!personal) throw new Error('Could not find the default calendar');
        return personal;
    }),
    getEventsAsync: ifAllowed((from, to) =>
        phoneCalendar.events.filter(({ startDate, endDate }) => startDate >= from && endDate <= to),
    ),
    saveEventAsync: ifAllowed((event) => {
        lastId += 1;
        phoneCalendar.events.push({ ...event, id: String(lastId) });
        if (phoneCalendar.losesAnswers) throw new Error('The event could not be saved');
        return String(lastId);
    }),
    deleteEventAsync: ifAllowed(({ id }) => {
        phoneCalendar.events = phoneCalendar.events.filter((event) => event.id !== id);
    }),
};
