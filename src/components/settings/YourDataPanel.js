import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { downloadMyData } from '../../actions/myData';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import { showFailure } from '../../store/toasts';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import { usePrivacyLink } from './usePrivacyLink';

export default function YourDataPanel() {
    const { t } = useWords();
    const navigation = useNavigation();
    const profile = useProfile();
    const privacy = usePrivacyLink();
    const download = useMutation({ mutationFn: downloadMyData, onError: showFailure });

    return (
        <Panel title={t('settings.yourData')}>
            {profile && (
                <ListRow
                    icon="key-outline"
                    tone="violet"
                    title={t('screens.ChangePassword')}
                    onPress={() => navigation.navigate(SCREEN.changePassword)}
                />
            )}
            <ListRow
                icon="download-outline"
                tone="violet"
                title={t('settings.download')}
                disabled={download.isPending}
                onPress={download.mutate}
            />
            <ListRow icon="shield-checkmark-outline" tone="violet" {...privacy} />
        </Panel>
    );
}
