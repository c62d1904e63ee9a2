import { SCREEN } from '../../constants/screens';
import { forCurators } from './entries';

export const CONSOLE_SCREENS = [
    forCurators(SCREEN.console, '', () => import('../../screens/console/ConsoleScreen')),
    forCurators(
        SCREEN.consoleShelf,
        '/shelf/:itemType',
        () => import('../../screens/console/ConsoleShelfScreen'),
    ),
    forCurators(
        SCREEN.layoutEditor,
        '/layout/:id?',
        () => import('../../screens/console/LayoutEditorScreen'),
    ),
    forCurators(
        SCREEN.armyEditor,
        '/army/:id?',
        () => import('../../screens/console/ArmyEditorScreen'),
    ),
    forCurators(
        SCREEN.importLayouts,
        '/import',
        () => import('../../screens/console/ImportLayoutsScreen'),
    ),
    forCurators(
        SCREEN.attention,
        '/attention',
        () => import('../../screens/console/AttentionScreen'),
    ),
    forCurators(SCREEN.coverage, '/coverage', () => import('../../screens/console/CoverageScreen')),
    forCurators(SCREEN.tables, '/tables', () => import('../../screens/console/TablesScreen')),
    forCurators(
        SCREEN.tableRow,
        '/tables/:table/:rowKey?',
        () => import('../../screens/console/TableRowScreen'),
    ),
];
