// The console's screens have addresses, so anyone can arrive at one. The server refuses them too.
import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';

export default function CuratorsOnly({ children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const profile = useProfile();
    if (profile?.role === 'curator') return children;

    const action = profile
        ? { title: t('common.back'), onPress: navigation.goBack }
        : { title: t('account.signIn'), onPress: () => navigation.navigate(SCREEN.signIn) };
    return (
        <ScreenFrame>
            <Placeholder icon="lock-closed" title={t('errors.curatorsOnly')} action={action} />
        </ScreenFrame>
    );
}
