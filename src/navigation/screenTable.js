// Every screen with its address. Only the library's are in the first download on web.
import { loadedOnDemand } from '../components/app/loadedOnDemand';
import Spinner from '../components/ui/Spinner';
import { SCREEN } from '../constants/screens';
import ArmiesScreen from '../screens/armies/ArmiesScreen';
import FavouritesScreen from '../screens/layouts/FavouritesScreen';
import LayoutDetailScreen from '../screens/layouts/LayoutDetailScreen';
import LayoutsScreen from '../screens/layouts/LayoutsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ToolsScreen from '../screens/tools/ToolsScreen';

const screen = (name, path, component, more) => ({ name, path, component, ...more });
const onDemand = (name, path, load, more) =>
    screen(name, path, loadedOnDemand(load, <Spinner />), more);
const forCurators = (name, path, load) =>
    onDemand(name, `console${path}`, load, { isForCurators: true });

export const TAB_SCREENS = [
    screen(SCREEN.layouts, 'layouts', LayoutsScreen, { icon: 'grid' }),
    screen(SCREEN.armies, 'armies', ArmiesScreen, { icon: 'flag' }),
    onDemand(SCREEN.stats, 'stats', () => import('../screens/stats/StatsScreen'), {
        icon: 'stats-chart',
    }),
    screen(SCREEN.tools, 'tools', ToolsScreen, { icon: 'calculator' }),
    screen(SCREEN.settings, 'settings', SettingsScreen, { icon: 'settings' }),
];

export const STACK_SCREENS = [
    screen(SCREEN.layoutDetail, 'layouts/:id', LayoutDetailScreen),
    screen(SCREEN.favourites, 'favourites', FavouritesScreen),

    onDemand(SCREEN.armyCheck, 'armies/check', () => import('../screens/armies/ArmyCheckScreen')),
    onDemand(
        SCREEN.armyBuilder,
        'armies/builder',
        () => import('../screens/armies/ArmyBuilderScreen'),
    ),
    onDemand(SCREEN.myArmies, 'armies/mine', () => import('../screens/armies/MyArmiesScreen')),
    onDemand(SCREEN.armyDetail, 'armies/:id', () => import('../screens/armies/ArmyDetailScreen')),

    onDemand(SCREEN.player, 'players/:tag', () => import('../screens/stats/PlayerScreen')),
    onDemand(SCREEN.clan, 'clans/:tag', () => import('../screens/stats/ClanScreen')),
    onDemand(SCREEN.reminders, 'reminders', () => import('../screens/stats/RemindersScreen')),

    onDemand(
        SCREEN.upgradeTime,
        'tools/upgrades',
        () => import('../screens/tools/UpgradeTimeScreen'),
    ),
    onDemand(
        SCREEN.leagueMedals,
        'tools/medals',
        () => import('../screens/tools/LeagueMedalsScreen'),
    ),
    onDemand(
        SCREEN.heroEquipment,
        'tools/equipment',
        () => import('../screens/tools/HeroEquipmentScreen'),
    ),
    onDemand(SCREEN.potions, 'tools/potions', () => import('../screens/tools/PotionsScreen')),
    onDemand(SCREEN.translate, 'tools/translate', () => import('../screens/tools/TranslateScreen')),
    onDemand(SCREEN.plans, 'plans', () => import('../screens/tools/PlansScreen')),

    onDemand(SCREEN.signIn, 'sign-in', () => import('../screens/settings/SignInScreen')),

    forCurators(SCREEN.console, '', () => import('../screens/console/ConsoleScreen')),
    forCurators(
        SCREEN.consoleShelf,
        '/shelf/:itemType',
        () => import('../screens/console/ConsoleShelfScreen'),
    ),
    forCurators(
        SCREEN.layoutEditor,
        '/layout/:id?',
        () => import('../screens/console/LayoutEditorScreen'),
    ),
    forCurators(
        SCREEN.armyEditor,
        '/army/:id?',
        () => import('../screens/console/ArmyEditorScreen'),
    ),
    forCurators(
        SCREEN.importLayouts,
        '/import',
        () => import('../screens/console/ImportLayoutsScreen'),
    ),
    forCurators(SCREEN.attention, '/attention', () => import('../screens/console/AttentionScreen')),
    forCurators(SCREEN.tables, '/tables', () => import('../screens/console/TablesScreen')),
    forCurators(
        SCREEN.tableRow,
        '/tables/:table/:rowKey?',
        () => import('../screens/console/TableRowScreen'),
    ),
];
