// Published layouts whose link may be dead, or that lack a picture.
import { useState } from 'react';

import { ATTENTION_REASONS, IDLE_DAYS } from '../../../core/curation/attention.js';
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
    // The layout itself, since another curator may take it off the list while its sheet is open.
    const [replacing, setReplacing] = useState(null);
    const { list, selection } = useAttentionList(reason);
    const counts = useAttentionCounts();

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
                onChange={setReason}
            />
            <AppText size="small" tone="soft">
                {t(`attention.lines.${reason}`, { days: IDLE_DAYS })}
            </AppText>
        </>
    );
    const selectionBar = selection.ids.length > 0 && (
        <SelectionBar itemType="layout" selection={selection} listedState="published" />
    );
    const renderCard = (layout) => (
        <AttentionCard
            layout={layout}
            reason={reason}
            isSelected={selection.has(layout.id)}
            onToggle={selection.toggle}
            onReplace={() => setReplacing(layout)}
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
                <ReplaceLinkSheet layout={replacing} onClose={() => setReplacing(null)} />
            )}
        </ScreenFrame>
    );
}
