// A set that someone sent. It is read from the address, so it needs no account.
import { useMemo } from 'react';

import { readSet } from '../../../core/bases/sets.js';
import SetEntry from '../../components/bases/SetEntry';
import AppText from '../../components/ui/AppText';
import Notice from '../../components/ui/Notice';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useLiveItems } from '../../hooks/useItems';
import { useWords } from '../../hooks/useWords';

export default function SharedSetScreen({ navigation, route }) {
    const { t } = useWords();
    const { name, entries, isWhole } = useMemo(() => readSet(route.params), [route.params]);
    const ids = entries.flatMap(({ layoutId }) => layoutId ?? []);
    const { query, items } = useLiveItems('layout', ids);

    if (entries.length === 0) {
        const back = { title: t('common.back'), onPress: navigation.goBack };
        return (
            <ScreenFrame>
                <Placeholder
                    icon="cut"
                    title={t('sets.unreadable')}
                    line={t('sets.cutShort')}
                    action={back}
                />
            </ScreenFrame>
        );
    }

    const retry = { title: t('common.retry'), busy: query.isFetching, onPress: query.refetch };
    return (
        <ScreenFrame>
            {Boolean(name) && (
                <AppText size="title" role="heading" aria-level={2}>
                    {name}
                </AppText>
            )}
            {!isWhole && <Notice tone="amber" text={t('sets.cutShort')} />}
            {query.error && items.length < ids.length && (
                <Notice error={query.error} action={retry} />
            )}
            {entries.map((entry) => (
                <SetEntry
                    key={entry.number}
                    entry={entry}
                    layout={items.find(({ id }) => id === entry.layoutId)}
                    query={query}
                />
            ))}
        </ScreenFrame>
    );
}
