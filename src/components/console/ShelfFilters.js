// The shelf's search, its states as chips, and a button for each of its other filters.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LINK_TEXT_LIMIT } from '../../../core/links/gameLinks.js';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ChipRow from '../ui/ChipRow';
import ChoiceTile from '../ui/ChoiceTile';
import PickerSheet from '../ui/PickerSheet';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

/** For each filter, its name and the words for one of its values. */
const wordsOfFilters = ({ t, terms }, village = 'main') => ({
    state: [t('console.state'), (value) => t(`library.states.${value}`)],
    village: [t('layouts.village'), (value) => t(`layouts.villages.${value}`)],
    level: [t('library.level'), (value) => terms.level(village, value)],
    category: [t('layouts.category'), (value) => t(`layouts.categories.${value}`)],
    difficulty: [t('armies.difficulty'), (value) => t(`armies.difficulties.${value}`)],
    lacks: [t('console.gaps'), (value) => t(`console.lacks.${value}`)],
});

/** `filters` come from useShelfFilters. */
export default function ShelfFilters({ filters }) {
    const words = useWords();
    const { t } = words;
    const [opened, setOpened] = useState(null);
    const { choices, chosen, choose } = filters;
    const wordsOf = wordsOfFilters(words, chosen.village);

    const optionsOf = (name) => [
        { value: undefined, title: t('common.all') },
        ...choices[name].map((value) => ({ value, title: wordsOf[name][1](value) })),
    ];

    function drawButton(name) {
        const [label, titleOf] = wordsOf[name];
        const isSet = chosen[name] !== undefined;
        const value = isSet ? titleOf(chosen[name]) : t('common.all');
        return (
            <ChoiceTile
                key={name}
                role="button"
                aria-checked={undefined}
                option={{
                    title: isSet ? value : label,
                    label: `${label}: ${value}`,
                    icon: 'chevron-down',
                }}
                isPicked={isSet}
                style={styles.button}
                onPress={() => setOpened(name)}
            />
        );
    }

    return (
        <>
            <SearchField
                label={t('console.searchLayouts')}
                maxLength={LINK_TEXT_LIMIT}
                error={filters.linkError}
                value={filters.typed}
                onChangeText={filters.setTyped}
            />
            {!filters.isByLink && (
                <>
                    <ChipRow
                        label={t('console.state')}
                        options={optionsOf('state')}
                        value={chosen.state}
                        onChange={(state) => choose('state', state)}
                    />
                    <Row wrap>
                        {Object.keys(choices)
                            .filter((name) => name !== 'state')
                            .map(drawButton)}
                    </Row>
                </>
            )}
            {opened && (
                <PickerSheet
                    title={wordsOf[opened][0]}
                    options={optionsOf(opened)}
                    value={chosen[opened]}
                    onPick={(value) => choose(opened, value)}
                    onClose={() => setOpened(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Reversed, so that the arrow follows the name.
    button: { flexDirection: 'row-reverse', flexGrow: 1, gap: 2, paddingHorizontal: GAP.small },
});
