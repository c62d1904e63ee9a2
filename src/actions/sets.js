import { writeSetPath } from '../../core/bases/sets.js';
import { serverAddress } from '../api/callServer';
import { i18next } from '../i18n';
import { shareAddress } from './copying';

/** It asks the server nothing, so it works offline and within the tap, as a browser demands. */
export const shareSet = (set) =>
    shareAddress(
        set.name.trim() || i18next.t('screens.SharedSet'),
        serverAddress(writeSetPath(set)),
    );
