import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useVillageName } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { CORNER } from '../../theme';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';

/** A village's hall, name and tag. Other props are ListRow's. */
export default function VillageRow({ village, isActive, ...props }) {
    const { terms } = useWords();
    const { violet } = useTheme().tones;
    const name = useVillageName()(village);
    const facts = [terms.level('main', village.hall), village.tag];

    const hall = (
        <View
            aria-hidden
            style={[styles.hall, { backgroundColor: isActive ? violet.fill : violet.soft }]}
        >
            <AppText bold tone={isActive ? 'onFill' : 'violet'} allowFontScaling={false}>
                {village.hall}
            </AppText>
        </View>
    );
    return (
        <ListRow
            leading={hall}
            title={name}
            detail={facts.filter((fact) => fact && fact !== name).join(' · ') || undefined}
            aria-current={isActive}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    hall: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.medium,
    },
});
