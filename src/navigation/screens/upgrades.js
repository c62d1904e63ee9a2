import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const UPGRADE_SCREENS = [
    onDemand(
        SCREEN.upgradeTime,
        'tools/upgrades',
        () => import('../../screens/tools/UpgradeTimeScreen'),
    ),
    onDemand(SCREEN.potions, 'tools/potions', () => import('../../screens/tools/PotionsScreen')),
];
