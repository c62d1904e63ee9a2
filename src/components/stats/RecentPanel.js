// The last searches, which open offline too. A followed tag has its row in Followed.
import { useFollows } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import { forgetSearches, useRecentTags } from '../../store/recentTags';
import { offerUndo } from '../../store/toasts';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import TagRow from './TagRow';

export default function RecentPanel() {
    const { t } = useWords();
    const follows = useFollows().data?.items ?? [];
    const recents = useRecentTags().filter(
        ({ kind, tag }) => !follows.some((follow) => follow.kind === kind && follow.tag === tag),
    );
    if (recents.length === 0) return null;

    const clear = (
        <IconAction
            icon="trash-outline"
            label={t('stats.clearRecent')}
            onPress={() => offerUndo(t('stats.recentCleared'), forgetSearches())}
        />
    );
    return (
        <Panel title={t('stats.recent')} aside={clear}>
            {recents.map(({ kind, tag, name }) => (
                <TagRow key={kind + tag} kind={kind} tag={tag} name={name} />
            ))}
        </Panel>
    );
}
