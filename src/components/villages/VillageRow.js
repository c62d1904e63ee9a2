import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useVillageName } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { CORNER } from '../../theme';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';

/** A village's hall, name and tag, and with `showsAge` its export's age. Other props are ListRow's. */
export default function VillageRow({ village, isActive, showsAge, ...props }) {
    const { t, terms, format } = useWords();
    const { violet } = useTheme().tones;
    const name = useVillageName()(village);
    const facts = [terms.level('main', village.hall), village.tag];
    const takenAt = showsAge && village.exported?.takenAt;
    const lines = [
        facts.filter((fact) => fact && fact !== name).join(' · '),
        takenAt && t('villages.exported', { age: format.relative(takenAt) }),
    ];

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
            detail={lines.filter(Boolean).join('\n') || undefined}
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
