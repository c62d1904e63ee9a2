import { useLayoutEffect } from 'react';

import FollowedPanel from '../../components/stats/FollowedPanel';
import RecentPanel from '../../components/stats/RecentPanel';
import TagSearch from '../../components/stats/TagSearch';
import HeaderAction from '../../components/ui/HeaderAction';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';

export default function StatsScreen({ navigation }) {
    const { t } = useWords();

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <HeaderAction
                    icon="notifications"
                    label={t('screens.Reminders')}
                    onPress={() => navigation.navigate(SCREEN.reminders)}
                />
            ),
        });
    }, [navigation, t]);

    return (
        <ScreenFrame>
            <TagSearch />
            <RecentPanel />
            <FollowedPanel />
        </ScreenFrame>
    );
}
