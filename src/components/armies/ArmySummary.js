// A card's unit list: the main troops with their glyphs, then the rest as text.
import { StyleSheet, View } from 'react-native';

import { largestFirst, mainTroopsIn } from '../../../core/armies/contents.js';
import { PART_LOOK } from '../../constants/armies';
import { useArmyWords } from '../../hooks/useArmy';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import UnitGlyph from './UnitGlyph';

const LETTERS_IN_A_ROW = 28;
const RUN_TONE = { spells: PART_LOOK.spells.tone, sieges: 'soft', heroes: 'soft' };

/** A brief one keeps to two lines of text, so that Copy is in view on a low screen. */
export default function ArmySummary({ contents, isBrief }) {
    const { nameOf } = useArmyWords();
    const main = mainTroopsIn(contents);
    const hasLongNames = main.map(({ unit }) => nameOf(unit)).join('').length > LETTERS_IN_A_ROW;
    const leaders = hasLongNames ? main.slice(0, 2) : main;
    const counted = (stacks) => stacks.map(({ unit, count }) => `${count}×\u00a0${nameOf(unit)}`);
    // One run of text, with the parts told apart by colour, takes half the lines of one for each.
    const runs = Object.entries({
        troops: counted(largestFirst(contents.troops).slice(leaders.length)),
        spells: counted(largestFirst(contents.spells)),
        sieges: counted(contents.sieges),
        heroes: contents.heroes.map(({ unit }) => nameOf(unit)),
    }).filter(([, entries]) => entries.length > 0);

    return (
        <View style={styles.summary}>
            <View style={styles.leaders}>
                {leaders.map(({ unit, count }) => (
                    <View key={unit.gameId} style={styles.leader}>
                        <UnitGlyph id={unit.gameId} kind={unit.kind} size={36} />
                        <AppText size="caption" style={styles.name}>
                            <AppText bold style={styles.count}>{`${count}×\n`}</AppText>
                            {nameOf(unit)}
                        </AppText>
                    </View>
                ))}
            </View>
            <AppText size="caption" numberOfLines={isBrief ? 2 : 5}>
                {runs.map(([part, entries], index) => (
                    <AppText key={part} size="caption" tone={RUN_TONE[part]}>
                        {`${index > 0 ? ' · ' : ''}${entries.join(', ')}`}
                    </AppText>
                ))}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexGrow: 1, gap: GAP.small },
    leaders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.medium, rowGap: GAP.tiny },
    leader: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    name: { flexShrink: 1 },
    count: { lineHeight: 19 },
});
