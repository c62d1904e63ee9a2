// Every screen with its address. Those above the tabs are listed by area, in screens/.
import { SCREEN } from '../constants/screens';
import LayoutsScreen from '../screens/layouts/LayoutsScreen';
import { ARMY_SCREENS } from './screens/armies';
import { BASE_SCREENS } from './screens/bases';
import { CONSOLE_SCREENS } from './screens/console';
import { LAYOUT_SCREENS } from './screens/layouts';
import { MEDAL_SCREENS } from './screens/medals';
import { RECORD_SCREENS } from './screens/records';
import { SETTINGS_SCREENS } from './screens/settings';
import { SETUP_SCREENS } from './screens/setup';
import { STATS_SCREENS } from './screens/stats';
import { UPGRADE_SCREENS } from './screens/upgrades';
import { onDemand, upFront } from './screens/entries';

const icons = (icon, restingIcon) => ({ icon, restingIcon });

export const TAB_SCREENS = [
    upFront(SCREEN.layouts, 'layouts', LayoutsScreen, icons('grid', 'grid-outline')),
    onDemand(
        SCREEN.armies,
        'armies',
        () => import('../screens/armies/ArmiesScreen'),
        icons('flag', 'flag-outline'),
    ),
    onDemand(
        SCREEN.stats,
        'stats',
        () => import('../screens/stats/StatsScreen'),
        icons('stats-chart', 'stats-chart-outline'),
    ),
    onDemand(
        SCREEN.tools,
        'tools',
        () => import('../screens/tools/ToolsScreen'),
        icons('calculator', 'calculator-outline'),
    ),
    onDemand(
        SCREEN.settings,
        'settings',
        () => import('../screens/settings/SettingsScreen'),
        icons('settings', 'settings-outline'),
    ),
];

/** Readies the other tabs, so that they open at once. One that fails is tried again when opened. */
export const preloadTabs = () =>
    Promise.allSettled(TAB_SCREENS.map(({ component }) => component.preload?.()));

export const STACK_SCREENS = [
    ...ARMY_SCREENS,
    ...BASE_SCREENS,
    ...CONSOLE_SCREENS,
    ...LAYOUT_SCREENS,
    ...MEDAL_SCREENS,
    ...RECORD_SCREENS,
    ...SETTINGS_SCREENS,
    ...SETUP_SCREENS,
    ...STATS_SCREENS,
    ...UPGRADE_SCREENS,
];
