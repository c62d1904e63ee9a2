import { useNavigation } from '@react-navigation/native';

import { followLimit } from '../../../core/stats/follows.js';
import { SCREEN } from '../../constants/screens';
import { useFollows } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Placeholder from '../ui/Placeholder';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import TagRow from './TagRow';

export default function FollowedPanel() {
    const { t } = useWords();
    const navigation = useNavigation();
    const profile = useProfile();
    const query = useFollows();
    const follows = query.data?.items ?? [];

    if (!profile) {
        const action = {
            title: t('account.signIn'),
            onPress: () => navigation.navigate(SCREEN.signIn),
        };
        return (
            <Placeholder
                icon="people"
                title={t('stats.guest')}
                line={t('stats.guestLine')}
                action={action}
            />
        );
    }
    if (follows.length === 0) {
        const empty = {
            icon: 'people',
            title: t('stats.noFollows'),
            line: t('stats.noFollowsLine'),
        };
        return <QueryPlaceholder query={query} empty={empty} />;
    }

    const count = (
        <AppText size="small" tone="soft">
            {t('stats.followedCount', { used: follows.length, limit: followLimit(profile.adFree) })}
        </AppText>
    );
    return (
        <Panel title={t('stats.followed')} aside={count}>
            {query.error && <Notice tone="amber" error={query.error} />}
            {follows.map(({ id, kind, tag, name }) => (
                <TagRow key={id} kind={kind} tag={tag} name={name} />
            ))}
        </Panel>
    );
}
