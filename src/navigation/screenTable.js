// Every screen with its address. Those above the tabs are listed by area, in screens/.
import { SCREEN } from '../constants/screens';
import ArmiesScreen from '../screens/armies/ArmiesScreen';
import LayoutsScreen from '../screens/layouts/LayoutsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ToolsScreen from '../screens/tools/ToolsScreen';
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

export const TAB_SCREENS = [
    upFront(SCREEN.layouts, 'layouts', LayoutsScreen, { icon: 'grid' }),
    upFront(SCREEN.armies, 'armies', ArmiesScreen, { icon: 'flag' }),
    onDemand(SCREEN.stats, 'stats', () => import('../screens/stats/StatsScreen'), {
        icon: 'stats-chart',
    }),
    upFront(SCREEN.tools, 'tools', ToolsScreen, { icon: 'calculator' }),
    upFront(SCREEN.settings, 'settings', SettingsScreen, { icon: 'settings' }),
];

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
