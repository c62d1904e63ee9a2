// One figure's history: its change, its chart, and its values as text.
import { useState } from 'react';
import { View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import HistoryChart from './HistoryChart';

export default function HistoryLine({ history: { points, change }, title }) {
    const { t, format } = useWords();
    const [showsValues, setShowsValues] = useState(false);
    const signed = `${change < 0 ? '−' : '+'}${format.number(Math.abs(change))}`;

    return (
        <>
            <AppText bold>
                {t('history.change', {
                    name: title,
                    change: signed,
                    date: format.dayMonth(points[0].takenAt),
                })}
            </AppText>
            <HistoryChart points={points} title={title} />
            {points.some((point) => point.isReset) && (
                <AppText size="caption" tone="soft">
                    {t('history.resets')}
                </AppText>
            )}
            <ActionButton
                compact
                kind="secondary"
                title={t(showsValues ? 'history.hideValues' : 'history.showValues')}
                onPress={() => setShowsValues(!showsValues)}
            />
            {showsValues && (
                <View role="list" style={{ gap: GAP.small }}>
                    {points.map(({ takenAt, value, isReset }) => (
                        <View key={takenAt} role="listitem">
                            <FactRow
                                label={[format.date(takenAt), isReset && t('history.reset')]
                                    .filter(Boolean)
                                    .join(' · ')}
                                value={format.number(value)}
                            />
                        </View>
                    ))}
                </View>
            )}
        </>
    );
}
