// A line that stays on the screen: a note, a warning, or with `error` a failure in words.
import { StyleSheet, View } from 'react-native';

import { useAnnounced } from '../../hooks/useAnnounced';
import { useTheme } from '../../hooks/useTheme';
import { describeError } from '../../i18n/describeError';
import { CORNER, GAP } from '../../theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';
import Row from './Row';

const ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

/** `action` is `{title, onPress}`. */
export default function Notice({ text, error, tone = error ? 'red' : 'blue', icon, action }) {
    const backgroundColor = useTheme().tones[tone].soft;
    const glyph =
        icon ?? (error?.isOffline ? 'cloud-offline' : ICONS[tone]) ?? 'information-circle';
    const words = text ?? describeError(error);
    useAnnounced(error && words);

    return (
        <View style={[styles.notice, { backgroundColor }]}>
            <Row style={styles.message} role={error ? 'alert' : undefined}>
                <Glyph name={glyph} tone={tone} />
                <AppText size="small" tone={tone} style={styles.text}>
                    {words}
                </AppText>
            </Row>
            {action && <ActionButton compact kind="plain" {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        borderRadius: CORNER.small,
    },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, padding: GAP.small + GAP.tiny },
    text: { flex: 1 },
});
