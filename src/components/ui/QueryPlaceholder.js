// Loading, failed and empty, drawn the same for every query that has nothing to show.
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import Placeholder from './Placeholder';
import Spinner from './Spinner';

/** `empty` holds a Placeholder's props. */
export default function QueryPlaceholder({ query, empty }) {
    const { t } = useWords();
    const { error, isPending, isFetching, refetch } = query;

    if (isPending) return <Spinner />;
    if (!error) return empty ? <Placeholder {...empty} /> : null;
    return (
        <Placeholder
            icon={error.isOffline ? 'cloud-offline' : 'alert-circle'}
            title={error.isOffline ? describeError(error) : t('common.loadFailed')}
            line={error.isOffline ? t('common.checkConnection') : describeError(error)}
            action={{ title: t('common.retry'), busy: isFetching, onPress: refetch }}
        />
    );
}
