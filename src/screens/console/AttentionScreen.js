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
import { CONSOLE_CARD_WIDTH } from '../../constants/console';
import { useAttentionCounts, useAttentionList } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';

export default function AttentionScreen() {
    const { t } = useWords();
    const [reason, setReason] = useState(ATTENTION_REASONS[0]);
    const [ticked, setTicked] = useState(() => new Set());
    const [replacingId, setReplacingId] = useState(null);
    const list = useAttentionList(reason);
    const counts = useAttentionCounts();

    // A layout that has left the list must not be retired unseen.
    const shownIds = list.items.map(({ id }) => id);
    const selected = shownIds.filter((id) => ticked.has(id));
    const replacing = list.items.find(({ id }) => id === replacingId);
    const select = (ids) => setTicked(new Set(ids.slice(0, SELECTION_LIMIT)));
    const toggle = (id) =>
        select(ticked.has(id) ? selected.filter((other) => other !== id) : [...selected, id]);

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
    const isAllSelected = selected.length >= Math.min(shownIds.length, SELECTION_LIMIT);
    const selectionBar = selected.length > 0 && (
        <SelectionBar
            ids={selected}
            onSelectAll={isAllSelected ? undefined : () => select(shownIds)}
            onClear={() => select([])}
        />
    );
    const renderCard = (layout) => (
        <AttentionCard
            layout={layout}
            reason={reason}
            isSelected={ticked.has(layout.id)}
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
                minCardWidth={CONSOLE_CARD_WIDTH}
                renderCard={renderCard}
                onRefresh={counts.refetch}
            />
            {replacing && (
                <ReplaceLinkSheet layout={replacing} onClose={() => setReplacingId(null)} />
            )}
        </ScreenFrame>
    );
}
