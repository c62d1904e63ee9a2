import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const MEDAL_SCREENS = [
    onDemand(
        SCREEN.leagueMedals,
        'tools/medals',
        () => import('../../screens/tools/LeagueMedalsScreen'),
    ),
];
