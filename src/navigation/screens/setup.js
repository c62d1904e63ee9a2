import { SCREEN } from '../../constants/screens';
import { forCurators, onDemand } from './entries';

export const SETUP_SCREENS = [
    onDemand(
        SCREEN.becomeCurator,
        'setup/:token',
        () => import('../../screens/setup/BecomeCuratorScreen'),
    ),
    forCurators(
        SCREEN.pictureDownloads,
        '/pictures',
        () => import('../../screens/setup/PictureDownloadsScreen'),
    ),
];
