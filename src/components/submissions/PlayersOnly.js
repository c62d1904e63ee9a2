import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';

export default function PlayersOnly({ children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    if (useProfile()) return children;

    const signIn = () => navigation.navigate(SCREEN.signIn);
    // Without a key, a child's frame would reuse this one, and on web never get its scroll ref.
    return (
        <ScreenFrame key="guest">
            <Placeholder
                icon="cloud-upload"
                title={t('submit.signIn')}
                line={t('submit.signInLine')}
                action={{ title: t('account.signIn'), kind: 'primary', onPress: signIn }}
            />
        </ScreenFrame>
    );
}
