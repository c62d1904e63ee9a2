import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';

export default function Spinner() {
    const { t } = useWords();
    const color = useTheme().tones.violet.ink;
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={color}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: GAP.wide } });
