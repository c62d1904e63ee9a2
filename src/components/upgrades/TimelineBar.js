// One job on a lane, or several short ones. It shows a name that fits whole, or else a glyph.
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { TYPE_SIZE } from '../../theme';
import UnitGlyph from '../armies/UnitGlyph';
import AppText from '../ui/AppText';
import { GROUP_LOOKS } from './groupLooks';
import { useScheduleWords } from './useScheduleWords';

// A bold letter is at most about this wide.
const LETTER_WIDTH = 0.62 * TYPE_SIZE.caption;
const GLYPH_SIZE = 20;
const SMALLEST_GLYPH = 12;
const MARGIN = 3;
export const LABEL_WIDTH = SMALLEST_GLYPH + MARGIN;

export default function TimelineBar({ bar: { job, others, left, width }, trackWidth }) {
    const { format, names } = useScheduleWords();
    const theme = useTheme();
    const styles = useStyles();
    const { tone, isPale } = GROUP_LOOKS[job.group];
    const { fill, soft, ink } = theme.tones[tone];
    const color = isPale ? ink : theme.onFill;
    const room = width * trackWidth - MARGIN;
    const fits = (text) => String(text).length * LETTER_WIDTH <= room;

    const renderText = (text, bold) => (
        <AppText size="caption" bold={bold} allowFontScaling={false} style={{ color }}>
            {text}
        </AppText>
    );

    function renderName() {
        const name = job.id ? names.item(job.id) : format.duration(job.fullSeconds);
        if (fits(name)) return renderText(name, true);
        if (!job.id || room < SMALLEST_GLYPH) return null;
        const size = Math.min(GLYPH_SIZE, Math.floor(room));
        return (
            <UnitGlyph id={job.id} kind={job.group} size={size} style={[styles.glyph, { color }]} />
        );
    }

    const name = renderName();
    const detail = others > 0 ? `+${others}` : name && job.level;
    const place = { left: `${100 * left}%`, width: `${100 * width}%` };
    return (
        <View style={[styles.bar, place, { backgroundColor: isPale ? soft : fill }]}>
            {name}
            {Boolean(detail) && fits(detail) && renderText(detail)}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        minWidth: MARGIN,
        alignItems: 'center',
        justifyContent: 'center',
        borderRightWidth: 1,
        borderColor: theme.card,
    },
    glyph: { backgroundColor: 'transparent' },
}));
