// One row under the halls: "I can run this" for a known village, a difficulty, and a purpose.
import { ScrollView, StyleSheet, View } from 'react-native';

import { DIFFICULTIES, PURPOSES } from '../../../core/armies/vocabulary.js';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ChoiceTile from '../ui/ChoiceTile';
import SwitchPill from '../ui/SwitchPill';

/** `filters` is `{difficulty, purpose, isRunnable}`, and `onChange` takes the part that changed. */
export default function ArmyFilters({ filters, knowsVillage, countOf, onChange }) {
    const { t } = useWords();
    const { difficulty, purpose, isRunnable } = filters;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.groups}
        >
            {knowsVillage && (
                <SwitchPill
                    option={{ title: t('myVillage.filter'), icon: 'home', tone: 'green' }}
                    isPicked={isRunnable}
                    onPress={() => onChange({ isRunnable: !isRunnable })}
                />
            )}
            <View role="radiogroup" aria-label={t('armies.difficulty')} style={styles.group}>
                {[null, ...DIFFICULTIES].map((value) => (
                    <ChoiceTile
                        key={String(value)}
                        option={{
                            title: value ? t(`armies.difficulties.${value}`) : t('common.all'),
                            count: countOf({ difficulty: value }),
                        }}
                        isPicked={value === difficulty}
                        style={styles.chip}
                        onPress={() => onChange({ difficulty: value })}
                    />
                ))}
            </View>
            <View role="group" aria-label={t('armies.purpose')} style={styles.group}>
                {PURPOSES.map((value) => (
                    <SwitchPill
                        key={value}
                        option={{
                            title: t(`layouts.categories.${value}`),
                            ...CATEGORY_LOOK[value],
                        }}
                        isPicked={value === purpose}
                        onPress={() => onChange({ purpose: value === purpose ? null : value })}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // It runs to the screen's edges, past the padding of the column that it stands in.
    scroller: { flexGrow: 0, marginHorizontal: -GAP.medium },
    groups: { gap: 6, paddingHorizontal: GAP.medium },
    group: { flexDirection: 'row', gap: GAP.tiny },
    chip: { paddingHorizontal: GAP.small },
});
