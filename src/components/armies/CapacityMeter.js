// "320/320" over a bar, in its part's tone. It turns red when over, and shows "+" when uncertain.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUPS } from '../../../core/armies/contents.js';
import { PART_LOOK, PART_MEASURED } from '../../constants/armies';
import { useArmyWords } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Meter from '../ui/Meter';
import Row from '../ui/Row';

export default memo(function CapacityMeter({ name, used, isUncertain, room, style }) {
    const { t } = useWords();
    const part = PART_MEASURED[name];
    const title = useArmyWords().titles[part];
    const isDonated = GROUPS[name]?.isDonated;
    const isOver = used > room;
    const tone = isOver ? 'red' : PART_LOOK[isDonated ? 'castle' : part].tone;
    const label = t(isUncertain ? 'armies.meterUncertain' : 'armies.meter', {
        name: isDonated ? t('armies.inCastle', { name: title }) : title,
        used,
        room,
    });

    return (
        <View accessible role="img" aria-label={label} style={[styles.meter, style]}>
            <Row gap={GAP.tiny}>
                <Glyph
                    name={isOver ? 'alert-circle' : PART_LOOK[part].icon}
                    size={14}
                    tone={tone}
                />
                <AppText size="caption" bold tone={tone}>
                    {`${used}${isUncertain ? '+' : ''}/${room}`}
                </AppText>
            </Row>
            <Meter share={used / room} tone={tone} height={4} />
        </View>
    );
});

const styles = StyleSheet.create({ meter: { gap: 2, minWidth: 48 } });
