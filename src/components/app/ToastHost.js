// Shows the current toast above the tab bar and the keyboard. It never takes a tap from what lies under it.
import { useEffect } from 'react';
import { AccessibilityInfo, AppState, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { hideToast, useToast } from '../../store/toasts';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';

const SHOWN_MS = 5000;
const CLEAR_OF_BARS = 120;

/** Only time in view counts: Copy's message comes up just as the browser covers the app. */
function hideOnceSeen() {
    let timer;
    function restart(state) {
        clearTimeout(timer);
        if (state !== 'background') timer = setTimeout(hideToast, SHOWN_MS);
    }
    restart(AppState.currentState);
    const watching = AppState.addEventListener('change', restart);
    return () => {
        clearTimeout(timer);
        watching.remove();
    };
}

export default function ToastHost() {
    const theme = useTheme();
    const styles = useStyles();
    const toast = useToast((state) => state.toast);
    const marginBottom = useSafeAreaInsets().bottom + CLEAR_OF_BARS;

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.text);
        return hideOnceSeen();
    }, [toast]);

    const fill = toast?.tone === 'slate' ? theme.stage : theme.tones[toast?.tone]?.fill;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <View role="status" style={[styles.host, { marginBottom }]}>
                {toast && (
                    <View style={[styles.toast, { backgroundColor: fill }]}>
                        <AppText size="small" tone="onFill" bold center>
                            {toast.text}
                        </AppText>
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
        justifyContent: 'flex-end',
        pointerEvents: 'none',
    },
    host: { alignItems: 'center', marginHorizontal: GAP.medium },
    toast: {
        paddingHorizontal: GAP.large,
        paddingVertical: GAP.small + GAP.tiny,
        borderRadius: CORNER.medium,
        ...CARD_LIFT,
    },
}));
