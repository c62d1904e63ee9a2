// When a player or a curator last saw the link open.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { isConfirmed } from '../../../core/library/freshness.js';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';

export default function OpenedMark({ layout, isBrief, size = 'caption' }) {
    const { t, format } = useWords();
    const [now] = useState(Date.now);
    if (!isConfirmed(layout, now)) return null;

    // A server's clock may be a little ahead of the phone's, which must not read "in 3 seconds".
    const isToday = Date.parse(layout.lastOpenedAt) >= new Date(now).setHours(0, 0, 0, 0);
    const when = isToday ? t('opened.today') : format.relative(layout.lastOpenedAt);
    return (
        <Row gap={GAP.tiny}>
            <Glyph name="checkmark-circle" size={14} tone="green" />
            <AppText size={size} tone="green" style={styles.text}>
                {t(isBrief ? 'opened.brief' : 'opened.inGame', { when })}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
