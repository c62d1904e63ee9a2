// The words on the left of a control in a row.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

export default function RowLabel({ label, hint, hintSize = 'caption' }) {
    return (
        <View style={styles.words}>
            <AppText>{label}</AppText>
            {Boolean(hint) && (
                <AppText size={hintSize} tone="soft">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
