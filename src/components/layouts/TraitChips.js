// Narrows the list to one trait, and to links that have opened. Only chips that find something show.
import { StyleSheet, View } from 'react-native';

import { TRAITS } from '../../../core/library/vocabulary.js';
import { TRAIT_ICON } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ChipRow from '../ui/ChipRow';

const CONFIRMED = 'confirmed';

export default function TraitChips({ search, countOf, onChange }) {
    const { t } = useWords();
    const { village, level, category, trait, confirmed } = search;
    const countHere = (figureOf) => countOf({ village, level, category }, figureOf);
    const picked = [trait, confirmed && CONFIRMED].filter(Boolean);

    const options = [
        {
            value: CONFIRMED,
            title: t('opened.filter'),
            icon: 'checkmark-circle',
            tone: 'green',
            count: countHere((row) => row.confirmed),
        },
        ...TRAITS.map((value) => ({
            value,
            title: t(`layouts.traits.${value}`),
            icon: TRAIT_ICON[value],
            count: countHere((row) => row.traits?.[value]),
        })),
    ].filter(({ value, count }) => count > 0 || picked.includes(value));
    if (options.length === 0) return null;

    function toggle(value) {
        if (value === CONFIRMED) onChange({ confirmed: confirmed ? null : true });
        else onChange({ trait: value === trait ? null : value });
    }
    return (
        <View style={styles.snug}>
            <ChipRow
                label={t('layouts.traitFilter')}
                options={options}
                value={picked}
                onChange={toggle}
            />
        </View>
    );
}

// The pills' targets reach past what is drawn, into the gaps around the row.
const styles = StyleSheet.create({ snug: { marginVertical: -6 } });
