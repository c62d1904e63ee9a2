// Draws the current toast. Only its button takes a tap from what lies under it.
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { hideToast, takeUndo, useToast } from '../../store/toasts';
import { CARD_LIFT, CORNER, GAP, THEME, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Tappable from '../ui/Tappable';

const CLEAR_OF_BARS = 120;

function Message({ text, tone, undo }) {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const backgroundColor = tone === 'slate' ? theme.stage : theme.tones[tone].fill;
    return (
        <View style={[styles.toast, { backgroundColor }]}>
            <AppText size="small" tone="onFill" bold center={!undo} style={styles.text}>
                {text}
            </AppText>
            {undo && (
                <Tappable style={styles.button} onPress={takeUndo}>
                    <AppText size="small" bold style={styles.undoText}>
                        {t('common.undo')}
                    </AppText>
                </Tappable>
            )}
        </View>
    );
}

function Hint({ text, dismiss }) {
    const { t } = useWords();
    const styles = useStyles();
    function hideForGood() {
        hideToast();
        dismiss();
    }
    return (
        <View style={[styles.toast, styles.hint]}>
            <AppText size="caption" style={[styles.text, styles.hintText]}>
                {text}
            </AppText>
            <IconAction icon="close" label={t('library.dontShowAgain')} onPress={hideForGood} />
        </View>
    );
}

/** The app has one layer, and each open sheet its own, named `sheet`. The top one draws. */
export default function ToastLayer({ sheet }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const toast = useToast((state) => (state.sheets.at(-1) === sheet ? state.toast : null));

    // A sheet fills the foot of the screen, and a hint must cover no base or Copy, so both stand at the top.
    const place =
        sheet || toast?.dismiss
            ? { marginTop: insets.top + GAP.small }
            : { marginTop: 'auto', marginBottom: insets.bottom + CLEAR_OF_BARS };
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <View role="status" style={[styles.host, place]}>
                {toast && (toast.dismiss ? <Hint {...toast} /> : <Message {...toast} />)}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles((theme) => ({
    overlay: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        right: 0,
        pointerEvents: 'box-none',
    },
    host: {
        flexDirection: 'row',
        justifyContent: 'center',
        marginHorizontal: GAP.medium,
        pointerEvents: 'box-none',
    },
    toast: {
        flexShrink: 1,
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
    // It stands between the header's buttons.
    hint: {
        marginHorizontal: TOUCH_SIZE - GAP.small,
        borderWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
    },
    hintText: { paddingVertical: GAP.tiny, paddingRight: 0 },
    button: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: GAP.medium },
    // The toast is dark in both themes.
    undoText: { color: THEME.dark.tones.violet.ink },
}));
