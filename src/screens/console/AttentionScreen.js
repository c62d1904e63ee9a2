// Published layouts whose link may be dead, or that lack a picture.
import { useState } from 'react';

import { ATTENTION_REASONS, IDLE_DAYS } from '../../../core/curation/attention.js';
import { SELECTION_LIMIT } from '../../../core/curation/limits.js';
import AttentionCard from '../../components/console/AttentionCard';
import ReplaceLinkSheet from '../../components/console/ReplaceLinkSheet';
import SelectionBar from '../../components/console/SelectionBar';
import AppText from '../../components/ui/AppText';
import ChipRow from '../../components/ui/ChipRow';
import PagedList from '../../components/ui/PagedList';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useAttentionCounts, useAttentionList } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';

export default function AttentionScreen() {
    const { t } = useWords();
    const [reason, setReason] = useState(ATTENTION_REASONS[0]);
    const [ticked, setTicked] = useState([]);
    const [replacingId, setReplacingId] = useState(null);
    const list = useAttentionList(reason);
    const counts = useAttentionCounts();

    // A layout that has left the list must not be retired unseen.
    const shownIds = list.items.map(({ id }) => id);
    const selected = shownIds.filter((id) => ticked.includes(id));
    const replacing = list.items.find(({ id }) => id === replacingId);
    const select = (ids) => setTicked(ids.slice(0, SELECTION_LIMIT));
    const toggle = (id) =>
        select(
            selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id],
        );

    const reasons = ATTENTION_REASONS.map((value) => ({
        value,
        title: t(`attention.reasons.${value}`),
        count: counts.data?.[value],
        showsCount: true,
    }));
    const header = (
        <>
            <ChipRow
                label={t('attention.reason')}
                options={reasons}
                value={reason}
                onChange={(chosen) => {
                    setReason(chosen);
                    select([]);
                }}
            />
            <AppText size="small" tone="soft">
                {t(`attention.lines.${reason}`, { days: IDLE_DAYS })}
            </AppText>
        </>
    );
    const selectionBar = selected.length > 0 && (
        <SelectionBar
            ids={selected}
            onSelectAll={selected.length < shownIds.length ? () => select(shownIds) : undefined}
            onClear={() => select([])}
        />
    );
    const renderCard = (layout) => (
        <AttentionCard
            layout={layout}
            reason={reason}
            isSelected={selected.includes(layout.id)}
            onToggle={() => toggle(layout.id)}
            onReplace={() => setReplacingId(layout.id)}
        />
    );

    return (
        <ScreenFrame scroll={false} footer={selectionBar}>
            <PagedList
                list={list}
                header={header}
                empty={{
                    icon: 'checkmark-done',
                    title: t('attention.empty'),
                    line: t('attention.emptyLine'),
                }}
                renderCard={renderCard}
                onRefresh={counts.refetch}
            />
            {replacing && (
                <ReplaceLinkSheet layout={replacing} onClose={() => setReplacingId(null)} />
            )}
        </ScreenFrame>
    );
}
