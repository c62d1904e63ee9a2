import { callServer } from './callServer';

const PATH = '/console/pictures';

export const pictureDownloadCalls = {
    read: () => callServer('GET', PATH),
    start: (hosts) => callServer('POST', PATH, { body: { hosts } }),
    stop: () => callServer('DELETE', PATH),
};
