// Draws the current toast. Only its Undo takes a tap from what lies under it.
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { takeUndo, useToast } from '../../store/toasts';
import { CARD_LIFT, CORNER, GAP, THEME, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Tappable from '../ui/Tappable';

const CLEAR_OF_BARS = 120;

/** The app has one layer, and each open sheet its own, named `sheet`. The top one draws. */
export default function ToastLayer({ sheet }) {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const toast = useToast((state) => (state.sheets.at(-1) === sheet ? state.toast : null));

    const fill = toast?.tone === 'slate' ? theme.stage : theme.tones[toast?.tone]?.fill;
    // A sheet fills the foot of the screen, so there the toast stands at the top.
    const place = sheet
        ? { marginTop: insets.top + GAP.small }
        : { marginTop: 'auto', marginBottom: insets.bottom + CLEAR_OF_BARS };
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <View role="status" style={[styles.host, place]}>
                {toast && (
                    <View style={[styles.toast, { backgroundColor: fill }]}>
                        <AppText
                            size="small"
                            tone="onFill"
                            bold
                            center={!toast.undo}
                            style={styles.text}
                        >
                            {toast.text}
                        </AppText>
                        {toast.undo && (
                            <Tappable style={styles.undo} onPress={takeUndo}>
                                <AppText size="small" bold style={styles.undoText}>
                                    {t('common.undo')}
                                </AppText>
                            </Tappable>
                        )}
                    </View>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles(() => ({
    overlay: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        right: 0,
        pointerEvents: 'box-none',
    },
    host: { alignItems: 'center', marginHorizontal: GAP.medium, pointerEvents: 'box-none' },
    toast: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: CORNER.medium,
        pointerEvents: 'box-none',
        ...CARD_LIFT,
    },
    text: {
        flexShrink: 1,
        paddingHorizontal: GAP.medium,
        paddingVertical: GAP.small + GAP.tiny,
        pointerEvents: 'none',
    },
    undo: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: GAP.medium },
    // The toast is dark in both themes.
    undoText: { color: THEME.dark.tones.violet.ink },
}));
