// A CardList over `usePagedList`: it pages, refreshes, and says when it shows an old copy.
import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import CardList from './CardList';
import Notice from './Notice';
import QueryPlaceholder from './QueryPlaceholder';
import Spinner from './Spinner';

/** A query with no answer forgets its error while it tries again, and the cards would jump. */
function useStandingError({ error, isPending, isFetched }) {
    const [lastError, setLastError] = useState(error);
    if (error && error !== lastError) setLastError(error);
    return isPending && isFetched ? lastError : error;
}

/** `empty` holds a Placeholder's props. */
export default function PagedList({ list: { query, items }, header, empty, onRefresh, ...props }) {
    const { t } = useWords();
    const error = useStandingError(query);
    const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
    const retry = (onPress) => ({ title: t('common.retry'), onPress });
    const isOldCopy = error && items.length > 0 && !isFetchNextPageError;

    function renderFooter() {
        // Cards that the device holds show while the first page is on its way.
        if (isFetchingNextPage || (query.isPending && items.length > 0)) return <Spinner />;
        if (isFetchNextPageError)
            return <Notice error={error} action={retry(query.fetchNextPage)} />;
        return null;
    }

    return (
        <CardList
            items={items}
            header={
                (header || isOldCopy) && (
                    <>
                        {header}
                        {isOldCopy && (
                            <Notice
                                tone="amber"
                                icon="cloud-offline"
                                text={`${describeError(error)} ${t('common.showingSaved')}`}
                                action={retry(query.refetch)}
                            />
                        )}
                    </>
                )
            }
            empty={<QueryPlaceholder query={query} empty={empty} />}
            footer={renderFooter()}
            onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
            onEndReachedThreshold={1.5}
            onEndReached={() => {
                // During a refresh this waits for it; asking again would cancel the refresh.
                if (!hasNextPage || isFetchNextPageError || isFetchingNextPage) return;
                if (!isFetching) query.fetchNextPage();
                else query.refetch({ cancelRefetch: false }).then(() => query.fetchNextPage());
            }}
            {...props}
        />
    );
}
