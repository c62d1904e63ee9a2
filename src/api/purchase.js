import { callServer } from './callServer';

export const purchaseCalls = {
    removeAds: () => callServer('PUT', '/purchases/remove-ads'),
};
