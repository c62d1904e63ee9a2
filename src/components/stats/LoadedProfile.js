// Loads a profile for `children(profile)`, and says when that is a snapshot and not live data.
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useGameProfile } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import HeaderAction from '../ui/HeaderAction';
import Notice from '../ui/Notice';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import TagProblem from './TagProblem';

export default function LoadedProfile({ kind, tag, children }) {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const query = useGameProfile(kind, tag);
    const { data: profile, error, isFetching, refetch } = query;

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <HeaderAction
                    icon="refresh"
                    label={t('stats.refresh')}
                    disabled={isFetching}
                    onPress={refetch}
                />
            ),
        });
    }, [navigation, t, isFetching, refetch]);

    if (error?.isMissing) return <TagProblem error={error} />;
    if (!profile) return <QueryPlaceholder query={query} />;

    const problem = error ?? profile.stale;
    return (
        <>
            {problem && (
                <Notice
                    tone="amber"
                    icon="time"
                    text={t('stats.lastSnapshot', {
                        reason: describeError(problem),
                        age: format.relative(profile.takenAt),
                    })}
                />
            )}
            {children(profile)}
        </>
    );
}
