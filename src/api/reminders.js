import { callServer } from './callServer';

// A reminder that is due does not wait long for the network.
const BRIEFLY = { patienceMs: 5000 };

export const reminderCalls = {
    list: () => callServer('GET', '/reminders', BRIEFLY),
    save: ({ isInAccount, isSynced, isUnseen, ...body }) =>
        callServer('POST', '/reminders', { body, ...BRIEFLY }),
    war: (clanTag) => callServer('GET', `/clans/${encodeURIComponent(clanTag)}/war`, BRIEFLY),
};
