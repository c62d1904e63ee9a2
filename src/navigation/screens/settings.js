import { SCREEN } from '../../constants/screens';
import { onDemand } from './entries';

export const SETTINGS_SCREENS = [
    onDemand(SCREEN.signIn, 'sign-in', () => import('../../screens/settings/SignInScreen')),
    onDemand(
        SCREEN.changePassword,
        'password',
        () => import('../../screens/settings/ChangePasswordScreen'),
    ),
    onDemand(SCREEN.reminders, 'reminders', () => import('../../screens/stats/RemindersScreen')),
];
