import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const RECORD_SCREENS = [
    onDemand(
        SCREEN.heroEquipment,
        'tools/equipment',
        () => import('../../screens/tools/HeroEquipmentScreen'),
    ),
    onDemand(SCREEN.plans, 'plans', () => import('../../screens/tools/PlansScreen')),
    onDemand(SCREEN.villages, 'villages', () => import('../../screens/tools/VillagesScreen')),
];
