import { SCREEN } from '../../constants/screens';
import { forCurators, onDemand } from './entries';

export const BASE_SCREENS = [
    onDemand(SCREEN.addBase, 'bases/add', () => import('../../screens/bases/AddBaseScreen')),
    onDemand(SCREEN.ownBase, 'bases/:id', () => import('../../screens/bases/OwnBaseScreen')),
    onDemand(SCREEN.shareSet, 'set/new', () => import('../../screens/bases/ShareSetScreen')),
    onDemand(SCREEN.sharedSet, 'set', () => import('../../screens/bases/SharedSetScreen')),
    onDemand(SCREEN.submit, 'send', () => import('../../screens/bases/SubmitScreen')),
    onDemand(SCREEN.submissions, 'sent', () => import('../../screens/bases/SubmissionsScreen')),
    forCurators(
        SCREEN.reviewQueue,
        '/queue',
        () => import('../../screens/bases/ReviewQueueScreen'),
    ),
];
