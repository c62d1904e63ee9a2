// A card's unit list: one run of text for each part, with the counts picked out.
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { PARTS, stacksIn } from '../../../core/armies/armyText.js';
import { PART_LOOK } from '../../constants/armies';
import { useArmyWords } from '../../hooks/useArmy';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';

// These say what the army is, and keep so many lines on a brief card. Other parts are set smaller.
const LEADING_LINES = { troops: 2, spells: 1 };

export default function UnitLines({ contents, isBrief }) {
    const { nameOf } = useArmyWords();

    return Object.keys(PARTS).map((part) => {
        const entries = part === 'heroes' ? contents.heroes : stacksIn(contents, part);
        const isLeading = part in LEADING_LINES;
        if (entries.length === 0 || (isBrief && !isLeading)) return null;
        const { icon, tone } = PART_LOOK[part];
        const size = isLeading ? 'small' : 'caption';

        return (
            <Row key={part} style={styles.line}>
                <Glyph
                    name={icon}
                    size={14}
                    tone={tone}
                    style={isLeading ? styles.low : styles.high}
                />
                <AppText
                    size={size}
                    tone={isLeading ? undefined : 'soft'}
                    numberOfLines={isBrief ? LEADING_LINES[part] : undefined}
                    style={styles.text}
                >
                    {entries.map(({ unit, count }, index) => (
                        <Fragment key={index}>
                            {index > 0 && ', '}
                            {count && (
                                <AppText size={size} tone={tone} bold>{`${count}×\u00a0`}</AppText>
                            )}
                            {nameOf(unit)}
                        </Fragment>
                    ))}
                </AppText>
            </Row>
        );
    });
}

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
    low: { marginTop: 3 },
    high: { marginTop: 1 },
    text: { flex: 1 },
});
