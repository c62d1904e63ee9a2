// "320/320" over a bar, in its part's tone. It turns red when over, and shows "+" when uncertain.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeterLook } from '../../hooks/useArmyMeter';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Meter from '../ui/Meter';
import Row from '../ui/Row';

export default memo(function CapacityMeter({ style, ...meter }) {
    const { label, figures, icon, tone, share } = useMeterLook()(meter);
    return (
        <View accessible role="img" aria-label={label} style={[styles.meter, style]}>
            <Row gap={GAP.tiny}>
                <Glyph name={icon} size={14} tone={tone} />
                <AppText size="caption" bold tone={tone}>
                    {figures}
                </AppText>
                {share > 1 && <Glyph name="alert-circle" size={14} tone={tone} />}
            </Row>
            <Meter share={share} tone={tone} height={4} />
        </View>
    );
});

const styles = StyleSheet.create({ meter: { gap: 2, minWidth: 48 } });
