import { serverAddress } from '../api/callServer';
import { openAddress } from '../lib/links';

export const openPrivacyPolicy = (language) =>
    openAddress(serverAddress(`/privacy?language=${language}`));
