import { SCREEN } from '../../constants/screens';
import { forCurators, onDemand } from './entries';

const screenOf = (load) => (name) => async () => ({ default: (await load())[name] });
const bases = screenOf(() => import('../../screens/bases'));
const submissions = screenOf(() => import('../../screens/submissions'));

export const BASE_SCREENS = [
    onDemand(SCREEN.addBase, 'bases/add', bases('AddBaseScreen')),
    onDemand(SCREEN.ownBase, 'bases/:id', bases('OwnBaseScreen')),
    onDemand(SCREEN.shareSet, 'set/new', bases('ShareSetScreen')),
    onDemand(SCREEN.sharedSet, 'set', bases('SharedSetScreen')),
    onDemand(SCREEN.submit, 'send', submissions('SubmitScreen')),
    onDemand(SCREEN.submissions, 'sent', submissions('SubmissionsScreen')),
    forCurators(SCREEN.reviewQueue, '/queue', submissions('ReviewQueueScreen')),
];
