import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Meter from '../ui/Meter';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import MovementMark, { MOVEMENT_LOOKS } from './MovementMark';

export default function PositionBars({ positions, picked }) {
    const { t, format } = useWords();
    const styles = useStyles();
    const most = Math.max(...positions.map(({ medals }) => medals));
    const movements = [...new Set(positions.map(({ movement }) => movement))].filter(Boolean);

    function renderBar({ position, medals, movement }) {
        const isPicked = position === picked;
        return (
            <Row key={position} role="listitem" style={[styles.bar, isPicked && styles.picked]}>
                <AppText size="small" bold={isPicked} style={styles.position}>
                    {position}
                </AppText>
                <MovementMark movement={movement} />
                <Meter
                    share={medals / most}
                    height={10}
                    tone={MOVEMENT_LOOKS[movement]?.tone ?? 'slate'}
                    style={styles.meter}
                />
                <AppText size="small" bold={isPicked} style={styles.medals}>
                    {format.number(medals)}
                </AppText>
            </Row>
        );
    }

    return (
        <Panel title={t('medals.mine.positions')}>
            <View role="list">{positions.map(renderBar)}</View>
            <Row wrap>
                {movements.map((movement) => (
                    <Badge
                        key={movement}
                        text={t(`medals.movements.${movement}`)}
                        {...MOVEMENT_LOOKS[movement]}
                    />
                ))}
            </Row>
        </Panel>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: {
        marginHorizontal: -GAP.small,
        paddingHorizontal: GAP.small,
        paddingVertical: GAP.tiny,
        borderRadius: CORNER.small,
    },
    picked: { backgroundColor: theme.tones.amber.soft },
    position: { minWidth: 10 },
    meter: { flex: 1 },
    medals: { minWidth: 30, textAlign: 'right' },
}));
