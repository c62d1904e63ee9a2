// One group of the army, kept in view above the tiles: a tap takes one out, and a hold repeats.
// A unit that reaches zero keeps its place, so that no other slides under the thumb.
import { memo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { distinctUnits } from '../../../../core/armies/contents.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useHoldToRepeat } from '../../../hooks/useHoldToRepeat';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../../theme';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';
import IconAction from '../../ui/IconAction';
import Row from '../../ui/Row';
import Tappable from '../../ui/Tappable';
import UnitGlyph from '../UnitGlyph';
import CountSheet from './CountSheet';

const HeldUnit = memo(function HeldUnit({ unit, count, onStep }) {
    const { t } = useWords();
    const styles = useStyles();
    const name = useArmyWords().nameOf(unit);
    const takeOne = () => onStep(unit, -1);
    return (
        <Tappable
            label={t('armyBuilder.takeOut', { name, held: count })}
            style={styles.held}
            onPress={takeOne}
            {...useHoldToRepeat(takeOne)}
        >
            <Row gap={GAP.tiny}>
                <UnitGlyph id={unit.gameId} kind={unit.kind} size={26} isMuted={count === 0} />
                <AppText bold style={styles.count}>
                    {count}
                </AppText>
                <Glyph name="remove-circle" size={18} tone={count > 0 ? 'red' : undefined} />
            </Row>
            <AppText size="caption">{name}</AppText>
        </Tappable>
    );
});

export default function ArmyTray({ stacks, onStep, onCount }) {
    const { t } = useWords();
    const styles = useStyles();
    const scroller = useRef(null);
    const [isTyping, setTyping] = useState(false);
    const [units, setUnits] = useState(() => stacks.map(({ unit }) => unit));
    const shown = useRef(units.length);

    const all = distinctUnits([...units, ...stacks.map(({ unit }) => unit)]);
    if (all.length > units.length) setUnits(all);
    const countOf = (unit) => stacks.find((stack) => stack.unit.id === unit.id)?.count ?? 0;

    function showNewest() {
        if (units.length > shown.current) scroller.current.scrollToEnd();
        shown.current = units.length;
    }

    if (units.length === 0) {
        return (
            <View style={[styles.tray, styles.empty]}>
                <AppText size="small" tone="soft" center>
                    {t('armyBuilder.tapHint')}
                </AppText>
            </View>
        );
    }
    return (
        <Row gap={0} style={styles.tray}>
            <ScrollView
                ref={scroller}
                horizontal
                contentContainerStyle={styles.units}
                onContentSizeChange={showNewest}
            >
                {units.map((unit) => (
                    <HeldUnit key={unit.id} unit={unit} count={countOf(unit)} onStep={onStep} />
                ))}
            </ScrollView>
            <IconAction
                icon="keypad"
                tone="violet"
                label={t('armyBuilder.typeCounts')}
                onPress={() => setTyping(true)}
            />
            {isTyping && (
                <CountSheet
                    stacks={units.map((unit) => ({ unit, count: countOf(unit) }))}
                    onCount={onCount}
                    onClose={() => setTyping(false)}
                />
            )}
        </Row>
    );
}

const useStyles = themedStyles((theme) => ({
    tray: { minHeight: 58, borderTopWidth: 1, borderColor: theme.line },
    empty: { justifyContent: 'center', paddingHorizontal: GAP.medium },
    units: { gap: GAP.tiny, padding: GAP.tiny },
    held: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GAP.tiny,
        paddingTop: GAP.tiny,
        paddingBottom: 2,
        borderRadius: CORNER.small,
        backgroundColor: theme.isDark ? theme.sunken : theme.ground,
        userSelect: 'none',
    },
    count: { flexGrow: 1, minWidth: 19 },
}));
