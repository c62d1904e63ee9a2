// An arrow for a position that changes league. It keeps its room when there is none.
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import Glyph from '../ui/Glyph';

export const MOVEMENT_LOOKS = {
    promoted: { icon: 'arrow-up', tone: 'green' },
    demoted: { icon: 'arrow-down', tone: 'red' },
};

export default function MovementMark({ movement }) {
    const { t } = useWords();
    if (!movement) return <View style={styles.mark} />;

    const { icon, tone } = MOVEMENT_LOOKS[movement];
    return (
        <View
            accessible
            role="img"
            aria-label={t(`medals.movements.${movement}`)}
            style={styles.mark}
        >
            <Glyph name={icon} size={16} tone={tone} />
        </View>
    );
}

const styles = StyleSheet.create({ mark: { width: 16 } });
