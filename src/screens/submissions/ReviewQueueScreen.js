import { useEffect, useState } from 'react';

import Review from '../../components/submissions/Review';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import Spinner from '../../components/ui/Spinner';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { useWords } from '../../hooks/useWords';

export default function ReviewQueueScreen({ navigation }) {
    const { t } = useWords();
    const queue = useReviewQueue();
    const { query, entry, count } = queue;
    // By submission, so that edits outlast a Skip or an Undo.
    const [edits, setEdits] = useState({});

    useEffect(() => {
        const title = count > 0 ? t('queue.waiting', { count }) : t('screens.ReviewQueue');
        navigation.setOptions({ title });
    }, [navigation, t, count]);

    if (!entry) {
        const empty = {
            icon: 'checkmark-done',
            title: t('queue.empty'),
            line: t('queue.emptyLine'),
            action: { title: t('common.back'), onPress: navigation.goBack },
        };
        return (
            <ScreenFrame>
                {count > 0 && query.isFetching ? (
                    <Spinner />
                ) : (
                    <QueryPlaceholder query={query} empty={empty} />
                )}
            </ScreenFrame>
        );
    }

    const edit = (values) =>
        setEdits((all) => ({ ...all, [entry.id]: { ...all[entry.id], ...values } }));
    return <Review key={entry.id} queue={queue} edits={edits[entry.id] ?? {}} onEdit={edit} />;
}
