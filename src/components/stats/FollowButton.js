import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useFollowing } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';

export default function FollowButton({ profile }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { isFollowed, toggle } = useFollowing(profile);

    if (!useProfile()) {
        return (
            <ActionButton
                title={t('stats.signInToFollow')}
                onPress={() => navigation.navigate(SCREEN.signIn)}
            />
        );
    }
    return (
        <>
            <ActionButton
                kind={isFollowed ? 'secondary' : 'primary'}
                icon={isFollowed ? 'remove-circle-outline' : 'add-circle-outline'}
                title={t(isFollowed ? 'stats.unfollow' : 'stats.follow')}
                busy={toggle.isPending}
                onPress={toggle.mutate}
            />
            {toggle.error && <Notice error={toggle.error} />}
        </>
    );
}
