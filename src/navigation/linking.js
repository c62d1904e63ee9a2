// One address for each screen: /app/layouts/<id> on web, clashcompanion://app/layouts/<id> on phones.
import { createURL } from 'expo-linking';

import { SERVER_URL } from '../config/server';
import { SCREEN } from '../constants/screens';
import { STACK_SCREENS, TAB_SCREENS } from './screenTable';

const addressesOf = (screens) =>
    Object.fromEntries(screens.map(({ name, path }) => [name, `app/${path}`]));

export const makeLinking = () => ({
    prefixes: [createURL('/'), SERVER_URL],
    config: {
        // Back from a shared address leads to the tabs, not out of the app.
        initialRouteName: SCREEN.tabs,
        screens: {
            [SCREEN.tabs]: { screens: addressesOf(TAB_SCREENS) },
            ...addressesOf(STACK_SCREENS),
        },
    },
});
