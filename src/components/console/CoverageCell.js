// One category at one level, coloured by how much it needs a curator.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { rateCell } from '../../../core/curation/coverage.js';
import { RATING_TONE } from '../../constants/console';
import { CATEGORY_LOOK } from '../../constants/library';
import { SCREEN } from '../../constants/screens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';

/** `place` is `{village, level, category}`. Without `lacks`, the cell counts all its layouts. */
export default function CoverageCell({ place, counts, lacks }) {
    const { t, terms, format } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const navigation = useNavigation();
    const { figure, rating } = rateCell(counts, lacks);
    const tone = RATING_TONE[rating];

    const name = `${terms.level(place.village, place.level)}, ${t(`layouts.categories.${place.category}`)}`;
    const tally = lacks
        ? `${t(`console.lacks.${lacks}`)} ${figure}/${counts?.count ?? 0}`
        : t('coverage.layouts', { count: figure });
    const openList = () =>
        navigation.navigate(SCREEN.consoleShelf, {
            itemType: 'layout',
            state: 'published',
            ...place,
            ...(lacks && figure > 0 && { lacks }),
        });

    return (
        <Tappable label={`${name}: ${tally}`} style={styles.target} onPress={openList}>
            <View
                style={[
                    styles.cell,
                    tone ? { backgroundColor: theme.tones[tone].soft } : styles.hollow,
                ]}
            >
                <Glyph name={CATEGORY_LOOK[place.category].icon} size={13} tone={tone} />
                <AppText
                    size="small"
                    bold={Boolean(tone)}
                    tone={tone ?? 'soft'}
                    maxFontSizeMultiplier={1.2}
                >
                    {tone ? format.number(figure) : '–'}
                </AppText>
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    // The gap between cells is inside the target, so seven of them fit the smallest phone.
    target: { flex: 1, minHeight: TOUCH_SIZE + 4, padding: 2 },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.small },
    hollow: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.line },
}));
