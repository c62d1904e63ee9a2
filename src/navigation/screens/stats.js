import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const STATS_SCREENS = [
    onDemand(SCREEN.player, 'players/:tag', () => import('../../screens/stats/PlayerScreen')),
    onDemand(SCREEN.clan, 'clans/:tag', () => import('../../screens/stats/ClanScreen')),
    onDemand(
        SCREEN.translate,
        'tools/translate',
        () => import('../../screens/tools/TranslateScreen'),
    ),
];
