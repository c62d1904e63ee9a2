import { callServer } from './callServer';

const pathOf = (token) => `/invitations/${encodeURIComponent(token)}`;

export const invitationCalls = {
    check: (token) => callServer('GET', pathOf(token)),
    accept: (token) => callServer('POST', pathOf(token)),
};
