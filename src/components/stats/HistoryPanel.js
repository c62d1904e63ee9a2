import { useMemo, useState } from 'react';

import {
    HISTORY_DAYS,
    HISTORY_FIGURES,
    historyOf,
    historyStart,
} from '../../../core/stats/history.js';
import { useFigures } from '../../hooks/useFigures';
import { useNow } from '../../hooks/useNow';
import { useSnapshots } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import Panel from '../ui/Panel';
import Placeholder from '../ui/Placeholder';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import SelectField from '../ui/SelectField';
import HistoryLine from './HistoryLine';

export default function HistoryPanel({ profile: { kind, tag } }) {
    const { t } = useWords();
    const describe = useFigures();
    const now = useNow();
    const figures = HISTORY_FIGURES[kind];
    const [figure, setFigure] = useState(figures[0]);
    const [days, setDays] = useState(HISTORY_DAYS[0]);
    const query = useSnapshots(kind, tag);

    const snapshots = query.data?.items;
    const history = useMemo(
        () =>
            snapshots &&
            historyOf(
                snapshots.filter(({ takenAt }) => takenAt >= historyStart(days, now)),
                figure,
            ),
        [snapshots, figure, days, now],
    );

    function renderHistory() {
        if (!history) return <QueryPlaceholder query={query} />;
        if (history.points.length < 2) {
            return (
                <Placeholder
                    icon="analytics"
                    title={t('history.empty')}
                    line={t('history.emptyLine')}
                />
            );
        }
        return <HistoryLine history={history} title={describe(figure).title} />;
    }

    return (
        <Panel title={t('history.title')}>
            {snapshots?.length >= 2 && (
                <>
                    {figures.length > 1 && (
                        <SelectField
                            label={t('history.figure')}
                            options={figures.map(describe)}
                            value={figure}
                            onChange={setFigure}
                        />
                    )}
                    <ChoiceTiles
                        bare
                        label={t('history.period')}
                        options={HISTORY_DAYS.map((count) => ({
                            value: count,
                            title: t('history.days', { count }),
                        }))}
                        value={days}
                        onChange={setDays}
                    />
                </>
            )}
            {renderHistory()}
        </Panel>
    );
}
