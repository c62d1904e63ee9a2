import { memo } from 'react';
import { View } from 'react-native';

import { isSame } from '../../../core/records/merge.js';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

function RoundRow({ member, rounds, onAlways, onAway }) {
    const { t } = useWords();
    const styles = useStyles();
    const { id, name, hall, starsNow, starsPlanned, isAlways, away, plays, hasLeft } = member;
    const facts = [
        hall > 0 && t('war.hall', { hall }),
        t('war.stars', { stars: starsNow }) + (starsPlanned > starsNow ? ` → ${starsPlanned}` : ''),
        hasLeft && t('week.hasLeft'),
    ];

    function renderCell(round) {
        const isAway = away.includes(round);
        const state = plays.includes(round) ? 'plays' : isAway ? 'away' : 'rests';
        return (
            <Tappable
                key={round}
                role="checkbox"
                aria-checked={!isAway}
                label={t(`week.grid.cells.${state}`, { name, round })}
                style={[styles.cell, styles[state]]}
                onPress={() =>
                    onAway(id, isAway ? away.filter((other) => other !== round) : [...away, round])
                }
            >
                <AppText
                    size="small"
                    bold={state === 'plays'}
                    tone={{ plays: 'onFill', away: 'red', rests: 'soft' }[state]}
                >
                    {isAway ? '✕' : round}
                </AppText>
            </Tappable>
        );
    }

    return (
        <Row wrap role="listitem" gap={GAP.tiny} style={styles.row}>
            <Row gap={0} style={styles.member}>
                <View style={styles.words}>
                    <AppText size="small" bold>
                        {name}
                    </AppText>
                    <AppText size="caption" tone="soft">
                        {facts.filter(Boolean).join(' · ')}
                    </AppText>
                </View>
                <IconAction
                    role="checkbox"
                    aria-checked={isAlways}
                    label={t('week.grid.always', { name })}
                    icon={isAlways ? 'lock-closed' : 'lock-open-outline'}
                    tone={isAlways ? 'violet' : undefined}
                    onPress={() => onAlways(id, !isAlways)}
                />
            </Row>
            <Row wrap gap={CELL_GAP} style={styles.cells}>
                {rounds.map(renderCell)}
            </Row>
        </Row>
    );
}

// Each plan makes new objects, though a tap changes only a few rows.
export default memo(RoundRow, isSame);

// Seven rounds then fit across a usual phone.
const CELL_GAP = 2;

const useStyles = themedStyles((theme) => ({
    row: { paddingVertical: GAP.tiny, borderTopWidth: 1, borderColor: theme.line },
    member: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
    words: { flex: 1 },
    cells: { maxWidth: '100%' },
    cell: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: CORNER.small,
    },
    plays: { borderColor: theme.primary, backgroundColor: theme.primary },
    rests: { borderColor: theme.fieldLine },
    away: { borderColor: theme.tones.red.soft, backgroundColor: theme.tones.red.soft },
}));
