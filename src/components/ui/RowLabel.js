// The words on the left of a control in a row. With a `tone` they stand out.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

export default function RowLabel({ label, hint, hintSize = 'caption', tone, style }) {
    return (
        <View style={[styles.words, style]}>
            <AppText bold={Boolean(tone)} tone={tone}>
                {label}
            </AppText>
            {Boolean(hint) && (
                <AppText size={hintSize} tone="soft">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
