import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const ARMY_SCREENS = [
    onDemand(
        SCREEN.armyCheck,
        'armies/check',
        () => import('../../screens/armies/ArmyCheckScreen'),
    ),
    onDemand(
        SCREEN.armyBuilder,
        'armies/builder',
        () => import('../../screens/armies/ArmyBuilderScreen'),
    ),
    onDemand(SCREEN.myArmies, 'armies/mine', () => import('../../screens/armies/MyArmiesScreen')),
    onDemand(
        SCREEN.armyDetail,
        'armies/:id',
        () => import('../../screens/armies/ArmyDetailScreen'),
    ),
];
