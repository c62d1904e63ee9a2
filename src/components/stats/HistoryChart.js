// A history as a line. Its scale and dates are text, and only the line waits for Skia.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridValues, layOutChart } from '../../../core/stats/chart.js';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import { loadedOnDemand } from '../app/loadedOnDemand';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

const ChartCanvas = loadedOnDemand(() => import('./ChartCanvas'));

const HEIGHT = 180;
// Half of a caption's height, which puts each label of the scale level with its line.
const INSET = 8;

export default function HistoryChart({ points, title }) {
    const { t, format } = useWords();
    const theme = useTheme();
    const [width, setWidth] = useState(0);
    const chart = useMemo(
        () => layOutChart(points, { width, height: HEIGHT, inset: INSET }),
        [points, width],
    );
    const colours = useMemo(() => ({ grid: theme.line, line: theme.tones.violet.ink }), [theme]);

    const ends = [points[0], points.at(-1)];
    const [start, end] = ends.map(({ takenAt }) => format.dayMonth(takenAt));
    const [first, last] = ends.map(({ value }) => format.number(value));
    const caption = (text, key) => (
        <AppText key={key} size="caption" tone="soft">
            {text}
        </AppText>
    );

    return (
        <Row
            role="img"
            accessible
            aria-label={t('history.chart', { name: title, first, last, start, end })}
            style={styles.chart}
        >
            <View style={styles.scale}>
                {gridValues(points).map((value) => caption(format.number(value), value))}
            </View>
            <View style={styles.plot}>
                <View
                    testID="chart-plot"
                    style={styles.canvas}
                    // A screen under another measures as zero on web.
                    onLayout={({ nativeEvent }) =>
                        setWidth((known) => nativeEvent.layout.width || known)
                    }
                >
                    {width > 0 && (
                        <ChartCanvas
                            chart={chart}
                            colours={colours}
                            fallback={<Notice tone="amber" text={t('history.chartFailed')} />}
                        />
                    )}
                </View>
                <Row spread>{[start, end].map(caption)}</Row>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    chart: { alignItems: 'flex-start' },
    scale: {
        height: HEIGHT,
        flexDirection: 'column-reverse',
        justifyContent: 'space-between',
        alignItems: 'flex-end',
    },
    plot: { flex: 1, gap: GAP.tiny },
    canvas: { height: HEIGHT, justifyContent: 'center', overflow: 'hidden' },
});
