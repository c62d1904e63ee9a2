// In place of a profile whose tag is not valid, or belongs to nobody.
import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import Placeholder from '../ui/Placeholder';

export default function TagProblem({ error }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const search = () => navigation.popTo(SCREEN.tabs, { screen: SCREEN.stats });
    return (
        <Placeholder
            icon="search"
            title={describeError(error)}
            line={t('stats.checkTag')}
            action={{ title: t('common.search'), onPress: search }}
        />
    );
}
