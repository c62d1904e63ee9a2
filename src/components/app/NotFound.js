// In place of a screen whose address names something that the app does not have.
import { useNavigation } from '@react-navigation/native';

import { useWords } from '../../hooks/useWords';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';

export default function NotFound() {
    const { t } = useWords();
    const back = { title: t('common.back'), onPress: useNavigation().goBack };

    return (
        <ScreenFrame>
            <Placeholder icon="search" title={t('errors.notFound')} action={back} />
        </ScreenFrame>
    );
}
