// By clan tag: a leader's home for the week, once a clan has been found and read.
import { useState } from 'react';

import { isWarOn } from '../../../core/war/rules.js';
import { LEAGUE_SHEETS } from '../../../core/war/sheetKind.js';
import { useClanLeague } from '../../hooks/useClanLeague';
import { useFreshRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import Notice from '../ui/Notice';
import ClanSuggestions from './ClanSuggestions';
import ClanTagForm from './ClanTagForm';
import ReadingProgress from './ReadingProgress';
import WeekHead from './WeekHead';
import WeekViews from './WeekViews';

export default function ClanWeek({ clanTag, onPickClan, onCopySeason }) {
    const { t } = useWords();
    const { query, progress } = useClanLeague(clanTag);
    const [isChanging, setChanging] = useState(false);
    const [openedAt] = useState(() => new Date());
    const { data: reading, error, isFetching, refetch } = query;
    useFreshRecords(LEAGUE_SHEETS);

    function lookUp(tag) {
        setChanging(false);
        if (tag === clanTag) refetch();
        else onPickClan(tag);
    }

    if (!reading || isChanging) {
        const isReading = !reading && isFetching;
        const failure = !reading && !isFetching && error;
        return (
            <>
                <ClanTagForm
                    key={clanTag}
                    clanTag={isChanging ? null : clanTag}
                    busy={isReading}
                    onLookUp={lookUp}
                    onCancel={isChanging ? () => setChanging(false) : undefined}
                />
                {failure && <Notice error={failure} />}
                {failure && !failure.isMissing && <Notice text={t('medals.tag.byHand')} />}
                {isReading ? (
                    <ReadingProgress progress={progress} />
                ) : (
                    <ClanSuggestions isExplained={!clanTag} onLookUp={lookUp} />
                )}
            </>
        );
    }

    // Yesterday's reading comes first and has no war on, so the views start anew when today's has.
    const viewsKey = `${clanTag} ${isWarOn(reading.war, openedAt)}`;
    return (
        <>
            <WeekHead
                reading={reading}
                busy={isFetching}
                onRefresh={refetch}
                onChangeClan={() => setChanging(true)}
            />
            {error && (
                <Notice
                    tone="amber"
                    icon="cloud-offline"
                    text={`${describeError(error)} ${t('common.showingSaved')}`}
                />
            )}
            <WeekViews key={viewsKey} reading={reading} onCopySeason={onCopySeason} />
        </>
    );
}
